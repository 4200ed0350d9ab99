import type { League, MatchSummary, SchedulePreview, StaffMember } from '@league/api';
import { AWARDED_OUTCOMES, convertInstantToLocalTime, hasMatchEnded } from '@league/domain';
import type { ExportCell, ExportTable } from '@league/spreadsheet';
import type { i18n } from 'i18next';

// The headers, the date format and the statuses are those that an import reads without a question.
const SCHEDULE_FIELDS = ['round', 'date', 'time', 'venue', 'homeTeamName', 'awayTeamName'] as const;
const RESULT_FIELDS = ['homeScore', 'awayScore', 'status'] as const;

function buildKickoffCells(kickoffAt: string, timeZone: string): ExportCell[] {
  const { date, time } = convertInstantToLocalTime(kickoffAt, timeZone);
  return [date, time];
}

function buildResultCells({ t }: i18n, match: MatchSummary): ExportCell[] {
  const { status, outcome, homeScore, awayScore } = match;
  if (!hasMatchEnded(status)) return [null, null, t(`match:status.${status}`)];
  const isAwarded = AWARDED_OUTCOMES.includes(outcome);
  return [
    homeScore,
    awayScore,
    t(isAwarded ? `match:outcome.${outcome}` : `match:status.${status}`),
  ];
}

/** A referee without a name in this league is exported with the email in `referees`. */
export function buildMatchesExport(
  translator: i18n,
  matches: MatchSummary[],
  referees: StaffMember[],
): ExportTable {
  const { t } = translator;
  const refereeEmails = new Map(referees.map(({ userId, email }) => [userId, email]));
  return {
    header: [
      ...[...SCHEDULE_FIELDS, ...RESULT_FIELDS].map((field) => t(`imports:field.${field}`)),
      t('match:referee'),
    ],
    rows: matches.map((match) => [
      match.round,
      ...buildKickoffCells(match.kickoffAt, match.league.timeZone),
      match.venue?.name ?? null,
      match.homeTeam.name,
      match.awayTeam.name,
      ...buildResultCells(translator, match),
      match.referee && (match.referee.displayName ?? refereeEmails.get(match.referee.id) ?? null),
    ]),
  };
}

export function buildPreviewExport(
  { t }: i18n,
  { teams, timeZone }: League,
  { matches }: SchedulePreview,
): ExportTable {
  const teamNames = new Map(teams.map(({ id, name }) => [id, name]));
  return {
    header: SCHEDULE_FIELDS.map((field) => t(`imports:field.${field}`)),
    rows: matches.map((match) => [
      match.round,
      ...buildKickoffCells(match.kickoffAt, timeZone),
      match.venue,
      teamNames.get(match.homeTeamId) ?? null,
      teamNames.get(match.awayTeamId) ?? null,
    ]),
  };
}
