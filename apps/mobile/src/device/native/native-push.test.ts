import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativePush } from './native-push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const PUSH_DATA = { path: '/agenda', notificationId: '7' };
const TAP_RESPONSE = { notification: { request: { content: { data: PUSH_DATA } } } };

beforeEach(() => jest.clearAllMocks());

test('shows a push that arrives in the foreground', async () => {
  createNativePush();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

  expect(await createNativePush().getPermission()).toBe(expectedPermission);
});

test.each([
  ['requestPermission', 'requestPermissionsAsync'],
  ['getToken', 'getDevicePushTokenAsync'],
])('%s creates the channel first, on Android only', async (methodName, libraryFunctionName) => {
  let channelIds;
  jest.requireMock('expo-notifications')[libraryFunctionName].mockImplementationOnce(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return {};
  });

  await createNativePush()[methodName]();

  expect(channelIds).toEqual(Platform.OS === 'android' ? ['default'] : []);
});

test('reports a rotated token without fetching it, which would loop', () => {
  const listener = jest.fn();
  createNativePush().subscribeToTokens(listener);

  Notifications.addPushTokenListener.mock.lastCall[0]({ type: Platform.OS, data: 'a1b2' });

  expect(listener).toHaveBeenCalledWith({ platform: Platform.OS, token: 'a1b2' });
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('reports a tap while the app runs', () => {
  const listener = jest.fn();
  createNativePush().subscribeToTaps(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](TAP_RESPONSE);

  expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
});

test('reports and clears the tap that launched a killed app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

  createNativePush().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('clears the tray together with an unhandled tap', async () => {
  await createNativePush().clearNotifications();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
