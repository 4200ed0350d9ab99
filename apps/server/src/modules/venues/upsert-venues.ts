import { normalizeText } from '@league/domain';
import type { Transaction } from '../../database/database';

/** Creates the venues that the league lacks. Returns the ids by `normalizeText(name)`. */
export async function upsertVenues(
  transaction: Transaction,
  leagueId: string,
  names: string[],
): Promise<Map<string, string>> {
  if (names.length === 0) return new Map();
  await transaction
    .insertInto('venues')
    .values(
      [...new Set(names)].map((name) => ({ leagueId, name, normalizedName: normalizeText(name) })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const venues = await transaction
    .selectFrom('venues')
    .select(['id', 'normalizedName'])
    .where('leagueId', '=', leagueId)
    .execute();
  return new Map(venues.map((venue) => [venue.normalizedName, venue.id]));
}

export async function upsertVenue(
  transaction: Transaction,
  leagueId: string,
  name: string | null | undefined,
): Promise<string | null> {
  if (!name) return null;
  const venueIds = await upsertVenues(transaction, leagueId, [name]);
  return venueIds.get(normalizeText(name)) ?? null;
}
