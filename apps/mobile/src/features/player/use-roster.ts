import { getTeamEndpoint, type TeamPlayer } from '@league/api';
import { useApiQuery } from '@league/api/react';

/** Empty until the team has loaded. */
export function useRoster(teamId: string): TeamPlayer[] {
  return useApiQuery(getTeamEndpoint, { params: { id: teamId } }).data?.roster ?? [];
}
