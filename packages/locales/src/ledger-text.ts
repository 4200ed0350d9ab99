import type { LedgerEntry } from '@league/api';
import { getBalanceStatus, type AccountKind } from '@league/domain';
import type { i18n } from 'i18next';
import { formatDate, type DateStyle } from './format-date';
import { joinDetails } from './join-details';

/** For example "Yellow card × 2" or "Reversal: Match fee". */
export function formatEntryTitle(translator: i18n, entry: LedgerEntry): string {
  const typeName = translator.t(`finances:types.${entry.type}`);
  const title = entry.quantity > 1 ? `${typeName} × ${entry.quantity}` : typeName;
  return entry.reversedEntryId === null ? title : translator.t('finances:reversal', { title });
}

/** The entry's match and note; empty when it has neither. */
export function formatEntryDetails(translator: i18n, { match, note }: LedgerEntry): string {
  return joinDetails(match && translator.t('finances:match', match), note);
}

/** `date` is YYYY-MM-DD, which parses as midnight in UTC. */
export function formatEntryDate(translator: i18n, date: string, style: DateStyle): string {
  return formatDate(date, style, { language: translator.language, timeZone: 'UTC' });
}

/** For example "Still to pay" or "In credit". */
export function formatBalanceStatus(
  translator: i18n,
  accountKind: AccountKind,
  amountDueMinorUnits: number,
): string {
  return translator.t(`finances:${accountKind}.${getBalanceStatus(amountDueMinorUnits)}`);
}

/** `formatEntryDetails`, after the other party of a pitch payment. */
export function formatStatementDetails(
  translator: i18n,
  entry: LedgerEntry,
  accountKind: AccountKind,
): string {
  const otherParty = accountKind === 'team' ? entry.referee?.displayName : entry.team?.name;
  return joinDetails(otherParty, formatEntryDetails(translator, entry));
}
