import type { OpponentMatch } from '@league/api';
import { formatDate, formatRoundName, formatSanctionReason } from '@league/locales';
import { Badge, Box, Group, Stack, Text } from '@mantine/core';
import { Gavel } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventIcon } from '../../../shared/EventIcon';
import { useLeague, useLeagueLocale } from '../../shell/league-context';
import { DataTable, type Column } from '../../ui/DataTable';
import { LabelledValue } from '../../ui/LabelledValue';
import { ExpandableTable } from '../../ui/ExpandableTable';
import { PlayerLabel } from '../../ui/PlayerLabel';
import { defineMenuColumn } from '../../ui/RowMenu';
import type { SanctionRow } from './sanction-rows';
import { SanctionMenu } from './SanctionMenu';

const REASON_ICONS = {
  red: <EventIcon type="red" />,
  second_yellow: <EventIcon type="second_yellow" />,
  yellow_accumulation: <EventIcon type="yellow" />,
  manual: <Gavel size={18} style={{ flex: 'none' }} />,
};

function ReasonLabel({ row }: { row: SanctionRow }): ReactNode {
  const { t, i18n } = useTranslation('consoleDiscipline');
  const league = useLeague();
  return (
    <Group gap={8} wrap="nowrap">
      {REASON_ICONS[row.reason]}
      <Box miw={0}>
        <Text size="sm">{formatSanctionReason(i18n, row.reason, league)}</Text>
        {row.adjustments.map((adjustment) => (
          <Text key={adjustment.id} size="xs" c="dimmed">
            {t(`adjustment.${adjustment.type}`, adjustment)}
          </Text>
        ))}
      </Box>
    </Group>
  );
}

function StatusBadge({ row }: { row: SanctionRow }): ReactNode {
  const { t } = useTranslation(['consoleDiscipline', 'standings']);
  const { matchCount, matchesRemaining, isLifted } = row;
  if (matchesRemaining === 0)
    return <Badge color="gray">{t(isLifted ? 'lifted' : 'served')}</Badge>;
  return (
    <Badge color="red">
      {matchesRemaining === matchCount
        ? t('standings:matchCount', { count: matchCount })
        : t('remaining', { matchCount, matchesRemaining })}
    </Badge>
  );
}

function MissedMatchLabel({ match }: { match: OpponentMatch }): ReactNode {
  const { i18n } = useTranslation();
  const locale = useLeagueLocale();
  return (
    <>
      <Text size="sm">{match.opponent.name}</Text>
      <Text size="xs" c="dimmed">
        {formatRoundName(i18n, match)} · {formatDate(match.kickoffAt, 'dayMonth', locale)}
      </Text>
    </>
  );
}

function getRowKey(row: SanctionRow): string {
  return `${row.player.playerId} ${row.key}`;
}

/** On a narrow screen, the other columns move under the player. */
function useSanctionColumns(detailColumn: Column<SanctionRow>): Column<SanctionRow>[] {
  const { t, i18n } = useTranslation(['consoleDiscipline', 'standings', 'common']);
  return [
    {
      header: t('standings:player'),
      renderCell: (row) => (
        <>
          <PlayerLabel player={row.player} />
          <Stack hiddenFrom="sm" gap={6} pl={8} py={6}>
            <Group gap={8}>
              <ReasonLabel row={row} />
              <StatusBadge row={row} />
            </Group>
            <LabelledValue label={detailColumn.header} value={detailColumn.renderCell(row)} />
          </Stack>
        </>
      ),
    },
    {
      header: t('common:reason'),
      width: '30%',
      visibleFrom: 'sm',
      renderCell: (row) => <ReasonLabel row={row} />,
    },
    { ...detailColumn, width: '20%', visibleFrom: 'sm' },
    {
      header: t('column.status'),
      width: '16%',
      visibleFrom: 'sm',
      renderCell: (row) => <StatusBadge row={row} />,
    },
    defineMenuColumn(i18n, (row) => !row.isLifted && <SanctionMenu row={row} />),
  ];
}

export function UnservedSanctionsTable({ rows }: { rows: SanctionRow[] }): ReactNode {
  const { t } = useTranslation('consoleDiscipline');
  const columns = useSanctionColumns({
    header: t('column.misses'),
    renderCell: (row) => row.nextMissedMatch && <MissedMatchLabel match={row.nextMissedMatch} />,
  });
  return <DataTable label={t('suspended')} rows={rows} getRowKey={getRowKey} columns={columns} />;
}

export function EndedSanctionsTable({ rows }: { rows: SanctionRow[] }): ReactNode {
  const { t } = useTranslation('consoleDiscipline');
  const locale = useLeagueLocale();
  const columns = useSanctionColumns({
    header: t('column.date'),
    renderCell: ({ effectiveAt }) =>
      effectiveAt ? formatDate(effectiveAt, 'dayMonthYear', locale) : t('previousSeason'),
  });
  return <ExpandableTable label={t('ended')} rows={rows} getRowKey={getRowKey} columns={columns} />;
}
