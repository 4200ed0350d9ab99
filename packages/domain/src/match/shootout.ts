import type { Score } from './match-result';

/** How a knockout tie that is level after its last leg is decided. */
export const LEVEL_TIE_RULES = ['shootout', 'higher_seed'] as const;
export type LevelTieRule = (typeof LEVEL_TIE_RULES)[number];

export interface ShootoutScore {
  homeShootoutScore: number | null;
  awayShootoutScore: number | null;
}

export interface ShootoutRules {
  knockout: { leg: number; legCount: number; levelTieRule: LevelTieRule } | null;
  /** In a second leg, the goals that its home and away team scored in the first. */
  firstLegScore: Score | null;
  pointsShootoutWin: number;
}

/** True when `score` is level, on aggregate in a second leg, and the rules call for a shoot-out. */
export function isShootoutNeeded(rules: ShootoutRules, score: Score): boolean {
  const { knockout, firstLegScore, pointsShootoutWin } = rules;
  const hasShootouts = knockout
    ? knockout.leg === knockout.legCount && knockout.levelTieRule === 'shootout'
    : pointsShootoutWin > 0;
  const homeTotal = score.homeScore + (firstLegScore?.homeScore ?? 0);
  const awayTotal = score.awayScore + (firstLegScore?.awayScore ?? 0);
  return hasShootouts && homeTotal === awayTotal;
}
