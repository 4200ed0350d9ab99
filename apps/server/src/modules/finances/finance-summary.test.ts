import {
  createPricedMatchFixture,
  getFinanceSummary,
  MATCH_PRICES,
  recordEntry,
} from '@league/test-support/finance-fixtures';
import { startNextSeason } from '@league/test-support/knockout-fixtures';
import { addLeagueRole, createLeagueFixture } from '@league/test-support/league-fixtures';
import { enterAndConfirmResult } from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const app = await createTestApp();

/** The away team owes its match fee, and the referee is owed their pay. */
async function createUnsettledSeason() {
  const match = await createPricedMatchFixture(app);
  await enterAndConfirmResult(match, 1, 0);
  const teamId = match.home.id;
  await recordEntry(match.league, 'team_payment', MATCH_PRICES.matchFeeMinorUnits, { teamId });
  return match.league;
}

test('counts the unsettled accounts of the previous season', async () => {
  const league = await createUnsettledSeason();

  const { unsettledSeason } = await getFinanceSummary(await startNextSeason(league));

  expect(unsettledSeason).toMatchObject({ id: league.id, accountCount: 2 });
});

test('leaves out a previous season with nothing due', async () => {
  const nextSeason = await startNextSeason(await createLeagueFixture(app));

  expect((await getFinanceSummary(nextSeason)).unsettledSeason).toBeNull();
});

test('leaves out a previous season that the caller did not organize', async () => {
  const nextSeason = await startNextSeason(await createUnsettledSeason());
  const organizer = await createUserFixture(app);
  await addLeagueRole(nextSeason, organizer, 'organizer');

  expect((await getFinanceSummary({ ...nextSeason, organizer })).unsettledSeason).toBeNull();
});
