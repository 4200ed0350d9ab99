import { LIMITS } from '../limits';
import { convertInstantToLocalTime, convertLocalTimeToInstant } from '../local-time';
import { getAwardedScore, isMatchUpcoming, type WalkoverRules } from '../match/match-result';
import { normalizeText } from '../text';
import { assignRounds, createRoundDateLookup } from './default-schedule';
import {
  createWithdrawalCheck,
  findDuplicateRows,
  rejectRow,
  type ImportTeam,
  type RejectedRow,
} from './import-plan';
import {
  DEFAULTED_MATCH_FIELDS,
  type DefaultedMatchField,
  type ImportedMatchFields,
  type MatchImportDefaults,
  type MatchImportRow,
  type StoredImportMatch,
} from './match-import';
import { getTeamsKey, hasSameScore, pairMatches, type LocalMatch } from './pair-matches';

/** `match` is the match as it stands after the import. */
export type PlannedMatchRow =
  | { action: 'create'; match: ImportedMatchFields; defaultedFields: DefaultedMatchField[] }
  | { action: 'update'; match: StoredImportMatch; previous: StoredImportMatch }
  | { action: 'unchanged' | 'keep'; match: StoredImportMatch }
  | RejectedRow;

interface ImportLeague extends WalkoverRules {
  timeZone: string;
  teams: readonly ImportTeam[];
  matches: readonly StoredImportMatch[];
}

function convertToLeagueTime(row: MatchImportRow, timeZone: string): MatchImportRow {
  const { date, time, utcOffset } = row;
  if (date === null || time === null || utcOffset === null) return { ...row };
  return { ...row, ...convertInstantToLocalTime(`${date}T${time}:00${utcOffset}`, timeZone) };
}

function fillWalkoverScore(row: MatchImportRow, rules: WalkoverRules): MatchImportRow {
  return row.homeScore === null ? { ...row, ...getAwardedScore(row.outcome, rules) } : row;
}

/** Without a round and a date, a repeated pair of teams is their next meeting. */
function getDuplicateKey(row: MatchImportRow): string | null {
  if (row.round === null && row.date === null) return null;
  return [getTeamsKey(row), row.round, row.date, row.time].join('\n');
}

function isEditable({ status, isKnockout, hasConflict }: StoredImportMatch): boolean {
  return !isKnockout && !hasConflict && isMatchUpcoming(status);
}

/** An empty cell leaves the stored value as it is. */
function planStoredMatch(
  row: MatchImportRow,
  stored: LocalMatch,
  timeZone: string,
): PlannedMatchRow {
  if (!isEditable(stored)) {
    const hasOtherOutcome = row.outcome !== 'played' && row.outcome !== stored.outcome;
    const hasOtherResult =
      row.status === 'confirmed' && (hasOtherOutcome || !hasSameScore(row, stored));
    return { action: hasOtherResult ? 'keep' : 'unchanged', match: stored };
  }

  const date = row.date ?? stored.date;
  const time = row.time ?? stored.time;
  const isMoved = date !== stored.date || time !== stored.time;
  const isSameVenue = normalizeText(row.venue ?? '') === normalizeText(stored.venue ?? '');
  const match: StoredImportMatch = {
    ...stored,
    round: typeof row.round === 'number' ? row.round : stored.round,
    kickoffAt: isMoved ? convertLocalTimeToInstant({ date, time, timeZone }) : stored.kickoffAt,
    venue: isSameVenue ? stored.venue : (row.venue ?? stored.venue),
    // A postponed match is scheduled again only by a new kickoff.
    status: row.status === 'scheduled' && !isMoved ? stored.status : row.status,
    outcome: row.outcome,
    homeScore: row.homeScore ?? stored.homeScore,
    awayScore: row.awayScore ?? stored.awayScore,
  };
  const isChanged = (['round', 'kickoffAt', 'venue', 'status'] as const).some(
    (field) => match[field] !== stored[field],
  );
  return isChanged ? { action: 'update', match, previous: stored } : { action: 'unchanged', match };
}

function planNewMatch(
  row: MatchImportRow,
  schedule: { round: number; kickoffAt: string },
): PlannedMatchRow {
  const { venue, homeTeamName, awayTeamName, status, outcome } = row;
  const score = { homeScore: row.homeScore ?? 0, awayScore: row.awayScore ?? 0 };
  return {
    action: 'create',
    match: { ...schedule, ...score, venue, homeTeamName, awayTeamName, status, outcome },
    defaultedFields: DEFAULTED_MATCH_FIELDS.filter((field) => row[field] === null),
  };
}

/** What importing each row would do, in the order of `inputRows`. */
export function planMatchImport(
  inputRows: readonly MatchImportRow[],
  defaults: MatchImportDefaults,
  league: ImportLeague,
): PlannedMatchRow[] {
  const { timeZone, teams, matches } = league;
  const rows = inputRows.map((row) =>
    convertToLeagueTime(fillWalkoverScore(row, league), timeZone),
  );
  const duplicateRows = findDuplicateRows(rows, getDuplicateKey);
  const uniqueRows = rows.filter((row) => !duplicateRows.has(row));
  const pairs = pairMatches(
    uniqueRows,
    matches.map((match) => ({ ...match, ...convertInstantToLocalTime(match.kickoffAt, timeZone) })),
  );
  const rounds = assignRounds(uniqueRows, defaults.roundRule, { pairs, matches });
  const getRoundDate = createRoundDateLookup(rounds, defaults.firstDate);
  const isWithdrawn = createWithdrawalCheck(teams);

  return rows.map((row) => {
    const stored = pairs.get(row);
    if (stored) return planStoredMatch(row, stored, timeZone);

    const { homeTeamName, awayTeamName } = row;
    const round = rounds.get(row) ?? 1;
    if (duplicateRows.has(row)) return rejectRow('duplicate_match');
    if (normalizeText(homeTeamName) === normalizeText(awayTeamName)) return rejectRow('same_team');
    if (isWithdrawn(homeTeamName) || isWithdrawn(awayTeamName)) return rejectRow('team_withdrawn');
    if (round > LIMITS.round) return rejectRow('too_many_rounds');

    const date = row.date ?? getRoundDate(round);
    const kickoffAt = convertLocalTimeToInstant({
      date,
      time: row.time ?? defaults.time,
      timeZone,
    });
    return planNewMatch(row, { round, kickoffAt });
  });
}
