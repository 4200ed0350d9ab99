import { sumBy } from '../collections';

/** Posted by the server from the prices and the confirmed matches. */
const AUTOMATIC_ENTRY_TYPES = [
  'entry_fee',
  'match_fee',
  'yellow_card_fine',
  'red_card_fine',
  'walkover_fine',
  'referee_pay',
] as const;

/** Recorded by an organizer. */
export const MANUAL_ENTRY_TYPES = [
  'team_payment',
  'pitch_payment',
  'referee_payment',
  'expense',
  'other_income',
  'manual_charge',
  'discount',
  'team_refund',
  'referee_allowance',
] as const;

export const LEDGER_ENTRY_TYPES = [...AUTOMATIC_ENTRY_TYPES, ...MANUAL_ENTRY_TYPES] as const;

export type ManualEntryType = (typeof MANUAL_ENTRY_TYPES)[number];
export type LedgerEntryType = (typeof LEDGER_ENTRY_TYPES)[number];

/** A team's balance is what it owes the league; a referee's is what the league owes them. */
export const ACCOUNT_KINDS = ['team', 'referee'] as const;
export type AccountKind = (typeof ACCOUNT_KINDS)[number];

/** How an entry changes each balance, and whether money moves in, out or both. */
type EntryEffect = Partial<Record<AccountKind, 1 | -1>> & { isIncome?: true; isExpense?: true };

const ENTRY_EFFECTS: Record<LedgerEntryType, EntryEffect> = {
  entry_fee: { team: 1 },
  match_fee: { team: 1 },
  yellow_card_fine: { team: 1 },
  red_card_fine: { team: 1 },
  walkover_fine: { team: 1 },
  manual_charge: { team: 1 },
  discount: { team: -1 },
  referee_pay: { referee: 1 },
  referee_allowance: { referee: 1 },
  team_payment: { team: -1, isIncome: true },
  team_refund: { team: 1, isExpense: true },
  referee_payment: { referee: -1, isExpense: true },
  pitch_payment: { team: -1, referee: -1, isIncome: true, isExpense: true },
  other_income: { isIncome: true },
  expense: { isExpense: true },
};

/** One entry, or the sum of several of one type. A reversal has a negative amount. */
export interface LedgerAmount {
  type: LedgerEntryType;
  amountMinorUnits: number;
}

export interface Balance {
  /** Charged to a team less its discounts, or earned by a referee. */
  accruedMinorUnits: number;
  paidMinorUnits: number;
  /** Negative after a payment in advance. */
  amountDueMinorUnits: number;
}

export interface CashFlow {
  incomeMinorUnits: number;
  expensesMinorUnits: number;
}

/** 1 when `type` raises the account's balance, -1 when it lowers it, 0 when it has no such account. */
export function getBalanceSign(type: LedgerEntryType, accountKind: AccountKind): number {
  return ENTRY_EFFECTS[type][accountKind] ?? 0;
}

export function hasAccount(type: LedgerEntryType, accountKind: AccountKind): boolean {
  return getBalanceSign(type, accountKind) !== 0;
}

export function isCashMovement(type: LedgerEntryType): boolean {
  const { isIncome = false, isExpense = false } = ENTRY_EFFECTS[type];
  return isIncome || isExpense;
}

/** A payment to or from an account explains itself; any other manual entry needs a note. */
export function isNoteRequired(type: ManualEntryType): boolean {
  const isOnAccount = hasAccount(type, 'team') || hasAccount(type, 'referee');
  return !(isOnAccount && isCashMovement(type));
}

function sumAmounts(entries: readonly LedgerAmount[]): number {
  return sumBy(entries, (entry) => entry.amountMinorUnits);
}

/** `entries` are those of one team or one referee. */
export function computeBalance(
  entries: readonly LedgerAmount[],
  accountKind: AccountKind,
): Balance {
  let accruedMinorUnits = 0;
  let paidMinorUnits = 0;
  for (const { type, amountMinorUnits } of entries) {
    const change = getBalanceSign(type, accountKind) * amountMinorUnits;
    if (isCashMovement(type)) paidMinorUnits -= change;
    else accruedMinorUnits += change;
  }
  const amountDueMinorUnits = accruedMinorUnits - paidMinorUnits;
  return { accruedMinorUnits, paidMinorUnits, amountDueMinorUnits };
}

/** One account's credit does not offset another's debt. */
export function sumAmountsDue(balances: readonly Balance[]): number {
  return sumBy(balances, (balance) => Math.max(0, balance.amountDueMinorUnits));
}

/** The total of several accounts in one currency. */
export function sumBalances(balances: readonly Balance[]): Balance {
  return {
    accruedMinorUnits: sumBy(balances, (balance) => balance.accruedMinorUnits),
    paidMinorUnits: sumBy(balances, (balance) => balance.paidMinorUnits),
    amountDueMinorUnits: sumAmountsDue(balances),
  };
}

/** Money that changed hands. A charge counts once it is paid. */
export function computeCashFlow(entries: readonly LedgerAmount[]): CashFlow {
  return {
    incomeMinorUnits: sumAmounts(entries.filter(({ type }) => ENTRY_EFFECTS[type].isIncome)),
    expensesMinorUnits: sumAmounts(entries.filter(({ type }) => ENTRY_EFFECTS[type].isExpense)),
  };
}

export function getBalanceStatus(amountDueMinorUnits: number): 'due' | 'settled' | 'credit' {
  if (amountDueMinorUnits === 0) return 'settled';
  return amountDueMinorUnits > 0 ? 'due' : 'credit';
}
