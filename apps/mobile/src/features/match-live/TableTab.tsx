import { getStandingsEndpoint, type MatchSummary } from '@league/api';
import { useApiQuery } from '@league/api/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QuerySection, SkeletonRows, Text } from '../../ui';
import { StandingsTable } from '../league/StandingsTable';
import { usePollingInterval } from '../league/use-polling-interval';

export function TableTab({ match }: { match: MatchSummary }): ReactNode {
  const { t } = useTranslation('league');
  const query = useApiQuery(
    getStandingsEndpoint,
    { params: { id: match.league.id } },
    { refetchInterval: usePollingInterval() },
  );
  const teamIds = [match.homeTeam.id, match.awayTeam.id];
  return (
    <QuerySection query={query} skeleton={<SkeletonRows rowCount={8} rowHeight={48} />}>
      {({ tables }) => (
        <>
          {tables
            .filter((table) => table.rows.some((row) => teamIds.includes(row.teamId)))
            .map((table) => (
              <StandingsTable
                key={table.group?.id ?? match.id}
                table={table}
                highlightedTeamIds={teamIds}
              />
            ))}
          <Text variant="caption" color="textMuted" align="center">
            {t('standings.onlyConfirmed')}
          </Text>
        </>
      )}
    </QuerySection>
  );
}
