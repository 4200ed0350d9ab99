import { getStandingsEndpoint } from '@league/api';
import { useApiQuery } from '@league/api/react';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, ScrollContent, SegmentedControl, Skeleton } from '../../ui';
import { useFollowedIds } from '../follows/use-follows';
import { ConfirmedResultsNote, StandingsTable, StandingsTableSkeleton } from './StandingsTable';
import { STANDINGS_VIEWS, type StandingsView } from './use-standings-layout';
import { usePollingInterval } from './use-polling-interval';

export function StandingsTab({ leagueId }: { leagueId: string }): ReactNode {
  const { t } = useTranslation('league');
  const [view, setView] = useState<StandingsView>('summary');
  const followedIds = useFollowedIds();
  const refetchInterval = usePollingInterval();
  const query = useApiQuery(
    getStandingsEndpoint,
    { params: { id: leagueId } },
    { refetchInterval },
  );
  const skeleton = (
    <>
      <Skeleton height={50} radius={16} />
      <StandingsTableSkeleton />
    </>
  );
  return (
    <QueryView query={query} skeleton={skeleton}>
      {({ tables }) => (
        <ScrollContent onRefresh={query.refetch}>
          {tables.length === 0 ? (
            <EmptyState
              icon={ListOrdered}
              title={t('standings.emptyTitle')}
              message={t('standings.emptyMessage')}
            />
          ) : (
            <>
              <SegmentedControl
                label={t('standings.columns')}
                options={STANDINGS_VIEWS.map((value) => ({
                  value,
                  label: t(`standings.view.${value}`),
                }))}
                value={view}
                onChange={setView}
              />
              {tables.map((table) => (
                <StandingsTable
                  key={table.group?.id ?? leagueId}
                  table={table}
                  view={view}
                  highlightedTeamIds={followedIds}
                />
              ))}
              <ConfirmedResultsNote />
            </>
          )}
        </ScrollContent>
      )}
    </QueryView>
  );
}
