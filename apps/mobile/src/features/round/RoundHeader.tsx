import type { LeagueRound, LeagueSummary } from '@league/api';
import { formatRoundDates, formatRoundName, joinDetails } from '@league/locales';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { HeaderPicker, IconButton, Row, TitleHeader } from '../../ui';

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
        <HeaderPicker
          label={joinDetails(
            league.name,
            current && formatRoundDates(i18n, current, league.timeZone),
          )}
          hint={t('switchTitle')}
          onPress={onOpenPicker}
        />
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
  arrows: {
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surface,
    borderWidth: theme.outlineWidth,
    borderColor: theme.colors.border,
  },
}));
