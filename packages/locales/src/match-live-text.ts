import type { MatchDetail, MatchEvent, MatchSummary } from '@league/api';
import {
  formatMatchMinute,
  getScoringSide,
  groupBy,
  hasMatchStarted,
  isMatchInPlay,
  isRefereeContactStale,
  type Score,
  type TeamSide,
} from '@league/domain';
import type { i18n } from 'i18next';
import { formatDate } from './format-date';
import { formatPlayerName, formatScore, getShortName } from './match-text';

/** "Atlético Ribera v Unión Norte", and from kickoff "Atlético Ribera 2–1 Unión Norte". */
export function formatMatchTitle(translator: i18n, match: MatchSummary): string {
  const [home, away] = [match.homeTeam.name, match.awayTeam.name];
  if (!hasMatchStarted(match.status)) return translator.t('match:versus', { home, away });
  return `${home} ${formatScore(match)} ${away}`;
}

/** "Saturday 16 January · 10:30", in the league's time zone. */
export function formatKickoff({ language }: i18n, { kickoffAt, league }: MatchSummary): string {
  const locale = { language, timeZone: league.timeZone };
  return `${formatDate(kickoffAt, 'longDate', locale)} · ${formatDate(kickoffAt, 'time', locale)}`;
}

function formatScorerName(translator: i18n, goal: MatchEvent): string {
  const shortName = goal.playerName && getShortName(goal.playerName);
  const name = formatPlayerName(translator, shortName, goal.shirtNumber);
  return goal.type === 'own_goal' ? `${name} ${translator.t('matchLive:shortOwnGoal')}` : name;
}

/** One line per scorer of the goals that count for `side`, such as "Salas 12′, 64′". */
export function formatScorers(translator: i18n, match: MatchDetail, side: TeamSide): string[] {
  const goals = match.events.filter((event) => getScoringSide(event, match.homeTeam.id) === side);
  const goalsByScorer = groupBy(
    goals,
    (goal) => `${goal.type} ${goal.playerId ?? goal.shirtNumber}`,
  );
  return [...goalsByScorer.values()].map((scorerGoals) => {
    const [firstGoal] = scorerGoals as [MatchEvent];
    return `${formatScorerName(translator, firstGoal)} ${scorerGoals.map(formatMatchMinute).join(', ')}`;
  });
}

function formatOutcomeNotice({ t }: i18n, match: MatchDetail): string | null {
  const [home, away] = [match.homeTeam.name, match.awayTeam.name];
  switch (match.outcome) {
    case 'home_walkover':
      return t('matchLive:notice.walkover', { winner: home, loser: away });
    case 'away_walkover':
      return t('matchLive:notice.walkover', { winner: away, loser: home });
    case 'double_forfeit':
      return t('matchLive:notice.doubleForfeit');
    case 'abandoned':
      return t('matchLive:notice.abandoned');
    case 'played': {
      const override = match.events.filter((event) => event.type === 'score_override').at(-1);
      if (!override) return null;
      const wasRecorded = match.events.some((event) => event.type === 'kickoff');
      const key = wasRecorded ? 'matchLive:notice.corrected' : 'matchLive:notice.entered';
      return t(key, { reason: override.reason });
    }
  }
}

/** Whatever makes the match differ from an ordinary one whose result counts. */
export function formatMatchNotices(translator: i18n, match: MatchDetail): string[] {
  const { status } = match;
  if (status === 'postponed' || status === 'cancelled') {
    return [translator.t(`matchLive:notice.${status}`)];
  }
  const isUnconfirmed = status === 'finished' || status === 'reported';
  return [
    formatOutcomeNotice(translator, match),
    isUnconfirmed ? translator.t('matchLive:notice.unconfirmed') : null,
  ].filter((notice) => notice !== null);
}

/** Null unless the match is in play and the referee's phone has stopped reaching the server. */
export function formatStaleRefereeNotice(
  { t, language }: i18n,
  { status, lastRefereeContactAt, league }: MatchSummary,
  nowMs: number,
): string | null {
  if (!isMatchInPlay(status) || lastRefereeContactAt === null) return null;
  if (!isRefereeContactStale(lastRefereeContactAt, nowMs)) return null;
  const time = formatDate(lastRefereeContactAt, 'time', { language, timeZone: league.timeZone });
  return t('matchLive:staleReferee', { time });
}

/** What a screen reader says when the score of `match` differs from `previous`; else null. */
export function formatScoreAnnouncement(
  translator: i18n,
  previous: Score,
  match: MatchSummary,
): string | null {
  const homeChange = match.homeScore - previous.homeScore;
  const awayChange = match.awayScore - previous.awayScore;
  if (homeChange === 0 && awayChange === 0) return null;
  const score = formatMatchTitle(translator, match);
  if (homeChange < 0 || awayChange < 0 || match.hasScoreOverride) {
    return translator.t('matchLive:scoreAnnouncement', { score });
  }
  if (homeChange + awayChange > 1) return score;
  const team = homeChange > 0 ? match.homeTeam : match.awayTeam;
  return translator.t('matchLive:goalAnnouncement', { team: team.name, score });
}
