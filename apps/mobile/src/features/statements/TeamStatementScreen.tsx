import { getTeamBalanceEndpoint, listTeamStatementEndpoint } from '@league/api';
import { useApiPagedQuery, useApiQuery } from '@league/api/react';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { StatementView } from './StatementView';

export function TeamStatementScreen({ route }: ScreenProps<'TeamStatement'>): ReactNode {
  const request = { params: { id: route.params.teamId } };
  const balanceQuery = useApiQuery(getTeamBalanceEndpoint, request);
  const entriesQuery = useApiPagedQuery(listTeamStatementEndpoint, request);
  return <StatementView kind="team" balanceQuery={balanceQuery} entriesQuery={entriesQuery} />;
}
