import { getStandingsEndpoint, type MatchSummary } from '@league/api';
import { useApiQuery } from '@league/api/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui';
import { StandingsTable } from '../league/StandingsTable';
import { usePollingInterval } from '../league/use-polling-interval';
import { TabPlaceholder } from './TabPlaceholder';

export function TableTab({ match }: { match: MatchSummary }): ReactNode {
  const { t } = useTranslation('league');
  const query = useApiQuery(
    getStandingsEndpoint,
    { params: { id: match.league.id } },
    { refetchInterval: usePollingInterval() },
  );
  if (!query.data) return <TabPlaceholder query={query} rowCount={8} />;
  const teamIds = [match.homeTeam.id, match.awayTeam.id];
  const tables = query.data.tables.filter((table) =>
    table.rows.some((row) => teamIds.includes(row.teamId)),
  );
  return (
    <>
      {tables.map((table) => (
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
  );
}
