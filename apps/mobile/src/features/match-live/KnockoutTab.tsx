import { getPlayoffsEndpoint, type MatchSummary } from '@league/api';
import { useApiQuery } from '@league/api/react';
import type { ReactNode } from 'react';
import { QuerySection } from '../../ui';
import { BracketSkeleton } from '../league/bracket/BracketColumns';
import { BracketRounds } from '../league/bracket/BracketTab';
import { usePollingInterval } from '../league/use-polling-interval';

export function KnockoutTab({ match: { league } }: { match: MatchSummary }): ReactNode {
  const query = useApiQuery(
    getPlayoffsEndpoint,
    { params: { id: league.id } },
    { refetchInterval: usePollingInterval() },
  );
  return (
    <QuerySection query={query} skeleton={<BracketSkeleton />}>
      {({ bracket }) => bracket && <BracketRounds bracket={bracket} timeZone={league.timeZone} />}
    </QuerySection>
  );
}
