import { listLeagueMatchesEndpoint, requestAllPages, type StaffMember } from '@league/api';
import { useApi } from '@league/api/react';
import type { ExportTable } from '@league/spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { ExportMenu } from '../../ui/ExportMenu';
import { buildMatchesExport } from '../schedule/export-tables';

export function RefereesExportMenu({ referees }: { referees: StaffMember[] }): ReactNode {
  const { t, i18n } = useTranslation(['referees', 'match', 'signIn']);
  const api = useApi();
  const { id } = useLeague();

  function buildRefereesExport(): ExportTable {
    return {
      header: [t('match:referee'), t('signIn:email'), t('load'), t('unplayed')],
      rows: referees.map((referee) => [
        referee.displayName,
        referee.email,
        referee.matchCount,
        referee.unplayedMatchCount,
      ]),
    };
  }

  async function loadUpcomingMatches(): Promise<ExportTable> {
    const matches = await requestAllPages(api, listLeagueMatchesEndpoint, { params: { id } });
    const upcomingMatches = matches.filter((match) => match.status === 'scheduled');
    return buildMatchesExport(i18n, upcomingMatches, referees);
  }

  return (
    <ExportMenu
      sources={[
        { title: t('title'), loadTable: buildRefereesExport },
        { title: t('upcoming'), loadTable: loadUpcomingMatches },
      ]}
    />
  );
}
