import { zodResolver } from '@hookform/resolvers/zod';
import { requestSignInCodeEndpoint } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { selectLanguage } from '@league/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormTextField } from '../../ui';
import { useSignInError } from './use-sign-in-error';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { t, i18n } = useTranslation('signIn');
  const form = useForm({
    resolver: zodResolver(requestSignInCodeEndpoint.body),
    defaultValues: { email: initialEmail, language: selectLanguage([i18n.language]) },
  });
  const requestCode = useApiMutation(requestSignInCodeEndpoint, {
    onSuccess: (_, { body }) => onCodeSent(body.email),
  });
  const requestError = useSignInError(requestCode.error);
  const submitForm = form.handleSubmit((body) => requestCode.mutate({ body }));

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={t('email')}
        invalidMessage={t('emailInvalid')}
        error={requestError}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <Button label={t('sendCode')} isLoading={requestCode.isPending} onPress={submitForm} />
    </>
  );
}
