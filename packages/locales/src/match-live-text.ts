import type { MatchDetail, MatchEvent, MatchSummary } from '@league/api';
import {
  findScoreOverride,
  formatMatchMinute,
  getScoringSide,
  groupBy,
  hasMatchStarted,
  isMatchCalledOff,
  isMatchInPlay,
  isRefereeContactStale,
  sumBy,
  type Score,
  type TeamSide,
} from '@league/domain';
import type { i18n } from 'i18next';
import { formatDate } from './format-date';
import { formatMatchScore, formatPlayerName, formatScore, getShortName } from './match-text';

const MAX_SCORER_LINE_COUNT = 4;
const MAX_LISTED_MINUTE_COUNT = 2;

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

/** "10:30" for a scheduled match, "2–1" from kickoff, and "–" for one that is called off. */
export function formatScoreOrKickoff({ language }: i18n, match: MatchSummary): string {
  if (match.status !== 'scheduled') return formatMatchScore(match);
  return formatDate(match.kickoffAt, 'time', { language, timeZone: match.league.timeZone });
}

function formatScorerName(translator: i18n, goal: MatchEvent): string {
  const shortName = goal.playerName && getShortName(goal.playerName);
  const name = formatPlayerName(translator, shortName, goal.shirtNumber);
  return goal.type === 'own_goal' ? `${name} ${translator.t('matchLive:shortOwnGoal')}` : name;
}

/** The scorers of the goals that count for `side`, in the order of their first goal. */
function listScorers(
  translator: i18n,
  match: MatchDetail,
  side: TeamSide,
): { name: string; minutes: string[] }[] {
  const goals = match.events.filter((event) => getScoringSide(event, match.homeTeam.id) === side);
  const goalsByScorer = groupBy(
    goals,
    (goal) => `${goal.type} ${goal.playerId ?? goal.shirtNumber}`,
  );
  return [...goalsByScorer.values()].map((scorerGoals) => {
    const [firstGoal] = scorerGoals as [MatchEvent];
    return {
      name: formatScorerName(translator, firstGoal),
      minutes: scorerGoals.map(formatMatchMinute),
    };
  });
}

/** One line per scorer of the goals that count for `side`, such as "Salas 12′, 64′". */
export function formatScorers(translator: i18n, match: MatchDetail, side: TeamSide): string[] {
  return listScorers(translator, match, side).map(
    ({ name, minutes }) => `${name} ${minutes.join(', ')}`,
  );
}

/**
 * The scorers of `side` in at most MAX_SCORER_LINE_COUNT short lines. `goals` is "12′, 64′", or "×3"
 * from a hat-trick up. Scorers who do not fit share the last line.
 */
export function summarizeScorers(
  translator: i18n,
  match: MatchDetail,
  side: TeamSide,
): { name: string; goals: string }[] {
  const scorers = listScorers(translator, match, side);
  const lines = scorers.map(({ name, minutes }) => ({
    name,
    goals: minutes.length > MAX_LISTED_MINUTE_COUNT ? `×${minutes.length}` : minutes.join(', '),
  }));
  if (lines.length <= MAX_SCORER_LINE_COUNT) return lines;
  const namedCount = MAX_SCORER_LINE_COUNT - 1;
  const otherGoalCount = sumBy(scorers.slice(namedCount), ({ minutes }) => minutes.length);
  return [
    ...lines.slice(0, namedCount),
    { name: translator.t('matchLive:otherScorers'), goals: `×${otherGoalCount}` },
  ];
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
      const override = findScoreOverride(match.events);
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
  if (isMatchCalledOff(status)) {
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
