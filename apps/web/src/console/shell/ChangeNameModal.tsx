import { nameSchema, updateProfileEndpoint } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { LIMITS } from '@league/domain';
import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createValidator } from '../ui/create-validator';
import { FormModal } from '../ui/FormModal';

interface ChangeNameModalProps {
  displayName: string;
  onClose(): void;
}

export function ChangeNameModal({ displayName, onClose }: ChangeNameModalProps): ReactNode {
  const { t } = useTranslation(['consoleShell', 'common']);
  const mutation = useApiMutation(updateProfileEndpoint, { onSuccess: onClose });
  const form = useForm({
    initialValues: { displayName },
    validate: { displayName: createValidator(nameSchema, t('common:required')) },
  });
  return (
    <FormModal
      title={t('changeName')}
      submitLabel={t('common:save')}
      mutation={mutation}
      onSubmit={form.onSubmit((body) => mutation.mutate({ body }))}
      onClose={onClose}
    >
      <TextInput
        label={t('yourName')}
        description={t('yourNameHint')}
        autoComplete="name"
        maxLength={LIMITS.nameLength}
        data-autofocus
        {...form.getInputProps('displayName')}
      />
    </FormModal>
  );
}
