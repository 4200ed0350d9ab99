import { deleteLeagueEndpoint } from '@league/api';
import { LIMITS, MINUTE_MS } from '@league/domain';
import { addLeagueRole, createLeagueFixture } from '@league/test-support/league-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createEmail, createUserFixture } from '@league/test-support/user-fixtures';
import { describe, expect, test } from 'vitest';

const app = await createTestApp();
const POLL_OPTIONS = { timeout: 10_000 };

async function listMessages(email) {
  await app.runDueJobs();
  return app.mailer.messages.filter(({ to }) => to === email);
}

test("mails a new referee in the organizer's language", async () => {
  const organizer = await createUserFixture(app, { language: 'es' });
  const league = await createLeagueFixture(app, { organizer });
  const email = createEmail();

  await addLeagueRole(league, { email }, 'referee');

  await expect
    .poll(() => listMessages(email), POLL_OPTIONS)
    .toMatchObject([{ subject: 'Ya arbitras en Liga del Barrio' }]);
});

test('mails the console address to a new organizer', async () => {
  const league = await createLeagueFixture(app);
  const email = createEmail();

  await addLeagueRole(league, { email }, 'organizer');

  await expect
    .poll(() => listMessages(email), POLL_OPTIONS)
    .toMatchObject([{ text: expect.stringContaining('http://league.test/console') }]);
});

describe('for an organizer who reached the daily limit in a deleted league', () => {
  async function reachDailyLimit() {
    // The limit resets at 00:00 UTC, so the clock moves to the next 01:00.
    app.clock.advanceMinutes(25 * 60 - ((Date.now() / MINUTE_MS) % (24 * 60)));
    const league = await createLeagueFixture(app);
    const deletedLeague = await createLeagueFixture(app, { organizer: league.organizer });
    for (let index = 0; index < LIMITS.roleMailsPerDay; index++) {
      await addLeagueRole(deletedLeague, { email: createEmail() }, 'referee');
    }
    await league.organizer.api.request(deleteLeagueEndpoint, { params: { id: deletedLeague.id } });
    return league;
  }

  test('sends no further mail', async () => {
    const league = await reachDailyLimit();
    const email = createEmail();

    await addLeagueRole(league, { email }, 'referee');

    expect(await listMessages(email)).toEqual([]);
  });

  test('sends mail again on the next day', async () => {
    const league = await reachDailyLimit();
    const email = createEmail();
    app.clock.advanceMinutes(24 * 60);

    await addLeagueRole(league, { email }, 'referee');

    await expect.poll(() => listMessages(email), POLL_OPTIONS).toHaveLength(1);
  });
});
