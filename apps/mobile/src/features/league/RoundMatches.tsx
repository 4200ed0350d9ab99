import {
  listLeagueMatchesEndpoint,
  type League,
  type LeagueRound,
  type MatchSummary,
} from '@league/api';
import { useApiQuery } from '@league/api/react';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Crest,
  ListRow,
  MatchRow,
  MatchRowsSkeleton,
  QueryView,
  RowCard,
  ScrollContent,
} from '../../ui';
import { SuspensionsSection } from './SuspensionsSection';
import { usePollingInterval } from './use-polling-interval';

interface RoundMatchesProps {
  league: League;
  round: LeagueRound;
}

const RoundContent = memo(function RoundContent({
  league,
  round,
  matches,
}: RoundMatchesProps & { matches: MatchSummary[] }): ReactNode {
  const { t } = useTranslation('league');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const byeTeams = league.teams.filter((team) => round.byeTeamIds.includes(team.id));
  return (
    <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
      <RowCard>
        {matches.map((match) => (
          <MatchRow key={match.id} match={match} />
        ))}
        {byeTeams.map((team) => (
          <ListRow
            key={team.id}
            title={team.name}
            leading={<Crest team={team} />}
            trailing={<Badge label={t('matches.bye')} />}
            onPress={() => navigation.navigate('Team', { teamId: team.id })}
          />
        ))}
      </RowCard>
      <SuspensionsSection league={league} />
    </ScrollContent>
  );
});

export function RoundMatches({ league, round }: RoundMatchesProps): ReactNode {
  const query = useApiQuery(
    listLeagueMatchesEndpoint,
    { params: { id: league.id }, query: { round: round.round } },
    { refetchInterval: usePollingInterval() },
  );
  return (
    <QueryView query={query} skeleton={<MatchRowsSkeleton rowCount={round.matchCount} />}>
      {({ items }) => <RoundContent league={league} round={round} matches={items} />}
    </QueryView>
  );
}
