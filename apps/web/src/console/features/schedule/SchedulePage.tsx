import { listLeagueRoundsEndpoint, type LeagueRound } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { sumBy } from '@league/domain';
import { joinDetails } from '@league/locales';
import { Button, Menu, Skeleton } from '@mantine/core';
import { useNavigate } from '@tanstack/react-router';
import { CalendarDays, MapPin, Plus, RefreshCw, Upload } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { EmptyState } from '../../ui/EmptyState';
import { ButtonLink } from '../../ui/links';
import { PageHeader } from '../../ui/PageHeader';
import { QueryView, SkeletonRows } from '../../ui/QueryView';
import { useRoundSearch } from '../../ui/round-search';
import { RowMenu } from '../../ui/RowMenu';
import { AssignRefereesButton } from '../referees/AssignRefereesButton';
import { AddMatchModal } from './AddMatchModal';
import { RoundSchedule } from './RoundSchedule';
import { ScheduleExportMenu } from './ScheduleExportMenu';

function SeasonProgress({ rounds }: { rounds: LeagueRound[] }): ReactNode {
  const { t } = useTranslation('schedule');
  const { season } = useLeague();
  if (rounds.length === 0) return season;
  const progress = t('progress', {
    count: sumBy(rounds, (round) => round.matchCount),
    confirmedCount: sumBy(rounds, (round) => round.confirmedCount),
  });
  return joinDetails(t('roundCount', { count: rounds.length }), progress);
}

export function SchedulePage(): ReactNode {
  const { t } = useTranslation(['schedule', 'venues']);
  const { id: leagueId } = useLeague();
  const params = { leagueId };
  const [requestedRound, selectRound] = useRoundSearch();
  const navigate = useNavigate({ from: '/leagues/$leagueId/fixtures' });
  const [isAdding, setIsAdding] = useState(false);
  const roundsQuery = useApiQuery(listLeagueRoundsEndpoint, { params: { id: leagueId } });
  const rounds = roundsQuery.data?.rounds ?? [];
  const selectedRound =
    rounds.find(({ round }) => round === requestedRound) ??
    rounds.find(({ round }) => round === roundsQuery.data?.currentRound);

  return (
    <>
      <PageHeader title={t('title')} subtitle={<SeasonProgress rounds={rounds} />}>
        <RowMenu name={t('title')}>
          <Menu.Item
            leftSection={<RefreshCw size={16} />}
            onClick={() => void navigate({ to: '/leagues/$leagueId/fixtures/generate' })}
          >
            {t(selectedRound ? 'regenerate' : 'generate')}
          </Menu.Item>
          <Menu.Item
            leftSection={<MapPin size={16} />}
            onClick={() => void navigate({ to: '/leagues/$leagueId/fixtures/pitches' })}
          >
            {t('venues:title')}
          </Menu.Item>
        </RowMenu>
        <ButtonLink
          to="/leagues/$leagueId/import"
          search={{ kind: 'matches' }}
          params={params}
          variant="default"
          leftSection={<Upload size={16} />}
        >
          {t('import')}
        </ButtonLink>
        {selectedRound && <ScheduleExportMenu />}
        {selectedRound && <AssignRefereesButton round={selectedRound} />}
        <Button
          variant={selectedRound ? 'filled' : 'default'}
          leftSection={<Plus size={16} />}
          onClick={() => setIsAdding(true)}
        >
          {t('addMatch')}
        </Button>
      </PageHeader>
      <QueryView
        query={roundsQuery}
        skeleton={
          <>
            <Skeleton height={36} />
            <SkeletonRows />
          </>
        }
      >
        {() =>
          selectedRound ? (
            <RoundSchedule
              rounds={rounds}
              selectedRound={selectedRound}
              onSelectRound={selectRound}
            />
          ) : (
            <EmptyState icon={CalendarDays} title={t('emptyTitle')} message={t('emptyMessage')}>
              <ButtonLink to="/leagues/$leagueId/fixtures/generate" params={params}>
                {t('generate')}
              </ButtonLink>
            </EmptyState>
          )
        }
      </QueryView>
      {isAdding && (
        <AddMatchModal
          round={selectedRound}
          onAdded={selectRound}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
