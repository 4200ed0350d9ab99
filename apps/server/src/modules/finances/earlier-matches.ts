import { MATCH_PRICE_NAMES, type MatchPrices } from '@league/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database, Transaction } from '../../database/database';
import { reconcileMatchLedger } from './match-ledger';

/** The prices that were 0 when some match of the league was confirmed. */
export async function listUnchargedPriceNames(
  database: Database,
  leagueId: string,
): Promise<(keyof MatchPrices)[]> {
  const priceSets = await database
    .selectFrom('matchPrices')
    .innerJoin('matches', 'matches.id', 'matchPrices.matchId')
    .select(MATCH_PRICE_NAMES)
    .distinct()
    .where('matches.leagueId', '=', leagueId)
    .execute();
  return MATCH_PRICE_NAMES.filter((name) => priceSets.some((prices) => prices[name] === 0));
}

/**
 * Charges confirmed matches each of `prices` that was 0 at their confirmation. It changes no
 * posted charge. The caller holds the league lock.
 */
export async function chargeEarlierMatches(
  context: Context,
  transaction: Transaction,
  leagueId: string,
  prices: MatchPrices,
): Promise<void> {
  const assignments = MATCH_PRICE_NAMES.map((name) => [
    name,
    sql`coalesce(nullif(${sql.ref(name)}, 0), ${prices[name]})`,
  ]);
  const updatedRows = await transaction
    .updateTable('matchPrices')
    .set(Object.fromEntries(assignments))
    .where('matchId', 'in', (eb) =>
      eb.selectFrom('matches').select('id').where('leagueId', '=', leagueId),
    )
    .returning('matchId')
    .execute();
  const matchIds = updatedRows.map((row) => row.matchId);
  await reconcileMatchLedger(context, transaction, leagueId, matchIds);
}
