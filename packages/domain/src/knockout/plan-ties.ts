import { MINUTE_MS } from '../local-time';
import type { LevelTieRule } from '../match/shootout';
import { getMatchDurationMinutes } from '../scheduling/match-interval';
import { listSeedOrder, type TieDefinition } from './bracket';

export const MIN_THIRD_PLACE_TEAM_COUNT = 4;
const KICKOFF_STEP_MINUTES = 30;

interface LegPlan {
  kickoffAt: string;
  venue: string | null;
}

interface RoundPlan {
  legs: LegPlan[];
  isReseeded: boolean;
  levelTieRule: LevelTieRule;
}

interface StagePlan {
  entrantCount: number;
  /** One entry for each of `listRoundSizes(entrantCount)`. */
  rounds: RoundPlan[];
  thirdPlace: LegPlan | null;
  /** The round number of the stage's first matches. */
  firstRound: number;
  halfLengthMinutes: number;
}

export interface PlannedTie extends TieDefinition {
  /** Empty for a bye of the first round. */
  legs: (LegPlan & { leg: number; round: number })[];
}

/** Matches that share a venue follow one another. Without a venue they kick off together. */
function getKickoffAt(leg: LegPlan, matchIndex: number, halfLengthMinutes: number): string {
  const stepCount = Math.ceil(getMatchDurationMinutes(halfLengthMinutes) / KICKOFF_STEP_MINUTES);
  const delayMinutes = leg.venue === null ? 0 : matchIndex * stepCount * KICKOFF_STEP_MINUTES;
  return new Date(Date.parse(leg.kickoffAt) + delayMinutes * MINUTE_MS).toISOString();
}

function planRound(
  { legs, ...rules }: RoundPlan & Pick<TieDefinition, 'teamCount' | 'isThirdPlace'>,
  { entrantCount, firstRound, halfLengthMinutes }: StagePlan,
): PlannedTie[] {
  const lowerSeeds = listSeedOrder(rules.teamCount).filter((_, index) => index % 2 === 1);
  const playingSeeds = lowerSeeds.filter((seed) => seed <= entrantCount);
  return lowerSeeds.map((seed, position) => ({
    ...rules,
    position,
    legCount: legs.length,
    legs: (playingSeeds.includes(seed) ? legs : []).map((leg, legIndex) => ({
      leg: legIndex + 1,
      round: firstRound + legIndex,
      kickoffAt: getKickoffAt(leg, playingSeeds.indexOf(seed), halfLengthMinutes),
      venue: leg.venue,
    })),
  }));
}

/** Each leg takes one round number. The third-place match takes the one before the final. */
export function planTies(plan: StagePlan): PlannedTie[] {
  const rounds = plan.rounds.flatMap((roundPlan, index) => {
    const teamCount = 2 ** (plan.rounds.length - index);
    const round = { ...roundPlan, teamCount, isThirdPlace: false };
    if (teamCount > 2 || !plan.thirdPlace) return [round];
    return [{ ...round, isThirdPlace: true, legs: [plan.thirdPlace] }, round];
  });
  const ties: PlannedTie[] = [];
  let { firstRound } = plan;
  for (const round of rounds) {
    ties.push(...planRound(round, { ...plan, firstRound }));
    firstRound += round.legs.length;
  }
  return ties;
}
