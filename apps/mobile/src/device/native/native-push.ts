import type { DeviceToken } from '@league/api';
import { PUSH_CHANNEL_ID } from '@league/domain';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Push, PushPermission } from '../push';

// Android's settings show the name, which is the same in every language.
const CHANNEL_NAME = 'Matchday';

// Android 13 reports the status `denied` before its first prompt, so `canAskAgain` decides.
function toPushPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

function toDeviceToken({ type, data }: Notifications.DevicePushToken): DeviceToken {
  return { platform: type === 'ios' ? 'ios' : 'android', token: String(data) };
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
    name: CHANNEL_NAME,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createNativePush(): Push {
  // Without a handler, a push that arrives in the foreground stays hidden.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 needs a channel before it prompts.
      await createAndroidChannel();
      return toPushPermission(await Notifications.requestPermissionsAsync());
    },
    async getToken() {
      // Older Android versions grant the permission without a request.
      await createAndroidChannel();
      return toDeviceToken(await Notifications.getDevicePushTokenAsync());
    },
    subscribeToTokens(listener) {
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(toDeviceToken(token)),
      );
      return () => subscription.remove();
    },
    subscribeToPushes(listener) {
      const subscription = Notifications.addNotificationReceivedListener(listener);
      return () => subscription.remove();
    },
    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        // Otherwise the next subscriber would take the same tap for a launch.
        Notifications.clearLastNotificationResponse();
        listener(notification.request.content.data);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
    async clearNotifications() {
      Notifications.clearLastNotificationResponse();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
