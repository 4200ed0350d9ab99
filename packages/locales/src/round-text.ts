import type { LeagueRound } from '@league/api';
import { type ProgressState } from '@league/domain';
import type { i18n } from 'i18next';
import { formatDate } from './format-date';
import { joinDetails } from './join-details';

/** "9 Jan", "9–10 Jan" or "30 Jan – 1 Feb". */
export function formatRoundDates({ language }: i18n, round: LeagueRound, timeZone: string): string {
  const first = formatDate(round.firstKickoffAt, 'dayMonth', { language, timeZone });
  const last = formatDate(round.lastKickoffAt, 'dayMonth', { language, timeZone });
  if (first === last) return first;
  const [firstDay, firstMonth = ''] = first.split(' ');
  return last.endsWith(firstMonth) ? `${firstDay}–${last}` : `${first} – ${last}`;
}

/** "1 of 5 confirmed" and "1 live · 1 to play". */
export function formatRoundProgress(
  { t }: i18n,
  states: ProgressState[],
): { title: string; detail: string } {
  const countState = (state: ProgressState): number =>
    states.filter((other) => other === state).length;
  const liveCount = countState('live');
  const unplayedCount = countState('unplayed');
  return {
    title: t('results:confirmedCount', {
      confirmedCount: countState('confirmed'),
      matchCount: states.length,
    }),
    detail: joinDetails(
      liveCount > 0 && t('results:liveCount', { matchCount: liveCount }),
      unplayedCount > 0 && t('results:unplayedCount', { matchCount: unplayedCount }),
    ),
  };
}
