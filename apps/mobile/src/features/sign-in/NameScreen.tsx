import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui';
import { NameForm } from './NameForm';
import { SignInLayout } from './SignInLayout';

/** Shown once, after the first sign-in. */
export function NameScreen(): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  const { session } = useServices();
  return (
    <SignInLayout title={t('nameTitle')} message={t('nameMessage')}>
      <NameForm submitLabel={t('common:continue')} />
      <Button
        variant="link"
        size="small"
        label={t('changeEmail')}
        onPress={() => void session.signOut()}
      />
    </SignInLayout>
  );
}
