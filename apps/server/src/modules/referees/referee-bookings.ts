import { CALLED_OFF_STATUSES, getMatchInterval, type TimeInterval } from '@league/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/database';

export interface RefereeBooking extends TimeInterval {
  matchId: string;
  leagueId: string;
  refereeId: string;
}

/**
 * The matches, in any league, that occupy this league's referees and could overlap a match that
 * kicks off from `firstKickoffAt` to `lastKickoffAt`.
 */
export async function listRefereeBookings(
  database: Database,
  leagueId: string,
  firstKickoffAt: string,
  lastKickoffAt: string,
): Promise<RefereeBooking[]> {
  const maxMatchDuration = sql`interval '3 hours'`;
  const rows = await database
    .selectFrom('leagueRoles')
    .innerJoin('matches', 'matches.refereeId', 'leagueRoles.userId')
    .innerJoin('leagues', 'leagues.id', 'matches.leagueId')
    .select([
      'matches.id as matchId',
      'matches.leagueId',
      'leagueRoles.userId as refereeId',
      'matches.kickoffAt',
      'leagues.halfLengthMinutes',
    ])
    .where('leagueRoles.leagueId', '=', leagueId)
    .where('leagueRoles.role', '=', 'referee')
    .where('matches.status', 'not in', CALLED_OFF_STATUSES)
    .where(
      'matches.kickoffAt',
      '>',
      sql<string>`${firstKickoffAt}::timestamptz - ${maxMatchDuration}`,
    )
    .where(
      'matches.kickoffAt',
      '<',
      sql<string>`${lastKickoffAt}::timestamptz + ${maxMatchDuration}`,
    )
    .execute();
  return rows.map(({ kickoffAt, halfLengthMinutes, ...ids }) => ({
    ...ids,
    ...getMatchInterval(kickoffAt, halfLengthMinutes),
  }));
}
