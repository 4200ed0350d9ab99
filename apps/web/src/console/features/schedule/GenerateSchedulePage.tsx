import { useNavigate } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { BackLink } from '../../ui/links';
import { PageHeader } from '../../ui/PageHeader';
import { ScheduleGenerator } from './ScheduleGenerator';

export function GenerateSchedulePage(): ReactNode {
  const { t } = useTranslation(['schedule', 'scheduleGenerator']);
  const leagueId = useLeague().id;
  const navigate = useNavigate({ from: '/leagues/$leagueId/fixtures/generate' });
  return (
    <>
      <BackLink to="/leagues/$leagueId/fixtures" params={{ leagueId }}>
        {t('title')}
      </BackLink>
      <PageHeader title={t('generate')} subtitle={t('scheduleGenerator:subtitle')} />
      <ScheduleGenerator onPublished={() => void navigate({ to: '/leagues/$leagueId/fixtures' })} />
    </>
  );
}
