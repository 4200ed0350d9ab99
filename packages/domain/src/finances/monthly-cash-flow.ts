import { groupBy } from '../collections';
import { computeCashFlow, isCashMovement, type CashFlow, type LedgerAmount } from './ledger';

// A longer gap is left out, so that one mistyped year does not add hundreds of empty months.
const MAX_EMPTY_MONTH_COUNT = 12;

function getNextMonth(month: string): string {
  const date = new Date(`${month}-01T00:00:00Z`);
  date.setUTCMonth(date.getUTCMonth() + 1);
  return date.toISOString().slice(0, 7);
}

function listMonthsBetween(earlierMonth: string, laterMonth: string): string[] {
  const months = [];
  for (let month = getNextMonth(earlierMonth); month < laterMonth; month = getNextMonth(month)) {
    if (months.length === MAX_EMPTY_MONTH_COUNT) return [];
    months.push(month);
  }
  return months;
}

/** Income and expenses by `month` (YYYY-MM), in order, with the empty months between them. */
export function computeMonthlyCashFlow(
  entries: readonly (LedgerAmount & { month: string })[],
): (CashFlow & { month: string })[] {
  const movements = entries.filter(
    (entry) => isCashMovement(entry.type) && entry.amountMinorUnits !== 0,
  );
  const movementsByMonth = groupBy(movements, (entry) => entry.month);
  const months = [...movementsByMonth.keys()].sort();
  return months
    .flatMap((month, index) => [month, ...listMonthsBetween(month, months[index + 1] ?? month)])
    .map((month) => ({ month, ...computeCashFlow(movementsByMonth.get(month) ?? []) }));
}
