import { isDeepStrictEqual } from 'node:util';
import type { createLedgerEntryEndpoint, EndpointBody } from '@league/api';
import { getCalendarDate } from '@league/locales';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { createNotFoundError, RequestError } from '../../http/request-error';
import { requireOrganizer } from '../access/league-access';
import { insertAuditEntry } from '../audit/audit-entries';
import { runLeagueTransaction } from '../leagues/league-transaction';
import { requireTeamsInLeague } from '../teams/team-queries';
import { hasRefereeAccount } from './account-access';
import { buildReversal, type StoredEntry } from './automatic-entries';

type EntryInput = EndpointBody<typeof createLedgerEntryEndpoint>;

async function requireAccountsInLeague(
  transaction: Transaction,
  leagueId: string,
  { teamId, refereeId }: EntryInput,
): Promise<void> {
  if (teamId !== null) await requireTeamsInLeague(transaction, leagueId, { teamId });
  if (refereeId !== null && !(await hasRefereeAccount(transaction, leagueId, refereeId))) {
    const message = `refereeId ${refereeId} is not a referee of league ${leagueId}`;
    throw new RequestError('referee_not_in_league', message);
  }
}

/** Throws 409 unless the entry stored under `input.id` is the one that `input` describes. */
async function requireSameEntry(
  transaction: Transaction,
  leagueId: string,
  input: EntryInput,
): Promise<void> {
  const stored = await transaction
    .selectFrom('ledgerEntries')
    .selectAll()
    .where('id', '=', input.id)
    .executeTakeFirstOrThrow();
  if (!isDeepStrictEqual(stored, { ...stored, ...input, leagueId })) {
    throw new RequestError('id_reused', `id ${input.id} belongs to an entry with other content`);
  }
}

function auditLedgerEntry(
  transaction: Transaction,
  userId: string,
  entry: StoredEntry,
): Promise<void> {
  const isReversal = entry.reversedEntryId !== null;
  // A note about a referee stays in the ledger alone, where their deletion clears it.
  const reason = isReversal || entry.refereeId === null ? entry.note : null;
  return insertAuditEntry(transaction, {
    leagueId: entry.leagueId,
    userId,
    action: isReversal ? 'ledger_entry_reversed' : 'ledger_entry_added',
    teamId: entry.teamId ?? undefined,
    matchId: entry.matchId ?? undefined,
    reason: reason ?? undefined,
    details: {
      entryId: entry.id,
      type: entry.type,
      amountMinorUnits: entry.amountMinorUnits,
      subjectUserId: entry.refereeId,
    },
  });
}

export async function createLedgerEntry(
  context: Context,
  userId: string,
  leagueId: string,
  input: EntryInput,
): Promise<{ id: string }> {
  await requireOrganizer(context.database, userId, leagueId);
  const createdAt = context.clock.now().toISOString();
  await runLeagueTransaction(context.database, leagueId, async (transaction, league) => {
    await requireAccountsInLeague(transaction, leagueId, input);
    const date = input.date ?? getCalendarDate(createdAt, league.timeZone);
    const entry = await transaction
      .insertInto('ledgerEntries')
      .values({ ...input, leagueId, date, createdAt, quantity: 1, isAutomatic: false })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (entry) await auditLedgerEntry(transaction, userId, entry);
    else await requireSameEntry(transaction, leagueId, input);
  });
  return { id: input.id };
}

export async function reverseLedgerEntry(
  context: Context,
  userId: string,
  { id: leagueId, entryId }: { id: string; entryId: string },
  reason: string,
): Promise<{ id: string }> {
  await requireOrganizer(context.database, userId, leagueId);
  return runLeagueTransaction(context.database, leagueId, async (transaction) => {
    const entry = await transaction
      .selectFrom('ledgerEntries')
      .selectAll()
      .where('id', '=', entryId)
      .where('leagueId', '=', leagueId)
      .executeTakeFirstOrThrow(createNotFoundError);
    if (entry.reversedEntryId !== null) {
      throw new RequestError('entry_already_reversed', `entryId ${entryId} is itself a reversal`);
    }
    const reversal = await transaction
      .insertInto('ledgerEntries')
      .values(buildReversal(entry, context.clock.now(), reason))
      .returningAll()
      .executeTakeFirstOrThrow();
    await auditLedgerEntry(transaction, userId, reversal);
    return { id: reversal.id };
  });
}
