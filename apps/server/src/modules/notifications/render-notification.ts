import type { UserNotification } from '@league/api';
import { formatMatchMinute } from '@league/domain';
import {
  formatDate,
  formatDateAndTime,
  formatPlayerName,
  formatRoundName,
  formatSanctionReason,
  formatScore,
  joinDetails,
} from '@league/locales';
import type { i18n } from 'i18next';
import type { CauseRow } from './cause-queries';

function getLinkPath({ type, leagueId, matchId, teamId, playerId }: CauseRow): string {
  switch (type) {
    case 'schedule_changed':
      return `/leagues/${leagueId}`;
    case 'sanction':
    case 'sanction_extended':
    case 'sanction_lifted':
      return `/players/${playerId}`;
    case 'player_claimed':
      return `/teams/${teamId}`;
    case 'referee_assigned':
    case 'referee_unassigned':
    case 'assignments_changed':
      return '/agenda';
    case 'report_reminder':
    case 'report_reopened':
      return `/matches/${matchId}/report`;
    case 'report_submitted':
    case 'conflict':
      return `/matches/${matchId}/review`;
    case 'content_reported':
      return `/leagues/${leagueId}/reported-posts`;
    default:
      return `/matches/${matchId}`;
  }
}

/** "Atlético Ribera 2–1 Unión Norte", or the pairing when the cause has no score. */
function formatMatch(translator: i18n, { match, details: { score } }: CauseRow): string | null {
  if (!match) return null;
  const { homeTeamName: home, awayTeamName: away } = match;
  if (!score) return translator.t('match:versus', { home, away });
  return `${home} ${formatScore(score)} ${away}`;
}

/** "Diego Salas 64′", or the minute alone for a goal without a number. */
function formatGoal(translator: i18n, { playerName, details: { goal } }: CauseRow): string | null {
  if (!goal) return null;
  const minute = formatMatchMinute(goal);
  const scorer = formatPlayerName(translator, playerName, goal.shirtNumber);
  const text = goal.shirtNumber === null ? minute : `${scorer} ${minute}`;
  return goal.isOwnGoal ? translator.t('notificationMessages:ownGoal', { goal: text }) : text;
}

/** The match on one line, and every other fact that the cause holds on the next. */
function formatFacts(translator: i18n, cause: CauseRow): string {
  const { outcome = 'played', shootout, kickoffAt, previousKickoffAt, sanction } = cause.details;
  const locale = { language: translator.language, timeZone: cause.timeZone };
  const facts = joinDetails(
    sanction && formatSanctionReason(translator, sanction.reason, cause),
    formatGoal(translator, cause),
    outcome !== 'played' && translator.t(`match:outcome.${outcome}`),
    shootout && translator.t('match:shootout', shootout),
    kickoffAt && cause.type !== 'kickoff' && formatDateAndTime(kickoffAt, locale),
    kickoffAt && cause.match?.venueName,
    previousKickoffAt &&
      translator.t('notificationMessages:previousKickoff', {
        kickoff: formatDateAndTime(previousKickoffAt, locale),
      }),
  );
  return [formatMatch(translator, cause), facts].filter(Boolean).join('\n');
}

export function renderNotification(
  translator: i18n,
  cause: CauseRow,
): Pick<UserNotification, 'title' | 'text' | 'path'> {
  const { t, language } = translator;
  const { type, details, timeZone } = cause;
  const values = {
    league: cause.leagueName,
    team: cause.team?.name,
    round: cause.match && formatRoundName(translator, cause.match),
    player: formatPlayerName(translator, cause.playerName, null),
    time: details.kickoffAt && formatDate(details.kickoffAt, 'time', { language, timeZone }),
    matches: details.sanction && t('standings:matchCount', { count: details.sanction.matchCount }),
  };
  const hasFixedText =
    type === 'schedule_changed' ||
    type === 'assignments_changed' ||
    type === 'player_claimed' ||
    type === 'content_reported';
  return {
    title: t(`notificationMessages:title.${type}`, values),
    text: hasFixedText
      ? t(`notificationMessages:text.${type}`, values)
      : formatFacts(translator, cause),
    path: getLinkPath(cause),
  };
}
