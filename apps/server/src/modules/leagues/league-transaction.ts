import type { Selectable } from 'kysely';
import { notifyChange } from '../../database/change-channel';
import type { Database, Transaction } from '../../database/database';
import type { Leagues } from '../../database/generated-types';
import { createNotFoundError } from '../../http/request-error';

export type LeagueRow = Selectable<Leagues>;

/**
 * Locks the league row and increments its version, which expires cached responses and makes
 * open sockets reload and recheck access. Lock order is league first, then match.
 */
export async function lockLeague(transaction: Transaction, leagueId: string): Promise<LeagueRow> {
  const league = await transaction
    .updateTable('leagues')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where('id', '=', leagueId)
    .returningAll()
    .executeTakeFirstOrThrow(createNotFoundError);
  await notifyChange(transaction, 'league_changed', leagueId);
  return league;
}

/** Every write to a league's rules, staff, teams, players or results runs in one of these. */
export function runLeagueTransaction<Result>(
  database: Database,
  leagueId: string,
  write: (transaction: Transaction, league: LeagueRow) => Promise<Result>,
): Promise<Result> {
  return database
    .transaction()
    .execute(async (transaction) => write(transaction, await lockLeague(transaction, leagueId)));
}
