import { listScorersEndpoint, type Scorer } from '@league/api';
import { useApiAllPagesQuery } from '@league/api/react';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import type { Column } from '../../ui/DataTable';
import { EmptySection } from '../../ui/EmptyState';
import { ExpandableTable } from '../../ui/ExpandableTable';
import { SectionHeader } from '../../ui/PageHeader';
import { PlayerLabel } from '../../ui/PlayerLabel';
import { QueryView } from '../../ui/QueryView';

export function ScorersSection(): ReactNode {
  const { t } = useTranslation(['standings', 'consoleStandings']);
  const league = useLeague();
  const query = useApiAllPagesQuery(listScorersEndpoint, { params: { id: league.id } });
  const columns: Column<Scorer>[] = [
    {
      header: t('position'),
      isHeaderHidden: true,
      align: 'right',
      width: 32,
      renderCell: (scorer) => scorer.position,
    },
    { header: t('player'), renderCell: (scorer) => <PlayerLabel player={scorer} /> },
    {
      header: t('goals'),
      align: 'right',
      renderCell: (scorer) => (
        <Text span className="numeral" fz={22}>
          {scorer.goalCount}
        </Text>
      ),
    },
  ];
  return (
    <>
      <SectionHeader title={t('scorers')} />
      <QueryView query={query}>
        {(scorers) =>
          scorers.length === 0 ? (
            <EmptySection message={t('consoleStandings:noScorers')} />
          ) : (
            <ExpandableTable
              label={t('scorers')}
              rows={scorers}
              getRowKey={(scorer) => scorer.playerId}
              columns={columns}
            />
          )
        }
      </QueryView>
    </>
  );
}
