import type { TeamRoster } from '@league/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportMenu } from '../../ui/ExportMenu';
import { buildPlayersExport, buildTeamsExport } from './export-tables';

export function TeamsExportMenu({ teams }: { teams: TeamRoster[] }): ReactNode {
  const { t, i18n } = useTranslation(['consoleShell', 'imports']);
  const players = teams.flatMap((team) => team.roster.map((member) => ({ ...member, team })));
  return (
    <ExportMenu
      sources={[
        { title: t('pages.teams'), loadTable: () => buildTeamsExport(i18n, teams) },
        { title: t('imports:kind.roster'), loadTable: () => buildPlayersExport(i18n, players) },
      ]}
    />
  );
}
