import { ListChecks } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonLink } from '../../../ui/links';
import { useLeagueProgressQuery } from '../use-league-progress';
import { findResumeStep } from './setup-steps';

/** Leads back to the guided set-up from any page, until that is complete. */
export function ResumeSetupLink({ leagueId }: { leagueId: string }): ReactNode {
  const { t } = useTranslation('setup');
  const progress = useLeagueProgressQuery(leagueId).data;
  const step = progress && findResumeStep(progress);
  if (!step) return null;
  return (
    <ButtonLink
      variant="light"
      flex="none"
      mb={8}
      leftSection={<ListChecks size={16} />}
      to="/setup/$leagueId"
      params={{ leagueId }}
      search={{ step }}
    >
      {t('resume')}
    </ButtonLink>
  );
}
