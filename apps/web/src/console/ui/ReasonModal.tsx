import { reasonSchema } from '@league/api';
import { LIMITS } from '@league/domain';
import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createValidator } from './create-validator';
import { FormModal, type FormModalProps } from './FormModal';

interface ReasonModalProps extends Omit<FormModalProps, 'onSubmit'> {
  onSubmit(reason: string): void;
}

/** A FormModal whose last field is the reason that the audit log keeps. */
export function ReasonModal({ children, onSubmit, ...props }: ReasonModalProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { reason: '' },
    validate: { reason: createValidator(reasonSchema, t('required')) },
  });
  return (
    <FormModal {...props} onSubmit={form.onSubmit(({ reason }) => onSubmit(reason))}>
      {children}
      <TextInput
        label={t('reason')}
        maxLength={LIMITS.reasonLength}
        data-autofocus
        {...form.getInputProps('reason')}
      />
    </FormModal>
  );
}
