import type { LeagueProgress, RoundOverview } from '@league/api';
import { useRoundOverview } from '@league/api/react';
import { joinDetails } from '@league/locales';
import { SimpleGrid, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../../shell/league-context';
import { TextLink } from '../../../ui/links';
import { PageHeader, SectionHeader } from '../../../ui/PageHeader';
import { QueryView, SkeletonRows } from '../../../ui/QueryView';
import { useMatchActions } from '../../results/actions/use-match-actions';
import { MatchTable } from '../../results/MatchTable';
import { RoundProgress } from '../../results/RoundProgress';
import { findResumeStep } from '../setup/setup-steps';
import { useLeagueProgressQuery } from '../use-league-progress';
import { AttentionList } from './AttentionList';
import { LeadingTeams } from './LeadingTeams';
import { PublicLink } from './PublicLink';
import { SeasonEndBanner } from './SeasonEndBanner';
import { SetupChecklist } from './SetupChecklist';

const COLUMN_COUNTS = { base: 1, sm: 2 };
const SKELETON = (
  <>
    <SimpleGrid cols={COLUMN_COUNTS} mt={41}>
      <SkeletonRows />
      <SkeletonRows />
    </SimpleGrid>
    <SkeletonRows />
  </>
);

function CurrentRound({ overview }: { overview: RoundOverview }): ReactNode {
  const { t } = useTranslation('overview');
  const leagueId = useLeague().id;
  const actions = useMatchActions();
  const round = overview.rounds.find((item) => item.round === overview.round);
  if (!round) return null;
  return (
    <>
      <SectionHeader title={t('currentRound')}>
        <TextLink size="sm" fw={600} to="/leagues/$leagueId/results" params={{ leagueId }}>
          {t('allRounds')}
        </TextLink>
      </SectionHeader>
      <RoundProgress round={round} matches={overview.matches} />
      <MatchTable matches={overview.matches} actions={actions} />
      {actions.modal}
    </>
  );
}

function SeasonOverview({ progress }: { progress: LeagueProgress }): ReactNode {
  const { id, isKnockoutOnly } = useLeague();
  const query = useRoundOverview(id);
  const isFinal = progress.confirmedMatchCount === progress.matchCount;
  return (
    <QueryView query={query} skeleton={SKELETON}>
      {(overview) => (
        <>
          {isFinal && <SeasonEndBanner />}
          <SimpleGrid cols={isKnockoutOnly ? 1 : COLUMN_COUNTS}>
            <Stack>
              <AttentionList progress={progress} overview={overview} />
            </Stack>
            {!isKnockoutOnly && (
              <Stack>
                <LeadingTeams isFinal={isFinal} />
              </Stack>
            )}
          </SimpleGrid>
          <CurrentRound overview={overview} />
        </>
      )}
    </QueryView>
  );
}

export function OverviewPage(): ReactNode {
  const { t } = useTranslation(['overview', 'consoleShell']);
  const league = useLeague();
  const query = useLeagueProgressQuery(league.id);
  const { matchCount = 0, confirmedMatchCount = 0 } = query.data ?? {};
  const seasonProgress =
    matchCount > 0 && t('seasonProgress', { confirmedMatchCount, count: matchCount });
  return (
    <>
      <PageHeader
        title={t('consoleShell:pages.overview')}
        subtitle={joinDetails(league.city, league.season, seasonProgress)}
      />
      <QueryView query={query} skeleton={SKELETON}>
        {(progress) => (
          <>
            {findResumeStep(progress) && <SetupChecklist progress={progress} />}
            {progress.matchCount > 0 && <SeasonOverview progress={progress} />}
            <PublicLink />
          </>
        )}
      </QueryView>
    </>
  );
}
