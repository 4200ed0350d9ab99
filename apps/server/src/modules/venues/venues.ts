import type { createVenueEndpoint, EndpointBody, Venue } from '@league/api';
import { normalizeText, UPCOMING_STATUSES } from '@league/domain';
import type { Context } from '../../context';
import type { Database } from '../../database/database';
import { RequestError } from '../../http/request-error';
import { requireOrganizedLeagueId, requireOrganizer } from '../access/league-access';
import { runLeagueTransaction } from '../leagues/league-transaction';

type VenueInput = EndpointBody<typeof createVenueEndpoint>;

export function listVenues(database: Database, leagueId: string): Promise<Venue[]> {
  return database
    .selectFrom('venues')
    .select(['id', 'name', 'address'])
    .select((eb) =>
      eb
        .selectFrom('matches')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('matches.venueId', '=', 'venues.id')
        .$asScalar()
        .as('matchCount'),
    )
    .where('leagueId', '=', leagueId)
    .orderBy('normalizedName')
    .execute();
}

/** Throws 409 when a venue of the league other than `venueId` has `name`. */
async function requireUniqueName(
  database: Database,
  leagueId: string,
  name: string,
  venueId?: string,
): Promise<void> {
  const venue = await database
    .selectFrom('venues')
    .select('id')
    .where((eb) => eb.and({ leagueId, normalizedName: normalizeText(name) }))
    .executeTakeFirst();
  if (venue && venue.id !== venueId) {
    throw new RequestError('venue_name_taken', `name "${name}" belongs to venue ${venue.id}`);
  }
}

/** Calendars take a changed location only from an event with a higher version. */
async function incrementUnplayedVersions(database: Database, venueId: string): Promise<void> {
  await database
    .updateTable('matches')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where('venueId', '=', venueId)
    .where('status', 'in', UPCOMING_STATUSES)
    .execute();
}

export async function createVenue(
  { database }: Context,
  userId: string,
  leagueId: string,
  { name, address }: VenueInput,
): Promise<{ id: string }> {
  await requireOrganizer(database, userId, leagueId);
  return runLeagueTransaction(database, leagueId, async (transaction) => {
    await requireUniqueName(transaction, leagueId, name);
    return transaction
      .insertInto('venues')
      .values({ leagueId, name, normalizedName: normalizeText(name), address })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

export async function updateVenue(
  { database }: Context,
  userId: string,
  venueId: string,
  { name, address = null }: VenueInput,
): Promise<void> {
  const leagueId = await requireOrganizedLeagueId(database, userId, 'venues', venueId);
  await runLeagueTransaction(database, leagueId, async (transaction) => {
    await requireUniqueName(transaction, leagueId, name, venueId);
    await incrementUnplayedVersions(transaction, venueId);
    await transaction
      .updateTable('venues')
      .set({ name, normalizedName: normalizeText(name), address })
      .where('id', '=', venueId)
      .execute();
  });
}

export async function deleteVenue(
  { database }: Context,
  userId: string,
  venueId: string,
): Promise<void> {
  const leagueId = await requireOrganizedLeagueId(database, userId, 'venues', venueId);
  await runLeagueTransaction(database, leagueId, async (transaction) => {
    await incrementUnplayedVersions(transaction, venueId);
    await transaction.deleteFrom('venues').where('id', '=', venueId).execute();
  });
}
