import { requestSignInCodeEndpoint } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { selectLanguage } from '@league/domain';
import { Button, Paper, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { Trophy } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PitchDrawing } from '../../../shared/PitchDrawing';
import { StandaloneLayout } from '../../shell/StandaloneLayout';
import { ErrorBanner } from '../../ui/Banner';
import { createValidator } from '../../ui/create-validator';
import { PageHeader } from '../../ui/PageHeader';
import { CodeForm } from './CodeForm';

export function SignInPage(): ReactNode {
  const { t, i18n } = useTranslation(['signIn', 'consoleShell']);
  const language = selectLanguage([i18n.language]);
  const requestCode = useApiMutation(requestSignInCodeEndpoint);
  const form = useForm({
    initialValues: { email: '' },
    validate: {
      email: createValidator(requestSignInCodeEndpoint.body.shape.email, t('emailInvalid')),
    },
  });
  const languageButton = (
    <Button
      variant="subtle"
      onClick={() => void i18n.changeLanguage(language === 'en' ? 'es' : 'en')}
    >
      {language === 'en' ? 'Español' : 'English'}
    </Button>
  );

  return (
    <StandaloneLayout width={460} action={languageButton}>
      <Paper p={{ base: 20, sm: 32 }}>
        {requestCode.isSuccess ? (
          <CodeForm email={form.values.email} onChangeEmail={requestCode.reset} />
        ) : (
          <form
            noValidate
            onSubmit={form.onSubmit(({ email }) =>
              requestCode.mutate({ body: { email, language } }),
            )}
          >
            <Stack>
              <PitchDrawing icon={Trophy} />
              <PageHeader
                title={t('consoleShell:signInTitle')}
                subtitle={t('consoleShell:signInMessage')}
              />
              <TextInput
                type="email"
                size="md"
                label={t('email')}
                autoComplete="email"
                autoFocus
                {...form.getInputProps('email')}
              />
              <ErrorBanner error={requestCode.error} />
              <Button type="submit" size="md" loading={requestCode.isPending}>
                {t('sendCode')}
              </Button>
            </Stack>
          </form>
        )}
      </Paper>
    </StandaloneLayout>
  );
}
