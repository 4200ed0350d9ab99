import type { EndpointResponse, listClashesEndpoint, ScheduleClash, Venue } from '@league/api';
import {
  findClashes,
  findFreeReferee,
  findFreeSlot,
  isOverlapping,
  type Clash,
} from '@league/domain';
import type { Context } from '../../context';
import { requireOrganizer } from '../access/league-access';
import { listRefereeLoads, type LeagueRefereeLoad } from '../referees/referee-loads';
import { listVenues } from '../venues/venues';
import { listScheduleMatches, type ScheduleMatch } from './schedule-matches';

const MAX_LISTED_CLASHES = 50;

/** `otherMatch` is absent when it belongs to another league. */
type LeagueClash = Omit<Clash<ScheduleMatch>, 'otherMatch'> & { otherMatch?: ScheduleMatch };

function findBusyReferees(matches: ScheduleMatch[], referees: LeagueRefereeLoad[]): LeagueClash[] {
  return referees.flatMap(({ userId, otherLeagueBookings }) =>
    matches
      .filter((match) => match.refereeId === userId && match.status === 'scheduled')
      .filter((match) => otherLeagueBookings.some((booking) => isOverlapping(booking, match)))
      .map((match) => ({ type: 'referee', resourceId: userId, match })),
  );
}

function suggestSlot(
  match: ScheduleMatch,
  matches: ScheduleMatch[],
  venues: Venue[],
): ScheduleClash['suggestedSlot'] {
  const venueIds = venues.map((venue) => venue.id);
  const slot = findFreeSlot(match, matches, venueIds);
  if (!slot) return null;
  return {
    kickoffAt: new Date(slot.startMs).toISOString(),
    venue: venues.find((venue) => venue.id === slot.venueId)?.name ?? null,
  };
}

export async function listClashes(
  { database }: Context,
  userId: string,
  leagueId: string,
  round?: number,
): Promise<EndpointResponse<typeof listClashesEndpoint>> {
  await requireOrganizer(database, userId, leagueId);
  const [matches, venues] = await Promise.all([
    listScheduleMatches(database, leagueId),
    listVenues(database, leagueId),
  ]);
  const referees = await listRefereeLoads(database, leagueId, matches);
  const clashes: LeagueClash[] = [...findClashes(matches), ...findBusyReferees(matches, referees)];
  clashes.sort((first, second) => first.match.startMs - second.match.startMs);
  return {
    clashCount: clashes.length,
    roundsWithClashes: [...new Set(clashes.map((clash) => clash.match.round))],
    clashes: clashes
      .filter((clash) => !round || clash.match.round === round)
      .slice(0, MAX_LISTED_CLASHES)
      .map(({ type, resourceId, match, otherMatch }) => ({
        type,
        resourceId,
        matchId: match.id,
        otherMatchId: otherMatch?.id ?? null,
        suggestedRefereeId:
          type === 'referee' ? (findFreeReferee(referees, match)?.userId ?? null) : null,
        suggestedSlot: type === 'referee' ? null : suggestSlot(match, matches, venues),
      })),
  };
}
