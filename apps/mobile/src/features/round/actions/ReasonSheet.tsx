import { zodResolver } from '@hookform/resolvers/zod';
import { reasonBodySchema } from '@league/api';
import {
  useStatusChangeSubmission,
  type FormSubmission,
  type OrganizerForm,
  type StatusChangeAction,
} from '@league/api/react';
import { formatSameDayOption } from '@league/locales';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, OptionRow, Text } from '../../../ui';
import { FormSheet } from './FormSheet';
import { ReasonField } from './ReasonField';

interface ReasonSheetProps {
  action: StatusChangeAction | 'resolve_conflict';
  submission: FormSubmission<{ reason: string }>;
  reopensMatch: boolean;
  /** Options, shown above the reason. */
  children?: ReactNode;
  onClose(): void;
}

/** Says what `action` does and asks why. */
export function ReasonSheet({ action, children, ...props }: ReasonSheetProps): ReactNode {
  const { t } = useTranslation('results');
  const form = useForm({ resolver: zodResolver(reasonBodySchema), defaultValues: { reason: '' } });
  const label = t(`action.${action}`);
  return (
    <FormSheet
      {...props}
      title={label}
      submitLabel={action === 'resolve_conflict' ? undefined : label}
      hasUnsavedInput={form.formState.isDirty}
      onSubmit={form.handleSubmit(props.submission.submit)}
    >
      <Text color="textMuted">{t(`effect.${action}`)}</Text>
      {children}
      <ReasonField
        control={form.control}
        name="reason"
        action={action}
        hint={t('form.reasonHint')}
      />
    </FormSheet>
  );
}

export function StatusChangeSheet(props: OrganizerForm<StatusChangeAction>): ReactNode {
  const { match, action, onClose } = props;
  const { t, i18n } = useTranslation('results');
  const submission = useStatusChangeSubmission(props);
  const reopensMatch = action === 'remove_override' && match.status === 'confirmed';
  return (
    <ReasonSheet
      action={action}
      submission={submission}
      reopensMatch={reopensMatch}
      onClose={onClose}
    >
      {submission.shouldDiscardResult && (
        <Banner tone="warning" icon={Info} message={t('form.discardsResult')} />
      )}
      {action === 'postpone' && (
        <OptionRow
          role="checkbox"
          title={formatSameDayOption(i18n, match)}
          subtitle={t('form.sameDayHint')}
          isChecked={submission.includesSameDay}
          onPress={submission.toggleSameDay}
        />
      )}
    </ReasonSheet>
  );
}
