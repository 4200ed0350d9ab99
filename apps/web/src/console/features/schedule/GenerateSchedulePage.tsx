import { useNavigate } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../ui/PageHeader';
import { BackToScheduleLink } from './BackToScheduleLink';
import { ScheduleGenerator } from './ScheduleGenerator';

export function GenerateSchedulePage(): ReactNode {
  const { t } = useTranslation(['schedule', 'scheduleGenerator']);
  const navigate = useNavigate({ from: '/leagues/$leagueId/fixtures/generate' });
  return (
    <>
      <PageHeader title={t('generate')} subtitle={t('scheduleGenerator:subtitle')}>
        <BackToScheduleLink />
      </PageHeader>
      <ScheduleGenerator onPublished={() => void navigate({ to: '/leagues/$leagueId/fixtures' })} />
    </>
  );
}
