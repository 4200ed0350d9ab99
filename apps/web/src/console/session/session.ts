import {
  createApiClient,
  refreshWithCookieEndpoint,
  signOutWithCookieEndpoint,
  type ApiClient,
  type ApiError,
} from '@league/api';
import { createQueryClient } from '@league/api/react';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

const SIGNED_IN_KEY = ['isSignedIn'];

/** The access token lives in memory only; the refresh token lives in an HttpOnly cookie. */
export interface Session {
  api: ApiClient;
  queryClient: QueryClient;
  /** Resolves with whether the browser holds a valid refresh cookie. */
  refreshSession(): Promise<boolean>;
  startSession(accessToken: string): void;
  signOut(): Promise<void>;
}

export function createSession(baseUrl: string): Session {
  const queryClient = createQueryClient();
  let accessToken: string | null = null;
  const api = createApiClient({
    baseUrl,
    credentials: {
      getAccessToken: () => accessToken,
      refreshAccessToken: async () => void (await refreshSession()),
    },
  });

  function setAccessToken(token: string | null): void {
    accessToken = token;
    queryClient.setQueryData(SIGNED_IN_KEY, token !== null);
  }

  async function refreshSession(): Promise<boolean> {
    setAccessToken((await api.request(refreshWithCookieEndpoint, {})).accessToken);
    return accessToken !== null;
  }

  return {
    api,
    queryClient,
    refreshSession,
    startSession(token) {
      queryClient.removeQueries({ type: 'inactive' });
      setAccessToken(token);
    },
    async signOut() {
      await api.request(signOutWithCookieEndpoint, {});
      setAccessToken(null);
    },
  };
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}

export function useIsSignedInQuery(): UseQueryResult<boolean, ApiError> {
  return useQuery({
    queryKey: SIGNED_IN_KEY,
    queryFn: useSession().refreshSession,
    staleTime: 'static',
  });
}
