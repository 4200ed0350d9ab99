import type { Charge } from '@league/domain';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Transaction } from '../../database/database';
import type { DB, LedgerEntries } from '../../database/generated-types';
import { isReversalAutomatic } from './finance-queries';

export type StoredEntry = Selectable<LedgerEntries>;
export type NewEntry = Omit<StoredEntry, 'id' | 'sequence'>;

/** `isWaived` marks a charge that an organizer reversed. It is neither posted nor reversed again. */
export type PostedCharge = StoredEntry & { isWaived: boolean };

/** The automatic charges that the server has posted and not reversed itself. */
export function selectPostedCharges(
  transaction: Transaction,
): SelectQueryBuilder<DB, 'ledgerEntries', PostedCharge> {
  return transaction
    .selectFrom('ledgerEntries')
    .selectAll()
    .select(sql<boolean>`${isReversalAutomatic} is false`.as('isWaived'))
    .where('isAutomatic', '=', true)
    .where('reversedEntryId', 'is', null)
    .where(isReversalAutomatic, 'is not', true);
}

export function buildAutomaticEntry(
  charge: Charge & Pick<NewEntry, 'leagueId' | 'matchId' | 'date'>,
  now: Date,
): NewEntry {
  const createdAt = now.toISOString();
  return { ...charge, reversedEntryId: null, isAutomatic: true, note: null, createdAt };
}

/** The entry that cancels `entry`. Only an organizer's reversal has a `reason`. */
export function buildReversal(entry: StoredEntry, now: Date, reason?: string): NewEntry {
  return {
    leagueId: entry.leagueId,
    type: entry.type,
    amountMinorUnits: -entry.amountMinorUnits,
    quantity: entry.quantity,
    teamId: entry.teamId,
    refereeId: entry.refereeId,
    matchId: entry.matchId,
    date: entry.date,
    reversedEntryId: entry.id,
    isAutomatic: reason === undefined,
    note: reason ?? null,
    createdAt: now.toISOString(),
  };
}
