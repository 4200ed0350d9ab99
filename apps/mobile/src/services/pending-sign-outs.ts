import { signOutEndpoint, type ApiClient } from '@league/api';
import type { KeyValueStorage } from '../device/device';

const STORAGE_KEY = 'pendingSignOuts';

interface PendingSignOuts {
  addSignOut(refreshToken: string): Promise<void>;
  /** Never rejects: a sign-out that fails stays pending. */
  sendSignOuts(): Promise<void>;
}

/** The server pushes to a session until it is revoked, so an offline sign-out is sent later. */
export async function loadPendingSignOuts(
  storage: KeyValueStorage,
  api: ApiClient,
): Promise<PendingSignOuts> {
  const refreshTokens = new Set<string>(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]'));
  const saveTokens = (): Promise<void> =>
    storage.setItem(STORAGE_KEY, JSON.stringify([...refreshTokens]));

  async function sendSignOut(refreshToken: string): Promise<void> {
    await api.request(signOutEndpoint, { body: { refreshToken } });
    refreshTokens.delete(refreshToken);
    await saveTokens();
  }

  return {
    addSignOut(refreshToken) {
      refreshTokens.add(refreshToken);
      return saveTokens();
    },
    async sendSignOuts() {
      await Promise.allSettled([...refreshTokens].map(sendSignOut));
    },
  };
}
