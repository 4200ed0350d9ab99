import type { ImportCounts } from '@league/api';
import { joinDetails } from '@league/locales';
import { Button } from '@mantine/core';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';
import type { ImportKind } from './import-search';

interface ImportSummaryProps {
  kind: ImportKind;
  counts: ImportCounts;
  nextLink: ReactNode;
  onRestart(): void;
}

export function ImportSummary({
  kind,
  counts,
  nextLink,
  onRestart,
}: ImportSummaryProps): ReactNode {
  const { t } = useTranslation('imports');
  const totals = [
    { key: `done.${kind}`, count: counts.createdCount },
    { key: 'done.updated', count: counts.updatedCount },
    { key: 'newNames.teams', count: counts.newTeamCount },
  ] as const;
  const message = joinDetails(...totals.map(({ key, count }) => count > 0 && t(key, { count })));

  return (
    <EmptyState icon={Check} title={t('done.title')} message={message}>
      <Button variant="default" onClick={onRestart}>
        {t('done.again')}
      </Button>
      {nextLink}
    </EmptyState>
  );
}
