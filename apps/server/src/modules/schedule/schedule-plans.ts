import type { SchedulePlan } from '@league/api';
import type { Database, Transaction } from '../../database/database';
import { insertRows } from '../../database/insert-rows';

export async function findSchedulePlan(
  database: Database,
  leagueId: string,
): Promise<SchedulePlan | null> {
  const plan = await database
    .selectFrom('schedulePlans')
    .select(['legCount', 'startDate', 'blackoutDates'])
    .where('leagueId', '=', leagueId)
    .executeTakeFirst();
  if (!plan) return null;
  const slots = await database
    .selectFrom('weeklySlots')
    .innerJoin('venues', 'venues.id', 'weeklySlots.venueId')
    .select(['weekday', 'time', 'venues.name as venue'])
    .where('weeklySlots.leagueId', '=', leagueId)
    .orderBy('weekday')
    .orderBy('venues.normalizedName')
    .orderBy('time')
    .execute();
  return { ...plan, slots };
}

export async function replaceSchedulePlan(
  transaction: Transaction,
  leagueId: string,
  { slots, ...plan }: SchedulePlan,
  getVenueId: (name: string) => string,
): Promise<void> {
  await transaction.deleteFrom('schedulePlans').where('leagueId', '=', leagueId).execute();
  await transaction
    .insertInto('schedulePlans')
    .values({ leagueId, ...plan })
    .execute();
  await insertRows(
    transaction,
    'weeklySlots',
    slots.map(({ venue, ...slot }) => ({ ...slot, leagueId, venueId: getVenueId(venue) })),
  );
}
