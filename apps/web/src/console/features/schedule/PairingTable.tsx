import type { MatchSummary } from '@league/api';
import { formatDate } from '@league/locales';
import { Group, Stack, Text } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeagueLocale } from '../../shell/league-context';
import { DataTable, type Column } from '../../ui/DataTable';
import { TeamLabel } from '../../ui/TeamLabel';
import classes from './schedule.module.css';

type PairingRow = Pick<MatchSummary, 'id' | 'kickoffAt' | 'homeTeam' | 'awayTeam'>;

interface PairingTableProps<Row> {
  label: string;
  rows: Row[];
  /** The columns after the teams. A narrow screen shows their cells in a line below the teams. */
  detailColumns: Column<Row>[];
  /** Columns that stay columns at every width. */
  actionColumns?: Column<Row>[];
  /** Follows the kickoff. */
  renderStatus?(row: Row): ReactNode;
  /** Null for a match without a score. */
  renderScore?(row: Row): ReactNode;
}

/** The layout that published and previewed matches share. */
export function PairingTable<Row extends PairingRow>({
  label,
  rows,
  detailColumns,
  actionColumns = [],
  renderStatus,
  renderScore,
}: PairingTableProps<Row>): ReactNode {
  const { t } = useTranslation(['schedule', 'match']);
  const locale = useLeagueLocale();
  const isNarrow = useMediaQuery('(width < 48em)', false, { getInitialValueInEffect: false });

  const renderKickoff = (row: Row): ReactNode => (
    <Group gap="2px 8px">
      <Text className="tabular" size="sm" c="dimmed" textWrap="nowrap">
        <Text span inherit fw={600} c="var(--color-text)">
          {formatDate(row.kickoffAt, 'time', locale)}
        </Text>{' '}
        {formatDate(row.kickoffAt, 'shortDate', locale)}
      </Text>
      {renderStatus?.(row)}
    </Group>
  );

  const stackedColumn: Column<Row> = {
    header: t('match'),
    renderCell: (row) => (
      <Stack gap={6} py={4}>
        {renderKickoff(row)}
        <Group justify="space-between" wrap="nowrap">
          <Stack gap={6} miw={0}>
            <TeamLabel team={row.homeTeam} />
            <TeamLabel team={row.awayTeam} />
          </Stack>
          {renderScore?.(row)}
        </Group>
        <Group gap="0 16px" c="dimmed">
          {detailColumns.map((column) => (
            <div key={column.header}>{column.renderCell(row)}</div>
          ))}
        </Group>
      </Stack>
    ),
  };

  const pairingColumn: Column<Row> = {
    header: t('match'),
    width: detailColumns.length > 1 ? '44%' : '60%',
    headerContent: (
      <div className={classes.pairing}>
        <Text inherit ta="right">
          {t('match:side.home')}
        </Text>
        <span />
        <Text inherit ta="left">
          {t('match:side.away')}
        </Text>
      </div>
    ),
    renderCell: (row) => (
      <div className={classes.pairing}>
        <TeamLabel team={row.homeTeam} isReversed />
        {renderScore?.(row) ?? (
          <Text size="sm" c="dimmed">
            {t('versus')}
          </Text>
        )}
        <TeamLabel team={row.awayTeam} />
      </div>
    ),
  };

  const columns = isNarrow
    ? [stackedColumn]
    : [{ header: t('kickoff'), renderCell: renderKickoff }, pairingColumn, ...detailColumns];
  return (
    <DataTable
      label={label}
      columns={[...columns, ...actionColumns]}
      rows={rows}
      getRowKey={(row) => row.id}
    />
  );
}
