import type { LeagueProgress } from '@league/api';
import { Button } from '@mantine/core';
import { CalendarCheck } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../../shell/league-context';
import { ErrorBanner } from '../../../ui/Banner';
import { EmptyState } from '../../../ui/EmptyState';
import { SkeletonRows } from '../../../ui/QueryView';
import { useAssignRefereesMutation } from '../../referees/use-referees';
import { ScheduleGenerator } from '../../schedule/ScheduleGenerator';
import { canAssignReferees } from './setup-steps';

interface ScheduleStepProps {
  progress: LeagueProgress;
  /** False while `progress` reloads, and so may lack the matches of an import. */
  isProgressCurrent: boolean;
  onDone(): void;
}

/** A league that has matches opens the generator only on request, because it replaces them. */
export function ScheduleStep({
  progress,
  isProgressCurrent,
  onDone,
}: ScheduleStepProps): ReactNode {
  const { t } = useTranslation(['setup', 'schedule', 'referees']);
  const params = { id: useLeague().id };
  const [isGeneratorOpen, setIsGeneratorOpen] = useState<boolean | null>(null);
  const assignment = useAssignRefereesMutation();
  // Decided once, so that the generator stays open while it publishes.
  if (isGeneratorOpen === null && isProgressCurrent) setIsGeneratorOpen(progress.matchCount === 0);
  if (isGeneratorOpen === null) return <SkeletonRows />;
  if (isGeneratorOpen) return <ScheduleGenerator onPublished={onDone} />;

  const canAssign = canAssignReferees(progress);
  return (
    <>
      <EmptyState
        icon={CalendarCheck}
        title={t('schedule.published', { count: progress.matchCount })}
        message={t(canAssign ? 'schedule.assignHint' : 'schedule.publishedHint')}
      >
        <Button variant="default" onClick={() => setIsGeneratorOpen(true)}>
          {t('schedule:regenerate')}
        </Button>
        {canAssign && (
          <Button
            loading={assignment.isPending}
            onClick={() => assignment.mutate({ params, body: {} }, { onSuccess: onDone })}
          >
            {t('referees:automatic.title')}
          </Button>
        )}
      </EmptyState>
      <ErrorBanner error={assignment.error} />
    </>
  );
}
