import type { ImportCounts } from '@league/api';
import { Button, SegmentedControl } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../ui/PageHeader';
import { IMPORT_KINDS, type ImportKind } from './import-search';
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

interface ImportWizardProps {
  kind: ImportKind;
  /** The main button after an import. */
  nextLink: ReactNode;
  onKindChange(kind: ImportKind): void;
}

/** The steps from a file to saved rows, for the Import page and the guided set-up. */
export function ImportWizard({ kind, nextLink, onKindChange }: ImportWizardProps): ReactNode {
  const { t } = useTranslation('imports');
  const [step, setStep] = useState<Step>({ name: 'source' });
  const resetStep = (): void => setStep({ name: 'source' });
  const ImportFlow = kind === 'matches' ? MatchImport : RosterImport;
  const otherKind = kind === 'matches' ? 'roster' : 'matches';
  const otherKindButton = (
    <Button variant="transparent" color="yellow" px={0} onClick={() => onKindChange(otherKind)}>
      {t(`readAs.${otherKind}`)}
    </Button>
  );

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
            onChange={onKindChange}
          />
          <SourcePicker onPick={(source) => setStep({ name: 'review', source })} />
          <TemplateSection kind={kind} />
        </>
      )}
      {step.name === 'review' && (
        <ImportFlow
          source={step.source}
          otherKindButton={otherKindButton}
          onCancel={resetStep}
          onImported={(counts) => setStep({ name: 'summary', counts })}
        />
      )}
      {step.name === 'summary' && (
        <ImportSummary kind={kind} counts={step.counts} nextLink={nextLink} onRestart={resetStep} />
      )}
    </>
  );
}
