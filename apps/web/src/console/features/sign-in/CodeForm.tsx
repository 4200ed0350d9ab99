import { requestSignInCodeEndpoint, signInWithCookieEndpoint } from '@league/api';
import { useApiMutation, useResendCountdown } from '@league/api/react';
import { LIMITS, selectLanguage } from '@league/domain';
import { Button, Group, Stack, TextInput } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../session/session';
import { ErrorBanner } from '../../ui/Banner';
import { PageHeader } from '../../ui/PageHeader';

export function CodeForm({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail(): void;
}): ReactNode {
  const { t, i18n } = useTranslation(['signIn', 'common']);
  const language = selectLanguage([i18n.language]);
  const { startSession } = useSession();
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useResendCountdown();
  const signIn = useApiMutation(signInWithCookieEndpoint, {
    onSuccess: ({ accessToken }) => startSession(accessToken),
  });
  const resendCode = useApiMutation(requestSignInCodeEndpoint, {
    onMutate: () => signIn.reset(),
    onSuccess: restartCountdown,
  });

  function submitIfComplete(digits: string): void {
    setCode(digits);
    if (digits.length === LIMITS.signInCodeLength)
      signIn.mutate({ body: { email, code: digits, language } });
  }

  return (
    <form action={() => submitIfComplete(code)}>
      <Stack>
        <PageHeader title={t('codeTitle')} subtitle={t('codeMessage', { email })} />
        <TextInput
          size="xl"
          label={t('code')}
          value={code}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          classNames={{ input: 'numeral' }}
          styles={{ input: { fontSize: 34, letterSpacing: 8, textAlign: 'center' } }}
          onChange={(event) => submitIfComplete(event.currentTarget.value.replace(/\D/g, ''))}
        />
        <ErrorBanner error={signIn.error ?? resendCode.error} />
        <Button
          type="submit"
          size="md"
          disabled={code.length !== LIMITS.signInCodeLength}
          loading={signIn.isPending}
        >
          {t('common:signIn')}
        </Button>
        <Group justify="center" gap={4}>
          <Button
            variant="subtle"
            disabled={remainingSeconds > 0}
            loading={resendCode.isPending}
            onClick={() => resendCode.mutate({ body: { email, language } })}
          >
            {remainingSeconds > 0 ? t('resendIn', { seconds: remainingSeconds }) : t('resend')}
          </Button>
          <Button variant="subtle" onClick={onChangeEmail}>
            {t('changeEmail')}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
