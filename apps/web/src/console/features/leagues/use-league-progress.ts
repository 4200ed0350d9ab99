import { getLeagueProgressEndpoint, type ApiError, type LeagueProgress } from '@league/api';
import { useApiQuery } from '@league/api/react';
import type { UseQueryResult } from '@tanstack/react-query';

export function useLeagueProgressQuery(leagueId: string): UseQueryResult<LeagueProgress, ApiError> {
  return useApiQuery(getLeagueProgressEndpoint, { params: { id: leagueId } });
}
