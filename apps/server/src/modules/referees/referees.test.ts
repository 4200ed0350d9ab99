import {
  assignRefereesEndpoint,
  listRefereeAssignmentsEndpoint,
  listRefereeOptionsEndpoint,
  listStaffEndpoint,
  removeLeagueRoleEndpoint,
  setMatchRefereeEndpoint,
} from '@league/api';
import { addLeagueRole, createLeagueFixture } from '@league/test-support/league-fixtures';
import {
  changeMatch,
  createMatchFixture,
  enterAndConfirmResult,
  getMatch,
  scheduleMatch,
  startMatch,
} from '@league/test-support/match-fixtures';
import {
  createLeagueWithTeams,
  publishSchedule,
  requestAsOrganizer,
} from '@league/test-support/schedule-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createEmail, createUserFixture } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const app = await createTestApp();

function addReferee(league) {
  return addLeagueRole(league, { email: createEmail() }, 'referee');
}

function removeRole(league, user, role) {
  return requestAsOrganizer(league, removeLeagueRoleEndpoint, {
    params: { role, userId: user.id },
  });
}

function assignReferees(league, body = {}) {
  return requestAsOrganizer(league, assignRefereesEndpoint, { body });
}

async function listMatchCounts(league) {
  const { staff } = await requestAsOrganizer(league, listStaffEndpoint);
  return staff.filter(({ role }) => role === 'referee').map(({ matchCount }) => matchCount);
}

async function getAvailability({ id, league }) {
  const { referees } = await league.organizer.api.request(listRefereeOptionsEndpoint, {
    params: { id },
  });
  return referees[0].availability;
}

test('lists staff with their emails for an organizer', async () => {
  const league = await createLeagueFixture(app);

  const { staff } = await requestAsOrganizer(league, listStaffEndpoint);

  expect(staff).toMatchObject([
    { role: 'referee', displayName: 'Marta Gil', email: league.referee.email },
    { role: 'organizer', displayName: 'Olga Prado', email: league.organizer.email },
  ]);
});

test('returns 403 when a referee lists staff', async () => {
  const { id, referee } = await createLeagueFixture(app);

  await expect(referee.api.request(listStaffEndpoint, { params: { id } })).rejects.toMatchObject({
    status: 403,
  });
});

test('keeps one organizer when two leave concurrently', async () => {
  const league = await createLeagueFixture(app);
  const organizers = [league.organizer, await createUserFixture(app)];
  await addLeagueRole(league, organizers[1], 'organizer');

  const results = await Promise.allSettled(
    organizers.map((organizer) => removeRole({ ...league, organizer }, organizer, 'organizer')),
  );

  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['last_organizer']);
});

test("unassigns only a removed referee's unplayed matches", async () => {
  const started = await createMatchFixture(app);
  const { league, home, away } = started;
  const unplayed = await scheduleMatch(league, away, home);
  await startMatch(started);

  await removeRole(league, league.referee, 'referee');

  expect(await getMatch(unplayed)).toMatchObject({ referee: null, version: 1 });
  expect((await getMatch(started)).referee.id).toBe(league.referee.id);
});

test("replaces a match's referee", async () => {
  const match = await createMatchFixture(app);
  const { userId } = await addReferee(match.league);

  await changeMatch(match, setMatchRefereeEndpoint, { refereeId: userId });

  expect((await getMatch(match)).referee.id).toBe(userId);
});

test('returns 400 for a refereeId without the referee role', async () => {
  const match = await createMatchFixture(app);

  await expect(
    changeMatch(match, setMatchRefereeEndpoint, { refereeId: match.league.organizer.id }),
  ).rejects.toMatchObject({ code: 'referee_not_in_league' });
});

test('returns 409 for changing the referee of a confirmed match', async () => {
  const match = await createMatchFixture(app);
  await enterAndConfirmResult(match, 1, 0);

  await expect(
    changeMatch(match, setMatchRefereeEndpoint, { refereeId: null }),
  ).rejects.toMatchObject({ status: 409 });
});

test('shows a referee as free for their own match', async () => {
  expect(await getAvailability(await createMatchFixture(app))).toBe('free');
});

test('shows a referee with a match in another league as busy', async () => {
  const match = await createMatchFixture(app, {}, { refereeId: null });
  await createMatchFixture(app, { referee: match.league.referee });

  expect(await getAvailability(match)).toBe('busy');
});

test('does not assign a referee who is busy in another league', async () => {
  const { league } = await createMatchFixture(app, {}, { refereeId: null });
  await createMatchFixture(app, { referee: league.referee });

  expect(await assignReferees(league)).toEqual({ assignedCount: 0, unassignedCount: 1 });
});

test('assigns only the given round', async () => {
  const league = await createLeagueWithTeams(app, 4);
  await publishSchedule(league);

  await assignReferees(league, { round: 2 });

  expect(await listMatchCounts(league)).toEqual([2]);
});

test.each([
  [false, [6, 0]],
  [true, [3, 3]],
])(
  'with replacesExisting %s, a late referee leads to loads %j',
  async (replacesExisting, expectedCounts) => {
    const league = await createLeagueWithTeams(app, 4);
    await publishSchedule(league);
    await assignReferees(league);
    await addReferee(league);

    await assignReferees(league, { replacesExisting });

    expect(await listMatchCounts(league)).toEqual(expectedCounts);
  },
);

test('counts every unassigned match and lists the next 12', async () => {
  const league = await createLeagueWithTeams(app, 4);
  await publishSchedule(league, { legCount: 3 });
  await assignReferees(league, { round: 1 });

  const { matchCount, matches } = await requestAsOrganizer(league, listRefereeAssignmentsEndpoint);

  expect([matchCount, matches.length, matches[0].round]).toEqual([16, 12, 2]);
});
