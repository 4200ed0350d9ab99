import { listLeagueMatchesEndpoint, type League, type LeagueRound } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Crest,
  ListRow,
  MATCH_ROW_HEIGHT,
  MatchRow,
  QueryView,
  RowCard,
  ScrollContent,
  SkeletonRows,
} from '../../ui';
import { SuspensionsSection } from './SuspensionsSection';
import { usePollingInterval } from './use-polling-interval';

export function RoundMatches({ league, round }: { league: League; round: LeagueRound }): ReactNode {
  const { t } = useTranslation('league');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const query = useApiQuery(
    listLeagueMatchesEndpoint,
    { params: { id: league.id }, query: { round: round.round } },
    { refetchInterval: usePollingInterval() },
  );
  const byeTeams = league.teams.filter((team) => round.byeTeamIds.includes(team.id));
  return (
    <QueryView
      query={query}
      skeleton={<SkeletonRows rowCount={round.matchCount} rowHeight={MATCH_ROW_HEIGHT} />}
    >
      {({ items: matches }) => (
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
      )}
    </QueryView>
  );
}
