import { getStandingsEndpoint, type StandingsRow, type StandingsTable } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { formatGroupName, formatStandingsCell } from '@league/locales';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../../shell/league-context';
import { DataTable, type Column } from '../../../ui/DataTable';
import { TextLink } from '../../../ui/links';
import { SectionHeader } from '../../../ui/PageHeader';
import { QueryView } from '../../../ui/QueryView';
import { TeamLabel } from '../../../ui/TeamLabel';

const LEAGUE_ROW_COUNT = 6;
const GROUP_ROW_COUNT = 2;
const NUMERIC_COLUMNS = ['matchCount', 'goalDifference', 'points'] as const;

function LeadingRows({ table: { group, rows } }: { table: StandingsTable }): ReactNode {
  const { t, i18n } = useTranslation('standings');
  const groupName = group && formatGroupName(i18n, group.name);
  const columns: Column<StandingsRow>[] = [
    { header: '#', width: '5%', renderCell: (row) => row.position },
    { header: groupName ?? t('team'), renderCell: (row) => <TeamLabel team={row.team} /> },
    ...NUMERIC_COLUMNS.map((name): Column<StandingsRow> => ({
      header: t(`shortColumn.${name}`),
      align: 'center',
      width: '10%',
      renderCell: (row) => (
        <Text span size="sm" fw={name === 'points' ? 700 : 400}>
          {formatStandingsCell(row, name)}
        </Text>
      ),
    })),
  ];
  return (
    <DataTable
      label={groupName ?? t('title')}
      columns={columns}
      rows={rows.slice(0, group ? GROUP_ROW_COUNT : LEAGUE_ROW_COUNT)}
      getRowKey={(row) => row.teamId}
    />
  );
}

export function LeadingTeams({ isFinal }: { isFinal: boolean }): ReactNode {
  const { t } = useTranslation('overview');
  const leagueId = useLeague().id;
  const query = useApiQuery(getStandingsEndpoint, { params: { id: leagueId } });
  return (
    <>
      <SectionHeader title={t(isFinal ? 'finalStandings' : 'leadingTeams')}>
        <TextLink size="sm" fw={600} to="/leagues/$leagueId/standings" params={{ leagueId }}>
          {t('fullTable')}
        </TextLink>
      </SectionHeader>
      <QueryView query={query}>
        {({ tables }) =>
          tables.map((table) => <LeadingRows key={table.group?.id ?? leagueId} table={table} />)
        }
      </QueryView>
    </>
  );
}
