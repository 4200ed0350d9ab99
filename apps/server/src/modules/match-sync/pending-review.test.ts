import { overrideScoreEndpoint, postponeMatchEndpoint, reopenMatchEndpoint } from '@league/api';
import {
  buildEvent,
  buildPlayerEvent,
  changeMatch,
  confirmMatch,
  createMatchFixture,
  finishMatch,
  getMatch,
  playAndConfirmMatch,
  sendEvents,
  startMatch,
  submitReport,
} from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { expect, test } from 'vitest';

const app = await createTestApp();

test('holds items for a postponed match and flags the conflict', async () => {
  const match = await createMatchFixture(app);
  await changeMatch(match, postponeMatchEndpoint);

  const results = await startMatch(match, [buildPlayerEvent('goal', match.home, 9)]);

  expect(results).toMatchObject([{ status: 'pending_review' }, { status: 'pending_review' }]);
  expect(await getMatch(match)).toMatchObject({
    status: 'postponed',
    homeScore: 0,
    hasConflict: true,
  });
});

test('holds items from a replaced referee', async () => {
  const match = await createMatchFixture(app);
  await app.database
    .updateTable('matches')
    .set({ refereeId: null })
    .where('id', '=', match.id)
    .execute();

  expect(await startMatch(match)).toMatchObject([{ status: 'pending_review' }]);
});

test('holds a tombstone for a confirmed match and keeps the goal', async () => {
  const match = await createMatchFixture(app);
  const goal = buildPlayerEvent('goal', match.home, 9);
  await playAndConfirmMatch(match, [goal]);

  await sendEvents(match, [{ ...goal, deleted: true }]);

  expect(await getMatch(match)).toMatchObject({
    status: 'confirmed',
    homeScore: 1,
    hasConflict: true,
  });
});

test.each([
  { versionOffset: -1, expectedStatus: 'pending_review' },
  { versionOffset: 0, expectedStatus: 'accepted' },
])(
  'answers $expectedStatus for baseVersion $versionOffset relative to a reopening',
  async ({ versionOffset, expectedStatus }) => {
    const match = await createMatchFixture(app);
    await playAndConfirmMatch(match);
    const { version } = await changeMatch(match, reopenMatchEndpoint);

    const [result] = await sendEvents(match, [
      buildPlayerEvent('goal', match.home, 9, { baseVersion: version + versionOffset }),
    ]);

    expect(result.status).toBe(expectedStatus);
  },
);

test.each([
  { deviceId: 'first', expectedStatus: 'accepted' },
  { deviceId: 'second', expectedStatus: 'pending_review' },
])(
  'answers $expectedStatus to the $deviceId phone for a baseVersion before the kickoff',
  async ({ deviceId, expectedStatus }) => {
    const match = await createMatchFixture(app);
    await sendEvents(match, [buildEvent('kickoff')], { deviceId: 'first' });

    const [result] = await sendEvents(
      match,
      [buildPlayerEvent('goal', match.home, 9, { baseVersion: 0 })],
      { deviceId },
    );

    expect(result.status).toBe(expectedStatus);
  },
);

test('holds later items of a phone that has one in review', async () => {
  const match = await createMatchFixture(app);
  await sendEvents(match, [buildEvent('kickoff')], { deviceId: 'first' });
  await sendEvents(match, [buildPlayerEvent('goal', match.home, 9, { baseVersion: 0 })], {
    deviceId: 'second',
  });

  const [result] = await sendEvents(match, [buildPlayerEvent('goal', match.home, 7)], {
    deviceId: 'second',
  });

  expect(result.status).toBe('pending_review');
});

test('repeats pending_review for a resent item without a new version', async () => {
  const match = await createMatchFixture(app);
  await changeMatch(match, postponeMatchEndpoint);
  const kickoff = buildEvent('kickoff');
  await sendEvents(match, [kickoff]);
  const { version } = await getMatch(match);

  const [result] = await sendEvents(match, [kickoff]);

  expect(result.status).toBe('pending_review');
  expect((await getMatch(match)).version).toBe(version);
});

test('accepts an event under a score override and flags the conflict', async () => {
  const match = await createMatchFixture(app);
  await startMatch(match);
  await changeMatch(match, overrideScoreEndpoint, { homeScore: 0, awayScore: 2 });

  const [result] = await sendEvents(match, [
    buildPlayerEvent('goal', match.home, 9, { baseVersion: 1 }),
  ]);

  expect(result.status).toBe('accepted');
  expect(await getMatch(match)).toMatchObject({ homeScore: 0, awayScore: 2, hasConflict: true });
});

test('refuses to confirm a match with a conflict', async () => {
  const match = await createMatchFixture(app);
  await finishMatch(match);
  await submitReport(match);
  await sendEvents(match, [buildPlayerEvent('goal', match.home, 9)]);

  await expect(confirmMatch(match)).rejects.toMatchObject({ code: 'match_has_conflict' });
});
