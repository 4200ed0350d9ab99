import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Shield from 'lucide-react-native/icons/shield';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../services/services-context';
import { Button, EmptyState } from '../../ui';

export function HomeEmptyState(): ReactNode {
  const { t } = useTranslation(['home', 'common', 'navigation']);
  const navigation = useNavigation();
  const { user } = useSession();
  return (
    <EmptyState
      icon={Shield}
      title={t('emptyTitle')}
      message={t(user ? 'emptyMessage' : 'signedOutMessage')}
    >
      {!user && <Button label={t('common:signIn')} onPress={() => navigation.navigate('SignIn')} />}
      <Button
        variant={user ? 'primary' : 'outline'}
        icon={Search}
        label={t('navigation:Discover')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Discover' })}
      />
      <Button
        variant="outline"
        icon={Ticket}
        label={t('join')}
        onPress={() => navigation.navigate('Join')}
      />
    </EmptyState>
  );
}
