import { createStore, type StoreApi } from 'zustand';
import type { Push, PushPermission } from '../device/push';
import type { Preferences } from './preferences';

export interface PushPermissionService {
  store: StoreApi<PushPermission>;
  /** Reads a change that the user made in system settings. */
  refreshPermission(): Promise<void>;
  requestPermission(): Promise<void>;
  /** For a follow or a join: prompts only if this phone has never been prompted. */
  requestPermissionOnce(): Promise<void>;
}

export async function loadPushPermission(
  push: Push,
  preferences: StoreApi<Preferences>,
): Promise<PushPermissionService> {
  const initialPermission = await push.getPermission();
  const store = createStore<PushPermission>(() => initialPermission);

  async function requestPermission(): Promise<void> {
    preferences.setState({ hasRequestedPushPermission: true });
    store.setState(await push.requestPermission());
  }

  return {
    store,
    refreshPermission: async () => store.setState(await push.getPermission()),
    requestPermission,
    async requestPermissionOnce() {
      if (!preferences.getState().hasRequestedPushPermission) await requestPermission();
    },
  };
}
