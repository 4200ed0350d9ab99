import type { Push, PushPermission } from '@league/mobile/src/device/push';
import type { StoreApi } from 'zustand';
import type { Switches } from './protocol';

/** The switches answer the permission prompt. No push arrives: the development server logs them. */
export function createPreviewPush(switches: StoreApi<Switches>, token: string): Push {
  async function getPermission(): Promise<PushPermission> {
    const { isPushPromptAnswered, isPushAllowed } = switches.getState();
    if (!isPushPromptAnswered) return 'requestable';
    return isPushAllowed ? 'granted' : 'denied';
  }
  return {
    getPermission,
    requestPermission() {
      switches.setState({ isPushPromptAnswered: true });
      return getPermission();
    },
    getToken: async () => ({ platform: 'android', token }),
    subscribeToTokens: () => () => undefined,
    subscribeToPushes: () => () => undefined,
    subscribeToTaps: () => () => undefined,
    clearNotifications: () => Promise.resolve(),
  };
}
