import { refreshTokensEndpoint, signOutEndpoint } from '@league/api';
import { createTestApp } from '@league/test-support/test-app';
import {
  createAnonymousClient,
  createEmail,
  createUserFixture,
  requestSignInCode,
} from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const app = await createTestApp();
const anonymous = createAnonymousClient(app);

const refreshTokens = (tokens) => anonymous.request(refreshTokensEndpoint, { body: tokens });

async function getProfileStatus({ accessToken }) {
  const response = await fetch(`${app.baseUrl}/api/me`, {
    headers: { authorization: `Bearer ${accessToken}` },
  });
  return response.status;
}

test('refuses an access token after 15 minutes', async () => {
  const { tokens } = await createUserFixture(app);
  app.clock.advanceMinutes(16);

  expect(await getProfileStatus(tokens)).toBe(401);
});

test('returns the same successor when a refresh is repeated after a lost reply', async () => {
  const { tokens } = await createUserFixture(app);
  const lostReply = await refreshTokens(tokens);

  const repeatedReply = await refreshTokens(tokens);

  expect(repeatedReply.refreshToken).toBe(lostReply.refreshToken);
});

test('refuses a refresh token once its successor has been used', async () => {
  const { tokens } = await createUserFixture(app);
  await refreshTokens(await refreshTokens(tokens));

  await expect(refreshTokens(tokens)).rejects.toMatchObject({ status: 401 });
});

test('revokes both tokens at sign-out', async () => {
  const { tokens } = await createUserFixture(app);

  await anonymous.request(signOutEndpoint, { body: tokens });

  await expect(refreshTokens(tokens)).rejects.toMatchObject({ status: 401 });
  expect(await getProfileStatus(tokens)).toBe(401);
});

test('gives a browser its refresh token only as an HttpOnly cookie', async () => {
  const email = createEmail();
  const code = await requestSignInCode(app, email);

  const response = await fetch(`${app.baseUrl}/api/auth/cookie/token`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email, code }),
  });

  expect(response.headers.get('set-cookie')).toMatch(/^refresh_token=.+HttpOnly; SameSite=Strict/);
  expect(await response.json()).not.toHaveProperty('refreshToken');
});
