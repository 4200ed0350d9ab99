import { sumBy } from '../collections';
import type { TeamResult } from '../match/match-result';

/** One team's side of one confirmed match. */
export interface TeamMatchResult {
  matchId: string;
  teamId: string;
  opponentId: string;
  goalsFor: number;
  goalsAgainst: number;
  result: TeamResult;
  points: number;
  /** A walkover that follows a match the team has yet to play. It is not part of the form. */
  isAwardedInAdvance: boolean;
}

export interface TeamTotals {
  matchCount: number;
  winCount: number;
  drawCount: number;
  lossCount: number;
  goalsFor: number;
  goalsAgainst: number;
  goalDifference: number;
  points: number;
}

export function sumResults(results: readonly TeamMatchResult[]): TeamTotals {
  const goalsFor = sumBy(results, (row) => row.goalsFor);
  const goalsAgainst = sumBy(results, (row) => row.goalsAgainst);
  return {
    matchCount: results.length,
    winCount: results.filter((row) => row.result === 'win').length,
    drawCount: results.filter((row) => row.result === 'draw').length,
    lossCount: results.filter((row) => row.result === 'loss').length,
    goalsFor,
    goalsAgainst,
    goalDifference: goalsFor - goalsAgainst,
    points: sumBy(results, (row) => row.points),
  };
}
