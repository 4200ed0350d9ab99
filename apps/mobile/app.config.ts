import type { ExpoConfig } from 'expo/config';
import englishTexts from './assets/permission-texts/en.json';

// docs/phone-release.md describes these settings.
const applicationId = process.env.APP_ID ?? 'com.example.matchday';
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
/** Universal links and app links need HTTPS. */
const linkHosts = serverUrl?.startsWith('https:') ? [new URL(serverUrl).hostname] : [];

const BRAND_COLOR = '#0B6B3A';
const LINK_PATH_PREFIXES = ['/join/', '/leagues/', '/matches/', '/teams/'];

const config: ExpoConfig = {
  name: 'Matchday',
  slug: 'matchday',
  scheme: 'matchday',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './assets/permission-texts/en.json', es: './assets/permission-texts/es.json' },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: applicationId,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, ...englishTexts.ios },
  },
  android: {
    package: applicationId,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker's camera requires it on Android 9 and older.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-background-task',
    // Its `microphonePermission: false` would block RECORD_AUDIO for voice entry too.
    'expo-image-picker',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-speech-recognition',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
