import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ErrorBanner, Sheet } from '../../../ui';

interface FormSheetProps {
  title: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  submission: { isPending: boolean; error: Error | null };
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
  hasUnsavedInput,
  reopensMatch,
  onSubmit,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const { t } = useTranslation(['results', 'common']);
  return (
    <Sheet
      title={title}
      hasUnsavedInput={hasUnsavedInput}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={submission.error} />
          <Button
            label={submitLabel ?? t('common:save')}
            disabled={!onSubmit}
            isLoading={submission.isPending}
            onPress={() => onSubmit?.()}
          />
        </>
      }
    >
      {reopensMatch && <Banner tone="warning" icon={Info} message={t('form.reopensMatch')} />}
      {children}
    </Sheet>
  );
}
