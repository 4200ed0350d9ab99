import type { TeamRoster } from '@league/api';
import { formatPlayerName } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportMenu } from '../../../ui/ExportMenu';

/** The columns are those that the roster import reads. */
export function RosterExportMenu({
  name,
  teams,
}: {
  name: string;
  teams: TeamRoster[];
}): ReactNode {
  const { t, i18n } = useTranslation(['roster', 'standings']);
  const header = [t('standings:team'), t('shirtNumber'), t('standings:player')];
  const listRows = (team: TeamRoster): (string | number)[][] =>
    team.roster.map(({ shirtNumber, displayName }) => [
      team.name,
      shirtNumber,
      formatPlayerName(i18n, displayName, shirtNumber),
    ]);
  return (
    <ExportMenu
      fileName={`${name} - ${t('title')}`}
      loadTable={() => ({ header, rows: teams.flatMap(listRows) })}
    />
  );
}
