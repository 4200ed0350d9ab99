import type { OrganizerMatch } from '@league/api';
import { listProgressStates, type ProgressState } from '@league/domain';
import { formatRoundProgress } from '@league/locales';
import { PROGRESS_STATE_COLORS } from '@league/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card, Row, Text } from '../../ui';

export function RoundProgressCard({ matches }: { matches: OrganizerMatch[] }): ReactNode {
  const { i18n } = useTranslation();
  const states = listProgressStates(matches);
  if (states.length === 0) return null;
  const { title, detail } = formatRoundProgress(i18n, states);
  return (
    <Card accessible>
      <Row wrap justify="space-between" gap={4}>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </Row>
      <Row gap={states.length > 20 ? 1 : 4}>
        {states.map((state, index) => (
          <View key={index} style={[styles.segment, styles.fill(state)]} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  segment: {
    flex: 1,
    height: theme.isHighContrast ? 12 : 7,
    borderRadius: theme.radii.pill,
    borderWidth: theme.isHighContrast ? 2 : 0,
    borderColor: theme.colors.border,
  },
  // Sun mode's border colour is black, so an unplayed segment is an outline there.
  fill: (state: ProgressState) => ({
    backgroundColor:
      theme.isHighContrast && state === 'unplayed'
        ? theme.colors.surface
        : theme.colors[PROGRESS_STATE_COLORS[state]],
  }),
}));
