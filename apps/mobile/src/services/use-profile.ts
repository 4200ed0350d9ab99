import { getProfileEndpoint, type Profile } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { useSession } from './services-context';

/** Undefined while signed out, and before the first load. */
export function useProfile(): Profile | undefined {
  const { user } = useSession();
  return useApiQuery(getProfileEndpoint, {}, { enabled: user !== null }).data;
}

export function useIsReferee(): boolean {
  return useProfile()?.roles.some(({ role }) => role === 'referee') ?? false;
}
