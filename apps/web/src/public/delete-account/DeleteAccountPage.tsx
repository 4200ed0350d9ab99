import { selectLanguage } from '@league/domain';
import { createI18n, namespaces } from '@league/locales';
import { useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { ConfirmStep } from './ConfirmStep';
import classes from './delete-account.module.css';
import { CodeStep, EmailStep, type SignInResult } from './SignInSteps';

function DeletionSteps(): ReactNode {
  const [email, setEmail] = useState<string>();
  // The tokens stay in memory, so that this page signs nobody in to the browser.
  const [session, setSession] = useState<SignInResult>();

  function restartSteps(): void {
    setEmail(undefined);
    setSession(undefined);
  }

  if (session) return <ConfirmStep session={session} onRestart={restartSteps} />;
  if (email) return <CodeStep email={email} onSignedIn={setSession} onRestart={restartSteps} />;
  return <EmailStep onCodeSent={setEmail} />;
}

export default function DeleteAccountPage(): ReactNode {
  const { t, i18n } = useTranslation('publicPages');
  // A translator of its own keeps these namespaces out of the other public pages' bundle.
  const translator = useMemo(
    () =>
      createI18n(selectLanguage([i18n.language]), {
        accountDeletion: namespaces.accountDeletion,
        common: namespaces.common,
        errors: namespaces.errors,
        signIn: namespaces.signIn,
      }),
    [i18n.language],
  );
  return (
    <div className={`container page stack ${classes.page}`}>
      <h1>{t('deleteAccount.title')}</h1>
      <p className="muted">{t('deleteAccount.description')}</p>
      <I18nextProvider i18n={translator}>
        <DeletionSteps />
      </I18nextProvider>
    </div>
  );
}
