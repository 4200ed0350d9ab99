import { getPlayerCardEndpoint } from '@league/api';
import {
  buildPlayerEvent,
  createMatchFixture,
  playAndConfirmMatch,
} from '@league/test-support/match-fixtures';
import { getPlayerCard, scheduleRematch } from '@league/test-support/standings-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createAnonymousClient } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const app = await createTestApp();

function getCardAnonymously(playerId) {
  return createAnonymousClient(app).request(getPlayerCardEndpoint, { params: { id: playerId } });
}

test('counts the goals and cards of confirmed matches', async () => {
  const match = await createMatchFixture(app);
  const types = ['goal', 'goal', 'own_goal', 'yellow', 'red'];
  await playAndConfirmMatch(
    match,
    types.map((type) => buildPlayerEvent(type, match.home, 9)),
  );

  expect(await getCardAnonymously(match.home.playerIds[9])).toMatchObject({
    displayName: 'Diego Salas',
    shirtNumber: 9,
    goalCount: 2,
    yellowCardCount: 1,
    redCardCount: 1,
    yellowsUntilSuspension: 4,
  });
});

test('the fifth confirmed yellow card gives a sanction', async () => {
  const match = await createMatchFixture(app);
  for (const round of [2, 3, 4, 5, 6]) {
    const yellow = buildPlayerEvent('yellow', match.home, 9);
    await playAndConfirmMatch(await scheduleRematch(match, round), [yellow]);
  }

  const { sanctions } = await getPlayerCard(match.league, match.home.playerIds[9]);

  expect(sanctions).toMatchObject([{ reason: 'yellow_accumulation', matchesRemaining: 1 }]);
});

test("lists matches from the side of the player's team, newest first", async () => {
  const match = await createMatchFixture(app);
  await playAndConfirmMatch(
    match,
    ['goal', 'red'].map((type) => buildPlayerEvent(type, match.away, 10)),
  );
  await playAndConfirmMatch(await scheduleRematch(match, 2));

  const { matches } = await getPlayerCard(match.league, match.away.playerIds[10]);

  expect(matches).toMatchObject([
    { round: 2, result: 'draw', wasSuspended: true },
    { opponent: { id: match.home.id }, result: 'win', goalsFor: 1, goalCount: 1, dismissal: 'red' },
  ]);
});

test('an organizer may manage the card', async () => {
  const { league, home } = await createMatchFixture(app);

  expect(await getPlayerCard(league, home.playerIds[9])).toMatchObject({ canManage: true });
});

test('an anonymous caller does not own a player without an account', async () => {
  const { home } = await createMatchFixture(app);

  expect(await getCardAnonymously(home.playerIds[9])).toMatchObject({
    isOwner: false,
    canManage: false,
  });
});

test('returns 404 to an outsider of a private league', async () => {
  const { home } = await createMatchFixture(app, { isPublic: false });

  await expect(getCardAnonymously(home.playerIds[9])).rejects.toMatchObject({ status: 404 });
});
