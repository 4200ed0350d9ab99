import { randomUUID } from 'node:crypto';
import { overrideScoreEndpoint, postponeMatchEndpoint } from '@league/api';
import {
  buildEvent,
  buildPlayerEvent,
  changeMatch,
  createMatchFixture,
  finishMatch,
  getMatch,
  playAndConfirmMatch,
  sendEvents,
  startMatch,
  submitReport,
} from '@league/test-support/match-fixtures';
import { getMatchReview, resolveMatchConflict } from '@league/test-support/review-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { expect, test } from 'vitest';

const app = await createTestApp();

/** The organizer postponed it, and the referee's phone then sent a whole 1-0. */
async function createPostponedConflict() {
  const match = await createMatchFixture(app);
  const goal = buildPlayerEvent('goal', match.home, 9);
  await changeMatch(match, postponeMatchEndpoint);
  await finishMatch(match, [goal]);
  return { match, goal };
}

test('names the player of a pending event', async () => {
  const { match } = await createPostponedConflict();

  const { pendingItems } = await getMatchReview(match);

  expect(pendingItems.events[1]).toMatchObject({ type: 'goal', playerName: 'Diego Salas' });
});

test('gives a postponed match the status and score of the counted events', async () => {
  const { match } = await createPostponedConflict();

  await resolveMatchConflict(match, 'referee');

  expect(await getMatch(match)).toMatchObject({
    status: 'finished',
    homeScore: 1,
    hasConflict: false,
  });
});

test('stores an accepted report with its present players', async () => {
  const { match } = await createPostponedConflict();
  await submitReport(match, {
    notes: 'The pitch was dry',
    presentPlayerIds: [match.home.playerIds[4]],
  });

  await resolveMatchConflict(match, 'referee');

  const review = await getMatchReview(match);
  expect(review).toMatchObject({ status: 'reported', report: { notes: 'The pitch was dry' } });
  expect(review.rosters.home.filter((player) => player.isPresent)).toMatchObject([
    { shirtNumber: 4 },
  ]);
});

test('does not reopen the conflict when a discarded event is resent', async () => {
  const { match, goal } = await createPostponedConflict();
  await resolveMatchConflict(match, 'current');

  await sendEvents(match, [goal]);

  expect(await getMatch(match)).toMatchObject({ status: 'postponed', hasConflict: false });
});

test.each([
  { version: 'current', expected: { status: 'confirmed', homeScore: 1 } },
  { version: 'referee', expected: { status: 'reported', homeScore: 0 } },
])(
  'leaves a confirmed match $expected.status with the $version version of a tombstone',
  async ({ version, expected }) => {
    const match = await createMatchFixture(app);
    const goal = buildPlayerEvent('goal', match.home, 9);
    await playAndConfirmMatch(match, [goal]);
    await sendEvents(match, [{ ...goal, deleted: true }]);

    await resolveMatchConflict(match, version);

    expect(await getMatch(match)).toMatchObject(expected);
  },
);

test.each([
  { shouldKeepScoreOverride: true, expectedScore: { homeScore: 0, awayScore: 2 } },
  { shouldKeepScoreOverride: false, expectedScore: { homeScore: 1, awayScore: 0 } },
])(
  'sets the score by shouldKeepScoreOverride $shouldKeepScoreOverride',
  async ({ shouldKeepScoreOverride, expectedScore }) => {
    const match = await createMatchFixture(app);
    await startMatch(match);
    await changeMatch(match, overrideScoreEndpoint, { homeScore: 0, awayScore: 2 });
    await sendEvents(match, [buildPlayerEvent('goal', match.home, 9)]);

    await resolveMatchConflict(match, 'current', { shouldKeepScoreOverride });

    expect(await getMatch(match)).toMatchObject(expectedScore);
  },
);

test("accepts the phone's next event after the resolution", async () => {
  const { match } = await createPostponedConflict();
  await resolveMatchConflict(match, 'referee');

  const [result] = await sendEvents(match, [buildPlayerEvent('yellow', match.away, 10)]);

  expect(result.status).toBe('accepted');
});

test('returns 409 when an item arrived since expectedVersion', async () => {
  const { match } = await createPostponedConflict();
  const { version } = await getMatch(match);
  await submitReport(match);

  const request = resolveMatchConflict(match, 'referee', { expectedVersion: version });

  await expect(request).rejects.toMatchObject({ code: 'match_changed' });
});

test('refuses an event id that the match does not hold', async () => {
  const { match } = await createPostponedConflict();

  const request = resolveMatchConflict(match, 'referee', { countedEventIds: [randomUUID()] });

  await expect(request).rejects.toThrow(/countedEventIds/);
});

test('refuses a selection with two kickoffs', async () => {
  const match = await createMatchFixture(app);
  const kickoffs = [buildEvent('kickoff'), buildEvent('kickoff', { baseVersion: 0 })];
  await sendEvents(match, [kickoffs[0]], { deviceId: 'first' });
  await sendEvents(match, [kickoffs[1]], { deviceId: 'second' });

  const request = resolveMatchConflict(match, 'current', {
    countedEventIds: kickoffs.map(({ id }) => id),
  });

  await expect(request).rejects.toThrow(/more than one kickoff/);
});
