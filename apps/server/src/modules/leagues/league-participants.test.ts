import { listStaffEndpoint, updateLeagueEndpoint } from '@league/api';
import { createPost } from '@league/test-support/community-fixtures';
import { acceptInvite, createInvite } from '@league/test-support/invite-fixtures';
import { startNextSeason } from '@league/test-support/knockout-fixtures';
import { addLeagueRole } from '@league/test-support/league-fixtures';
import {
  createMatchFixture,
  getMatch,
  scheduleMatch,
  startMatch,
  submitReport,
} from '@league/test-support/match-fixtures';
import { requestAsOrganizer } from '@league/test-support/schedule-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const ACCOUNT_NAME = 'Marta Gil';
const TYPED_NAME = 'Marta from the club';

const app = await createTestApp();

/** A scheduled match whose referee was added under TYPED_NAME. */
async function createMatchWithNewReferee() {
  const user = await createUserFixture(app, { displayName: ACCOUNT_NAME });
  return createMatchFixture(app, { referee: { ...user, displayName: TYPED_NAME } });
}

async function getRefereeName(league) {
  const { staff } = await requestAsOrganizer(league, listStaffEndpoint);
  return staff.find(({ role }) => role === 'referee').displayName;
}

async function changeRulesAsReferee({ league }) {
  await addLeagueRole(league, league.referee, 'organizer');
  const request = { params: { id: league.id }, body: { pointsWin: 2 } };
  await league.referee.api.request(updateLeagueEndpoint, request);
}

test('shows the typed name of a referee who has acted only in another league', async () => {
  const { league } = await createMatchWithNewReferee();

  await startMatch(await createMatchFixture(app, { referee: league.referee }));

  expect(await getRefereeName(league)).toBe(TYPED_NAME);
});

test.each([
  ['starts a match', (match) => startMatch(match)],
  ['reports a walkover', (match) => submitReport(match, { outcome: 'home_walkover' })],
  ['changes the rules as an organizer', changeRulesAsReferee],
  ['posts', ({ league }) => createPost(league.referee, league)],
  [
    'joins a team',
    async ({ league, home }) => acceptInvite(league.referee, await createInvite(league, home)),
  ],
])('shows the account name of a referee who %s', async (_, sendAction) => {
  const match = await createMatchWithNewReferee();

  await sendAction(match);

  expect(await getRefereeName(match.league)).toBe(ACCOUNT_NAME);
});

test("shows the account name in a referee's other cached match", async () => {
  const match = await createMatchWithNewReferee();
  const otherMatch = await scheduleMatch(match.league, match.away, match.home);
  await app.runDueJobs();
  await getMatch(otherMatch);

  await startMatch(match);
  await app.runDueJobs();

  expect((await getMatch(otherMatch)).referee.displayName).toBe(ACCOUNT_NAME);
});

test('keeps the account name of a referee in the next season', async () => {
  const match = await createMatchWithNewReferee();
  await startMatch(match);

  expect(await getRefereeName(await startNextSeason(match.league))).toBe(ACCOUNT_NAME);
});
