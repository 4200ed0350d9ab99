import type { DisciplinePlayer, League } from '@league/api';
import { formatSanctionReason, getCalendarDate } from '@league/locales';
import type { ExportTable } from '@league/spreadsheet';
import type { i18n } from 'i18next';
import { buildPlayerCells, buildPlayerHeader } from '../teams/export-tables';
import type { SanctionRow } from './sanction-rows';

const SANCTION_COLUMNS = ['date', 'matchCount', 'matchesRemaining', 'notes'] as const;
const CARD_COLUMNS = ['yellowCardCount', 'redCardCount', 'yellowsUntilSuspension'] as const;

export function buildSanctionsExport(
  translator: i18n,
  league: League,
  rows: SanctionRow[],
): ExportTable {
  const { t } = translator;
  return {
    header: [
      ...buildPlayerHeader(translator),
      t('common:reason'),
      ...SANCTION_COLUMNS.map((name) => t(`consoleDiscipline:column.${name}`)),
    ],
    rows: rows.map((row) => [
      ...buildPlayerCells(translator, row.player),
      formatSanctionReason(translator, row.reason, league),
      row.effectiveAt && getCalendarDate(row.effectiveAt, league.timeZone),
      row.matchCount,
      row.matchesRemaining,
      row.adjustments
        .map((adjustment) => t(`consoleDiscipline:adjustment.${adjustment.type}`, adjustment))
        .join('; '),
    ]),
  };
}

export function buildCardsExport(translator: i18n, players: DisciplinePlayer[]): ExportTable {
  return {
    header: [
      ...buildPlayerHeader(translator),
      ...CARD_COLUMNS.map((name) => translator.t(`consoleDiscipline:column.${name}`)),
    ],
    rows: players.map((player) => [
      ...buildPlayerCells(translator, player),
      ...CARD_COLUMNS.map((name) => player[name]),
    ]),
  };
}
