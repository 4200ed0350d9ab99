import { listScorersEndpoint, requestAllPages, type StandingsTable } from '@league/api';
import { useApi } from '@league/api/react';
import type { ExportTable } from '@league/spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { ExportMenu } from '../../ui/ExportMenu';
import { buildAdjustmentsExport, buildScorersExport, buildStandingsExport } from './export-tables';

/** A cup has no `tables`, and exports its scorers only. */
export function StandingsExportMenu({ tables }: { tables: StandingsTable[] }): ReactNode {
  const { t, i18n } = useTranslation(['standings', 'consoleStandings']);
  const api = useApi();
  const { id, timeZone } = useLeague();

  async function loadScorers(): Promise<ExportTable> {
    const scorers = await requestAllPages(api, listScorersEndpoint, { params: { id } });
    return buildScorersExport(i18n, scorers);
  }

  const scorers = { title: t('scorers'), loadTable: loadScorers };
  const standings = { title: t('title'), loadTable: () => buildStandingsExport(i18n, tables) };
  const adjustments = {
    title: t('consoleStandings:adjustments.title'),
    loadTable: () => buildAdjustmentsExport(i18n, tables, timeZone),
  };
  return <ExportMenu sources={tables.length > 0 ? [standings, adjustments, scorers] : [scorers]} />;
}
