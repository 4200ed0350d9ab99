import { getStandingsEndpoint, type MatchSummary } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { useMemo, type ReactNode } from 'react';
import { QuerySection } from '../../ui';
import {
  ConfirmedResultsNote,
  StandingsTable,
  StandingsTableSkeleton,
} from '../league/StandingsTable';
import { usePollingInterval } from '../league/use-polling-interval';

export function TableTab({ match }: { match: MatchSummary }): ReactNode {
  const query = useApiQuery(
    getStandingsEndpoint,
    { params: { id: match.league.id } },
    { refetchInterval: usePollingInterval() },
  );
  const teamIds = useMemo(() => [match.homeTeam.id, match.awayTeam.id], [match]);
  return (
    <QuerySection query={query} skeleton={<StandingsTableSkeleton />}>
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
          <ConfirmedResultsNote />
        </>
      )}
    </QuerySection>
  );
}
