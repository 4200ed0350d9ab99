import { editMatchEventsEndpoint, enterResultEndpoint, overrideScoreEndpoint } from '@league/api';
import {
  changeMatch,
  createMatchFixture,
  finishMatch,
  getMatch,
  playAndConfirmMatch,
} from '@league/test-support/match-fixtures';
import { createConflictFixture } from '@league/test-support/review-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { expect, test } from 'vitest';

const app = await createTestApp();

const CONFIRMED_SCORE = { homeScore: 7, awayScore: 1, shouldConfirm: true };

test('confirms an entered result', async () => {
  const match = await createMatchFixture(app);

  await changeMatch(match, enterResultEndpoint, CONFIRMED_SCORE);

  expect(await getMatch(match)).toMatchObject({ status: 'confirmed', homeScore: 7 });
});

test('confirms the edited score of a confirmed match', async () => {
  const match = await createMatchFixture(app);
  await playAndConfirmMatch(match);

  await changeMatch(match, overrideScoreEndpoint, { ...CONFIRMED_SCORE, shouldReopen: true });

  expect(await getMatch(match)).toMatchObject({ status: 'confirmed', homeScore: 7 });
});

test('confirms the events of a paper sheet', async () => {
  const match = await createMatchFixture(app);

  await changeMatch(match, editMatchEventsEndpoint, {
    addedEvents: [{ type: 'goal', teamId: match.home.id, period: 1, minute: 12 }],
    expectedVersion: 0,
    shouldConfirm: true,
  });

  expect(await getMatch(match)).toMatchObject({ status: 'confirmed', homeScore: 1 });
});

test('does not save the score when a conflict refuses its confirmation', async () => {
  const match = await createConflictFixture(app);
  const storedMatch = await getMatch(match);

  await expect(
    changeMatch(match, enterResultEndpoint, { ...CONFIRMED_SCORE, shouldReopen: true }),
  ).rejects.toMatchObject({ code: 'match_has_conflict' });

  expect(await getMatch(match)).toEqual(storedMatch);
});

test.each([enterResultEndpoint, overrideScoreEndpoint])(
  '$path returns 409 when the match changed since expectedVersion',
  async (endpoint) => {
    const match = await createMatchFixture(app);
    await finishMatch(match);

    await expect(
      changeMatch(match, endpoint, { ...CONFIRMED_SCORE, expectedVersion: 0 }),
    ).rejects.toMatchObject({ status: 409, code: 'match_changed' });
  },
);
