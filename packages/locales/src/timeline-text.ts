import type { MatchEvent, MatchSummary } from '@league/api';
import {
  computeMatchClock,
  formatMatchMinute,
  hasMatchEnded,
  isGoalEvent,
  type TimelineEntry,
} from '@league/domain';
import type { i18n } from 'i18next';
import { formatDate } from './format-date';
import { formatPlayerName } from './match-text';

/** "67′" or "HT", for a match in play. */
export function formatLiveMinute(translator: i18n, match: MatchSummary, nowMs: number): string {
  const { period, periodStartedAt, league } = match;
  if (match.status === 'halftime') return translator.t('match:shortHalftime');
  if (periodStartedAt === null) return translator.t('match:status.live');
  const { halfLengthMinutes } = league;
  return formatMatchMinute(
    computeMatchClock({ period, periodStartedAt, halfLengthMinutes }, nowMs),
  );
}

/** What a reader sees under the score: the date, "Full time", "Walkover", "Postponed" and so on. */
export function formatMatchStatus(translator: i18n, match: MatchSummary): string {
  const { t, language } = translator;
  if (match.status === 'scheduled') {
    return formatDate(match.kickoffAt, 'shortDate', { language, timeZone: match.league.timeZone });
  }
  if (!hasMatchEnded(match.status)) return t(`match:status.${match.status}`);
  if (match.outcome !== 'played') return t(`match:outcome.${match.outcome}`);
  if (match.homeShootoutScore === null) return t('match:status.finished');
  return t('match:shootout', { home: match.homeShootoutScore, away: match.awayShootoutScore });
}

/** The two lines of a goal, card or substitution: "Diego Salas" and "Goal · 2–1". */
export function formatPlayerEntry(
  translator: i18n,
  { event, type, scoreText }: TimelineEntry<MatchEvent>,
): { title: string; detail: string } {
  const name = formatPlayerName(translator, event.playerName, event.shirtNumber);
  if (type === 'sub') {
    const title = formatPlayerName(translator, event.incomingPlayerName, event.shirtNumberIn);
    return { title, detail: translator.t('match:substitutionFor', { name }) };
  }
  const label = translator.t(`match:event.${type}`);
  return { title: name, detail: isGoalEvent(event) ? `${label} · ${scoreText}` : label };
}

/** The line of an event without a team: "Kick-off 10:02" or "Half-time 1–1". */
export function formatPeriodEntry(
  translator: i18n,
  { event, type, scoreText }: TimelineEntry<MatchEvent>,
  timeZone: string,
): string {
  const { t, language } = translator;
  const detail =
    type === 'kickoff' ? formatDate(event.occurredAt, 'time', { language, timeZone }) : scoreText;
  return `${t(`match:event.${type}`)} ${detail}`;
}
