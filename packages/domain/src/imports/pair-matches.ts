import { groupBy } from '../collections';
import type { LocalTime } from '../local-time';
import { hasMatchStarted } from '../match/match-result';
import { normalizeText } from '../text';
import { pairRows } from './import-plan';
import type { MatchImportRow, StoredImportMatch } from './match-import';

/** A stored match with its kickoff in the league's time zone. */
export type LocalMatch = StoredImportMatch & LocalTime;

export function getTeamsKey(match: { homeTeamName: string; awayTeamName: string }): string {
  return `${normalizeText(match.homeTeamName)}\n${normalizeText(match.awayTeamName)}`;
}

export function hasSameScore(row: MatchImportRow, match: StoredImportMatch): boolean {
  return (
    hasMatchStarted(match.status) &&
    row.homeScore === match.homeScore &&
    row.awayScore === match.awayScore
  );
}

function lacksRoundNumber(row: MatchImportRow): boolean {
  return typeof row.round !== 'number';
}

/** Two teams can meet several times at one ground, so the strongest evidence comes first. */
const CRITERIA: ((row: MatchImportRow, match: LocalMatch) => boolean)[] = [
  (row, match) => row.round === match.round && row.date === match.date && row.time === match.time,
  (row, match) => row.round === match.round && row.date === match.date,
  (row, match) => row.date === match.date && row.time === match.time,
  (row, match) => row.round === match.round,
  (row, match) => row.date === match.date,
  (row, match) => lacksRoundNumber(row) && hasSameScore(row, match),
  (row, match) => lacksRoundNumber(row) && !hasMatchStarted(match.status),
  (row) => lacksRoundNumber(row) && row.date === null,
];

/** Finds the stored match that each row stands for. A row without one is a new match. */
export function pairMatches(
  rows: readonly MatchImportRow[],
  matches: readonly LocalMatch[],
): Map<MatchImportRow, LocalMatch> {
  const matchesByTeams = groupBy(matches, getTeamsKey);
  return pairRows(rows, (row) => matchesByTeams.get(getTeamsKey(row)) ?? [], CRITERIA);
}
