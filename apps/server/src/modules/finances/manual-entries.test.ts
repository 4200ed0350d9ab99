import { randomUUID } from 'node:crypto';
import {
  createPricedMatchFixture,
  getFinanceSummary,
  getRefereeAmountDue,
  getTeamAmountDue,
  listLedgerEntries,
  recordEntry,
  reverseEntry,
} from '@league/test-support/finance-fixtures';
import { createLeagueFixture, createTeamFixture } from '@league/test-support/league-fixtures';
import { enterAndConfirmResult } from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { expect, test } from 'vitest';

const app = await createTestApp();

function recordExpense(league, fields = {}) {
  return recordEntry(league, 'expense', 5000, { note: 'Match balls', ...fields });
}

test('a part payment leaves the rest due', async () => {
  const match = await createPricedMatchFixture(app);
  await enterAndConfirmResult(match, 1, 0);

  await recordEntry(match.league, 'team_payment', 1250, { teamId: match.home.id });

  expect(await getTeamAmountDue(match.league, match.home)).toBe(2250);
});

test("a pitch payment lowers the team's and the referee's balance", async () => {
  const match = await createPricedMatchFixture(app);
  const { league, home } = match;
  await enterAndConfirmResult(match, 1, 0);

  await recordEntry(league, 'pitch_payment', 3500, {
    teamId: home.id,
    refereeId: league.referee.id,
  });

  expect(await getTeamAmountDue(league, home)).toBe(0);
  expect(await getRefereeAmountDue(league)).toBe(500);
});

test('records a double submit once', async () => {
  const league = await createLeagueFixture(app);
  const id = randomUUID();

  await Promise.all([recordExpense(league, { id }), recordExpense(league, { id })]);

  expect(await listLedgerEntries(league)).toHaveLength(1);
});

test('returns 409 when an id is reused with another amount', async () => {
  const league = await createLeagueFixture(app);
  const { id } = await recordExpense(league);

  await expect(recordExpense(league, { id, amountMinorUnits: 1 })).rejects.toMatchObject({
    code: 'id_reused',
  });
});

test.each([
  ['amountMinorUnits', { amountMinorUnits: 0 }],
  ['note', { note: null }],
  ['date', { date: '2027-02-30' }],
  ['type', { type: 'match_fee' }],
  ['teamId', { type: 'team_payment' }],
  ['refereeId', { refereeId: randomUUID() }],
])('returns 400 that names an invalid %s', async (field, fields) => {
  const league = await createLeagueFixture(app);

  await expect(recordExpense(league, fields)).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining(field),
  });
});

test('refuses a team of another league', async () => {
  const league = await createLeagueFixture(app);
  const { id: teamId } = await createTeamFixture(await createLeagueFixture(app), 'El Faro');

  await expect(recordEntry(league, 'team_payment', 100, { teamId })).rejects.toMatchObject({
    code: 'team_not_in_league',
  });
});

test('refuses a referee of another league', async () => {
  const league = await createLeagueFixture(app);
  const refereeId = (await createLeagueFixture(app)).referee.id;

  await expect(recordEntry(league, 'referee_payment', 100, { refereeId })).rejects.toMatchObject({
    code: 'referee_not_in_league',
  });
});

test('a reversal keeps the entry and adds its opposite with the reason', async () => {
  const league = await createLeagueFixture(app);
  const expense = await recordExpense(league);

  await reverseEntry(league, expense, 'Paid by the sponsor');

  expect(await listLedgerEntries(league)).toMatchObject([
    { amountMinorUnits: -5000, reversedEntryId: expense.id, note: 'Paid by the sponsor' },
    { amountMinorUnits: 5000, isReversed: true },
  ]);
});

test('audits who reversed an entry and why', async () => {
  const league = await createLeagueFixture(app);

  await reverseEntry(league, await recordExpense(league), 'Paid by the sponsor');

  const auditEntries = await app.database
    .selectFrom('auditEntries')
    .select(['userId', 'reason'])
    .where((eb) => eb.and({ leagueId: league.id, action: 'ledger_entry_reversed' }))
    .execute();
  expect(auditEntries).toEqual([{ userId: league.organizer.id, reason: 'Paid by the sponsor' }]);
});

test('accepts one of two concurrent reversals', async () => {
  const league = await createLeagueFixture(app);
  const expense = await recordExpense(league);

  const results = await Promise.allSettled([
    reverseEntry(league, expense),
    reverseEntry(league, expense),
  ]);

  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual([
    'entry_already_reversed',
  ]);
});

test('refuses to reverse a reversal', async () => {
  const league = await createLeagueFixture(app);
  const reversal = await reverseEntry(league, await recordExpense(league));

  await expect(reverseEntry(league, reversal)).rejects.toMatchObject({ status: 409 });
});

test("returns 404 for reversing another league's entry", async () => {
  const expense = await recordExpense(await createLeagueFixture(app));

  await expect(reverseEntry(await createLeagueFixture(app), expense)).rejects.toMatchObject({
    status: 404,
  });
});

test('sums income and expenses by month, without reversed entries', async () => {
  const league = await createLeagueFixture(app);
  await recordEntry(league, 'other_income', 9000, { note: 'Sponsor', date: '2026-09-30' });
  await recordExpense(league, { date: '2026-10-01' });
  await reverseEntry(league, await recordExpense(league, { date: '2026-09-01' }));

  expect((await getFinanceSummary(league)).months).toEqual([
    { month: '2026-09', incomeMinorUnits: 9000, expensesMinorUnits: 0 },
    { month: '2026-10', incomeMinorUnits: 0, expensesMinorUnits: 5000 },
  ]);
});
