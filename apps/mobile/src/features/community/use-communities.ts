import {
  listCommunitiesEndpoint,
  type ApiError,
  type Community,
  type EndpointResponse,
} from '@league/api';
import { useApiQuery } from '@league/api/react';
import type { UseQueryResult } from '@tanstack/react-query';

type Communities = EndpointResponse<typeof listCommunitiesEndpoint>;

export function useCommunitiesQuery(): UseQueryResult<Communities, ApiError> {
  return useApiQuery(listCommunitiesEndpoint, {});
}

/** Undefined before the first load, and for a league that the user takes no part in. */
export function useCommunity(leagueId: string): Community | undefined {
  return useCommunitiesQuery().data?.items.find(({ id }) => id === leagueId);
}

export function useHasAcceptedTerms(): boolean {
  return useCommunitiesQuery().data?.hasAcceptedTerms ?? false;
}
