import { getHomeEndpoint } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { MAX_UNREAD_COUNT } from '@league/domain';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, Text, Touchable } from '../../ui';

export function NotificationBell(): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const count = useApiQuery(getHomeEndpoint, {}).data?.unreadNotificationCount ?? 0;
  const unread = count < MAX_UNREAD_COUNT ? String(count) : `${MAX_UNREAD_COUNT - 1}+`;
  return (
    <Touchable
      aria-label={count > 0 ? t('titleWithUnread', { unread }) : t('title')}
      style={styles.button}
      onPress={() => navigation.navigate('Notifications')}
    >
      <Icon icon={Bell} size={24} />
      {count > 0 && (
        <View style={styles.badge}>
          <Text variant="micro" weight="semibold" color="onDanger">
            {unread}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    width: theme.touchTarget,
    height: theme.touchTarget,
    marginRight: -8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: 5,
    right: 5,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.danger,
  },
}));
