import { randomUUID } from 'node:crypto';
import { createPreviewSpeech } from '@league/preview/preview-speech';
import { DEFAULT_SWITCHES } from '@league/preview/protocol';
import { createSqlJsDatabase } from '@league/preview/sql-js-database';
import { createSwitchableNetwork } from '@league/preview/switchable-network';
import { createElement } from 'react';
import { createStore } from 'zustand/vanilla';
import { createFakePush } from './fake-push';

/** A one-pixel PNG, for `answers.pickedImage`. */
export const PICKED_IMAGE = {
  status: 'picked',
  uri: 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWP4z8AAAAMBAQCc479ZAAAAAElFTkSuQmCC',
};

export function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/**
 * A Device with real SQLite and real HTTP, for Jest and Vitest. `calls` records what the app asked
 * of the phone, and `answers` sets what the phone replies.
 */
export function createFakeDevice({ serverUrl, connection, languageTag = 'en-GB' }) {
  const switches = createStore(() => DEFAULT_SWITCHES);
  const linkListeners = new Set();
  const calls = {
    analyticsEvents: [],
    dialogs: [],
    haptics: [],
    imageSources: [],
    sharedTexts: [],
    openedUrls: [],
    prefetchedUrls: [],
    systemSettingsCount: 0,
    wakeLockCount: 0,
  };
  const answers = {
    initialUrl: null,
    isConfirmed: true,
    clipboard: '',
    pickedImage: { status: 'cancelled' },
    interruptedImageUri: null,
  };

  return {
    calls,
    answers,
    switches,
    setAirplaneMode: (isAirplaneMode) => switches.setState({ isAirplaneMode }),
    openLink: (url) => linkListeners.forEach((listener) => listener(url)),

    serverUrl,
    database: createSqlJsDatabase(connection),
    secureStorage: createMemoryStorage(),
    network: createSwitchableNetwork(switches, {
      fetch: (url, init) => fetch(url, init),
      openSocket: (url) => new WebSocket(url),
    }),
    links: {
      getInitialUrl: async () => answers.initialUrl,
      subscribeToUrls(listener) {
        linkListeners.add(listener);
        return () => linkListeners.delete(listener);
      },
      openUrl: async (url) => void calls.openedUrls.push(url),
      openDirections: async (destination) => void calls.openedUrls.push(destination),
      openSystemSettings: async () => void calls.systemSettingsCount++,
    },
    sharing: {
      shareText: async (text) => void calls.sharedTexts.push(text),
      copyText: async (text) => void (answers.clipboard = text),
      readClipboard: async () => answers.clipboard,
    },
    images: {
      async pickImage(source) {
        calls.imageSources.push(source);
        return answers.pickedImage;
      },
      takeInterruptedImage: async () => answers.interruptedImageUri,
      getCurrentUri: (uri) => uri,
      readImage: async (dataUrl) => (await fetch(dataUrl)).blob(),
      deleteImage: async () => undefined,
      clearCache: async () => undefined,
      prefetchImages: async (urls) => void calls.prefetchedUrls.push(...urls),
    },
    speech: createPreviewSpeech(switches),
    push: createFakePush(switches),
    analytics: {
      setEnabled: (isEnabled) => (calls.isAnalyticsEnabled = isEnabled),
      trackEvent: (event) => calls.analyticsEvents.push(event),
      reportCrash: () => calls.analyticsEvents.push({ name: 'crash' }),
    },
    DateTimePicker: ({ mode, label, value, onChange }) =>
      createElement('TextInput', {
        'aria-label': label,
        value: value[mode],
        onChangeText: onChange,
      }),
    async showConfirmDialog(options) {
      calls.dialogs.push(options);
      return answers.isConfirmed;
    },
    playHaptic: (kind) => calls.haptics.push(kind),
    keepScreenAwake() {
      calls.wakeLockCount++;
      return () => calls.wakeLockCount--;
    },
    hideSplashScreen: () => undefined,
    getLanguageTags: () => [languageTag],
    createUuid: randomUUID,
  };
}
