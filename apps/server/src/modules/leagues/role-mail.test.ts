import { LIMITS } from '@league/domain';
import { addLeagueRole, createLeagueFixture } from '@league/test-support/league-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createEmail, createUserFixture } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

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

test("sends no mail past the organizer's daily limit", async () => {
  const league = await createLeagueFixture(app);
  const entry = { leagueId: league.id, userId: league.organizer.id, action: 'role_added' };
  await app.database
    .insertInto('auditEntries')
    .values(Array(LIMITS.roleMailsPerDay).fill(entry))
    .execute();
  const email = createEmail();

  await addLeagueRole(league, { email }, 'referee');

  expect(await listMessages(email)).toEqual([]);
});
