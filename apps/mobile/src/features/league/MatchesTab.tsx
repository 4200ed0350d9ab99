import { listLeagueRoundsEndpoint, type League } from '@league/api';
import { useApiQuery } from '@league/api/react';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, MatchRowsSkeleton, QueryView, ScrollContent } from '../../ui';
import { RoundMatches } from './RoundMatches';
import { RoundPicker, RoundPickerSkeleton } from './RoundPicker';

export function MatchesSkeleton(): ReactNode {
  return <MatchRowsSkeleton rowCount={5} />;
}

interface MatchesTabProps {
  league: League;
  /** The current round shows instead unless the league has a round of this number. */
  roundNumber: number;
  onSelectRound(roundNumber: number): void;
}

export function MatchesTab({ league, roundNumber, onSelectRound }: MatchesTabProps): ReactNode {
  const { t } = useTranslation('league');
  const query = useApiQuery(listLeagueRoundsEndpoint, { params: { id: league.id } });
  return (
    // A fallbackHeader leaves the offline notice to RoundMatches, so that it shows once.
    <QueryView
      query={query}
      skeleton={<MatchesSkeleton />}
      fallbackHeader={query.error ? <View /> : <RoundPickerSkeleton />}
    >
      {({ rounds, currentRound }) => {
        const selectedRound =
          rounds.find(({ round }) => round === roundNumber) ??
          rounds.find(({ round }) => round === currentRound) ??
          rounds[0];
        if (!selectedRound) {
          return (
            <ScrollContent onRefresh={query.refetch}>
              <EmptyState
                icon={CalendarDays}
                title={t('matches.emptyTitle')}
                message={t('matches.emptyMessage')}
              />
            </ScrollContent>
          );
        }
        return (
          <>
            <RoundPicker
              rounds={rounds}
              selectedRound={selectedRound}
              currentRoundNumber={currentRound}
              timeZone={league.timeZone}
              onSelect={onSelectRound}
            />
            <RoundMatches key={selectedRound.round} league={league} round={selectedRound} />
          </>
        );
      }}
    </QueryView>
  );
}
