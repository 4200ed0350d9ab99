import type { Scorer, StandingsTable } from '@league/api';
import { getCalendarDate, STANDINGS_COLUMNS } from '@league/locales';
import type { ExportTable } from '@league/spreadsheet';
import type { i18n } from 'i18next';
import { buildPlayerCells, buildPlayerHeader } from '../teams/export-tables';

export function buildStandingsExport({ t }: i18n, tables: StandingsTable[]): ExportTable {
  const hasGroups = tables.some((table) => table.group !== null);
  return {
    header: [
      ...(hasGroups ? [t('consoleStandings:group')] : []),
      t('standings:position'),
      t('standings:team'),
      ...STANDINGS_COLUMNS.map((name) => t(`standings:column.${name}`)),
    ],
    rows: tables.flatMap(({ group, rows }) =>
      rows.map((row) => [
        ...(hasGroups ? [group?.name ?? null] : []),
        row.position,
        row.teamName,
        ...STANDINGS_COLUMNS.map((name) => row[name]),
      ]),
    ),
  };
}

export function buildScorersExport(translator: i18n, scorers: Scorer[]): ExportTable {
  const { t } = translator;
  return {
    header: [t('standings:position'), ...buildPlayerHeader(translator), t('standings:goals')],
    rows: scorers.map((row) => [row.position, ...buildPlayerCells(translator, row), row.goalCount]),
  };
}

export function buildAdjustmentsExport(
  { t }: i18n,
  tables: StandingsTable[],
  timeZone: string,
): ExportTable {
  const rows = tables.flatMap((table) => table.rows);
  return {
    header: [
      t('standings:team'),
      t('standings:column.points'),
      t('common:reason'),
      t('consoleStandings:adjustments.date'),
    ],
    rows: rows.flatMap(({ teamName, adjustments }) =>
      adjustments.map(({ points, reason, createdAt }) => [
        teamName,
        points,
        reason,
        getCalendarDate(createdAt, timeZone),
      ]),
    ),
  };
}
