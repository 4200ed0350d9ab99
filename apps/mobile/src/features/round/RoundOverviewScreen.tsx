import { getProfileEndpoint, type LeagueSummary } from '@league/api';
import { useApiQuery, useKnownRounds, useRoundOverview } from '@league/api/react';
import { useIsFocused } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice, usePreference } from '../../services/services-context';
import {
  Button,
  EmptyState,
  MatchRowsSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonSection,
  TitleHeader,
} from '../../ui';
import { PushOffer } from '../notifications/PushOffer';
import { RoundHeader } from './RoundHeader';
import { RoundMatches } from './RoundMatches';
import { RoundPickerSheet } from './RoundPickerSheet';

function ConsoleEmptyState({ cause }: { cause: 'noLeague' | 'noMatches' }): ReactNode {
  const { t } = useTranslation('results');
  const { links, serverUrl } = useDevice();
  return (
    <EmptyState icon={ClipboardCheck} title={t(`${cause}.title`)} message={t(`${cause}.message`)}>
      <Button label={t('openConsole')} onPress={() => void links.openUrl(`${serverUrl}/console`)} />
    </EmptyState>
  );
}

function RoundSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={68} radius={16} />
      <SkeletonSection>
        <MatchRowsSkeleton rowCount={4} />
      </SkeletonSection>
    </>
  );
}

interface LeagueRoundProps {
  league: LeagueSummary;
  leagues: LeagueSummary[];
  onSelectLeague(leagueId: string): void;
}

function LeagueRound({ league, leagues, onSelectLeague }: LeagueRoundProps): ReactNode {
  const [selectedRound, setSelectedRound] = useState<number>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const query = useRoundOverview(league.id, selectedRound, useIsFocused());
  const rounds = useKnownRounds(query.data);
  const round = selectedRound ?? query.data?.round ?? null;
  const roundProps = { league, rounds, round, onSelectRound: setSelectedRound };

  return (
    <Screen>
      <RoundHeader {...roundProps} onOpenPicker={() => setIsPickerOpen(true)} />
      <QueryView query={query} skeleton={<RoundSkeleton />}>
        {(overview) => (
          <ScrollContent key={overview.round} onRefresh={query.refetch}>
            <PushOffer leagueRole="organizer" />
            {overview.matches.length === 0 ? (
              <ConsoleEmptyState cause="noMatches" />
            ) : (
              <RoundMatches overview={overview} />
            )}
          </ScrollContent>
        )}
      </QueryView>
      {isPickerOpen && (
        <RoundPickerSheet
          {...roundProps}
          leagues={leagues}
          onSelectLeague={onSelectLeague}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

export function RoundOverviewScreen(): ReactNode {
  const { t } = useTranslation('results');
  const [leagueId, setLeagueId] = usePreference('roundLeagueId');
  const profileQuery = useApiQuery(getProfileEndpoint, {});
  const roles = profileQuery.data?.roles ?? [];
  const leagues = roles.filter(({ role }) => role === 'organizer').map(({ league }) => league);
  const league = leagues.find(({ id }) => id === leagueId) ?? leagues[0];
  if (league)
    return (
      <LeagueRound key={league.id} league={league} leagues={leagues} onSelectLeague={setLeagueId} />
    );
  return (
    <Screen>
      <TitleHeader title={t('round')} />
      <QueryView query={profileQuery} skeleton={<RoundSkeleton />}>
        {() => (
          <ScrollContent onRefresh={profileQuery.refetch}>
            <ConsoleEmptyState cause="noLeague" />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
