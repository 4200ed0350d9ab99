import { listLeagueMatchesEndpoint, requestAllPages } from '@league/api';
import { useApi } from '@league/api/react';
import type { ExportTable } from '@league/spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { ExportMenu } from '../../ui/ExportMenu';
import { useRefereesQuery } from '../referees/use-referees';
import { buildMatchesExport } from './export-tables';

export function ScheduleExportMenu(): ReactNode {
  const { t, i18n } = useTranslation('imports');
  const api = useApi();
  const { id } = useLeague();
  const referees = useRefereesQuery().data ?? [];

  async function loadTable(): Promise<ExportTable> {
    const matches = await requestAllPages(api, listLeagueMatchesEndpoint, { params: { id } });
    return buildMatchesExport(i18n, matches, referees);
  }

  return <ExportMenu sources={[{ title: t('kind.matches'), loadTable }]} />;
}
