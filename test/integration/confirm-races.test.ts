import {
  confirmMatchEndpoint,
  getStandingsEndpoint,
  overrideScoreEndpoint,
  reopenMatchEndpoint,
} from '@league/api';
import { expect, test } from 'vitest';
import {
  buildPlayerEvent,
  changeMatch,
  createMatchFixture,
  finishMatch,
  getMatch,
  sendEvents,
  submitReport,
} from '../support/match-fixtures';
import { createTestApp } from '../support/test-app';

const app = await createTestApp();
const REPEAT = { repeats: 3 };

/** Confirms a 1-0 result while `changeConcurrently` runs, and returns what is stored afterwards. */
async function raceConfirmation(changeConcurrently, { isReported }) {
  const match = await createMatchFixture(app);
  await finishMatch(match, [buildPlayerEvent('goal', match.home, 9)]);
  if (isReported) await submitReport(match);
  const { version: expectedVersion } = await getMatch(match);

  await Promise.allSettled([
    changeMatch(match, confirmMatchEndpoint, { expectedVersion }),
    changeConcurrently(match),
  ]);

  const { status, homeScore, hasConflict } = await getMatch(match);
  const { tables } = await match.league.organizer.api.request(getStandingsEndpoint, {
    params: { id: match.league.id },
  });
  return { status, homeScore, hasConflict, tableGoalCount: tables[0].rows[0].goalsFor };
}

test(
  'a confirmation that races a reopening leaves the match out of the table',
  REPEAT,
  async () => {
    const result = await raceConfirmation((match) => changeMatch(match, reopenMatchEndpoint), {
      isReported: true,
    });

    expect(result).toMatchObject({ status: 'finished', tableGoalCount: 0 });
  },
);

test('a confirmation that races an override never confirms the unseen score', REPEAT, async () => {
  const overrideScore = (match) =>
    changeMatch(match, overrideScoreEndpoint, { homeScore: 5, awayScore: 0 });

  expect(await raceConfirmation(overrideScore, { isReported: true })).toBeOneOf([
    { status: 'confirmed', homeScore: 1, hasConflict: false, tableGoalCount: 1 },
    { status: 'reported', homeScore: 5, hasConflict: false, tableGoalCount: 0 },
  ]);
});

test(
  'a late goal that races a confirmation either counts first or raises a conflict',
  REPEAT,
  async () => {
    const sendLateGoal = (match) => sendEvents(match, [buildPlayerEvent('goal', match.home, 7)]);

    expect(await raceConfirmation(sendLateGoal, { isReported: false })).toBeOneOf([
      { status: 'finished', homeScore: 2, hasConflict: false, tableGoalCount: 0 },
      { status: 'confirmed', homeScore: 1, hasConflict: true, tableGoalCount: 1 },
    ]);
  },
);
