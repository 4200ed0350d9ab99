import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePushPermission } from '../../services/services-context';
import { ListRow, RowCard } from '../../ui';

export function NotificationSettingsLink(): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const isGranted = usePushPermission() === 'granted';
  return (
    <RowCard>
      <ListRow
        icon={isGranted ? Bell : BellOff}
        title={t('title')}
        subtitle={t(isGranted ? 'settingsHint' : 'denied.title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </RowCard>
  );
}
