import { useFocusEffect } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Ticket from 'lucide-react-native/icons/ticket';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { usePreference, useSession } from '../../services/services-context';
import { Banner, Button, IconButton } from '../../ui';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { formatEmail } from './format-email';
import { SignInLayout } from './SignInLayout';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  const { hasExpired } = useSession();
  const [, setHasSkippedSignIn] = usePreference('hasSkippedSignIn');
  const [step, setStep] = useState({ email: '', isCodeSent: false });
  const isFirstScreen = !navigation.canGoBack();
  const closeButton = !isFirstScreen && (
    <IconButton icon={X} label={t('common:close')} onPress={() => navigation.goBack()} />
  );

  // Android's back button would otherwise close the app from the second step.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !step.isCodeSent) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStep({ ...step, isCodeSent: false });
        return true;
      });
      return () => subscription.remove();
    }, [step]),
  );

  function getTitle(): string {
    const { invitingTeamName, followTarget } = route.params ?? {};
    if (invitingTeamName) return t('joinTitle', { team: invitingTeamName });
    return t(followTarget ? 'followTitle' : 'title');
  }

  function browseLeagues(): void {
    setHasSkippedSignIn(true);
    navigation.replace('Tabs', { screen: 'Discover' });
  }

  if (step.isCodeSent) {
    return (
      <SignInLayout
        title={t('codeTitle')}
        message={t('codeMessage', { email: formatEmail(step.email) })}
        action={closeButton}
      >
        <CodeStep email={step.email} />
        <Button
          variant="link"
          size="small"
          label={t('changeEmail')}
          onPress={() => setStep({ ...step, isCodeSent: false })}
        />
      </SignInLayout>
    );
  }
  return (
    <SignInLayout title={getTitle()} message={t('message')} action={closeButton}>
      {hasExpired && <Banner tone="warning" icon={Info} message={t('sessionExpired')} />}
      <EmailStep
        initialEmail={step.email}
        onCodeSent={(email) => setStep({ email, isCodeSent: true })}
      />
      {isFirstScreen && (
        <>
          <Button
            variant="outline"
            icon={Ticket}
            label={t('join')}
            onPress={() => navigation.navigate('Join')}
          />
          <Button variant="link" label={t('browse')} onPress={browseLeagues} />
        </>
      )}
    </SignInLayout>
  );
}
