import { Link } from '@tanstack/react-router';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountMenu } from '../../../shell/AccountMenu';
import { StandaloneLayout } from '../../../shell/StandaloneLayout';
import classes from '../leagues.module.css';
import { useLeagueProgressQuery } from '../use-league-progress';
import { listPendingSteps, SETUP_STEPS, type SetupStep } from './setup-steps';

function StepLink({ leagueId, step }: { leagueId: string; step: SetupStep }): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const progress = useLeagueProgressQuery(leagueId).data;
  const isComplete = progress && !listPendingSteps(progress).includes(step);
  return (
    <Link
      to="/setup/$leagueId"
      params={{ leagueId }}
      search={{ step }}
      className={classes.step}
      data-complete={isComplete}
    >
      {t(`${step}.name`)}
      {isComplete && <Check role="img" aria-label={t('common:done')} />}
    </Link>
  );
}

interface SetupLayoutProps {
  /** Undefined in the first step, which creates the league. */
  leagueId?: string;
  children: ReactNode;
}

export function SetupLayout({ leagueId, children }: SetupLayoutProps): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  return (
    <StandaloneLayout width={920} action={<AccountMenu />}>
      <ol className={classes.steps} aria-label={t('title')}>
        <li
          className={classes.step}
          data-complete={Boolean(leagueId)}
          aria-current={!leagueId && 'page'}
        >
          {t('league.name')}
          {leagueId && <Check role="img" aria-label={t('common:done')} />}
        </li>
        {SETUP_STEPS.map((step) => (
          <li key={step}>
            {leagueId ? (
              <StepLink leagueId={leagueId} step={step} />
            ) : (
              <span className={classes.step}>{t(`${step}.name`)}</span>
            )}
          </li>
        ))}
      </ol>
      {children}
    </StandaloneLayout>
  );
}
