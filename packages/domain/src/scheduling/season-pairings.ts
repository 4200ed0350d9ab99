import { groupBy } from '../collections';
import { hasMatchStarted, type MatchStatus } from '../match/match-result';
import { generateRoundRobin, getTeamIds, type Pairing, type RoundPairing } from './round-robin';

export interface ExistingMatch extends RoundPairing {
  status: MatchStatus;
  hasConflict: boolean;
}

export interface PlannedPairing<Match> extends RoundPairing {
  /** The unplayed match between the same teams, whose id this pairing takes over. */
  existingMatch: Match | undefined;
}

interface SeasonInput<Match> {
  /** The team ids of each group. Groups play their rounds side by side. */
  groups: string[][];
  legCount: number;
  /** In round order. */
  existingMatches: Match[];
}

/** Regenerating never touches a started match, or one with sync items that await review. */
export function isMatchKept(match: Pick<ExistingMatch, 'status' | 'hasConflict'>): boolean {
  return hasMatchStarted(match.status) || match.hasConflict;
}

function getPairKey(pairing: Pairing): string {
  return getTeamIds(pairing).sort().join();
}

/** Kept matches choose first and cancelled ones last. Each prefers a pairing with its own sides. */
function linkExistingMatches<Match extends ExistingMatch>(
  pairings: RoundPairing[],
  existingMatches: Match[],
): PlannedPairing<Match>[] {
  const linkedPairings = pairings.map((pairing): PlannedPairing<Match> => ({
    ...pairing,
    existingMatch: undefined,
  }));
  const pairingsByKey = groupBy(linkedPairings, getPairKey);
  const unlinkedMatches = new Set(existingMatches);
  const linkMatch = (match: Match, homeTeamId: string): void => {
    const pairing = pairingsByKey
      .get(getPairKey(match))
      ?.find((candidate) => !candidate.existingMatch && candidate.homeTeamId === homeTeamId);
    if (pairing && unlinkedMatches.delete(match)) pairing.existingMatch = match;
  };
  const keptMatches = existingMatches.filter(isMatchKept);
  const activeMatches = existingMatches.filter((match) => match.status !== 'cancelled');
  for (const matches of [keptMatches, activeMatches, existingMatches]) {
    for (const match of matches) linkMatch(match, match.homeTeamId);
    for (const match of matches) linkMatch(match, match.awayTeamId);
  }
  return linkedPairings;
}

/** Which teams already play in which round. */
class RoundOccupancy {
  private readonly keys = new Set<string>();

  constructor(matches: RoundPairing[]) {
    for (const match of matches) this.addMatch(match);
  }

  addMatch(match: RoundPairing): void {
    for (const teamId of getTeamIds(match)) this.keys.add(`${match.round} ${teamId}`);
  }

  findFreeRound(teamIds: string[], firstRound: number): number {
    let round = firstRound;
    while (teamIds.some((teamId) => this.keys.has(`${round} ${teamId}`))) round++;
    return round;
  }
}

/** Keeps the generated rounds whole, and numbers them around the kept matches. */
function renumberGeneratedRounds<Match extends ExistingMatch>(
  pairings: PlannedPairing<Match>[],
  keptMatches: Match[],
): PlannedPairing<Match>[] {
  const occupancy = new RoundOccupancy(keptMatches);
  let round = 0;
  return [...groupBy(pairings, (pairing) => pairing.round).values()].flatMap((roundPairings) => {
    round = occupancy.findFreeRound(roundPairings.flatMap(getTeamIds), round + 1);
    return roundPairings.map((pairing) => ({ ...pairing, round }));
  });
}

/** Keeps the rounds and sides of existing matches, and fits new pairings in after the kept ones. */
function extendExistingRounds<Match extends ExistingMatch>(
  pairings: PlannedPairing<Match>[],
  keptMatches: Match[],
): PlannedPairing<Match>[] {
  const reusedMatches = pairings.flatMap((pairing) => pairing.existingMatch ?? []);
  const occupancy = new RoundOccupancy([...keptMatches, ...reusedMatches]);
  const firstOpenRound = (keptMatches.at(-1)?.round ?? 0) + 1;
  return pairings.map((pairing) => {
    if (pairing.existingMatch) {
      const { round, homeTeamId, awayTeamId } = pairing.existingMatch;
      return { ...pairing, round, homeTeamId, awayTeamId };
    }
    const round = occupancy.findFreeRound(getTeamIds(pairing), firstOpenRound);
    occupancy.addMatch({ ...pairing, round });
    return { ...pairing, round };
  });
}

function countRounds(pairings: RoundPairing[]): number {
  return new Set(pairings.map((pairing) => pairing.round)).size;
}

/** A late entry needs new rounds, while a withdrawal leaves the old ones usable: take the shorter. */
function assignRemainingRounds<Match extends ExistingMatch>(
  pairings: PlannedPairing<Match>[],
  keptMatches: Match[],
): PlannedPairing<Match>[] {
  if (keptMatches.length === 0) return pairings;
  const renumbered = renumberGeneratedRounds(pairings, keptMatches);
  const extended = extendExistingRounds(pairings, keptMatches);
  return countRounds(renumbered) < countRounds(extended) ? renumbered : extended;
}

function compareRounds(first: RoundPairing, second: RoundPairing): number {
  return first.round - second.round;
}

/** The pairings still to be played, in round order, and the unplayed matches that none needs. */
export function planSeasonPairings<Match extends ExistingMatch>({
  groups,
  legCount,
  existingMatches,
}: SeasonInput<Match>): { pairings: PlannedPairing<Match>[]; droppedMatches: Match[] } {
  const generated = groups.flatMap((teamIds) => generateRoundRobin(teamIds, { legCount }));
  const remaining = linkExistingMatches(generated.sort(compareRounds), existingMatches).filter(
    ({ existingMatch }) => !existingMatch || !isMatchKept(existingMatch),
  );
  const reusedMatches = new Set(remaining.map((pairing) => pairing.existingMatch));
  const keptMatches = existingMatches.filter(isMatchKept);
  return {
    pairings: assignRemainingRounds(remaining, keptMatches).sort(compareRounds),
    droppedMatches: existingMatches.filter(
      (match) => !isMatchKept(match) && !reusedMatches.has(match) && match.status !== 'cancelled',
    ),
  };
}
