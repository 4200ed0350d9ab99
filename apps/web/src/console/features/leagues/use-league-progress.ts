import { getLeagueProgressEndpoint, type ApiError, type LeagueProgress } from '@league/api';
import { useApiQuery } from '@league/api/react';
import type { UseQueryResult } from '@tanstack/react-query';

// A captain joining or a reported post sends no live update.
const POLLING_OPTIONS = { refetchInterval: 30_000 };

export function useLeagueProgressQuery(leagueId: string): UseQueryResult<LeagueProgress, ApiError> {
  return useApiQuery(getLeagueProgressEndpoint, { params: { id: leagueId } }, POLLING_OPTIONS);
}
