import type { Device, KeyValueStorage, SqlDatabase } from '@league/mobile/src/device/device';
import { loadPreferences } from '@league/mobile/src/services/preferences';
import { SESSION_STORAGE_KEY } from '@league/mobile/src/services/session';
import {
  createKeyValueStorage,
  migrateLocalDatabase,
} from '@league/mobile/src/sync/local-database';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqliteWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { loadSwitches, subscribeToCommand, takeLaunchOptions } from './preview-controls';
import { createPreviewImages } from './preview-images';
import { createPreviewPush } from './preview-push';
import { createPreviewSpeech } from './preview-speech';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import type { LaunchOptions } from './protocol';
import { createSqlJsDatabase } from './sql-js-database';
import { createSwitchableNetwork } from './switchable-network';

async function openDatabase(phoneName: string): Promise<SqlDatabase> {
  const { Database } = await initSqlJs({ locateFile: () => sqliteWasmUrl });
  return createSqlJsDatabase(new Database(await get<Uint8Array>(phoneName)), (bytes) =>
    set(phoneName, bytes),
  );
}

function createSecureStorage(phoneName: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(`${phoneName}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${phoneName}:${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${phoneName}:${key}`),
  };
}

async function applyLaunchOptions(
  { database, secureStorage }: Device,
  { session, preferences }: LaunchOptions,
): Promise<void> {
  if (session === null) await secureStorage.removeItem(SESSION_STORAGE_KEY);
  if (session) await secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  if (preferences) {
    await migrateLocalDatabase(database);
    (await loadPreferences(createKeyValueStorage(database))).setState(preferences);
  }
}

/** A phone in the browser. The URL names its server and its storage; see protocol.ts. */
export async function createPreviewDevice(): Promise<Device> {
  const query = new URLSearchParams(location.search);
  const phoneName = query.get('phone') ?? 'default';
  const launchOptions = takeLaunchOptions();
  const switches = loadSwitches(phoneName, launchOptions.switches);
  subscribeToCommand('restart', () => location.reload());
  // The app reads a permission again when it returns from system settings to the foreground.
  switches.subscribe((state, previous) => {
    const hasPermissionChanged =
      state.isPushAllowed !== previous.isPushAllowed ||
      state.isPushPromptAnswered !== previous.isPushPromptAnswered;
    if (hasPermissionChanged) document.dispatchEvent(new Event('visibilitychange'));
  });
  const speech = createPreviewSpeech(switches);
  subscribeToCommand('sayPhrase', ({ transcript }) => speech.sayPhrase(transcript));

  const device: Device = {
    serverUrl: query.get('server') ?? 'http://127.0.0.1:3000',
    database: await openDatabase(phoneName),
    secureStorage: createSecureStorage(phoneName),
    network: createSwitchableNetwork(switches, {
      fetch: (url, init) => fetch(url, init),
      openSocket: (url) => new WebSocket(url),
    }),
    links: {
      getInitialUrl: async () => launchOptions.link ?? null,
      subscribeToUrls: (listener) => subscribeToCommand('openLink', ({ url }) => listener(url)),
      openUrl: async (url) => void open(url),
      openDirections: async (destination) => alert(`A phone opens its maps app at: ${destination}`),
      openSystemSettings: async () =>
        alert('A phone opens its settings. Here, use the switches under the preview.'),
    },
    sharing: {
      shareText: async (text) => void prompt('A phone opens its share sheet with:', text),
      copyText: (text) => navigator.clipboard.writeText(text),
      readClipboard: () => navigator.clipboard.readText(),
    },
    images: createPreviewImages(switches),
    speech,
    push: createPreviewPush(switches, `preview-${phoneName}`),
    analytics: {
      setEnabled: () => undefined,
      trackEvent: (event) => console.debug('analytics', event),
      reportCrash: () => undefined,
    },
    DateTimePicker: PreviewDateTimePicker,
    showConfirmDialog: async ({ title, message = '' }) => confirm(`${title}\n\n${message}`),
    playHaptic: () => undefined,
    keepScreenAwake: () => () => undefined,
    hideSplashScreen: () => undefined,
    getLanguageTags: () => [...navigator.languages],
    createUuid: () => crypto.randomUUID(),
  };
  await applyLaunchOptions(device, launchOptions);
  return device;
}
