import type { Database, Transaction } from '../../database/database';
import { lockLeague, type LeagueRow } from '../leagues/league-transaction';

/** In id order, so that concurrent changes to two of them cannot deadlock. */
async function lockLinkedSeasons(transaction: Transaction, leagueId: string): Promise<void> {
  const previousSeasonId = transaction
    .selectFrom('leagues')
    .select('previousSeasonId')
    .where('id', '=', leagueId);
  const seasons = await transaction
    .selectFrom('leagues')
    .select('id')
    .where((eb) =>
      eb.or([
        eb('id', '=', previousSeasonId),
        eb('id', '=', leagueId),
        eb('previousSeasonId', '=', leagueId),
      ]),
    )
    .orderBy('id')
    .execute();
  for (const { id } of seasons) await lockLeague(transaction, id);
}

/** `runLeagueTransaction` for a change that the cached seasons before and after it show too. */
export function runLinkedSeasonsTransaction<Result>(
  database: Database,
  leagueId: string,
  write: (transaction: Transaction, league: LeagueRow) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await lockLinkedSeasons(transaction, leagueId);
    return write(transaction, await lockLeague(transaction, leagueId));
  });
}
