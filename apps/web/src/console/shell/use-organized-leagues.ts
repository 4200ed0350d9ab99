import { getProfileEndpoint, type ApiError, type LeagueSummary } from '@league/api';
import { getQueryOptions, useApi } from '@league/api/react';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

export function useOrganizedLeaguesQuery(): UseQueryResult<LeagueSummary[], ApiError> {
  return useQuery({
    ...getQueryOptions(useApi(), getProfileEndpoint, {}),
    select: ({ roles }) =>
      roles.filter(({ role }) => role === 'organizer').map(({ league }) => league),
  });
}
