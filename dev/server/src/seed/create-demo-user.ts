import { createApiClient, updateProfileEndpoint } from '@league/api';
import { signInDemoUser, type DevelopmentApi } from '../demo-sign-in';
import type { DemoUser } from './demo-types';

export async function createDemoUser(
  server: DevelopmentApi,
  { email, displayName }: { email: string; displayName: string },
): Promise<DemoUser> {
  const { user, accessToken } = await signInDemoUser(server, email);
  const credentials = {
    getAccessToken: () => accessToken,
    refreshAccessToken: () => Promise.resolve(),
  };
  const api = createApiClient({ baseUrl: server.url, credentials });
  await api.request(updateProfileEndpoint, { body: { displayName } });
  return { id: user.id, email, api };
}
