import type { MatchEvent, MatchReview, MatchSummary, OrganizerMatch } from '@league/api';
import type { ConflictItem } from '@league/api/react';
import { hasMatchStarted, type MatchOutcome, type OrganizerStatus } from '@league/domain';
import type { i18n } from 'i18next';
import { formatDate } from './format-date';
import { joinDetails } from './join-details';
import { formatPlayerName, formatScore } from './match-text';

const SUGGESTED_REASONS = {
  edit_score: ['refereeCheck', 'paperSheet', 'committee'],
  enter_result: ['paperSheet', 'refereeCheck', 'committee'],
  remove_override: ['refereeCheck', 'committee'],
  resolve_conflict: ['refereeCheck', 'paperSheet', 'committee'],
  reopen: ['wrongEvent', 'committee'],
  postpone: ['weather', 'venue', 'teamRequest'],
  cancel: ['teamRequest', 'committee'],
} as const;

/** An organizer's action that records a reason. */
export type ActionWithReason = keyof typeof SUGGESTED_REASONS;

export function listSuggestedReasons(translator: i18n, action: ActionWithReason): string[] {
  return SUGGESTED_REASONS[action].map((reason) => translator.t(`results:reason.${reason}`));
}

export function formatOrganizerStatus(translator: i18n, status: OrganizerStatus): string {
  return status === 'conflict' || status === 'missing_report' || status === 'reopened'
    ? translator.t(`results:status.${status}`)
    : translator.t(`match:status.${status}`);
}

export function formatRefereeName(translator: i18n, { referee }: MatchSummary): string {
  if (!referee) return translator.t('results:noReferee');
  return referee.displayName ?? translator.t('match:referee');
}

interface ReportMarker {
  type: 'redCards' | 'flags' | 'notes';
  label: string;
  count?: number;
}

/** What a row shows of a report. A conflict has its own badge, so it is not counted as a flag. */
export function listReportMarkers({ t }: i18n, match: OrganizerMatch): ReportMarker[] {
  const counts = {
    redCards: match.redCardCount,
    flags: match.flags.filter((flag) => flag.type !== 'conflict').length,
  };
  const markers: ReportMarker[] = [];
  for (const type of ['redCards', 'flags'] as const) {
    const count = counts[type];
    if (count > 0) markers.push({ type, count, label: t(`results:${type}`, { count }) });
  }
  if (match.report.notes !== '') markers.push({ type: 'notes', label: t('results:hasNotes') });
  return markers;
}

/** "Postpone every match on Saturday 16 January". */
export function formatSameDayOption({ t, language }: i18n, match: MatchSummary): string {
  const { timeZone } = match.league;
  const date = formatDate(match.kickoffAt, 'longDate', { language, timeZone });
  return t('results:form.sameDay', { date });
}

/** Names the absent team of a walkover. */
export function formatOutcome({ t }: i18n, outcome: MatchOutcome, match: MatchSummary): string {
  if (outcome === 'home_walkover') return t('results:form.walkover', { team: match.awayTeam.name });
  if (outcome === 'away_walkover') return t('results:form.walkover', { team: match.homeTeam.name });
  return t(`match:outcome.${outcome}`);
}

/** "Reported", or "Abandoned · Reported". */
export function formatResultStatus({ t }: i18n, match: MatchSummary): string {
  const { homeShootoutScore: home, awayShootoutScore: away } = match;
  return joinDetails(
    home !== null && t('match:shootout', { home, away }),
    match.outcome !== 'played' && t(`match:outcome.${match.outcome}`),
    t(`match:status.${match.status}`),
  );
}

/** "2–1 · Reported", or "Postponed". */
export function formatResultSummary(translator: i18n, match: MatchSummary): string {
  const score = hasMatchStarted(match.status) && formatScore(match);
  return joinDetails(score, formatResultStatus(translator, match));
}

/** "Diego Salas", or "Iván Soto for Diego Salas" in a substitution. */
export function formatEventPlayers(
  translator: i18n,
  event: Pick<
    MatchEvent,
    'type' | 'playerName' | 'shirtNumber' | 'incomingPlayerName' | 'shirtNumberIn'
  >,
): string {
  const name = formatPlayerName(translator, event.playerName, event.shirtNumber);
  if (event.type !== 'sub') return name;
  const incomingName = formatPlayerName(translator, event.incomingPlayerName, event.shirtNumberIn);
  return `${incomingName} ${translator.t('match:substitutionFor', { name })}`;
}

export function formatConflictItem(
  translator: i18n,
  { event, exclusiveVersion }: ConflictItem,
  review: MatchReview,
): { title: string; detail: string } {
  const { t } = translator;
  const origin = exclusiveVersion && t(`review:conflict.exclusive.${exclusiveVersion}`);
  if (!event) {
    const { report } = review.pendingItems;
    const outcome = report && formatOutcome(translator, report.outcome, review);
    return { title: t('review:conflict.report'), detail: joinDetails(outcome, report?.notes) };
  }
  const team = [review.homeTeam, review.awayTeam].find(({ id }) => id === event.teamId);
  return {
    title: joinDetails(
      t(`match:event.${event.type}`),
      team && formatEventPlayers(translator, event),
      event.type === 'score_override' && `${event.homeScore}–${event.awayScore}`,
    ),
    detail: joinDetails(team?.name, event.reason ?? origin),
  };
}
