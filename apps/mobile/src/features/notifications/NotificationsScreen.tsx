import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useSession } from '../../services/services-context';
import { BackHeader, Button, EmptyState, IconButton, Screen, ScrollContent } from '../../ui';
import { NotificationList } from './NotificationList';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const { user } = useSession();
  return (
    <Screen>
      <BackHeader
        title={t('title')}
        actions={
          user && (
            <IconButton
              icon={SlidersHorizontal}
              label={t('settings')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          )
        }
      />
      {user ? (
        <NotificationList />
      ) : (
        <ScrollContent>
          <EmptyState icon={Bell} title={t('signedOut')} message={t('empty.message')}>
            <Button label={t('common:signIn')} onPress={() => navigation.navigate('SignIn')} />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}
