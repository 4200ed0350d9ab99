import type { ImportCounts } from '@league/api';
import { Button } from '@mantine/core';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { EmptyState } from '../../ui/EmptyState';
import { ButtonLink } from '../../ui/links';
import type { ImportKind } from './import-search';

interface ImportSummaryProps {
  kind: ImportKind;
  counts: ImportCounts;
  onRestart(): void;
}

export function ImportSummary({ kind, counts, onRestart }: ImportSummaryProps): ReactNode {
  const { t } = useTranslation('imports');
  const params = { leagueId: useLeague().id };
  const totals = [
    { key: `done.${kind}`, count: counts.createdCount },
    { key: 'done.updated', count: counts.updatedCount },
    { key: 'newNames.teams', count: counts.newTeamCount },
  ] as const;
  const message = totals
    .filter(({ count }) => count > 0)
    .map(({ key, count }) => t(key, { count }))
    .join(' · ');

  return (
    <EmptyState icon={Check} title={t('done.title')} message={message}>
      <Button variant="default" onClick={onRestart}>
        {t('done.again')}
      </Button>
      {kind === 'matches' ? (
        <ButtonLink to="/leagues/$leagueId/fixtures" params={params}>
          {t('done.seeFixtures')}
        </ButtonLink>
      ) : (
        <ButtonLink to="/leagues/$leagueId/teams" params={params}>
          {t('done.seeTeams')}
        </ButtonLink>
      )}
    </EmptyState>
  );
}
