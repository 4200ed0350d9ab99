import type { LeagueRules } from '../league-rules';
import type { TeamSide } from './match-event';

export const MATCH_STATUSES = [
  'scheduled',
  'live',
  'halftime',
  'finished',
  'reported',
  'confirmed',
  'postponed',
  'cancelled',
] as const;
export type MatchStatus = (typeof MATCH_STATUSES)[number];

/** `home_walkover` is awarded to the home team: the away team did not appear. */
export const MATCH_OUTCOMES = [
  'played',
  'home_walkover',
  'away_walkover',
  'double_forfeit',
  'abandoned',
] as const;
export type MatchOutcome = (typeof MATCH_OUTCOMES)[number];

/** The outcomes whose score comes from the league's rules and not from play. */
export const AWARDED_OUTCOMES: readonly MatchOutcome[] = [
  'home_walkover',
  'away_walkover',
  'double_forfeit',
];

export const TEAM_RESULTS = ['win', 'draw', 'loss'] as const;
export type TeamResult = (typeof TEAM_RESULTS)[number];

export const UPCOMING_STATUSES: readonly MatchStatus[] = ['scheduled', 'postponed'];
export const CALLED_OFF_STATUSES: readonly MatchStatus[] = ['postponed', 'cancelled'];
export const IN_PLAY_STATUSES: readonly MatchStatus[] = ['live', 'halftime'];
export const ENDED_STATUSES: readonly MatchStatus[] = ['finished', 'reported', 'confirmed'];

export interface Score {
  homeScore: number;
  awayScore: number;
}

export type WalkoverRules = Pick<LeagueRules, 'walkoverWinnerScore' | 'walkoverLoserScore'>;

export function isMatchUpcoming(status: MatchStatus): boolean {
  return UPCOMING_STATUSES.includes(status);
}

export function isMatchCalledOff(status: MatchStatus): status is 'postponed' | 'cancelled' {
  return CALLED_OFF_STATUSES.includes(status);
}

export function isMatchInPlay(status: MatchStatus): boolean {
  return IN_PLAY_STATUSES.includes(status);
}

export function hasMatchEnded(status: MatchStatus): boolean {
  return ENDED_STATUSES.includes(status);
}

export function hasMatchStarted(status: MatchStatus): boolean {
  return isMatchInPlay(status) || hasMatchEnded(status);
}

/** The score that the rules award for `outcome`, or null when the goals decide. */
export function getAwardedScore(outcome: MatchOutcome, rules: WalkoverRules): Score | null {
  switch (outcome) {
    case 'home_walkover':
      return { homeScore: rules.walkoverWinnerScore, awayScore: rules.walkoverLoserScore };
    case 'away_walkover':
      return { homeScore: rules.walkoverLoserScore, awayScore: rules.walkoverWinnerScore };
    case 'double_forfeit':
      return { homeScore: 0, awayScore: 0 };
    case 'played':
    case 'abandoned':
      return null;
  }
}

/** The teams that `outcome` says did not appear. */
export function listAbsentTeamIds(match: {
  outcome: MatchOutcome;
  homeTeamId: string;
  awayTeamId: string;
}): string[] {
  const { outcome, homeTeamId, awayTeamId } = match;
  if (outcome === 'home_walkover') return [awayTeamId];
  if (outcome === 'away_walkover') return [homeTeamId];
  return outcome === 'double_forfeit' ? [homeTeamId, awayTeamId] : [];
}

/** The result for one side, without any shoot-out. A double forfeit is a loss for both. */
export function getTeamResult(
  match: Score & { outcome: MatchOutcome },
  side: TeamSide,
): TeamResult {
  if (match.outcome === 'double_forfeit') return 'loss';
  if (match.homeScore === match.awayScore) return 'draw';
  const winnerSide = match.homeScore > match.awayScore ? 'home' : 'away';
  return winnerSide === side ? 'win' : 'loss';
}

/** The results of `teamId`, oldest first, from its matches, newest first. */
export function listTeamResults(
  matches: readonly (Score & { outcome: MatchOutcome; homeTeam: { id: string } })[],
  teamId: string,
): TeamResult[] {
  return matches
    .map((match) => getTeamResult(match, match.homeTeam.id === teamId ? 'home' : 'away'))
    .reverse();
}

interface DecidedMatch extends Score {
  outcome: MatchOutcome;
  homeShootoutScore: number | null;
  awayShootoutScore: number | null;
}

/** True for a loss in play or in the shoot-out. */
export function hasTeamLost(match: DecidedMatch, side: TeamSide): boolean {
  const { homeShootoutScore: home, awayShootoutScore: away } = match;
  if (home === null || away === null) return getTeamResult(match, side) === 'loss';
  return side === 'home' ? home < away : away < home;
}
