import type { UserNotification } from '@league/api';
import { formatDate, joinDetails } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Column, Text, Touchable } from '../../ui';
import { NotificationIcon } from './NotificationIcon';

interface NotificationRowProps {
  notification: UserNotification;
  onPress(): void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactNode {
  const { t, i18n } = useTranslation('notifications');
  const { type, team, title, text, isRead, createdAt, leagueName } = notification;
  const source = joinDetails(
    formatDate(createdAt, 'time', { language: i18n.language }),
    leagueName,
  );
  return (
    <Touchable
      aria-label={joinDetails(!isRead && t('unread'), title, text, source)}
      style={styles.row}
      onPress={onPress}
    >
      <NotificationIcon type={type} team={team} />
      <Column grow gap={2}>
        <Text weight={isRead ? 'medium' : 'semibold'}>{title}</Text>
        <Text size={14} color={isRead ? 'textMuted' : 'text'}>
          {text}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {source}
        </Text>
      </Column>
      <View style={[styles.marker, !isRead && styles.unreadMarker]} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, padding: 12 },
  marker: { width: 10, height: 10, marginTop: 5, borderRadius: theme.radii.pill },
  unreadMarker: { backgroundColor: theme.colors.primary },
}));
