import {
  listFormerPlayersEndpoint,
  listInvitesEndpoint,
  requestAllPages,
  type TeamDetail,
} from '@league/api';
import { useApi } from '@league/api/react';
import type { ExportTable } from '@league/spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { ExportMenu } from '../../ui/ExportMenu';
import { buildInvitesExport, buildPlayersExport, buildRosterExport } from './export-tables';

export function TeamExportMenu({ team }: { team: TeamDetail }): ReactNode {
  const { t, i18n } = useTranslation(['roster', 'consoleTeams']);
  const api = useApi();
  const { timeZone } = useLeague();
  const params = { id: team.id };

  async function loadInvites(): Promise<ExportTable> {
    const invites = await requestAllPages(api, listInvitesEndpoint, { params });
    return buildInvitesExport(i18n, invites, timeZone);
  }

  async function loadFormerPlayers(): Promise<ExportTable> {
    const { players } = await api.request(listFormerPlayersEndpoint, { params });
    return buildPlayersExport(i18n, players);
  }

  return (
    <ExportMenu
      fileNamePrefix={team.name}
      sources={[
        { title: t('title'), loadTable: () => buildRosterExport(i18n, team) },
        { title: t('invites'), loadTable: loadInvites },
        { title: t('consoleTeams:formerPlayers'), loadTable: loadFormerPlayers },
      ]}
    />
  );
}
