import { zodResolver } from '@hookform/resolvers/zod';
import { updateProfileEndpoint } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { LIMITS } from '@league/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices, useSession } from '../../services/services-context';
import { Button, ErrorBanner, FormTextField } from '../../ui';

interface NameFormProps {
  submitLabel: string;
  onSaved?(): void;
}

export function NameForm({ submitLabel, onSaved }: NameFormProps): ReactNode {
  const { t } = useTranslation('signIn');
  const { session } = useServices();
  const { user } = useSession();
  const form = useForm({
    resolver: zodResolver(updateProfileEndpoint.body),
    defaultValues: { displayName: user?.displayName ?? user?.suggestedName ?? '' },
  });
  const updateProfile = useApiMutation(updateProfileEndpoint, {
    async onSuccess({ displayName }) {
      if (displayName) await session.saveDisplayName(displayName);
      onSaved?.();
    },
  });
  const submitForm = form.handleSubmit((body) => updateProfile.mutate({ body }));

  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('name')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        maxLength={LIMITS.nameLength}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={updateProfile.error} />
      <Button label={submitLabel} isLoading={updateProfile.isPending} onPress={submitForm} />
    </>
  );
}
