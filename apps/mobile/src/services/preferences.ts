import type { Language } from '@league/domain';
import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from '../device/device';

const STORAGE_KEY = 'preferences';

export type ImageTarget = { type: 'player'; playerId: string } | { type: 'post'; leagueId: string };

/** Settings of this phone, whoever is signed in. */
export interface Preferences {
  isSunMode: boolean;
  /** Null follows the phone's language. */
  language: Language | null;
  /** Null follows the app's language. */
  voiceLanguage: Language | null;
  hasSkippedSignIn: boolean;
  hasRequestedPushPermission: boolean;
  hasDismissedPushOffer: boolean;
  isAnalyticsEnabled: boolean;
  /** The league that an organizer last chose on the Round tab. */
  roundLeagueId: string | null;
  /** The league that was last chosen on the Community tab. */
  communityLeagueId: string | null;
  /** What the camera or gallery was last opened for. */
  imageTarget: ImageTarget | null;
  /** The latest pushes that were opened, newest last. */
  tappedNotificationIds: number[];
  /** The link that started the app at its last launch. */
  launchUrl: string | null;
}

const DEFAULT_PREFERENCES: Preferences = {
  isSunMode: false,
  language: null,
  voiceLanguage: null,
  hasSkippedSignIn: false,
  hasRequestedPushPermission: false,
  hasDismissedPushOffer: false,
  isAnalyticsEnabled: true,
  roundLeagueId: null,
  communityLeagueId: null,
  imageTarget: null,
  tappedNotificationIds: [],
  launchUrl: null,
};

/** A store whose every `setState` is saved. */
export async function loadPreferences(storage: KeyValueStorage): Promise<StoreApi<Preferences>> {
  const saved = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}') as Partial<Preferences>;
  const store = createStore<Preferences>(() => ({ ...DEFAULT_PREFERENCES, ...saved }));
  store.subscribe((preferences) => void storage.setItem(STORAGE_KEY, JSON.stringify(preferences)));
  return store;
}
