import { getStandingsEndpoint, type StandingsRow, type StandingsTable } from '@league/api';
import { useApiQuery } from '@league/api/react';
import {
  formatAdjustmentNotes,
  formatGroupName,
  formatStandingsCell,
  formatTieBreakNotes,
  STANDINGS_COLUMNS,
} from '@league/locales';
import { ListOrdered } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '../../shared/Crest';
import { TeamForm } from '../../shared/TeamForm';
import { EmptyState } from '../ui/EmptyState';
import { OfflineNotice } from '../ui/Notice';
import { POLLING_OPTIONS, QueryView } from '../ui/QueryView';
import classes from './league.module.css';

function TeamRow({ row }: { row: StandingsRow }): ReactNode {
  const { t } = useTranslation('standings');
  return (
    <tr className={row.isQualifying ? classes.qualifying : undefined}>
      <td>{row.position}</td>
      <th scope="row" className={classes.team}>
        <a href={`/teams/${row.teamId}`}>
          <Crest team={row.team} />
          <span>
            {row.teamName}
            {row.adjustments.length > 0 && '*'}
            {row.isWithdrawn && <small>{t('withdrawn')}</small>}
          </span>
        </a>
      </th>
      {STANDINGS_COLUMNS.map((column) => (
        <td key={column} data-column={column}>
          {formatStandingsCell(row, column)}
        </td>
      ))}
      <td data-column="form">
        <TeamForm results={row.form} />
      </td>
    </tr>
  );
}

function GroupTable({ table: { group, rows } }: { table: StandingsTable }): ReactNode {
  const { t, i18n } = useTranslation(['standings', 'bracket']);
  return (
    <>
      {group && <h2>{formatGroupName(i18n, group.name)}</h2>}
      <div className={`card ${classes.tableCard}`}>
        <table className={classes.table}>
          <thead>
            <tr>
              <th scope="col">
                <abbr title={t('position')}>#</abbr>
              </th>
              <th scope="col" className={classes.team}>
                {t('team')}
              </th>
              {STANDINGS_COLUMNS.map((column) => (
                <th key={column} scope="col" data-column={column}>
                  <abbr title={t(`column.${column}`)}>{t(`shortColumn.${column}`)}</abbr>
                </th>
              ))}
              <th scope="col" data-column="form">
                {t('form')}
              </th>
            </tr>
          </thead>
          <tbody>
            {rows.map((row) => (
              <TeamRow key={row.teamId} row={row} />
            ))}
          </tbody>
        </table>
      </div>
      {rows.some((row) => row.isQualifying) && (
        <small className={classes.qualifyingLegend}>{t('bracket:qualifying')}</small>
      )}
      {formatAdjustmentNotes(i18n, rows).map((note, index) => (
        <small key={index}>* {note}</small>
      ))}
      {formatTieBreakNotes(i18n, rows).map((note) => (
        <small key={note}>{note}</small>
      ))}
    </>
  );
}

export function Standings({ leagueId }: { leagueId: string }): ReactNode {
  const { t } = useTranslation('league');
  const query = useApiQuery(getStandingsEndpoint, { params: { id: leagueId } }, POLLING_OPTIONS);
  return (
    <QueryView query={query}>
      {({ tables }) =>
        tables.length === 0 ? (
          <EmptyState
            icon={ListOrdered}
            title={t('standings.emptyTitle')}
            message={t('standings.emptyMessage')}
          />
        ) : (
          <div className="stack">
            <OfflineNotice query={query} />
            {tables.map((table) => (
              <GroupTable key={table.group?.id ?? leagueId} table={table} />
            ))}
            <small>{t('standings.onlyConfirmed')}</small>
          </div>
        )
      }
    </QueryView>
  );
}
