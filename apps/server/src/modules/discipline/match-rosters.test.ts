import { getMatchRostersEndpoint } from '@league/api';
import {
  buildPlayerEvent,
  createMatchFixture,
  finishMatch,
  getMatch,
  playAndConfirmMatch,
} from '@league/test-support/match-fixtures';
import { moveMatchToKnockoutStage, scheduleRematch } from '@league/test-support/standings-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createAnonymousClient } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';
import { listMatchRosters } from './match-rosters';

const app = await createTestApp();

function getRosters(match) {
  return createAnonymousClient(app).request(getMatchRostersEndpoint, { params: { id: match.id } });
}

function listFlaggedNumbers(roster, flag) {
  return roster.filter((player) => player[flag]).map((player) => player.shirtNumber);
}

test('lists both rosters by shirt number', async () => {
  const { home, away } = await getRosters(await createMatchFixture(app));

  expect(home.map((player) => player.shirtNumber)).toEqual([4, 7, 9, 14]);
  expect(away.map((player) => player.shirtNumber)).toEqual([4, 10, 11]);
});

test('a red card in an unconfirmed match suspends the player for the next one', async () => {
  const match = await createMatchFixture(app);
  await finishMatch(match, [buildPlayerEvent('red', match.home, 9)]);

  const { home } = await getRosters(await scheduleRematch(match, 2));

  expect(listFlaggedNumbers(home, 'isSuspended')).toEqual([9]);
});

test('an unconfirmed match serves a sanction', async () => {
  const match = await createMatchFixture(app);
  await playAndConfirmMatch(match, [buildPlayerEvent('red', match.home, 9)]);
  await finishMatch(await scheduleRematch(match, 2));

  const { home } = await getRosters(await scheduleRematch(match, 3));

  expect(listFlaggedNumbers(home, 'isSuspended')).toEqual([]);
});

test('yellowsUntilSuspension counts only the matches before this one', async () => {
  const match = await createMatchFixture(app, { yellowsForSuspension: 3 });
  await finishMatch(match, [buildPlayerEvent('yellow', match.home, 4)]);

  const rosters = await Promise.all([match, await scheduleRematch(match, 2)].map(getRosters));

  expect(rosters.map(({ home }) => home[0].yellowsUntilSuspension)).toEqual([3, 2]);
});

test('marks the players that the report ticks as present', async () => {
  const match = await createMatchFixture(app);
  await playAndConfirmMatch(match, [], { presentPlayerIds: [match.home.playerIds[7]] });

  const { home } = await getRosters(match);

  expect(listFlaggedNumbers(home, 'isPresent')).toEqual([7]);
});

test('a knockout match marks the players below minKnockoutAppearances', async () => {
  const match = await createMatchFixture(app);
  const substitution = buildPlayerEvent('sub', match.home, 9, { shirtNumberIn: 14 });
  await playAndConfirmMatch(match, [substitution], { presentPlayerIds: [match.home.playerIds[7]] });
  const final = await scheduleRematch(match, 2);
  await moveMatchToKnockoutStage(app, final);
  await app.database
    .updateTable('leagues')
    .set({ minKnockoutAppearances: 1 })
    .where('id', '=', match.league.id)
    .execute();

  const { home } = await getRosters(final);

  expect(listFlaggedNumbers(home, 'isIneligible')).toEqual([4]);
});

test('listMatchRosters keeps the sanctions of several leagues apart', async () => {
  const [redCardMatch, otherMatch] = await Promise.all([
    createMatchFixture(app),
    createMatchFixture(app),
  ]);
  await finishMatch(redCardMatch, [buildPlayerEvent('red', redCardMatch.home, 9)]);
  const matches = await Promise.all(
    [await scheduleRematch(redCardMatch, 2), otherMatch].map(getMatch),
  );

  const results = await listMatchRosters(app.database, matches);

  expect(results.map(({ rosters }) => listFlaggedNumbers(rosters.home, 'isSuspended'))).toEqual([
    [9],
    [],
  ]);
});

test('returns 404 to an outsider of a private league', async () => {
  const match = await createMatchFixture(app, { isPublic: false });

  await expect(getRosters(match)).rejects.toMatchObject({ status: 404 });
});
