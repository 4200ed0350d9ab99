import {
  confirmMatchEndpoint,
  enterResultEndpoint,
  overrideScoreEndpoint,
  postponeMatchEndpoint,
  removeScoreOverrideEndpoint,
  reopenMatchEndpoint,
} from '@league/api';
import {
  buildPlayerEvent,
  changeMatch,
  confirmMatch,
  createMatchFixture,
  finishMatch,
  getMatch,
  playAndConfirmMatch,
  startMatch,
} from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { expect, test } from 'vitest';

const app = await createTestApp();

test('confirms a finished match whose report never came', async () => {
  const match = await createMatchFixture(app);
  await finishMatch(match);

  await confirmMatch(match);

  expect((await getMatch(match)).status).toBe('confirmed');
});

test('returns 409 when the match changed since expectedVersion', async () => {
  const match = await createMatchFixture(app);
  await finishMatch(match);

  await expect(
    changeMatch(match, confirmMatchEndpoint, { expectedVersion: 0 }),
  ).rejects.toMatchObject({ status: 409, code: 'match_changed' });
});

test('accepts one of two concurrent confirmations', async () => {
  const match = await createMatchFixture(app);
  await finishMatch(match);
  const sendConfirmation = () => changeMatch(match, confirmMatchEndpoint, { expectedVersion: 1 });

  const results = await Promise.allSettled([sendConfirmation(), sendConfirmation()]);

  expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('returns a reopened match to finished', async () => {
  const match = await createMatchFixture(app);
  await playAndConfirmMatch(match);

  await changeMatch(match, reopenMatchEndpoint);

  expect((await getMatch(match)).status).toBe('finished');
});

test('refuses to postpone a live match', async () => {
  const match = await createMatchFixture(app);
  await startMatch(match);

  await expect(changeMatch(match, postponeMatchEndpoint)).rejects.toMatchObject({
    code: 'invalid_match_status',
  });
});

test('changes the score and not the status with an override', async () => {
  const match = await createMatchFixture(app);
  await finishMatch(match, [buildPlayerEvent('goal', match.home, 9)]);

  await changeMatch(match, overrideScoreEndpoint, { homeScore: 2, awayScore: 2 });

  expect(await getMatch(match)).toMatchObject({ status: 'finished', homeScore: 2, awayScore: 2 });
});

test('refuses an override on a confirmed match', async () => {
  const match = await createMatchFixture(app);
  await playAndConfirmMatch(match);

  await expect(
    changeMatch(match, overrideScoreEndpoint, { homeScore: 1, awayScore: 0 }),
  ).rejects.toMatchObject({ status: 409 });
});

test.each([overrideScoreEndpoint, enterResultEndpoint])(
  'reopens and changes a confirmed match through $path',
  async (endpoint) => {
    const match = await createMatchFixture(app);
    await playAndConfirmMatch(match);

    await changeMatch(match, endpoint, { homeScore: 1, awayScore: 0, shouldReopen: true });

    expect(await getMatch(match)).toMatchObject({ status: 'reported', homeScore: 1 });
  },
);

test('stays confirmed when the change that reopens it is refused', async () => {
  const match = await createMatchFixture(app);
  await playAndConfirmMatch(match);
  const body = { homeScore: 1, awayScore: 1, homeShootoutScore: 4, shouldReopen: true };

  await expect(changeMatch(match, overrideScoreEndpoint, body)).rejects.toThrow(
    /awayShootoutScore/,
  );

  expect((await getMatch(match)).status).toBe('confirmed');
});

test('returns to the recorded goals and to played when the override is removed', async () => {
  const match = await createMatchFixture(app);
  await finishMatch(match, [buildPlayerEvent('goal', match.home, 9)]);
  await changeMatch(match, enterResultEndpoint, {
    homeScore: 0,
    awayScore: 3,
    outcome: 'away_walkover',
  });

  await changeMatch(match, removeScoreOverrideEndpoint);

  expect(await getMatch(match)).toMatchObject({ outcome: 'played', homeScore: 1, awayScore: 0 });
});

test('moves a postponed match to reported with an entered result', async () => {
  const match = await createMatchFixture(app);
  await changeMatch(match, postponeMatchEndpoint);

  await changeMatch(match, enterResultEndpoint, { homeScore: 4, awayScore: 1 });

  expect(await getMatch(match)).toMatchObject({ status: 'reported', homeScore: 4, awayScore: 1 });
});

test('refuses a walkover whose score favours the absent team', async () => {
  const match = await createMatchFixture(app);

  const request = changeMatch(match, enterResultEndpoint, {
    homeScore: 0,
    awayScore: 3,
    outcome: 'home_walkover',
  });

  await expect(request).rejects.toMatchObject({ status: 400 });
});

test('names the field of an invalid result', async () => {
  const match = await createMatchFixture(app);

  await expect(
    changeMatch(match, enterResultEndpoint, { homeScore: -1, awayScore: 0 }),
  ).rejects.toThrow(/homeScore/);
});

test('records who changed a result and why', async () => {
  const match = await createMatchFixture(app);

  await changeMatch(match, enterResultEndpoint, {
    homeScore: 1,
    awayScore: 0,
    reason: 'Paper sheet',
  });

  const entries = await app.database
    .selectFrom('auditEntries')
    .selectAll()
    .where('matchId', '=', match.id)
    .execute();
  expect(entries).toMatchObject([
    { action: 'result_entered', reason: 'Paper sheet', userId: match.league.organizer.id },
  ]);
});
