import type { MatchEvent, MatchSummary } from '@league/api';
import { formatMatchMinute, isPlayerEventType } from '@league/domain';
import { formatPlayerName, formatScore, joinDetails } from '@league/locales';
import type { i18n } from 'i18next';

/** "9 Diego Salas", "14 on, 7 off" or "Half-time". */
export function formatEventSubject(translator: i18n, event: MatchEvent): string {
  const { type, playerName, shirtNumber, shirtNumberIn } = event;
  if (!isPlayerEventType(type)) return translator.t(`match:event.${type}`);
  if (type === 'sub') {
    return translator.t('matchConsole:substitution', { shirtNumber, shirtNumberIn });
  }
  if (playerName === null) return formatPlayerName(translator, null, shirtNumber);
  return `${shirtNumber} ${playerName}`;
}

/** "64′ Goal · 9 Diego Salas" or "45+2′ Half-time". */
export function formatEventSummary(translator: i18n, event: MatchEvent): string {
  return joinDetails(
    `${formatMatchMinute(event)} ${translator.t(`match:event.${event.type}`)}`,
    isPlayerEventType(event.type) && formatEventSubject(translator, event),
  );
}

/** "Atlético Ribera 2–1 Unión Norte". */
export function formatScoreLine(match: MatchSummary): string {
  return `${match.homeTeam.name} ${formatScore(match)} ${match.awayTeam.name}`;
}
