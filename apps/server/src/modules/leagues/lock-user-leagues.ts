import type { Transaction } from '../../database/database';
import { lockLeague } from './league-transaction';

/** Locks, in id order, each league whose cached responses can name `userId`, and expires them. */
export async function lockUserLeagues(transaction: Transaction, userId: string): Promise<void> {
  const leagues = await transaction
    .selectFrom('leagueRoles')
    .select('leagueId')
    .where('userId', '=', userId)
    .union(transaction.selectFrom('players').select('leagueId').where('userId', '=', userId))
    .union(transaction.selectFrom('matches').select('leagueId').where('refereeId', '=', userId))
    .orderBy('leagueId')
    .execute();
  for (const { leagueId } of leagues) await lockLeague(transaction, leagueId);
}
