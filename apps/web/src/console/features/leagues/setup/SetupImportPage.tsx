import { useParams } from '@tanstack/react-router';
import { ArrowRight } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LeagueProvider } from '../../../shell/LeagueProvider';
import { BackLink, ButtonLink } from '../../../ui/links';
import type { ImportKind } from '../../import/import-search';
import { ImportWizard } from '../../import/ImportWizard';
import { SetupLayout } from './SetupLayout';

export function SetupImportPage(): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const params = useParams({ from: '/setup/$leagueId/import' });
  const [kind, setKind] = useState<ImportKind>('matches');
  const nextLink = (
    <ButtonLink
      rightSection={<ArrowRight size={16} />}
      to="/setup/$leagueId"
      params={params}
      search={{ step: 'referees' }}
    >
      {t('common:continue')}
    </ButtonLink>
  );
  return (
    <SetupLayout leagueId={params.leagueId}>
      <LeagueProvider leagueId={params.leagueId}>
        <BackLink to="/setup/$leagueId" params={params} search={{ step: 'teams' }}>
          {t('teams.title')}
        </BackLink>
        <ImportWizard kind={kind} nextLink={nextLink} onKindChange={setKind} />
      </LeagueProvider>
    </SetupLayout>
  );
}
