import { listAuditEntriesEndpoint, listStaffEndpoint, requestAllPages } from '@league/api';
import { useApi } from '@league/api/react';
import type { ExportTable } from '@league/spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../../shell/league-context';
import { ExportMenu } from '../../../ui/ExportMenu';
import { buildAuditExport } from './audit-text';

export function SettingsExportMenu(): ReactNode {
  const { t, i18n } = useTranslation(['leagueSettings', 'audit', 'roster']);
  const api = useApi();
  const league = useLeague();
  const params = { id: league.id };

  async function loadOrganizers(): Promise<ExportTable> {
    const { staff } = await api.request(listStaffEndpoint, { params });
    return {
      header: [t('roster:name'), t('organizers.email')],
      rows: staff
        .filter(({ role }) => role === 'organizer')
        .map(({ displayName, email }) => [displayName, email]),
    };
  }

  async function loadAuditLog(): Promise<ExportTable> {
    const entries = await requestAllPages(api, listAuditEntriesEndpoint, { params });
    return buildAuditExport(i18n, league, entries);
  }

  return (
    <ExportMenu
      sources={[
        { title: t('organizers.title'), loadTable: loadOrganizers },
        { title: t('audit:title'), loadTable: loadAuditLog },
      ]}
    />
  );
}
