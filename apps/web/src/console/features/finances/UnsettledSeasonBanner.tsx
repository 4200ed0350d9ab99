import type { FinanceSummary } from '@league/api';
import { History } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { ButtonLink } from '../../ui/links';

export function UnsettledSeasonBanner({
  id,
  season,
  accountCount,
}: NonNullable<FinanceSummary['unsettledSeason']>): ReactNode {
  const { t } = useTranslation('consoleFinances');
  const action = (
    <ButtonLink
      variant="transparent"
      color="yellow"
      px={0}
      to="/leagues/$leagueId/finances"
      params={{ leagueId: id }}
    >
      {t('unsettledSeason.open')}
    </ButtonLink>
  );
  return (
    <Banner color="yellow" icon={History} action={action}>
      {t('unsettledSeason.message', { season, count: accountCount })}
    </Banner>
  );
}
