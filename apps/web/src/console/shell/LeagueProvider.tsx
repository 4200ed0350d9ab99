import { getLeagueEndpoint } from '@league/api';
import { useApiQuery } from '@league/api/react';
import type { ReactNode } from 'react';
import { NotFound, PageSkeleton, QueryView } from '../ui/QueryView';
import { LeagueContext } from './league-context';
import { useOrganizedLeaguesQuery } from './use-organized-leagues';

interface LeagueProviderProps {
  leagueId: string;
  children: ReactNode;
}

/** Loads the league for `useLeague`, and refuses a user who does not organize it. */
export function LeagueProvider({ leagueId, children }: LeagueProviderProps): ReactNode {
  const leagueQuery = useApiQuery(getLeagueEndpoint, { params: { id: leagueId } });
  const organizedLeagues = useOrganizedLeaguesQuery();
  const isDenied =
    !organizedLeagues.isFetching && organizedLeagues.data?.every(({ id }) => id !== leagueId);
  return (
    <QueryView query={leagueQuery} skeleton={<PageSkeleton />}>
      {(league) => (
        <LeagueContext key={league.id} value={league}>
          {isDenied ? <NotFound /> : children}
        </LeagueContext>
      )}
    </QueryView>
  );
}
