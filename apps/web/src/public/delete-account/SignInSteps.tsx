import { requestSignInCodeEndpoint, signInEndpoint, type EndpointResponse } from '@league/api';
import { useApiMutation, useResendCountdown } from '@league/api/react';
import { LIMITS, selectLanguage } from '@league/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './delete-account.module.css';
import { DeletionSummary } from './DeletionSummary';
import { StepForm } from './StepForm';

export type SignInResult = EndpointResponse<typeof signInEndpoint>;

export function EmailStep({ onCodeSent }: { onCodeSent(email: string): void }): ReactNode {
  const { t, i18n } = useTranslation(['signIn', 'accountDeletion']);
  const [email, setEmail] = useState('');
  const language = selectLanguage([i18n.language]);
  const requestCode = useApiMutation(requestSignInCodeEndpoint, {
    onSuccess: (_, { body }) => onCodeSent(body.email),
  });
  return (
    <>
      <StepForm
        submitLabel={t('sendCode')}
        isPending={requestCode.isPending}
        error={requestCode.error}
        onSubmit={() => requestCode.mutate({ body: { email, language } })}
      >
        <label>
          {t('email')}
          <input
            type="email"
            autoComplete="email"
            required
            value={email}
            onChange={(event) => setEmail(event.target.value)}
          />
        </label>
        <small>{t('accountDeletion:inApp')}</small>
      </StepForm>
      <DeletionSummary />
    </>
  );
}

interface CodeStepProps {
  email: string;
  onSignedIn(session: SignInResult): void;
  onRestart(): void;
}

export function CodeStep({ email, onSignedIn, onRestart }: CodeStepProps): ReactNode {
  const { t, i18n } = useTranslation(['signIn', 'common']);
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useResendCountdown();
  const signIn = useApiMutation(signInEndpoint, { onSuccess: (session) => onSignedIn(session) });
  const requestCode = useApiMutation(requestSignInCodeEndpoint, { onSuccess: restartCountdown });

  function resendCode(): void {
    signIn.reset();
    requestCode.mutate({ body: { email, language: selectLanguage([i18n.language]) } });
  }

  return (
    <StepForm
      submitLabel={t('common:continue')}
      isPending={signIn.isPending}
      error={signIn.error ?? requestCode.error}
      onSubmit={() => signIn.mutate({ body: { email, code } })}
      secondaryActions={
        <>
          <button
            type="button"
            className="button"
            disabled={remainingSeconds > 0 || requestCode.isPending}
            onClick={resendCode}
          >
            {remainingSeconds > 0 ? t('resendIn', { seconds: remainingSeconds }) : t('resend')}
          </button>
          <button type="button" className="button" onClick={onRestart}>
            {t('changeEmail')}
          </button>
        </>
      }
    >
      <p>{t('codeMessage', { email })}</p>
      <label>
        {t('code')}
        <input
          className={`numeral ${classes.code}`}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          required
          pattern={`\\d{${LIMITS.signInCodeLength}}`}
          value={code}
          onChange={(event) =>
            setCode(event.target.value.replace(/\D/g, '').slice(0, LIMITS.signInCodeLength))
          }
        />
      </label>
    </StepForm>
  );
}
