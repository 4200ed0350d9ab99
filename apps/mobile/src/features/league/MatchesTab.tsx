import { listLeagueRoundsEndpoint, type League } from '@league/api';
import { useApiQuery } from '@league/api/react';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, MatchRowsSkeleton, QueryView, ScrollContent } from '../../ui';
import { RoundMatches } from './RoundMatches';
import { RoundPicker, RoundPickerSkeleton } from './RoundPicker';

export function MatchesSkeleton(): ReactNode {
  return <MatchRowsSkeleton rowCount={5} />;
}

export function MatchesTab({ league }: { league: League }): ReactNode {
  const { t } = useTranslation('league');
  const [selectedNumber, setSelectedNumber] = useState<number | null>(null);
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
          rounds.find(({ round }) => round === (selectedNumber ?? currentRound)) ?? rounds[0];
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
              onSelect={setSelectedNumber}
            />
            <RoundMatches key={selectedRound.round} league={league} round={selectedRound} />
          </>
        );
      }}
    </QueryView>
  );
}
