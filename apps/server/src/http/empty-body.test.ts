import { createLeagueFixture, createTeamFixture } from '@league/test-support/league-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const app = await createTestApp();
const JSON_HEADERS = { 'content-type': 'application/json' };

function sendWithoutBody(user, method, path, headers) {
  const authorization = `Bearer ${user.tokens.accessToken}`;
  return fetch(`${app.baseUrl}/api${path}`, { method, headers: { authorization, ...headers } });
}

test('accepts a DELETE with a JSON content type and no body', async () => {
  const user = await createUserFixture(app);

  const response = await sendWithoutBody(user, 'DELETE', '/me', JSON_HEADERS);

  expect(response.status).toBe(200);
});

test.each([JSON_HEADERS, {}])(
  'applies the defaults to a POST with headers %j and no body',
  async (headers) => {
    const league = await createLeagueFixture(app);
    const team = await createTeamFixture(league, 'A');

    const response = await sendWithoutBody(
      league.organizer,
      'POST',
      `/teams/${team.id}/invites`,
      headers,
    );

    expect(await response.json()).toMatchObject({ maxUses: 30 });
  },
);

test('names a required field when the body is missing', async () => {
  const user = await createUserFixture(app);

  const response = await sendWithoutBody(user, 'POST', '/follows', JSON_HEADERS);

  expect((await response.json()).message).toContain('targetId');
});
