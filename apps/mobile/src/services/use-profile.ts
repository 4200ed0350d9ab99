import { getProfileEndpoint, type Profile } from '@league/api';
import { useApiQuery } from '@league/api/react';
import type { LeagueRole } from '@league/domain';
import { useStore } from 'zustand';
import { useOutbox, useSession } from './services-context';

/** Undefined while signed out, and before the first load. */
export function useProfile(): Profile | undefined {
  const { user } = useSession();
  return useApiQuery(getProfileEndpoint, {}, { enabled: user !== null }).data;
}

/** Without a cached profile, stored matches still give a referee their Agenda offline. */
export function useRoles(): LeagueRole[] {
  const profile = useProfile();
  const hasStoredMatches = useStore(
    useOutbox().matches,
    (matches) => Object.keys(matches).length > 0,
  );
  if (profile) return profile.roles.map(({ role }) => role);
  return hasStoredMatches ? ['referee'] : [];
}

export function useIsReferee(): boolean {
  return useRoles().includes('referee');
}
