import { randomUUID } from 'node:crypto';
import {
  createMatchFixture,
  enterAndConfirmResult,
  finishMatch,
  getMatch,
  startMatch,
  submitReport,
  buildPlayerEvent,
} from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { expect, test } from 'vitest';

const app = await createTestApp();

test('moves a finished match to reported', async () => {
  const match = await createMatchFixture(app);
  await finishMatch(match);

  await submitReport(match);

  expect((await getMatch(match)).status).toBe('reported');
});

test('repeats the result for a resent report', async () => {
  const match = await createMatchFixture(app);
  await finishMatch(match);
  const report = {
    id: randomUUID(),
    notes: 'Wet pitch',
    presentPlayerIds: [match.home.playerIds[9]],
  };
  const firstResult = await submitReport(match, report);

  expect(await submitReport(match, report)).toEqual(firstResult);
});

test('rejects a report id reused with other notes', async () => {
  const match = await createMatchFixture(app);
  await finishMatch(match);
  const { id } = await submitReport(match);

  expect(await submitReport(match, { id, notes: 'Other' })).toMatchObject({ code: 'id_reused' });
});

test('rejects a played report while the match is live', async () => {
  const match = await createMatchFixture(app);
  await startMatch(match);

  expect(await submitReport(match)).toMatchObject({
    status: 'rejected',
    code: 'invalid_match_status',
  });
});

test("gives a reported no-show the league's walkover score", async () => {
  const match = await createMatchFixture(app, { walkoverWinnerScore: 5 });

  await submitReport(match, { outcome: 'away_walkover' });

  expect(await getMatch(match)).toMatchObject({ status: 'reported', homeScore: 0, awayScore: 5 });
});

test('keeps the score of an abandoned match', async () => {
  const match = await createMatchFixture(app);
  await startMatch(match, [buildPlayerEvent('goal', match.home, 9)]);

  await submitReport(match, { outcome: 'abandoned' });

  expect(await getMatch(match)).toMatchObject({
    status: 'reported',
    outcome: 'abandoned',
    homeScore: 1,
  });
});

test('holds a report that arrives after the confirmation', async () => {
  const match = await createMatchFixture(app);
  await enterAndConfirmResult(match, 1, 0);

  expect(await submitReport(match)).toMatchObject({ status: 'pending_review' });
});
