import type { StandingsTable as Table } from '@league/api';
import { formatAdjustmentNotes, formatGroupName, formatTieBreakNotes } from '@league/locales';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Column, Row, RowCard, Section, SkeletonRow, Text } from '../../ui';
import { StandingsHeaderRow, StandingsTeamRow } from './StandingsRows';
import { useStandingsLayout, type StandingsView } from './use-standings-layout';

const SKELETON_ROW_COUNT = 10;

interface StandingsTableProps {
  table: Table;
  highlightedTeamIds: readonly string[];
  view?: StandingsView;
}

/** One group's table, with the reasons for its point adjustments and tie-breaks under it. */
export const StandingsTable = memo(function StandingsTable({
  table,
  highlightedTeamIds,
  view = 'summary',
}: StandingsTableProps): ReactNode {
  const { t, i18n } = useTranslation('bracket');
  const layout = useStandingsLayout(
    view,
    table.rows.some((row) => row.form.length > 0),
  );
  const notes = [
    ...formatAdjustmentNotes(i18n, table.rows).map((note) => `* ${note}`),
    ...formatTieBreakNotes(i18n, table.rows),
  ];
  return (
    <Column gap={8}>
      {table.group && <Section title={formatGroupName(i18n, table.group.name)} />}
      <RowCard>
        <StandingsHeaderRow layout={layout} />
        {table.rows.map((row) => (
          <StandingsTeamRow
            key={row.teamId}
            row={row}
            layout={layout}
            isHighlighted={highlightedTeamIds.includes(row.teamId)}
          />
        ))}
      </RowCard>
      {table.rows.some((row) => row.isQualifying) && (
        <Row gap={6} style={styles.note}>
          <View style={styles.qualifyingLegend} />
          <Text variant="caption" color="textMuted">
            {t('qualifying')}
          </Text>
        </Row>
      )}
      {notes.map((note, index) => (
        <Text key={index} variant="caption" color="textMuted" style={styles.note}>
          {note}
        </Text>
      ))}
    </Column>
  );
});

export function StandingsTableSkeleton(): ReactNode {
  return (
    <RowCard>
      <StandingsHeaderRow layout={useStandingsLayout('summary', true)} />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <SkeletonRow key={index} index={index} height={48} />
      ))}
    </RowCard>
  );
}

export function ConfirmedResultsNote(): ReactNode {
  const { t } = useTranslation('league');
  return (
    <Text variant="caption" color="textMuted" style={styles.note}>
      {t('standings.onlyConfirmed')}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  note: { paddingHorizontal: 4 },
  qualifyingLegend: { width: 8, height: 8, borderRadius: 2, backgroundColor: theme.colors.primary },
}));
