import type { Score } from './match-result';

export interface ShootoutScore {
  homeShootoutScore: number | null;
  awayShootoutScore: number | null;
}

export interface ShootoutRules {
  knockout: { leg: number; legCount: number } | null;
  /** In a second leg, the goals that its home and away team scored in the first. */
  firstLegScore: Score | null;
  pointsShootoutWin: number;
}

/** True when `score` leaves a knockout tie level, or is a draw in a league with shoot-outs. */
export function isShootoutNeeded(rules: ShootoutRules, score: Score): boolean {
  const { knockout, firstLegScore, pointsShootoutWin } = rules;
  const hasShootouts = knockout ? knockout.leg === knockout.legCount : pointsShootoutWin > 0;
  const homeTotal = score.homeScore + (firstLegScore?.homeScore ?? 0);
  const awayTotal = score.awayScore + (firstLegScore?.awayScore ?? 0);
  return hasShootouts && homeTotal === awayTotal;
}
