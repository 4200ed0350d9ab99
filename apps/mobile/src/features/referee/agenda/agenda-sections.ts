import type { MatchSummary } from '@league/api';
import { getAttentionReason, hasMatchEnded, isMatchInPlay } from '@league/domain';
import { getCalendarDate } from '@league/locales';
import { computeLocalMatch, type LocalMatch } from '../../../sync/local-match';
import { listUnsettledItems, type StoredMatches } from '../../../sync/stored-match';

/** A distant match is a summary, which is not stored for offline use. */
export type AgendaMatch = LocalMatch | MatchSummary;

export interface AgendaSections {
  /** The match in play, else the next one unless that is postponed or cancelled. */
  featuredMatch: AgendaMatch | undefined;
  /** Matches with a missing, reopened or unsent report. */
  attentionMatches: AgendaMatch[];
  upcomingMatches: AgendaMatch[];
}

export function isStoredMatch(match: AgendaMatch): match is LocalMatch {
  return 'unsettledItems' in match;
}

function compareKickoffs(first: MatchSummary, second: MatchSummary): number {
  return first.kickoffAt.localeCompare(second.kickoffAt);
}

/** By kickoff. A match that has left the agenda stays listed while it has unsettled items. */
export function listStoredAgendaMatches(matches: StoredMatches): LocalMatch[] {
  return Object.values(matches)
    .filter((stored) => stored.isInAgenda || listUnsettledItems(stored).length > 0)
    .map((stored) => computeLocalMatch(stored, matches))
    .sort(compareKickoffs);
}

export function findMatchInPlay(matches: StoredMatches): LocalMatch | undefined {
  return listStoredAgendaMatches(matches)
    .filter(({ id, status }) => isMatchInPlay(status) && matches[id]?.isInAgenda)
    .at(-1);
}

export function isMatchToday({ kickoffAt, league }: MatchSummary, nowMs: number): boolean {
  return getCalendarDate(kickoffAt, league.timeZone) === getCalendarDate(nowMs, league.timeZone);
}

export function isReportMissing(match: MatchSummary, nowMs: number): boolean {
  const { halfLengthMinutes } = match.league;
  const reason = getAttentionReason({ ...match, halfLengthMinutes, hasConflict: false }, nowMs);
  return reason === 'missing_report';
}

export function findNextMatch(matches: StoredMatches, nowMs: number): MatchSummary | undefined {
  return Object.values(matches)
    .filter((stored) => stored.isInAgenda)
    .map((stored) => stored.match)
    .sort(compareKickoffs)
    .find((match) => match.status === 'scheduled' && !isReportMissing(match, nowMs));
}

export function computeAgendaSections(
  storedMatches: LocalMatch[],
  distantMatches: MatchSummary[],
  nowMs: number,
): AgendaSections {
  const storedIds = new Set(storedMatches.map((match) => match.id));
  const matches = [...storedMatches, ...distantMatches.filter(({ id }) => !storedIds.has(id))].sort(
    compareKickoffs,
  );
  const needsAttention = (match: AgendaMatch): boolean =>
    hasMatchEnded(match.status) || isReportMissing(match, nowMs);

  const nextMatch = matches.find((match) => !needsAttention(match));
  const featuredMatch =
    matches.filter((match) => isMatchInPlay(match.status)).at(-1) ??
    (nextMatch?.status === 'scheduled' ? nextMatch : undefined);
  const otherMatches = matches.filter((match) => match !== featuredMatch);
  return {
    featuredMatch,
    attentionMatches: otherMatches.filter(needsAttention),
    upcomingMatches: otherMatches.filter((match) => !needsAttention(match)),
  };
}
