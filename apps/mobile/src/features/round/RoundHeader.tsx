import type { LeagueRound, LeagueSummary } from '@league/api';
import { formatRoundDates, formatRoundName, joinDetails } from '@league/locales';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, IconButton, Row, Text, TitleHeader, Touchable } from '../../ui';

export interface RoundSelectionProps {
  league: LeagueSummary;
  rounds: LeagueRound[];
  round: number | null;
  onSelectRound(round: number): void;
}

export function RoundHeader({
  league,
  rounds,
  round,
  onSelectRound,
  onOpenPicker,
}: RoundSelectionProps & { onOpenPicker(): void }): ReactNode {
  const { t, i18n } = useTranslation('results');
  const roundIndex = rounds.findIndex((item) => item.round === round);
  const [previous, current, next] = [-1, 0, 1].map((offset) => rounds[roundIndex + offset]);
  return (
    <TitleHeader
      title={current ? formatRoundName(i18n, current) : t('round')}
      subtitle={
        <Touchable
          accessibilityHint={t('switchTitle')}
          hitSlop={{ top: 24, bottom: 8 }}
          style={styles.picker}
          onPress={onOpenPicker}
        >
          <Text variant="caption" color="textMuted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {joinDetails(league.name, current && formatRoundDates(i18n, current, league.timeZone))}
          </Text>
          <Icon icon={ChevronDown} size={16} color="textMuted" />
        </Touchable>
      }
      actions={
        rounds.length > 1 && (
          <Row style={styles.arrows}>
            <IconButton
              icon={ChevronLeft}
              label={t('previousRound')}
              disabled={!previous}
              onPress={() => previous && onSelectRound(previous.round)}
            />
            <IconButton
              icon={ChevronRight}
              label={t('nextRound')}
              disabled={!next}
              onPress={() => next && onSelectRound(next.round)}
            />
          </Row>
        )
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  picker: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: 24 },
  arrows: {
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surface,
    borderWidth: theme.outlineWidth,
    borderColor: theme.colors.border,
  },
}));
