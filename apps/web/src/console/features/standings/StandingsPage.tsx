import { getStandingsEndpoint } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { sumBy } from '@league/domain';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Diff, ListOrdered } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { EmptyState } from '../../ui/EmptyState';
import { ButtonLink } from '../../ui/links';
import { PageHeader } from '../../ui/PageHeader';
import { QueryView } from '../../ui/QueryView';
import { AdjustmentsSection } from './AdjustmentsSection';
import { AdjustPointsModal } from './AdjustPointsModal';
import { ScorersSection } from './ScorersSection';
import { StandingsExportMenu } from './StandingsExportMenu';
import { StandingsTable } from './StandingsTable';

export function StandingsPage(): ReactNode {
  const { t } = useTranslation(['consoleStandings', 'standings']);
  const league = useLeague();
  const [isAdjusting, adjustModal] = useDisclosure();
  const query = useApiQuery(getStandingsEndpoint, { params: { id: league.id } });
  const tables = league.isKnockoutOnly ? [] : (query.data?.tables ?? []);
  const rows = tables.flatMap((table) => table.rows);
  const confirmedCount = sumBy(rows, (row) => row.matchCount) / 2;

  return (
    <>
      <PageHeader
        title={t('standings:title')}
        subtitle={
          confirmedCount > 0 ? t('confirmedCount', { count: confirmedCount }) : league.season
        }
      >
        {query.data && league.teams.length > 0 && <StandingsExportMenu tables={tables} />}
        {rows.length > 0 && (
          <Button leftSection={<Diff size={16} />} onClick={adjustModal.open}>
            {t('adjustments.add')}
          </Button>
        )}
      </PageHeader>
      <QueryView query={query}>
        {() =>
          league.teams.length === 0 ? (
            <EmptyState icon={ListOrdered} title={t('emptyTitle')} message={t('emptyMessage')}>
              <ButtonLink to="/leagues/$leagueId/teams" params={{ leagueId: league.id }}>
                {t('addTeams')}
              </ButtonLink>
            </EmptyState>
          ) : (
            <>
              {tables.map((table) => (
                <StandingsTable key={table.group?.id ?? league.id} table={table} />
              ))}
              <AdjustmentsSection rows={rows} />
              <ScorersSection />
            </>
          )
        }
      </QueryView>
      {isAdjusting && <AdjustPointsModal onClose={adjustModal.close} />}
    </>
  );
}
