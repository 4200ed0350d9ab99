import type { LeagueSummary } from '@league/api';
import { formatRoundDates, formatRoundName, joinDetails } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Divider, Sheet } from '../../ui';
import { OptionRow } from './OptionRow';
import type { RoundSelectionProps } from './RoundHeader';

interface RoundPickerSheetProps extends RoundSelectionProps {
  leagues: LeagueSummary[];
  onSelectLeague(leagueId: string): void;
  onClose(): void;
}

export function RoundPickerSheet({
  league,
  leagues,
  round,
  rounds,
  onSelectLeague,
  onSelectRound,
  onClose,
}: RoundPickerSheetProps): ReactNode {
  const { t, i18n } = useTranslation('results');
  return (
    <Sheet title={t('switchTitle')} onClose={onClose}>
      <Column role="radiogroup">
        {leagues.map((item) => (
          <OptionRow
            key={item.id}
            role="radio"
            title={item.name}
            subtitle={joinDetails(item.season, item.city)}
            isChecked={item.id === league.id}
            onPress={() => {
              onSelectLeague(item.id);
              onClose();
            }}
          />
        ))}
      </Column>
      {rounds.length > 0 && <Divider />}
      <Column role="radiogroup">
        {rounds.map((item) => (
          <OptionRow
            key={item.round}
            role="radio"
            title={formatRoundName(i18n, item)}
            subtitle={joinDetails(
              formatRoundDates(i18n, item, league.timeZone),
              t('confirmedCount', item),
            )}
            isChecked={item.round === round}
            onPress={() => {
              onSelectRound(item.round);
              onClose();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
