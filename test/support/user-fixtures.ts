import { randomUUID } from 'node:crypto';
import {
  createApiClient,
  requestSignInCodeEndpoint,
  signInEndpoint,
  refreshTokensEndpoint,
  updateProfileEndpoint,
} from '@league/api';

// Fixtures use HTTP only. `app` is anything with `baseUrl` and `readSignInCode(email)`.

export function createEmail() {
  return `user-${randomUUID()}@example.com`;
}

export function createAnonymousClient(app) {
  return createApiClient({ baseUrl: app.baseUrl });
}

export async function requestSignInCode(app, email) {
  await createAnonymousClient(app).request(requestSignInCodeEndpoint, { body: { email } });
  return app.readSignInCode(email);
}

/** Signs in through the real routes. `user.api` is a client that acts as this user. */
export async function createUserFixture(
  app,
  { email = createEmail(), displayName, language } = {},
) {
  const anonymous = createAnonymousClient(app);
  const code = await requestSignInCode(app, email);
  const { user, ...tokens } = await anonymous.request(signInEndpoint, {
    body: { email, code, language },
  });
  const api = createApiClient({
    baseUrl: app.baseUrl,
    credentials: {
      getAccessToken: () => tokens.accessToken,
      async refreshAccessToken() {
        Object.assign(tokens, await anonymous.request(refreshTokensEndpoint, { body: tokens }));
      },
    },
  });
  if (displayName) await api.request(updateProfileEndpoint, { body: { displayName } });
  return { id: user.id, email, displayName, tokens, api };
}
