import { groupBy, type RefereeLoad, type TimeInterval } from '@league/domain';
import type { Database } from '../../database/database';
import { selectStaff } from '../leagues/league-roles';
import type { ScheduleMatch } from '../schedule/schedule-matches';
import { listRefereeBookings, type RefereeBooking } from './referee-bookings';

export interface LeagueRefereeLoad extends RefereeLoad {
  otherLeagueBookings: TimeInterval[];
}

async function listOtherLeagueBookings(
  database: Database,
  leagueId: string,
  matches: ScheduleMatch[],
): Promise<RefereeBooking[]> {
  const scheduledMatches = matches.filter((match) => match.status === 'scheduled');
  const kickoffs = scheduledMatches.map((match) => match.kickoffAt).sort();
  const [firstKickoffAt, lastKickoffAt] = [kickoffs[0], kickoffs.at(-1)];
  if (!firstKickoffAt || !lastKickoffAt) return [];
  const bookings = await listRefereeBookings(database, leagueId, firstKickoffAt, lastKickoffAt);
  return bookings.filter((booking) => booking.leagueId !== leagueId);
}

/** The league's referees, with their load from `matches` and from their other leagues. */
export async function listRefereeLoads(
  database: Database,
  leagueId: string,
  matches: ScheduleMatch[],
): Promise<LeagueRefereeLoad[]> {
  const referees = await selectStaff(database, leagueId, 'referee').execute();
  const bookings = await listOtherLeagueBookings(database, leagueId, matches);
  const bookingsByReferee = groupBy(bookings, (booking) => booking.refereeId);
  const activeMatches = matches.filter((match) => match.status !== 'cancelled');
  const matchesByReferee = groupBy(activeMatches, (match) => match.refereeId);
  return referees.map(({ userId }) => {
    const ownMatches = matchesByReferee.get(userId) ?? [];
    const ownBookings = ownMatches.filter((match) => match.status !== 'postponed');
    const otherLeagueBookings = bookingsByReferee.get(userId) ?? [];
    return {
      userId,
      matchCount: ownMatches.length,
      bookings: [...ownBookings, ...otherLeagueBookings],
      otherLeagueBookings,
    };
  });
}
