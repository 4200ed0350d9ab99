import { reopenMatchEndpoint, shiftRoundEndpoint } from '@league/api';
import {
  createCupFixture,
  getBracket,
  listRoundMatches,
} from '@league/test-support/knockout-fixtures';
import { changeMatch, enterAndConfirmResult } from '@league/test-support/match-fixtures';
import { requestAsOrganizer } from '@league/test-support/schedule-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { expect, test } from 'vitest';

const app = await createTestApp();

function buildRound(kickoffAt) {
  return { legs: [{ kickoffAt, venue: null }], isReseeded: false, levelTieRule: 'shootout' };
}

/** Rounds on 3, 10 and 17 February 2047. D v E is round 1, and its winner meets A. */
async function createCup() {
  const rounds = ['03', '10', '17'].map((day) => buildRound(`2047-02-${day}T10:00:00Z`));
  return (await createCupFixture(app, ['A', 'B', 'C', 'D', 'E'], { rounds })).league;
}

function shiftRound(league, round, includesLaterRounds) {
  const body = { dayCount: 7, includesLaterRounds };
  return requestAsOrganizer(league, shiftRoundEndpoint, { params: { round }, body });
}

async function listRoundDates(league, round) {
  const { ties } = (await getBracket(league)).rounds[round - 1];
  return ties.flatMap((tie) => tie.legs).map((leg) => leg.kickoffAt.slice(0, 10));
}

test.each([
  [true, '2047-02-24'],
  [false, '2047-02-17'],
])('with includesLaterRounds %s, a final without teams is on %s', async (isIncluded, date) => {
  const league = await createCup();

  await shiftRound(league, 1, isIncluded);

  expect(await listRoundDates(league, 3)).toEqual([date]);
});

test('moves a tie without teams together with the rest of its round', async () => {
  const league = await createCup();

  await shiftRound(league, 2, false);

  expect(await listRoundDates(league, 2)).toEqual(['2047-02-17', '2047-02-17']);
});

test('moves a match that waits for a reopened result', async () => {
  const league = await createCup();
  const [quarterFinal] = await listRoundMatches(league, 1);
  await enterAndConfirmResult(quarterFinal, 1, 0);
  await changeMatch(quarterFinal, reopenMatchEndpoint);

  await shiftRound(league, 2, false);

  expect(await listRoundDates(league, 2)).toEqual(['2047-02-17', '2047-02-17']);
});
