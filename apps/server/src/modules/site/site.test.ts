import { expect, test } from 'vitest';
import { parseEnvironment } from '../../settings';
import { buildAppleAppSiteAssociation, buildAssetLinks } from './app-link-files';
import { siteEnvironmentSchema, toSiteSettings } from './site-settings';

function readSiteSettings(environment, mailFrom = 'codes@example.com') {
  return toSiteSettings(parseEnvironment(siteEnvironmentSchema, environment), mailFrom);
}

test.each([
  [undefined, 'codes@example.com', 'codes@example.com'],
  [undefined, 'Matchday <codes@example.com>', 'codes@example.com'],
  ['help@example.com', 'codes@example.com', 'help@example.com'],
])('CONTACT_EMAIL %j and MAIL_FROM %j give %j', (CONTACT_EMAIL, mailFrom, expectedEmail) => {
  expect(readSiteSettings({ CONTACT_EMAIL }, mailFrom).contactEmail).toBe(expectedEmail);
});

test('lists each Android fingerprint in capitals', () => {
  const fingerprints = ['ab', '0c'].map((byte) => Array(32).fill(byte).join(':'));
  const site = readSiteSettings({
    APP_ID: 'com.example.matchday',
    ANDROID_CERT_FINGERPRINTS: fingerprints.join(', '),
  });

  expect(buildAssetLinks(site)[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'com.example.matchday',
    sha256_cert_fingerprints: fingerprints.map((fingerprint) => fingerprint.toUpperCase()),
  });
});

test('names a malformed fingerprint setting', () => {
  expect(() => readSiteSettings({ ANDROID_CERT_FINGERPRINTS: 'AB:CD' })).toThrow(
    /ANDROID_CERT_FINGERPRINTS must/,
  );
});

test.each([buildAppleAppSiteAssociation, buildAssetLinks])(
  '%o throws not_found without its settings',
  (buildFile) => {
    expect(() => buildFile(readSiteSettings({}))).toThrow(
      expect.objectContaining({ code: 'not_found' }),
    );
  },
);
