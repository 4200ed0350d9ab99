import type { MatchReview } from '@league/api';
import { formatMatchMinute, isGoalEvent, listTimelineEntries } from '@league/domain';
import { formatEventPlayers } from '@league/locales';
import type { ExportTable } from '@league/spreadsheet';
import type { i18n } from 'i18next';

/** A match's goals, cards and substitutions, for the printed report and the export. */
export function buildEventTable(translator: i18n, review: MatchReview): ExportTable {
  const { t } = translator;
  const { homeTeam, awayTeam } = review;
  const entries = listTimelineEntries(review.events, homeTeam.id).filter((entry) => entry.side);
  return {
    header: [
      t('matchSheet:entry.minute'),
      t('matchSheet:entry.type'),
      t('matchSheet:entry.team'),
      t('matchSheet:number'),
      t('matchSheet:player'),
      t('matchSheet:score'),
    ],
    rows: entries.map(({ event, type, scoreText }) => [
      formatMatchMinute(event),
      t(`match:event.${type}`),
      event.teamId === homeTeam.id ? homeTeam.name : awayTeam.name,
      event.shirtNumberIn ?? event.shirtNumber,
      formatEventPlayers(translator, event),
      isGoalEvent(event) ? scoreText : null,
    ]),
  };
}
