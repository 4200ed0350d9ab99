import type { Bracket, BracketLeg, BracketSide, BracketTie, TeamSummary } from '@league/api';
import {
  findChampion,
  getAggregateScore,
  getLegScore,
  getShootoutScore,
  groupBy,
  hasMatchStarted,
  isEntrant,
  type TieSlot,
} from '@league/domain';
import type { StoredTie } from './load-bracket';

/** A stored tie, or one of a preview. */
interface Tie extends Omit<StoredTie, 'id' | 'legs'> {
  legs: { leg: number; kickoffAt: string }[];
}

const SIDE_WITHOUT_TEAM = {
  team: null,
  seed: null,
  isWinner: false,
  legScores: [],
  aggregateScore: null,
  shootoutScore: null,
};

function serializeSide(slot: TieSlot, tie: Tie, teams: TeamSummary[]): BracketSide {
  if (!isEntrant(slot)) return { ...SIDE_WITHOUT_TEAM, isBye: slot === 'empty' };
  const matches = tie.countedMatches.filter((match) => hasMatchStarted(match.status));
  const lastLeg = matches.find((match) => match.leg === tie.legCount);
  // A corrected first leg can leave a shoot-out that no longer decides anything.
  const isShootoutRelevant = tie.decidedBy === null || tie.decidedBy === 'shootout';
  return {
    team: teams.find((team) => team.id === slot.teamId) ?? null,
    seed: slot.seed,
    isBye: false,
    isWinner: tie.winner === slot,
    legScores: matches.map((match) => getLegScore(match, slot.teamId)),
    aggregateScore: matches.length > 0 ? getAggregateScore(matches, slot.teamId) : null,
    shootoutScore: lastLeg && isShootoutRelevant ? getShootoutScore(lastLeg, slot.teamId) : null,
  };
}

function serializeLegs(tie: Tie): BracketLeg[] {
  if (tie.slots.includes('empty') || tie.decidedBy === 'withdrawal') return [];
  return tie.legs.map(({ leg, kickoffAt }) => {
    const match = tie.matches.find((candidate) => candidate.leg === leg);
    return {
      leg,
      kickoffAt: match?.kickoffAt ?? kickoffAt,
      match: match && match.status !== 'cancelled' ? { id: match.id, status: match.status } : null,
    };
  });
}

export function serializeBracket(ties: Tie[], teams: TeamSummary[]): Bracket {
  const serializeTie = (tie: Tie): BracketTie => ({
    position: tie.position,
    sides: tie.slots.map((slot) => serializeSide(slot, tie, teams)),
    legs: serializeLegs(tie),
    decidedBy: tie.decidedBy,
  });
  const mainTies = ties.filter((tie) => !tie.isThirdPlace);
  const thirdPlaceTie = ties.find((tie) => tie.isThirdPlace);
  const champion = findChampion(ties);
  return {
    rounds: [...groupBy(mainTies, (tie) => tie.teamCount)].map(([teamCount, roundTies]) => ({
      teamCount,
      isReseeded: roundTies.some((tie) => tie.isReseeded),
      ties: roundTies.map(serializeTie),
    })),
    thirdPlace: thirdPlaceTie ? serializeTie(thirdPlaceTie) : null,
    champion: teams.find((team) => team.id === champion?.teamId) ?? null,
    hasStarted: ties.some((tie) => tie.matches.some((match) => hasMatchStarted(match.status))),
  };
}
