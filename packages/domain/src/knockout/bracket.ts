import {
  decideTie,
  isEntrant,
  type Entrant,
  type LegMatch,
  type TieResult,
  type TieRules,
  type TieSlot,
} from './tie';

export interface TieDefinition extends TieRules {
  /** The size of its round: 2 for the final and the third-place match, 4 for the semi-finals. */
  teamCount: number;
  /** Its index in the round. The winners of positions 2n and 2n + 1 meet at position n. */
  position: number;
  isThirdPlace: boolean;
  /** Its round pairs the highest remaining seed with the lowest. */
  isReseeded: boolean;
}

export interface TieState extends TieResult {
  slots: [TieSlot, TieSlot];
  /** The tie's matches between the teams of `slots`, without cancelled ones. */
  countedMatches: LegMatch[];
}

type TieWithMatches = TieDefinition & { matches: readonly LegMatch[] };

/** The size of each round for `entrantCount` teams: 6 gives [8, 4, 2]. */
export function listRoundSizes(entrantCount: number): number[] {
  const roundCount = Math.ceil(Math.log2(entrantCount));
  return Array.from({ length: roundCount }, (_, index) => 2 ** (roundCount - index));
}

/** The seeds of a round from top to bottom, in pairs: 8 gives [1, 8, 4, 5, 2, 7, 3, 6]. */
export function listSeedOrder(roundSize: number): number[] {
  if (roundSize === 1) return [1];
  return listSeedOrder(roundSize / 2).flatMap((seed) => [seed, roundSize + 1 - seed]);
}

function orderBySeed(slots: readonly TieSlot[], roundSize: number): TieSlot[] {
  if (slots.includes('pending')) return slots.map(() => 'pending');
  const entrants = slots.filter(isEntrant).sort((first, second) => first.seed - second.seed);
  return listSeedOrder(roundSize).map((rank) => entrants[rank - 1] ?? 'empty');
}

function resolveTie<Tie extends TieWithMatches>(
  tie: Tie,
  roundSlots: readonly TieSlot[],
): Tie & TieState {
  const [first = 'empty', second = 'empty'] = roundSlots.slice(2 * tie.position);
  const slots: TieState['slots'] = [first, second];
  const teamIds = slots.filter(isEntrant).map((entrant) => entrant.teamId);
  const countedMatches = tie.matches.filter(
    ({ status, homeTeamId, awayTeamId }) =>
      status !== 'cancelled' && teamIds.includes(homeTeamId) && teamIds.includes(awayTeamId),
  );
  return { ...tie, slots, countedMatches, ...decideTie(slots, countedMatches, tie) };
}

/**
 * Derives each tie's teams and winner from the seeds and the confirmed matches alone, so the order
 * of confirming and reopening never matters. Returns the ties by round, the third-place match last.
 */
export function computeBracket<Tie extends TieWithMatches>(
  entrants: readonly Entrant[],
  ties: readonly Tie[],
): (Tie & TieState)[] {
  const bracket: (Tie & TieState)[] = [];
  let remaining: readonly TieSlot[] = entrants;
  for (const [roundIndex, roundSize] of listRoundSizes(entrants.length).entries()) {
    const roundTies = ties
      .filter((tie) => tie.teamCount === roundSize && !tie.isThirdPlace)
      .sort((first, second) => first.position - second.position);
    const isSeeded = roundIndex === 0 || roundTies.some((tie) => tie.isReseeded);
    const roundSlots = isSeeded ? orderBySeed(remaining, roundSize) : remaining;
    const resolvedTies: (Tie & TieState)[] = roundTies.map((tie) => resolveTie(tie, roundSlots));
    bracket.push(...resolvedTies);
    remaining = resolvedTies.map((tie) => tie.winner);
  }
  const thirdPlaceTie = ties.find((tie) => tie.isThirdPlace);
  const semiFinalLosers = bracket.filter((tie) => tie.teamCount === 4).map((tie) => tie.loser);
  return thirdPlaceTie ? [...bracket, resolveTie(thirdPlaceTie, semiFinalLosers)] : bracket;
}

/** The two teams of a tie that takes matches to decide, else null. */
export function findTiePairing({
  slots: [first, second],
  decidedBy,
}: TieState): [Entrant, Entrant] | null {
  const needsMatches = isEntrant(first) && isEntrant(second) && decidedBy !== 'withdrawal';
  return needsMatches ? [first, second] : null;
}

export function findChampion(bracket: readonly (TieDefinition & TieState)[]): Entrant | null {
  const final = bracket.find((tie) => tie.teamCount === 2 && !tie.isThirdPlace);
  return final && isEntrant(final.winner) ? final.winner : null;
}
