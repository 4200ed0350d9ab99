import {
  editMatchEventsEndpoint,
  enterResultEndpoint,
  overrideScoreEndpoint,
  postponeMatchEndpoint,
} from '@league/api';
import {
  createPricedMatchFixture,
  getTeamAmountDue,
  MATCH_PRICES,
  setPrices,
} from '@league/test-support/finance-fixtures';
import { createMemberFixture } from '@league/test-support/invite-fixtures';
import { createCupFixture, listRoundMatches } from '@league/test-support/knockout-fixtures';
import {
  changeMatch,
  createMatchFixture,
  enterAndConfirmResult,
  finishMatch,
  getMatch,
  playAndConfirmMatch,
} from '@league/test-support/match-fixtures';
import { listNotificationTypes } from '@league/test-support/notification-fixtures';
import { createConflictFixture } from '@league/test-support/review-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { describe, expect, test } from 'vitest';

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

test('keeps the prices of a corrected match', async () => {
  const match = await createPricedMatchFixture(app);
  await enterAndConfirmResult(match, 1, 0);
  await setPrices(match.league, { matchFeeMinorUnits: 9000 });

  await changeMatch(match, overrideScoreEndpoint, { ...CONFIRMED_SCORE, shouldReopen: true });

  expect(await getTeamAmountDue(match.league, match.home)).toBe(MATCH_PRICES.matchFeeMinorUnits);
});

test('tells a player of the suspension from a red card added to a confirmed match', async () => {
  const match = await createMatchFixture(app);
  const player = await createMemberFixture(app, match.league, match.home, { shirtNumber: 30 });
  await enterAndConfirmResult(match, 1, 0);

  await changeMatch(match, editMatchEventsEndpoint, {
    addedEvents: [{ type: 'red', teamId: match.home.id, period: 1, minute: 12, shirtNumber: 30 }],
    expectedVersion: (await getMatch(match)).version,
    shouldConfirm: true,
  });

  expect(await listNotificationTypes(app, player)).toContain('sanction');
});

describe('a corrected semi-final', () => {
  /** A has beaten D, and B has beaten C. */
  async function playSemiFinals() {
    const { league } = await createCupFixture(app, ['A', 'B', 'C', 'D']);
    const semiFinals = await listRoundMatches(league, 1);
    for (const match of semiFinals) {
      await changeMatch(match, enterResultEndpoint, CONFIRMED_SCORE);
    }
    const [final] = await listRoundMatches(league, 2);
    return { league, semiFinal: semiFinals[0], final };
  }

  function correctScore(match, homeScore, awayScore) {
    const fields = { homeScore, awayScore, shouldReopen: true, shouldConfirm: true };
    return changeMatch(match, overrideScoreEndpoint, fields);
  }

  test('leaves the final unchanged when the winner is the same', async () => {
    const { semiFinal, final } = await playSemiFinals();

    await correctScore(semiFinal, 2, 0);

    expect((await getMatch(final)).version).toBe(final.version);
  });

  test('gives a postponed final to the new winner, and leaves it postponed', async () => {
    const { league, semiFinal, final } = await playSemiFinals();
    await changeMatch(final, postponeMatchEndpoint);

    await correctScore(semiFinal, 0, 2);

    expect(await listRoundMatches(league, 2)).toMatchObject([
      { name: 'B v D', status: 'postponed' },
    ]);
  });

  test('is refused when its winner changes after the final was played', async () => {
    const { semiFinal, final } = await playSemiFinals();
    await enterAndConfirmResult(final, 1, 0);

    await expect(correctScore(semiFinal, 0, 2)).rejects.toMatchObject({
      code: 'next_match_started',
    });
  });

  test('is refused when it is level without a shoot-out', async () => {
    const { semiFinal } = await playSemiFinals();

    await expect(correctScore(semiFinal, 1, 1)).rejects.toMatchObject({
      code: 'shootout_required',
    });
  });
});
