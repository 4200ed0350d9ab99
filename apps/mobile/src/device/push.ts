import type { DeviceToken } from '@league/api';
import type { Unsubscribe } from './unsubscribe';

/** `requestable`: the system would show its prompt. `denied`: only system settings can allow it. */
export type PushPermission = 'granted' | 'requestable' | 'denied';

export interface Push {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Can stay pending while the phone is offline. */
  getToken(): Promise<DeviceToken>;
  subscribeToTokens(listener: (token: DeviceToken) => void): Unsubscribe;
  /** Reports the pushes that arrive while the app is in the foreground. */
  subscribeToPushes(listener: () => void): Unsubscribe;
  /** Reports the data of each tapped push, starting with the one that launched the app. */
  subscribeToTaps(listener: (data: unknown) => void): Unsubscribe;
  /** Removes the delivered pushes, and forgets a tap that no subscriber has received. */
  clearNotifications(): Promise<void>;
}
