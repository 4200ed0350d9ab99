import {
  createApiClient,
  getErrorCode,
  refreshTokensEndpoint,
  type ApiClient,
  type Credentials,
  type EndpointResponse,
  type signInEndpoint,
} from '@league/api';
import { createStore, type StoreApi } from 'zustand';
import type { Device } from '../device/device';
import { loadPendingSignOuts } from './pending-sign-outs';

export const SESSION_STORAGE_KEY = 'session';

type StoredSession = EndpointResponse<typeof signInEndpoint>;

export interface SessionState {
  user: StoredSession['user'] | null;
  /** Bound to one sign-in for good, so a late request is never sent as the next user. */
  api: ApiClient;
  /** True when the server ended the last session, rather than the user. */
  hasExpired: boolean;
}

export interface Session {
  store: StoreApi<SessionState>;
  signIn(session: StoredSession): Promise<void>;
  saveDisplayName(displayName: string): Promise<void>;
  signOut(): Promise<void>;
  /** It never rejects. */
  sendPendingSignOuts(): Promise<void>;
}

export async function loadSession(device: Device): Promise<Session> {
  const { secureStorage, serverUrl, network } = device;
  const createClient = (credentials?: Credentials): ApiClient =>
    createApiClient({
      baseUrl: serverUrl,
      fetch: network.fetch,
      openSocket: network.openSocket,
      credentials,
    });
  const anonymousApi = createClient();
  const store = createStore<SessionState>(() => ({
    user: null,
    api: anonymousApi,
    hasExpired: false,
  }));
  let current: StoredSession | null = null;

  async function saveSession(session: StoredSession): Promise<void> {
    await secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  }

  async function endSession(hasExpired: boolean): Promise<void> {
    current = null;
    store.setState({ user: null, api: anonymousApi, hasExpired });
    await secureStorage.removeItem(SESSION_STORAGE_KEY);
  }

  /** Only the server's refusal ends a session; a network error never does. */
  async function refreshSession(session: StoredSession): Promise<void> {
    try {
      const body = { refreshToken: session.refreshToken };
      const tokens = await anonymousApi.request(refreshTokensEndpoint, { body });
      // Saved before use: using the new refresh token revokes the stored one.
      if (session === current) await saveSession({ ...session, ...tokens });
      Object.assign(session, tokens);
    } catch (error) {
      if (getErrorCode(error) === 'unauthenticated' && session === current) await endSession(true);
      throw error;
    }
  }

  function startSession(session: StoredSession): void {
    current = session;
    const api = createClient({
      getAccessToken: () => session.accessToken,
      refreshAccessToken: () => refreshSession(session),
    });
    store.setState({ user: session.user, api, hasExpired: false });
  }

  const pendingSignOuts = await loadPendingSignOuts(secureStorage, anonymousApi);

  const savedSession = await secureStorage.getItem(SESSION_STORAGE_KEY);
  if (savedSession) startSession(JSON.parse(savedSession) as StoredSession);

  return {
    store,
    async signIn(session) {
      await saveSession(session);
      startSession({ ...session });
      device.analytics.trackEvent({ name: 'signed_in' });
    },
    async saveDisplayName(displayName) {
      if (!current) return;
      current.user = { ...current.user, displayName };
      store.setState({ user: current.user });
      await saveSession(current);
    },
    async signOut() {
      if (!current) return;
      const { refreshToken } = current;
      await endSession(false);
      await pendingSignOuts.addSignOut(refreshToken);
      void pendingSignOuts.sendSignOuts();
    },
    sendPendingSignOuts: pendingSignOuts.sendSignOuts,
  };
}
