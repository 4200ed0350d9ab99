import { ArrowLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { ButtonLink } from '../../ui/links';

export function BackToScheduleLink(): ReactNode {
  const { t } = useTranslation('schedule');
  return (
    <ButtonLink
      to="/leagues/$leagueId/fixtures"
      params={{ leagueId: useLeague().id }}
      activeOptions={{ exact: true }}
      variant="default"
      leftSection={<ArrowLeft size={16} />}
    >
      {t('title')}
    </ButtonLink>
  );
}
