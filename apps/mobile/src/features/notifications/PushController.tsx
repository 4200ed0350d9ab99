import { useApi } from '@league/api/react';
import { selectLanguage } from '@league/domain';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { subscribeToForeground } from '../../services/app-state';
import { usePushPermission, useServices } from '../../services/services-context';
import { startTokenRegistration } from './token-registration';
import { useNotificationActions } from './use-notification-actions';

const MAX_TAPPED_ID_COUNT = 20;

// FCM carries only strings, and Android adds keys of its own after a background tap.
const pushDataSchema = z.object({ path: z.string(), notificationId: z.coerce.number() });

/** Registers the phone for pushes and handles them. Mount it while a user is signed in. */
export function PushController({ onOpenLink }: { onOpenLink(path: string): void }): ReactNode {
  const api = useApi();
  const language = selectLanguage([useTranslation().i18n.language]);
  const { device, preferences, pushPermission } = useServices();
  const isGranted = usePushPermission() === 'granted';
  const { markAsRead, refreshNotifications } = useNotificationActions();

  useEffect(() => {
    void pushPermission.refreshPermission();
    return subscribeToForeground((isInForeground) => {
      if (isInForeground) void pushPermission.refreshPermission();
    });
  }, [pushPermission]);

  useEffect(
    () => (isGranted ? startTokenRegistration(device, api, language) : undefined),
    [api, device, isGranted, language],
  );

  useEffect(
    () => device.push.subscribeToPushes(refreshNotifications),
    [device, refreshNotifications],
  );

  useEffect(
    () =>
      device.push.subscribeToTaps((pushData) => {
        const { data } = pushDataSchema.safeParse(pushData);
        const { tappedNotificationIds: tappedIds } = preferences.getState();
        // Android reports the tap that launched the app again when it recreates the activity.
        if (!data || tappedIds.includes(data.notificationId)) return;
        preferences.setState({
          tappedNotificationIds: [...tappedIds, data.notificationId].slice(-MAX_TAPPED_ID_COUNT),
        });
        onOpenLink(data.path);
        markAsRead({ id: data.notificationId });
      }),
    [device, markAsRead, onOpenLink, preferences],
  );

  return null;
}
