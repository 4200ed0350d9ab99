import { listLeagueMatchesEndpoint, requestAllPages, type MatchSummary } from '@league/api';
import { useApi } from '@league/api/react';
import { convertInstantToLocalTime, hasMatchEnded } from '@league/domain';
import type { ExportTable } from '@league/spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { ExportMenu } from '../../ui/ExportMenu';

/** Uses the headers and the date format that the Import page reads without a question. */
export function ScheduleExportMenu(): ReactNode {
  const { t } = useTranslation(['schedule', 'match']);
  const api = useApi();
  const { id, name, timeZone } = useLeague();
  const columns: [string, (match: MatchSummary) => string | number | null][] = [
    [t('form.round'), (match) => match.round],
    [t('form.date'), (match) => convertInstantToLocalTime(match.kickoffAt, timeZone).date],
    [t('export.time'), (match) => convertInstantToLocalTime(match.kickoffAt, timeZone).time],
    [t('match:venue'), (match) => match.venue?.name ?? null],
    [t('match:side.home'), (match) => match.homeTeam.name],
    [t('match:side.away'), (match) => match.awayTeam.name],
    [t('export.homeScore'), (match) => (hasMatchEnded(match.status) ? match.homeScore : null)],
    [t('export.awayScore'), (match) => (hasMatchEnded(match.status) ? match.awayScore : null)],
    [t('export.status'), (match) => t(`match:status.${match.status}`)],
    [t('match:referee'), (match) => match.referee?.displayName ?? null],
  ];
  async function loadTable(): Promise<ExportTable> {
    const matches = await requestAllPages(api, listLeagueMatchesEndpoint, { params: { id } });
    return {
      header: columns.map(([header]) => header),
      rows: matches.map((match) => columns.map(([, getCell]) => getCell(match))),
    };
  }
  return <ExportMenu fileName={`${name} - ${t('title')}`} loadTable={loadTable} />;
}
