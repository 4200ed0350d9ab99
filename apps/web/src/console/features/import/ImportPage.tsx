import type { ImportCounts } from '@league/api';
import { SegmentedControl } from '@mantine/core';
import { useNavigate, useSearch } from '@tanstack/react-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../ui/PageHeader';
import { IMPORT_KINDS } from './import-search';
import { ImportSummary } from './ImportSummary';
import { MatchImport } from './MatchImport';
import { RosterImport } from './RosterImport';
import { SourcePicker } from './SourcePicker';
import { TemplateSection } from './TemplateSection';
import type { ImportSource } from './use-parsed-file';

type Step =
  | { name: 'source' }
  | { name: 'review'; source: ImportSource }
  | { name: 'summary'; counts: ImportCounts };

const ROUTE_PATH = '/leagues/$leagueId/import';

export function ImportPage(): ReactNode {
  const { t } = useTranslation('imports');
  const { kind = 'matches' } = useSearch({ from: ROUTE_PATH });
  const navigate = useNavigate({ from: ROUTE_PATH });
  const [step, setStep] = useState<Step>({ name: 'source' });
  const resetStep = (): void => setStep({ name: 'source' });
  const ImportFlow = kind === 'matches' ? MatchImport : RosterImport;

  return (
    <>
      <PageHeader
        title={t('title')}
        subtitle={t(step.name === 'source' ? 'subtitle' : `kind.${kind}`)}
      />
      {step.name === 'source' && (
        <>
          <SegmentedControl
            aria-label={t('kindLabel')}
            style={{ alignSelf: 'flex-start' }}
            data={IMPORT_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
            value={kind}
            onChange={(value) => void navigate({ search: { kind: value }, replace: true })}
          />
          <SourcePicker onPick={(source) => setStep({ name: 'review', source })} />
          <TemplateSection kind={kind} />
        </>
      )}
      {step.name === 'review' && (
        <ImportFlow
          source={step.source}
          onCancel={resetStep}
          onImported={(counts) => setStep({ name: 'summary', counts })}
        />
      )}
      {step.name === 'summary' && (
        <ImportSummary kind={kind} counts={step.counts} onRestart={resetStep} />
      )}
    </>
  );
}
