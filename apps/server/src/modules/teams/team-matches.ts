import type { Transaction } from '../../database/database';
import { lockMatches, type LockedMatch } from '../matches/locked-match';

/** Locks every match of a team, so that no referee starts one while the team changes. */
export async function lockTeamMatches(
  transaction: Transaction,
  teamId: string,
): Promise<LockedMatch[]> {
  const rows = await transaction
    .selectFrom('matches')
    .select('id')
    .where((eb) => eb.or({ homeTeamId: teamId, awayTeamId: teamId }))
    .execute();
  return lockMatches(transaction, rows);
}
