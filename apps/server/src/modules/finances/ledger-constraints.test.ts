import {
  createPricedMatchFixture,
  getFinanceSummary,
  listLedgerEntries,
  recordEntry,
  reverseEntry,
  setPrices,
} from '@league/test-support/finance-fixtures';
import { createLeagueFixture, createTeamFixture } from '@league/test-support/league-fixtures';
import { enterAndConfirmResult } from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { findPrices } from './finance-queries';

const app = await createTestApp();

async function createLeagueWithEntries() {
  const match = await createPricedMatchFixture(app);
  const { league } = match;
  await enterAndConfirmResult(match, 1, 0);
  await reverseEntry(league, (await listLedgerEntries(league))[0]);
  const refereeId = league.referee.id;
  await recordEntry(league, 'referee_payment', 4000, { refereeId, note: 'Bizum to Marta Gil' });
  return league;
}

async function createTeamWithPayment() {
  const league = await createLeagueFixture(app);
  const team = await createTeamFixture(league, 'El Faro');
  const payment = await recordEntry(league, 'team_payment', 100, { teamId: team.id });
  return { league, team, payment };
}

function deleteRow(table, { id }) {
  return app.database.deleteFrom(table).where('id', '=', id).execute();
}

function updateCurrency(league, currency) {
  return app.database
    .updateTable('leagues')
    .set({ currency })
    .where('id', '=', league.id)
    .execute();
}

test.each([
  'update ledger_entries set amount_minor_units = 1',
  'update ledger_entries set team_id = null',
  'delete from ledger_entries',
  'truncate ledger_entries',
])('the database refuses: %s', async (statement) => {
  await createLeagueWithEntries();

  await expect(sql.raw(statement).execute(app.database)).rejects.toThrow('append-only');
});

test('deleting a league deletes its ledger', async () => {
  const league = await createLeagueWithEntries();

  await deleteRow('leagues', league);

  const entries = app.database.selectFrom('ledgerEntries').where('leagueId', '=', league.id);
  expect(await entries.select('id').execute()).toEqual([]);
});

test("deleting a referee removes their name from the ledger's entries and notes", async () => {
  const league = await createLeagueWithEntries();

  await deleteRow('users', league.referee);

  expect(JSON.stringify(await listLedgerEntries(league))).not.toContain('Marta');
});

test('deleting a referee keeps what they were paid as an expense', async () => {
  const league = await createLeagueWithEntries();

  await deleteRow('users', league.referee);

  expect((await getFinanceSummary(league)).expensesMinorUnits).toBe(4000);
});

test('refuses to delete a team with an entry that is not reversed', async () => {
  const { team } = await createTeamWithPayment();

  await expect(deleteRow('teams', team)).rejects.toMatchObject({
    constraint: 'teams_ledger_check',
  });
});

test('deleting a team keeps its reversed entries', async () => {
  const { league, team, payment } = await createTeamWithPayment();
  await reverseEntry(league, payment);

  await deleteRow('teams', team);

  expect(await listLedgerEntries(league)).toMatchObject([{ team: null }, { team: null }]);
});

test('refuses to change the currency once entries exist', async () => {
  const { league } = await createTeamWithPayment();

  await expect(updateCurrency(league, 'CLP')).rejects.toMatchObject({
    constraint: 'leagues_currency_check',
  });
});

test('changing the currency resets the prices', async () => {
  const league = await createLeagueFixture(app);
  await setPrices(league, { matchFeeMinorUnits: 3500 });

  await updateCurrency(league, 'CLP');

  expect((await findPrices(app.database, league.id)).matchFeeMinorUnits).toBe(0);
});
