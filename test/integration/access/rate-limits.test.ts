import * as api from '@league/api';
import { LIMITS } from '@league/domain';
import { afterAll, describe, expect, test } from 'vitest';
import { createDeployment } from '../../support/production-server';
import {
  createAnonymousClient,
  createEmail,
  createUserFixture,
  requestSignInCode,
} from '../../support/user-fixtures';

const deployment = await createDeployment();
afterAll(() => deployment.close());
const server = await deployment.startServer();

describe('guessing', () => {
  const anonymous = createAnonymousClient(server);

  test('locks a sign-in code after 5 wrong attempts', async () => {
    const email = createEmail();
    const code = await requestSignInCode(server, email);
    const body = { email, code: code === '000000' ? '111111' : '000000' };
    await Promise.allSettled(
      Array.from({ length: LIMITS.signInAttemptsPerCode }, () =>
        anonymous.request(api.signInEndpoint, { body }),
      ),
    );

    const request = anonymous.request(api.signInEndpoint, { body: { email, code } });

    await expect(request).rejects.toMatchObject({ code: 'code_locked' });
  });

  test('gets no 6th sign-in code in an hour', async () => {
    const email = createEmail();
    await Promise.all(
      Array.from({ length: LIMITS.signInCodesPerHour }, () => requestSignInCode(server, email)),
    );

    await expect(requestSignInCode(server, email)).rejects.toMatchObject({
      code: 'too_many_codes',
    });
  });

  test('gets no answer for a 21st unknown invite code', async () => {
    const user = await createUserFixture(server);
    const previewInvite = () =>
      user.api.request(api.previewInviteEndpoint, { params: { code: 'ZZZZZZZZ' } });
    await Promise.allSettled(
      Array.from({ length: LIMITS.unknownInviteCodesPerHour }, previewInvite),
    );

    await expect(previewInvite()).rejects.toMatchObject({ code: 'too_many_unknown_invites' });
  });
});

describe('one address', () => {
  test('signs in 100 people at once', async () => {
    const users = await Promise.all(Array.from({ length: 100 }, () => createUserFixture(server)));

    expect(users).toHaveLength(100);
  });

  test('is refused its 2,001st request in a minute to a sign-in route', async () => {
    const signOut = () => createAnonymousClient(server).request(api.signOutEndpoint, { body: {} });
    for (let batchIndex = 0; batchIndex < 40; batchIndex++) {
      await Promise.allSettled(Array.from({ length: 50 }, signOut));
    }

    await expect(signOut()).rejects.toMatchObject({ code: 'rate_limited' });
  });

  test('leaves each signed-in user their own request limit', async () => {
    const { tokens } = await createUserFixture(server);

    const { headers } = await fetch(`${server.baseUrl}/api/me`, {
      headers: { authorization: `Bearer ${tokens.accessToken}` },
    });

    expect(headers.get('x-ratelimit-remaining')).toBe('59999');
  });
});
