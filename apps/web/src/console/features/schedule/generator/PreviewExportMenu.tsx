import type { SchedulePreview } from '@league/api';
import type { ExportTable } from '@league/spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveTeams, useLeague } from '../../../shell/league-context';
import { ExportMenu } from '../../../ui/ExportMenu';
import { buildPreviewExport } from '../export-tables';
import { listCountColumns } from './team-counts';

export function PreviewExportMenu({ preview }: { preview: SchedulePreview }): ReactNode {
  const { t, i18n } = useTranslation('scheduleGenerator');
  const league = useLeague();
  const teams = useActiveTeams();

  function buildCountsExport(): ExportTable {
    const columns = listCountColumns(i18n, preview, league.timeZone);
    return {
      header: [t('team'), ...columns.map((column) => column.header)],
      rows: teams.map(({ id, name }) => [
        name,
        ...columns.map((column) => column.countMatches(id)),
      ]),
    };
  }

  return (
    <ExportMenu
      sources={[
        { title: t('byRound'), loadTable: () => buildPreviewExport(i18n, league, preview) },
        { title: t('byTeam'), loadTable: buildCountsExport },
      ]}
    />
  );
}
