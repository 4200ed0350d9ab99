export const TIE_BREAKERS = [
  'goal_difference',
  'goals_for',
  'wins',
  'head_to_head_points',
  'head_to_head_goal_difference',
  'head_to_head_goals_for',
  'fair_play',
] as const;
export type TieBreaker = (typeof TIE_BREAKERS)[number];

export const LEAGUE_ROLES = ['organizer', 'referee'] as const;
export type LeagueRole = (typeof LEAGUE_ROLES)[number];

export const STAGE_TYPES = ['round_robin', 'knockout'] as const;

export const SANCTION_REASONS = ['red', 'second_yellow', 'yellow_accumulation', 'manual'] as const;
export type SanctionReason = (typeof SANCTION_REASONS)[number];

export interface LeagueRules {
  pointsWin: number;
  pointsDraw: number;
  pointsLoss: number;
  /** Added to `pointsDraw` for the shoot-out winner. 0 means that draws have no shoot-out. */
  pointsShootoutWin: number;
  tieBreakers: TieBreaker[];
  halfLengthMinutes: number;
  yellowsForSuspension: number;
  walkoverWinnerScore: number;
  walkoverLoserScore: number;
}

export const DEFAULT_LEAGUE_RULES: LeagueRules = {
  pointsWin: 3,
  pointsDraw: 1,
  pointsLoss: 0,
  pointsShootoutWin: 0,
  tieBreakers: ['goal_difference', 'goals_for'],
  halfLengthMinutes: 45,
  yellowsForSuspension: 5,
  walkoverWinnerScore: 3,
  walkoverLoserScore: 0,
};
