import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ErrorBanner, Row, Sheet } from '../../../ui';

interface FormSheetProps {
  title: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  submission: { isPending: boolean; error: Error | null };
  /** A lesser way to submit, left of the main one. `isLatest` moves the spinner to its button. */
  secondarySubmit?: { label: string; isLatest: boolean; onSubmit(): void };
  /** Closing then asks first. */
  hasUnsavedInput?: boolean;
  /** Warns that saving takes back the match's confirmation. */
  reopensMatch?: boolean;
  /** Undefined disables the button. */
  onSubmit: (() => void) | undefined;
  onClose(): void;
  children: ReactNode;
}

export function FormSheet({
  title,
  submitLabel,
  submission,
  secondarySubmit,
  hasUnsavedInput,
  reopensMatch,
  onSubmit,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const { t } = useTranslation(['results', 'common']);
  const mainButton = (
    <Button
      grow={secondarySubmit !== undefined}
      label={submitLabel ?? t('common:save')}
      disabled={!onSubmit}
      isLoading={submission.isPending && !secondarySubmit?.isLatest}
      onPress={() => !submission.isPending && onSubmit?.()}
    />
  );
  return (
    <Sheet
      title={title}
      hasUnsavedInput={hasUnsavedInput}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={submission.error} />
          {secondarySubmit ? (
            <Row gap={8} align="stretch">
              <Button
                grow
                variant="outline"
                label={secondarySubmit.label}
                isLoading={submission.isPending && secondarySubmit.isLatest}
                onPress={() => !submission.isPending && secondarySubmit.onSubmit()}
              />
              {mainButton}
            </Row>
          ) : (
            mainButton
          )}
        </>
      }
    >
      {reopensMatch && <Banner tone="warning" icon={Info} message={t('form.reopensMatch')} />}
      {children}
    </Sheet>
  );
}
