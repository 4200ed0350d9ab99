import type { LeagueSummary } from '@league/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LeagueOptions, RoundGrid, Section, Sheet } from '../../ui';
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
  const { t } = useTranslation('results');
  return (
    <Sheet title={t('switchTitle')} onClose={onClose}>
      <LeagueOptions
        leagues={leagues}
        selectedId={league.id}
        onSelect={(leagueId) => {
          onSelectLeague(leagueId);
          onClose();
        }}
      />
      {rounds.length > 0 && (
        <Section title={t('round')}>
          <RoundGrid
            rounds={rounds}
            selectedRoundNumber={round}
            timeZone={league.timeZone}
            onSelect={(roundNumber) => {
              onSelectRound(roundNumber);
              onClose();
            }}
          />
        </Section>
      )}
    </Sheet>
  );
}
