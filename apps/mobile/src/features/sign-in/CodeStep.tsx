import { requestSignInCodeEndpoint, signInEndpoint } from '@league/api';
import { useApiMutation, useResendCountdown } from '@league/api/react';
import { LIMITS, selectLanguage } from '@league/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { Button, TextField } from '../../ui';
import { useSignInError } from './use-sign-in-error';

export function CodeStep({ email }: { email: string }): ReactNode {
  const { t, i18n } = useTranslation(['signIn', 'common']);
  const { session } = useServices();
  const language = selectLanguage([i18n.language]);
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useResendCountdown();
  const signIn = useApiMutation(signInEndpoint, {
    onSuccess: (response) => session.signIn(response),
  });
  const resendCode = useApiMutation(requestSignInCodeEndpoint, {
    onMutate: () => signIn.reset(),
    onSuccess() {
      setCode('');
      restartCountdown();
    },
  });
  const error = useSignInError(signIn.error ?? resendCode.error);

  // No maxLength on the field: it would cut a pasted "123 456" before the space is removed.
  function handleChange(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, LIMITS.signInCodeLength);
    setCode(digits);
    if (digits.length === LIMITS.signInCodeLength && digits !== code)
      signIn.mutate({ body: { email, code: digits, language } });
  }

  return (
    <>
      <TextField
        isCode
        autoFocus
        label={t('code')}
        value={code}
        error={error}
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={handleChange}
      />
      <Button
        label={t('common:signIn')}
        disabled={code.length < LIMITS.signInCodeLength}
        isLoading={signIn.isPending}
        onPress={() => signIn.mutate({ body: { email, code, language } })}
      />
      <Button
        variant="link"
        size="small"
        label={remainingSeconds > 0 ? t('resendIn', { seconds: remainingSeconds }) : t('resend')}
        disabled={remainingSeconds > 0}
        isLoading={resendCode.isPending}
        onPress={() => resendCode.mutate({ body: { email, language } })}
      />
    </>
  );
}
