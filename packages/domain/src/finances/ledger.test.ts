import { expect, test } from 'vitest';
import { computeBalance, computeCashFlow, sumAmountsDue } from './ledger';
import { computeMonthlyCashFlow } from './monthly-cash-flow';

function buildEntry(type, amountMinorUnits, month) {
  return { type, amountMinorUnits, month };
}

test('a part payment leaves the rest due', () => {
  const entries = [buildEntry('entry_fee', 300), buildEntry('team_payment', 100)];

  expect(computeBalance(entries, 'team')).toEqual({
    accruedMinorUnits: 300,
    paidMinorUnits: 100,
    amountDueMinorUnits: 200,
  });
});

test('a discount lowers the charges and is not a payment', () => {
  const entries = [buildEntry('entry_fee', 300), buildEntry('discount', 50)];

  expect(computeBalance(entries, 'team')).toMatchObject({
    accruedMinorUnits: 250,
    paidMinorUnits: 0,
  });
});

test('a refund lowers what a team has paid', () => {
  const entries = [buildEntry('team_payment', 100), buildEntry('team_refund', 30)];

  expect(computeBalance(entries, 'team').paidMinorUnits).toBe(70);
});

test('the credit of one team does not offset the debt of another', () => {
  expect(sumAmountsDue([{ amountDueMinorUnits: 80 }, { amountDueMinorUnits: -30 }])).toBe(80);
});

test('an unpaid charge is not income', () => {
  expect(computeCashFlow([buildEntry('match_fee', 35)]).incomeMinorUnits).toBe(0);
});

test('a pitch payment is both income and an expense', () => {
  expect(computeCashFlow([buildEntry('pitch_payment', 20)])).toEqual({
    incomeMinorUnits: 20,
    expensesMinorUnits: 20,
  });
});

test('the monthly cash flow includes the empty months between movements', () => {
  const entries = [buildEntry('expense', 5, '2027-02'), buildEntry('team_payment', 9, '2026-12')];

  expect(computeMonthlyCashFlow(entries)).toEqual([
    { month: '2026-12', incomeMinorUnits: 9, expensesMinorUnits: 0 },
    { month: '2027-01', incomeMinorUnits: 0, expensesMinorUnits: 0 },
    { month: '2027-02', incomeMinorUnits: 0, expensesMinorUnits: 5 },
  ]);
});

test('the monthly cash flow skips a gap of more than a year', () => {
  const entries = [buildEntry('expense', 5, '2007-01'), buildEntry('expense', 5, '2027-01')];

  expect(computeMonthlyCashFlow(entries).map(({ month }) => month)).toEqual(['2007-01', '2027-01']);
});
