import { existsSync, readFileSync } from 'node:fs';
import { runExpo } from '@league/dev-server/bundlers';
import { getRepositoryPath } from '@league/dev-server/paths';
import { expect, test } from 'vitest';
import { RELEASE_ENVIRONMENT } from '../support/native-export';

const config = JSON.parse(
  await runExpo('apps/mobile', ['config', '--type', 'introspect', '--json'], RELEASE_ENVIRONMENT),
);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

const getAppPath = (relativePath) => getRepositoryPath(`apps/mobile/${relativePath}`);
const readAppJson = (relativePath) => JSON.parse(readFileSync(getAppPath(relativePath)));
const IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

test('takes both identifiers from APP_ID', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    'org.league.check',
    'org.league.check',
  ]);
});

test('has an icon, an adaptive icon and a splash image', () => {
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  const images = [config.icon, config.android.adaptiveIcon.foregroundImage, splash.image];

  expect(images.filter((image) => !existsSync(getAppPath(image)))).toEqual([]);
});

test('has a production profile in eas.json', () => {
  expect(readAppJson('eas.json').build).toHaveProperty('production');
});

test('asks iOS only for the permissions that the app uses', () => {
  // expo-dev-client adds the local network text, and removes it from release builds.
  const keys = Object.keys(infoPlist).filter((key) =>
    /^NS(?!LocalNetwork).*UsageDescription$/.test(key),
  );

  expect(keys.sort()).toEqual(IOS_PERMISSIONS);
});

test('keeps its own English permission texts in Info.plist', () => {
  expect(infoPlist).toMatchObject(readAppJson(config.locales.en).ios);
});

test.each(['en', 'es'])('has every permission text in %s', (language) => {
  expect(Object.keys(readAppJson(config.locales[language]).ios)).toEqual(IOS_PERMISSIONS);
});

test('asks Android only for the permissions that the app uses', () => {
  const names = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  expect(names.sort()).toEqual(['INTERNET', 'RECORD_AUDIO', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
});

test("claims the server's domain for universal links", () => {
  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:league.example',
  ]);
});

test("verifies app links on the server's domain", () => {
  const filters = manifest.application[0].activity.flatMap(
    (activity) => activity['intent-filter'] ?? [],
  );
  const verifiedFilter = filters.find((filter) => filter.$?.['android:autoVerify'] === 'true');

  expect(verifiedFilter.data[0].$).toMatchObject({
    'android:host': 'league.example',
    'android:scheme': 'https',
  });
});
