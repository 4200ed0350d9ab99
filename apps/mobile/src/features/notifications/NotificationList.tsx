import { listNotificationsEndpoint, type UserNotification } from '@league/api';
import { useApiPagedQuery, useNow } from '@league/api/react';
import { MINUTE_MS, selectLanguage } from '@league/domain';
import { formatDayHeading, getCalendarDate } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { getLinkAction } from '../../navigation/deep-links';
import {
  Button,
  CardSegment,
  Column,
  EmptyState,
  PagedList,
  QueryView,
  Section,
  Skeleton,
  SkeletonRows,
} from '../../ui';
import { NotificationRow } from './NotificationRow';
import { PushPermissionBanner } from './PushPermissionBanner';
import { useNotificationActions } from './use-notification-actions';

function isSameDay(first: UserNotification, second: UserNotification | undefined): boolean {
  return !!second && getCalendarDate(first.createdAt) === getCalendarDate(second.createdAt);
}

function NoNotifications(): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  return (
    <EmptyState icon={Bell} title={t('empty.title')} message={t('empty.message')}>
      <Button
        variant="outline"
        label={t('empty.action')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true })}
      />
    </EmptyState>
  );
}

export function NotificationList(): ReactNode {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow(MINUTE_MS);
  const language = selectLanguage([i18n.language]);
  const query = useApiPagedQuery(listNotificationsEndpoint, { query: { language } });
  const { markAsRead } = useNotificationActions();
  const newestId = query.data?.[0]?.id;

  // The unread markers last for the visit, and leaving clears the bell.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (newestId) markAsRead({ id: newestId, includesOlder: true });
      }),
    [markAsRead, navigation, newestId],
  );

  function openNotification({ id, path, isRead }: UserNotification): void {
    if (!isRead) markAsRead({ id });
    const action = getLinkAction(path);
    if (action) navigation.dispatch(action);
  }

  return (
    <QueryView
      query={query}
      skeleton={
        <>
          <Skeleton width={200} height={18} />
          <SkeletonRows rowCount={6} rowHeight={88} />
        </>
      }
    >
      {(notifications) => (
        <PagedList
          query={query}
          renderItem={({ item, index }) => {
            const isFirstOfDay = !isSameDay(item, notifications[index - 1]);
            const isLastOfDay = !isSameDay(item, notifications[index + 1]);
            return (
              <Column gap={8} style={isLastOfDay && styles.lastOfDay}>
                {isFirstOfDay && <Section title={formatDayHeading(i18n, item.createdAt, nowMs)} />}
                <CardSegment isFirst={isFirstOfDay} isLast={isLastOfDay}>
                  <NotificationRow notification={item} onPress={() => openNotification(item)} />
                </CardSegment>
              </Column>
            );
          }}
          ListHeaderComponent={<PushPermissionBanner marginBottom={12} />}
          ListEmptyComponent={<NoNotifications />}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ lastOfDay: { paddingBottom: 16 } });
