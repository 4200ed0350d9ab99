import { groupBy } from '../collections';
import { MINUTE_MS } from '../local-time';
import { isMatchCalledOff, type MatchStatus } from '../match/match-result';
import { isOverlapping, type TimeInterval } from './match-interval';
import type { Pairing } from './round-robin';

export const CLASH_TYPES = ['venue', 'team', 'referee'] as const;

const DELAY_STEP_MS = 15 * MINUTE_MS;
const MAX_DELAY_MS = 4 * 60 * MINUTE_MS;

export interface BookedMatch extends Pairing, TimeInterval {
  status: MatchStatus;
  venueId: string | null;
  refereeId: string | null;
}

interface Resource {
  type: (typeof CLASH_TYPES)[number];
  /** The id of the venue, team or referee. */
  resourceId: string;
}

export interface Clash<Match> extends Resource {
  /** The one to change: the later of the two, unless it has started. */
  match: Match;
  otherMatch: Match;
}

function listResources(match: BookedMatch): Resource[] {
  if (isMatchCalledOff(match.status)) return [];
  const resources: Resource[] = [
    { type: 'team', resourceId: match.homeTeamId },
    { type: 'team', resourceId: match.awayTeamId },
  ];
  if (match.venueId) resources.push({ type: 'venue', resourceId: match.venueId });
  if (match.refereeId) resources.push({ type: 'referee', resourceId: match.refereeId });
  return resources;
}

/**
 * Finds scheduled matches that need a venue, team or referee while another match has it.
 * A league's matches are equally long, so each is compared with its predecessor only.
 */
export function findClashes<Match extends BookedMatch>(matches: readonly Match[]): Clash<Match>[] {
  const bookings = [...matches]
    .sort((first, second) => first.startMs - second.startMs)
    .flatMap((match) => listResources(match).map((resource) => ({ resource, match })));
  const bookingsByResource = groupBy(bookings, ({ resource }) => resource.resourceId);
  return [...bookingsByResource.values()].flatMap((resourceBookings) =>
    resourceBookings.flatMap(({ resource, match: later }, index) => {
      const earlier = resourceBookings[index - 1]?.match;
      if (!earlier || !isOverlapping(earlier, later)) return [];
      if (later.status === 'scheduled') return { ...resource, match: later, otherMatch: earlier };
      if (earlier.status === 'scheduled') return { ...resource, match: earlier, otherMatch: later };
      return [];
    }),
  );
}

/** A clash-free slot for `match`: another venue at its kickoff, else a later kickoff at its venue. */
export function findFreeSlot(
  match: BookedMatch,
  matches: readonly BookedMatch[],
  venueIds: readonly string[],
): Pick<BookedMatch, 'venueId' | 'startMs'> | undefined {
  const candidates: BookedMatch[] = venueIds.map((venueId) => ({ ...match, venueId }));
  for (let delayMs = DELAY_STEP_MS; delayMs <= MAX_DELAY_MS; delayMs += DELAY_STEP_MS) {
    candidates.push({ ...match, startMs: match.startMs + delayMs, endMs: match.endMs + delayMs });
  }
  const searchInterval = { startMs: match.startMs, endMs: match.endMs + MAX_DELAY_MS };
  const nearbyMatches = matches.filter(
    (other) => other !== match && isOverlapping(other, searchInterval),
  );
  return candidates.find((candidate) => {
    const occupiedIds = nearbyMatches
      .filter((other) => isOverlapping(other, candidate))
      .flatMap(listResources)
      .map(({ resourceId }) => resourceId);
    return listResources(candidate).every(({ resourceId }) => !occupiedIds.includes(resourceId));
  });
}
