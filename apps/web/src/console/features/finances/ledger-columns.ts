import type { FinanceSummary, LedgerEntry } from '@league/api';
import { computeBalance, computeCashFlow, hasAccount } from '@league/domain';
import type { i18n } from 'i18next';

/** The entry's team, its referee, or both for a pitch payment. */
export function formatAccountNames(
  translator: i18n,
  { type, team, referee }: LedgerEntry,
  { referees }: FinanceSummary,
): string {
  const missingName = translator.t('consoleFinances:ledger.noAccount');
  // The summary has the email of a referee who has no name in this league.
  const refereeName = referee?.displayName ?? referees.find(({ id }) => id === referee?.id)?.name;
  const names = [];
  if (hasAccount(type, 'team')) names.push(team?.name ?? missingName);
  if (hasAccount(type, 'referee')) names.push(refereeName ?? missingName);
  return names.join(' → ');
}

export const AMOUNT_COLUMNS = ['charged', 'earned', 'income', 'expenses'] as const;

/** The entry's amount by column, so that each column of the ledger can be summed. */
export function splitAmount(entry: LedgerEntry): Record<(typeof AMOUNT_COLUMNS)[number], number> {
  const { incomeMinorUnits, expensesMinorUnits } = computeCashFlow([entry]);
  return {
    charged: computeBalance([entry], 'team').accruedMinorUnits,
    earned: computeBalance([entry], 'referee').accruedMinorUnits,
    income: incomeMinorUnits,
    expenses: expensesMinorUnits,
  };
}
