import type { MatchOutcome, MatchStatus, Score } from '../match/match-result';

/** When a round ends, for rows without one: before a team plays again, or on Sunday night. */
export const ROUND_RULES = ['team_repeat', 'calendar_week'] as const;
export type RoundRule = (typeof ROUND_RULES)[number];

export const DEFAULTED_MATCH_FIELDS = ['round', 'date', 'time'] as const;
export type DefaultedMatchField = (typeof DEFAULTED_MATCH_FIELDS)[number];

/** What a new match gets when its row lacks a round, a date or a time. */
export interface MatchImportDefaults {
  roundRule: RoundRule;
  /** The date of the first round that has none. Later rounds follow weekly. */
  firstDate: string;
  time: string;
}

export interface MatchImportRow {
  /** A number, or a label such as "Final". */
  round: number | string | null;
  date: string | null;
  time: string | null;
  /** Null for the league's local time. */
  utcOffset: string | null;
  venue: string | null;
  homeTeamName: string;
  awayTeamName: string;
  /** `confirmed` exactly when the row has a score or a walkover. */
  status: MatchStatus;
  outcome: MatchOutcome;
  /** Null in a walkover that takes the league's walkover score. */
  homeScore: number | null;
  awayScore: number | null;
}

export interface ImportedMatchFields extends Score {
  round: number;
  kickoffAt: string;
  venue: string | null;
  homeTeamName: string;
  awayTeamName: string;
  status: MatchStatus;
  outcome: MatchOutcome;
}

export interface StoredImportMatch extends ImportedMatchFields {
  id: string;
  isKnockout: boolean;
  hasConflict: boolean;
}

/** The walkover that `score` awards, or null for a level score. */
export function getWalkoverOutcome({
  homeScore,
  awayScore,
}: Score): 'home_walkover' | 'away_walkover' | null {
  if (homeScore === awayScore) return null;
  return homeScore > awayScore ? 'home_walkover' : 'away_walkover';
}
