import { useKnownRounds, useRoundOverview } from '@league/api/react';
import { sumBy } from '@league/domain';
import { Skeleton } from '@mantine/core';
import { ClipboardCheck, Printer, Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { EmptyState } from '../../ui/EmptyState';
import { ButtonLink } from '../../ui/links';
import { PageHeader } from '../../ui/PageHeader';
import { QueryView, SkeletonRows } from '../../ui/QueryView';
import { useRoundSearch } from '../../ui/round-search';
import { RoundStrip } from '../../ui/RoundStrip';
import { ScheduleExportMenu } from '../schedule/ScheduleExportMenu';
import { RoundResults } from './RoundResults';

export function ResultsPage(): ReactNode {
  const { t } = useTranslation(['results', 'matchSheet']);
  const league = useLeague();
  const params = { leagueId: league.id };
  const [requestedRound, selectRound] = useRoundSearch();
  const query = useRoundOverview(league.id, requestedRound);
  const rounds = useKnownRounds(query.data);
  const round = requestedRound ?? query.data?.round ?? undefined;
  const hasRounds = round !== undefined && rounds.length > 0;
  const seasonProgress = t('confirmedCount', {
    confirmedCount: sumBy(rounds, (item) => item.confirmedCount),
    matchCount: sumBy(rounds, (item) => item.matchCount),
  });

  return (
    <>
      <PageHeader title={t('title')} subtitle={hasRounds ? seasonProgress : league.season}>
        <ButtonLink
          variant="default"
          leftSection={<Upload size={16} />}
          to="/leagues/$leagueId/import"
          params={params}
          search={{ kind: 'matches' }}
        >
          {t('matchSheet:import')}
        </ButtonLink>
        {hasRounds && <ScheduleExportMenu />}
        {hasRounds && (
          <ButtonLink
            leftSection={<Printer size={16} />}
            to="/leagues/$leagueId/results/sheets"
            params={params}
            search={{ round }}
          >
            {t('matchSheet:roundSheets')}
          </ButtonLink>
        )}
      </PageHeader>
      {hasRounds && <RoundStrip rounds={rounds} selectedRound={round} onSelect={selectRound} />}
      <QueryView
        query={query}
        skeleton={
          <>
            {!hasRounds && <Skeleton height={36} />}
            <Skeleton height={72} radius="lg" />
            <SkeletonRows />
          </>
        }
      >
        {(overview) =>
          overview.matches.length > 0 ? (
            <RoundResults overview={overview} />
          ) : (
            <EmptyState
              icon={ClipboardCheck}
              title={t('noMatches.title')}
              message={t('matchSheet:noMatches')}
            >
              <ButtonLink to="/leagues/$leagueId/fixtures" params={params}>
                {t('matchSheet:openSchedule')}
              </ButtonLink>
            </EmptyState>
          )
        }
      </QueryView>
    </>
  );
}
