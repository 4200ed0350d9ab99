import type { AccountBalance } from '@league/api';
import { DEFAULT_PRICES, type Prices } from '@league/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database';
import type { DB } from '../../database/generated-types';
import { LEAGUE_SUMMARY_COLUMNS } from '../leagues/league-columns';

// The sum of bigints is a numeric, which the driver would return as a string.
export const amountSumColumn = sql<number>`sum(amount_minor_units)::bigint`.as('amountMinorUnits');

/** Null for an entry without a reversal. PostgreSQL plans `exists` here as a scan of every ledger. */
export const isReversalAutomatic = sql<boolean | null>`(
  select is_automatic from ledger_entries as reversal where reversal.reversed_entry_id = ledger_entries.id
)`;

export async function findPrices(database: Database, leagueId: string): Promise<Prices> {
  const row = await database
    .selectFrom('leaguePrices')
    .selectAll()
    .where('leagueId', '=', leagueId)
    .executeTakeFirst();
  if (!row) return DEFAULT_PRICES;
  const { leagueId: _leagueId, ...prices } = row;
  return prices;
}

export function selectAccountLeagues(
  database: Database,
): SelectQueryBuilder<DB, 'leagues', AccountBalance['league']> {
  return database.selectFrom('leagues').select([...LEAGUE_SUMMARY_COLUMNS, 'currency']);
}
