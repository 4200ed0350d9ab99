import { getRefereeBalanceEndpoint, listRefereeStatementEndpoint } from '@league/api';
import { useApiPagedQuery, useApiQuery } from '@league/api/react';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { StatementView } from './StatementView';

export function RefereeStatementScreen({ route }: ScreenProps<'RefereeStatement'>): ReactNode {
  const { leagueId, refereeId } = route.params;
  const request = { params: { id: leagueId, refereeId } };
  const balanceQuery = useApiQuery(getRefereeBalanceEndpoint, request);
  const entriesQuery = useApiPagedQuery(listRefereeStatementEndpoint, request);
  return <StatementView kind="referee" balanceQuery={balanceQuery} entriesQuery={entriesQuery} />;
}
