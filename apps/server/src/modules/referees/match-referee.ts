import type { RefereeOption } from '@league/api';
import { getMatchInterval, isOverlapping } from '@league/domain';
import type { Context } from '../../context';
import { createNotFoundError, RequestError } from '../../http/request-error';
import { requireOrganizedLeagueId, requireRefereeInLeague } from '../access/league-access';
import { listStaff } from '../leagues/league-roles';
import type { OrganizerChange } from '../match-results/organizer-change';
import { listRefereeBookings } from './referee-bookings';

export function createRefereeChange(refereeId: string | null): OrganizerChange {
  return {
    action: 'referee_changed',
    async getNextMatch(match, { transaction }) {
      if (match.status === 'confirmed') {
        const message = 'refereeId cannot change while status is confirmed';
        throw new RequestError('invalid_match_status', message);
      }
      if (refereeId) await requireRefereeInLeague(transaction, match.leagueId, refereeId);
      return { ...match, refereeId };
    },
  };
}

export async function listRefereeOptions(
  { database }: Context,
  userId: string,
  matchId: string,
): Promise<{ referees: RefereeOption[] }> {
  const leagueId = await requireOrganizedLeagueId(database, userId, 'matches', matchId);
  const { kickoffAt, halfLengthMinutes } = await database
    .selectFrom('matches')
    .innerJoin('leagues', 'leagues.id', 'matches.leagueId')
    .select(['matches.kickoffAt', 'leagues.halfLengthMinutes'])
    .where('matches.id', '=', matchId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const [referees, bookings] = await Promise.all([
    listStaff(database, leagueId, 'referee'),
    listRefereeBookings(database, leagueId, kickoffAt, kickoffAt),
  ]);
  const interval = getMatchInterval(kickoffAt, halfLengthMinutes);
  const overlappingBookings = bookings.filter(
    (booking) => booking.matchId !== matchId && isOverlapping(booking, interval),
  );
  const getAvailability = (refereeId: string): RefereeOption['availability'] => {
    const booking = overlappingBookings.find((candidate) => candidate.refereeId === refereeId);
    if (!booking) return 'free';
    return booking.leagueId === leagueId ? 'clash' : 'busy';
  };
  return {
    referees: referees.map((referee) => ({
      ...referee,
      availability: getAvailability(referee.userId),
    })),
  };
}
