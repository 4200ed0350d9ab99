import { listScorersEndpoint } from '@league/api';
import {
  buildPlayerEvent,
  createMatchFixture,
  finishMatch,
  playAndConfirmMatch,
} from '@league/test-support/match-fixtures';
import { readLeagueResource, scheduleRematch } from '@league/test-support/standings-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { expect, test } from 'vitest';

const app = await createTestApp();

test('ranks players by goals, with a shared position for equal counts', async () => {
  const match = await createMatchFixture(app);
  const goals = [9, 9, 7, 4].map((shirtNumber) =>
    buildPlayerEvent('goal', match.home, shirtNumber),
  );
  await playAndConfirmMatch(match, goals);

  const { items } = await readLeagueResource(match.league, listScorersEndpoint);

  expect(items).toMatchObject([
    { position: 1, displayName: 'Diego Salas', goalCount: 2, team: { id: match.home.id } },
    { position: 2, displayName: 'Hugo Nieto', goalCount: 1 },
    { position: 2, displayName: 'Pablo Rey', goalCount: 1 },
  ]);
});

test('omits own goals, deleted goals and unconfirmed matches', async () => {
  const match = await createMatchFixture(app);
  const goal = buildPlayerEvent('goal', match.home, 9);
  const ownGoal = buildPlayerEvent('own_goal', match.home, 4);
  await playAndConfirmMatch(match, [ownGoal, goal, { ...goal, deleted: true }]);
  await finishMatch(await scheduleRematch(match, 2), [buildPlayerEvent('goal', match.home, 7)]);

  const { items } = await readLeagueResource(match.league, listScorersEndpoint);

  expect(items).toEqual([]);
});
