import { selectLanguage, type Language } from '@league/domain';
import { createI18n, namespaces } from '@league/locales';
import type { i18n } from 'i18next';
import type { StoreApi } from 'zustand';
import type { Device, KeyValueStorage } from '../device/device';
import { loadOutboxes, type GetOutbox } from '../sync/load-outboxes';
import { createKeyValueStorage, migrateLocalDatabase } from '../sync/local-database';
import { loadAccountDeletion, type AccountDeletion } from './account-deletion';
import { loadPostDrafts, type PostDrafts } from './post-drafts';
import { loadPreferences, type Preferences } from './preferences';
import { loadPushPermission, type PushPermissionService } from './push-permission';
import { loadSession, type Session } from './session';

/** What the app builds once from its Device. Nothing here needs React or the network. */
export interface Services {
  device: Device;
  storage: KeyValueStorage;
  preferences: StoreApi<Preferences>;
  session: Session;
  pushPermission: PushPermissionService;
  getOutbox: GetOutbox;
  postDrafts: PostDrafts;
  accountDeletion: AccountDeletion;
  i18n: i18n;
}

/** A `languageSetting` of null follows the phone. */
export function getAppLanguage(device: Device, languageSetting: Language | null): Language {
  return languageSetting ?? selectLanguage(device.getLanguageTags());
}

export async function createServices(device: Device): Promise<Services> {
  await migrateLocalDatabase(device.database);
  const storage = createKeyValueStorage(device.database);
  const [preferences, session, getOutbox, postDrafts] = await Promise.all([
    loadPreferences(storage),
    loadSession(device),
    loadOutboxes(device, storage),
    loadPostDrafts(storage, device),
  ]);
  const [pushPermission, accountDeletion] = await Promise.all([
    loadPushPermission(device.push, preferences),
    loadAccountDeletion({ device, storage, session, getOutbox, postDrafts }),
  ]);

  session.store.subscribe(({ user }, previous) => {
    if (user?.id !== previous.user?.id) void device.push.clearNotifications();
  });
  device.analytics.setEnabled(preferences.getState().isAnalyticsEnabled);
  preferences.subscribe(({ isAnalyticsEnabled }) =>
    device.analytics.setEnabled(isAnalyticsEnabled),
  );

  return {
    device,
    storage,
    preferences,
    session,
    pushPermission,
    getOutbox,
    postDrafts,
    accountDeletion,
    i18n: createI18n(getAppLanguage(device, preferences.getState().language), namespaces),
  };
}

/**
 * The returned function builds the services once: two instances would each rotate the refresh token
 * and each number the outbox items. After a failure, its next call tries again.
 */
export function createServicesLoader(device: Device): () => Promise<Services> {
  let services: Promise<Services> | undefined;
  return () => {
    services ??= createServices(device).catch((error: unknown) => {
      services = undefined;
      throw error;
    });
    return services;
  };
}
