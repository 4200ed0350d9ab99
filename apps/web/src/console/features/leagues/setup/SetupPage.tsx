import { Button, Group } from '@mantine/core';
import { useNavigate, useParams, useSearch } from '@tanstack/react-router';
import { ArrowRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LeagueProvider } from '../../../shell/LeagueProvider';
import { ButtonLink } from '../../../ui/links';
import { PageHeader } from '../../../ui/PageHeader';
import { QueryView } from '../../../ui/QueryView';
import { useLeagueProgressQuery } from '../use-league-progress';
import { ScheduleStep } from './ScheduleStep';
import { canAssignReferees, listPendingSteps, SETUP_STEPS } from './setup-steps';
import { SetupLayout } from './SetupLayout';
import { CaptainsStep, RefereesStep, TeamsStep } from './SetupSteps';

const ROUTE_PATH = '/setup/$leagueId';

export function SetupPage(): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const params = useParams({ from: ROUTE_PATH });
  const { step } = useSearch({ from: ROUTE_PATH });
  const navigate = useNavigate();
  const progressQuery = useLeagueProgressQuery(params.leagueId);
  const isComplete = progressQuery.data && !listPendingSteps(progressQuery.data).includes(step);
  const isSchedulePublished = step === 'schedule' && isComplete;
  const hasMainAction =
    step === 'schedule' && progressQuery.data && canAssignReferees(progressQuery.data);
  const nextStep = SETUP_STEPS[SETUP_STEPS.indexOf(step) + 1];
  const continueLabel = nextStep ? t('common:continue') : t('finish');

  function openNextStep(): void {
    if (nextStep) void navigate({ to: ROUTE_PATH, params, search: { step: nextStep } });
    else void navigate({ to: '/leagues/$leagueId', params });
  }

  return (
    <SetupLayout leagueId={params.leagueId}>
      <LeagueProvider leagueId={params.leagueId}>
        <PageHeader
          title={t(isSchedulePublished ? 'schedule.publishedTitle' : `${step}.title`)}
          subtitle={!isSchedulePublished && t(`${step}.hint`)}
        />
        {step === 'teams' && <TeamsStep onAdded={openNextStep} />}
        {step === 'referees' && <RefereesStep onAdded={openNextStep} />}
        {step === 'schedule' && (
          <QueryView query={progressQuery}>
            {(progress) => (
              <ScheduleStep
                progress={progress}
                isProgressCurrent={!progressQuery.isFetching}
                onDone={openNextStep}
              />
            )}
          </QueryView>
        )}
        {step === 'captains' && <CaptainsStep hasInvites={Boolean(isComplete)} />}
        <Group justify="space-between" gap="xs">
          <ButtonLink variant="subtle" color="gray" px="xs" to="/leagues/$leagueId" params={params}>
            {t('finishLater')}
          </ButtonLink>
          <Button
            variant={isComplete && !hasMainAction ? 'filled' : 'subtle'}
            rightSection={<ArrowRight size={16} />}
            onClick={openNextStep}
          >
            {isComplete ? continueLabel : t('skip')}
          </Button>
        </Group>
      </LeagueProvider>
    </SetupLayout>
  );
}
