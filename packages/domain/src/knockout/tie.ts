import { sumBy } from '../collections';
import {
  hasMatchStarted,
  type MatchOutcome,
  type MatchStatus,
  type Score,
} from '../match/match-result';
import { LEVEL_TIE_RULES, type LevelTieRule, type ShootoutScore } from '../match/shootout';

export const TIE_DECISIONS = [
  ...LEVEL_TIE_RULES,
  'score',
  'walkover',
  'double_forfeit',
  'withdrawal',
  'bye',
] as const;
type TieDecision = (typeof TIE_DECISIONS)[number];

export interface Entrant {
  teamId: string;
  /** 1 is the highest seed. */
  seed: number;
  withdrawnAt: string | null;
}

/** `pending` awaits an earlier tie. `empty` stays without a team, so its opponent has a bye. */
export type TieSlot = Entrant | 'pending' | 'empty';

export interface LegMatch extends Score, ShootoutScore {
  leg: number;
  homeTeamId: string;
  awayTeamId: string;
  status: MatchStatus;
  outcome: MatchOutcome;
}

export interface TieRules {
  legCount: number;
  levelTieRule: LevelTieRule;
}

export interface TieResult {
  winner: TieSlot;
  loser: TieSlot;
  decidedBy: TieDecision | null;
}

const UNDECIDED: TieResult = { winner: 'pending', loser: 'pending', decidedBy: null };

export function isEntrant(slot: TieSlot): slot is Entrant {
  return typeof slot === 'object';
}

export function getLegScore(match: LegMatch, teamId: string): number {
  return match.homeTeamId === teamId ? match.homeScore : match.awayScore;
}

export function getShootoutScore(match: LegMatch, teamId: string): number | null {
  return match.homeTeamId === teamId ? match.homeShootoutScore : match.awayShootoutScore;
}

export function getAggregateScore(matches: readonly LegMatch[], teamId: string): number {
  const startedMatches = matches.filter((match) => hasMatchStarted(match.status));
  return sumBy(startedMatches, (match) => getLegScore(match, teamId));
}

/** The higher seed is at home in the last leg. */
export function getLegSides(
  [first, second]: [Entrant, Entrant],
  leg: number,
  legCount: number,
): { homeTeamId: string; awayTeamId: string } {
  const [higher, lower] = first.seed < second.seed ? [first, second] : [second, first];
  const [home, away] = leg === legCount ? [higher, lower] : [lower, higher];
  return { homeTeamId: home.teamId, awayTeamId: away.teamId };
}

/** The entrant with the greater value wins. Equal values leave the tie undecided. */
function decideByValue(
  [first, second]: [Entrant, Entrant],
  decidedBy: TieDecision,
  getValue: (entrant: Entrant) => number,
): TieResult {
  if (getValue(first) === getValue(second)) return UNDECIDED;
  const [winner, loser] = getValue(first) > getValue(second) ? [first, second] : [second, first];
  return { winner, loser, decidedBy };
}

function decidePairing(
  entrants: [Entrant, Entrant],
  matches: readonly LegMatch[],
  { legCount, levelTieRule }: TieRules,
): TieResult {
  if (matches.length === 0) {
    // The earlier withdrawal loses, so that a later one cannot change this tie.
    return decideByValue(entrants, 'withdrawal', ({ withdrawnAt }) =>
      withdrawnAt === null ? Infinity : Date.parse(withdrawnAt),
    );
  }
  const lastLeg = matches.find((match) => match.leg === legCount);
  const confirmedCount = matches.filter((match) => match.status === 'confirmed').length;
  if (!lastLeg || confirmedCount < legCount) return UNDECIDED;

  // A team that misses the last leg is out, so that it cannot defend a lead by not appearing.
  if (lastLeg.outcome === 'double_forfeit') {
    return { winner: 'empty', loser: 'empty', decidedBy: 'double_forfeit' };
  }
  if (lastLeg.outcome === 'home_walkover' || lastLeg.outcome === 'away_walkover') {
    return decideByValue(entrants, 'walkover', ({ teamId }) => getLegScore(lastLeg, teamId));
  }
  const result = decideByValue(entrants, 'score', ({ teamId }) =>
    getAggregateScore(matches, teamId),
  );
  if (result.decidedBy) return result;
  return levelTieRule === 'higher_seed'
    ? decideByValue(entrants, 'higher_seed', ({ seed }) => -seed)
    : decideByValue(entrants, 'shootout', ({ teamId }) => getShootoutScore(lastLeg, teamId) ?? 0);
}

/** `matches` holds the legs between the teams of `slots`, without cancelled ones. */
export function decideTie(
  [first, second]: [TieSlot, TieSlot],
  matches: readonly LegMatch[],
  rules: TieRules,
): TieResult {
  if (first === 'pending' || second === 'pending') return UNDECIDED;
  if (first === 'empty') return { winner: second, loser: 'empty', decidedBy: 'bye' };
  if (second === 'empty') return { winner: first, loser: 'empty', decidedBy: 'bye' };
  return decidePairing([first, second], matches, rules);
}
