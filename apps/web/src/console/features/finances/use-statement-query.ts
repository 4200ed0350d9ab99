import {
  listRefereeStatementEndpoint,
  listTeamStatementEndpoint,
  MAX_ENTRY_PAGE_SIZE,
  requestAllPages,
  type ApiError,
  type StatementEntry,
} from '@league/api';
import { useApi } from '@league/api/react';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLeague } from '../../shell/league-context';
import type { Account } from './accounts';

/** Every entry of `account`, latest first, so that a printed statement is complete. */
export function useStatementQuery(account: Account): UseQueryResult<StatementEntry[], ApiError> {
  const api = useApi();
  const league = useLeague();
  const query = { pageSize: MAX_ENTRY_PAGE_SIZE };
  return useQuery({
    queryKey: ['statement', league.id, account.id],
    queryFn: () =>
      account.kind === 'team'
        ? requestAllPages(api, listTeamStatementEndpoint, { params: { id: account.id }, query })
        : requestAllPages(api, listRefereeStatementEndpoint, {
            params: { id: league.id, refereeId: account.id },
            query,
          }),
  });
}
