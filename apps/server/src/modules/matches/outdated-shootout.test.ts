import { reopenMatchEndpoint } from '@league/api';
import { createCupFixture, listRoundMatches } from '@league/test-support/knockout-fixtures';
import {
  buildPlayerEvent,
  changeMatch,
  createMatchFixture,
  enterAndConfirmResult,
  getMatch,
  playAndConfirmMatch,
  sendEvents,
} from '@league/test-support/match-fixtures';
import { resolveMatchConflict } from '@league/test-support/review-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { expect, test } from 'vitest';

const app = await createTestApp();
const SHOOTOUT = { homeShootoutScore: 3, awayShootoutScore: 4 };
const NO_SHOOTOUT = { homeShootoutScore: null, awayShootoutScore: null };

/** Each team has won its home leg 1-0, and the second leg has a shoot-out. */
async function playLevelTie() {
  const { league } = await createCupFixture(app, ['A', 'B'], { legCount: 2 });
  const [firstLeg] = await listRoundMatches(league, 1);
  const [secondLeg] = await listRoundMatches(league, 2);
  await enterAndConfirmResult(firstLeg, 1, 0);
  await enterAndConfirmResult(secondLeg, 1, 0, SHOOTOUT);
  return { firstLeg, secondLeg };
}

test('stores no shoot-out for a report whose score is not level', async () => {
  const match = await createMatchFixture(app);

  await playAndConfirmMatch(match, [buildPlayerEvent('goal', match.home, 9)], SHOOTOUT);

  expect(await getMatch(match)).toMatchObject(NO_SHOOTOUT);
});

test('removes the shoot-out when the referee adds a goal to a reopened match', async () => {
  const match = await createMatchFixture(app);
  await playAndConfirmMatch(match, [], SHOOTOUT);
  await changeMatch(match, reopenMatchEndpoint);

  await sendEvents(match, [buildPlayerEvent('goal', match.home, 9)]);

  expect(await getMatch(match)).toMatchObject(NO_SHOOTOUT);
});

test('removes the shoot-out when a conflict resolution counts another goal', async () => {
  const match = await createMatchFixture(app);
  await playAndConfirmMatch(match, [], SHOOTOUT);
  await sendEvents(match, [buildPlayerEvent('goal', match.home, 9)]);

  await resolveMatchConflict(match, 'referee');

  expect(await getMatch(match)).toMatchObject(NO_SHOOTOUT);
});

test('keeps the shoot-out of a second leg that is level on aggregate', async () => {
  const { secondLeg } = await playLevelTie();

  expect(await getMatch(secondLeg)).toMatchObject(SHOOTOUT);
});

test('removes the shoot-out of a second leg when the first leg is corrected', async () => {
  const { firstLeg, secondLeg } = await playLevelTie();

  await enterAndConfirmResult(firstLeg, 0, 0, { shouldReopen: true });

  expect(await getMatch(secondLeg)).toMatchObject(NO_SHOOTOUT);
});
