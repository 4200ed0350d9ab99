import { reopenMatchEndpoint } from '@league/api';
import {
  createPricedMatchFixture,
  getRefereeAmountDue,
  getTeamAmountDue,
  listLedgerEntries,
  MATCH_PRICES,
  reverseEntry,
  setPrices,
} from '@league/test-support/finance-fixtures';
import {
  buildPlayerEvent,
  changeMatch,
  confirmMatch,
  createMatchFixture,
  enterAndConfirmResult,
  finishMatch,
  playAndConfirmMatch,
  scheduleMatch,
  sendEvents,
  submitReport,
} from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { expect, test } from 'vitest';
import { runLeagueTransaction } from '../leagues/league-transaction';
import { reconcileMatchLedger } from './match-ledger';

const app = await createTestApp();

/** Writes `columns` without `saveMatch`, as an import does, and reconciles. */
function updateMatchesInBulk(league, matchIds, columns) {
  return runLeagueTransaction(app.database, league.id, async (transaction) => {
    await transaction.updateTable('matches').set(columns).where('id', 'in', matchIds).execute();
    await reconcileMatchLedger(app.context, transaction, league.id, matchIds);
  });
}

test('posts nothing before confirmation', async () => {
  const match = await createPricedMatchFixture(app);

  await finishMatch(match);
  await submitReport(match);

  expect(await listLedgerEntries(match.league)).toEqual([]);
});

test('posts fees, fines and referee pay at confirmation', async () => {
  const match = await createPricedMatchFixture(app);
  const { league, home, away } = match;

  await playAndConfirmMatch(match, [
    buildPlayerEvent('yellow', home, 4),
    buildPlayerEvent('yellow', home, 7),
    buildPlayerEvent('red', away, 10),
  ]);

  expect(await getTeamAmountDue(league, home)).toBe(3900);
  expect(await getTeamAmountDue(league, away)).toBe(4200);
  expect(await getRefereeAmountDue(league)).toBe(4000);
});

test('posts once when two confirmations race', async () => {
  const match = await createPricedMatchFixture(app);
  await finishMatch(match);

  await Promise.allSettled([confirmMatch(match), confirmMatch(match)]);

  expect(await listLedgerEntries(match.league)).toHaveLength(3);
});

test('adds a reversal for each charge when the match is reopened', async () => {
  const match = await createPricedMatchFixture(app);
  await enterAndConfirmResult(match, 1, 0);

  await changeMatch(match, reopenMatchEndpoint);

  const amounts = (await listLedgerEntries(match.league)).map((entry) => entry.amountMinorUnits);
  expect(amounts.sort((a, b) => a - b)).toEqual([-4000, -3500, -3500, 3500, 3500, 4000]);
});

test('keeps the old price when a confirmed match changes after a price change', async () => {
  const match = await createPricedMatchFixture(app);
  await playAndConfirmMatch(match);
  const expectedEntries = await listLedgerEntries(match.league);
  await setPrices(match.league, { matchFeeMinorUnits: 9900 });

  await sendEvents(match, [buildPlayerEvent('goal', match.home, 9)]);

  expect(await listLedgerEntries(match.league)).toEqual(expectedEntries);
});

test('never charges a match that was confirmed before prices were set', async () => {
  const match = await createMatchFixture(app);
  await playAndConfirmMatch(match);
  await setPrices(match.league, MATCH_PRICES);

  await sendEvents(match, [buildPlayerEvent('goal', match.home, 9)]);

  expect(await listLedgerEntries(match.league)).toEqual([]);
});

test('charges the current price when a reopened match is confirmed again', async () => {
  const match = await createPricedMatchFixture(app);
  await enterAndConfirmResult(match, 1, 0);
  await setPrices(match.league, { matchFeeMinorUnits: 3000 });

  await changeMatch(match, reopenMatchEndpoint);
  await confirmMatch(match);

  expect(await getTeamAmountDue(match.league, match.home)).toBe(3000);
});

test('keeps a waived fine waived through reopening and confirmation', async () => {
  const match = await createPricedMatchFixture(app);
  await playAndConfirmMatch(match, [buildPlayerEvent('red', match.home, 4)]);
  const [fine] = await listLedgerEntries(match.league, { type: 'red_card_fine' });
  await reverseEntry(match.league, fine);

  await changeMatch(match, reopenMatchEndpoint);
  await confirmMatch(match);

  expect(await getTeamAmountDue(match.league, match.home)).toBe(3500);
});

test('posts the charges of matches confirmed in bulk once', async () => {
  const { id, league, home, away } = await createPricedMatchFixture(app);
  const matchIds = [id, (await scheduleMatch(league, away, home)).id];

  await updateMatchesInBulk(league, matchIds, { status: 'confirmed' });
  await updateMatchesInBulk(league, matchIds, { status: 'confirmed' });

  expect(await getTeamAmountDue(league, home)).toBe(7000);
});

test('reverses the charges of a confirmed match that is cancelled', async () => {
  const match = await createPricedMatchFixture(app);
  await enterAndConfirmResult(match, 1, 0);

  await updateMatchesInBulk(match.league, [match.id], { status: 'cancelled' });

  expect(await getTeamAmountDue(match.league, match.home)).toBe(0);
});

test("dates a charge on the match day in the league's time zone", async () => {
  const { league, home, away } = await createPricedMatchFixture(app, {
    timeZone: 'America/Mexico_City',
  });
  const match = await scheduleMatch(league, home, away, { kickoffAt: '2026-03-22T02:00:00Z' });

  await enterAndConfirmResult(match, 1, 0);

  expect((await listLedgerEntries(league))[0].date).toBe('2026-03-21');
});
