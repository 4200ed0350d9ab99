import { getPlayoffsEndpoint, type League } from '@league/api';
import { useApiQuery } from '@league/api/react';
import type { ReactNode } from 'react';
import { BracketView } from '../../shared/bracket/BracketView';
import type { MatchLinkProps } from '../../shared/bracket/TieCard';
import { OfflineNotice } from '../ui/Notice';
import { POLLING_OPTIONS, QueryView } from '../ui/QueryView';

function MatchLink({ matchId, children }: MatchLinkProps): ReactNode {
  return <a href={`/matches/${matchId}`}>{children}</a>;
}

export function Bracket({ league }: { league: League }): ReactNode {
  const query = useApiQuery(getPlayoffsEndpoint, { params: { id: league.id } }, POLLING_OPTIONS);
  return (
    <QueryView query={query}>
      {({ bracket }) => (
        <div className="stack">
          <OfflineNotice query={query} />
          {bracket && <BracketView bracket={bracket} league={league} MatchLink={MatchLink} />}
        </div>
      )}
    </QueryView>
  );
}
