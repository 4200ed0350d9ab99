import { beforeAll, describe, expect, test } from 'vitest';
import { exportNativeBundles, hasHermesCompiler, readExportedFile } from '../support/native-export';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

const listSources = (platform) => JSON.parse(readExportedFile(platform, '.map')).sources;

beforeAll(() => exportNativeBundles('all'));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test.runIf(hasHermesCompiler)('is Hermes bytecode', () => {
    expect(readExportedFile(platform, '.hbc').toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test('holds the native adapters', () => {
    expect(listSources(platform)).toContain('/apps/mobile/src/device/native/native-device.ts');
  });

  test('holds nothing from dev/ or test/', () => {
    const forbiddenSource =
      /^\/(dev|test)\/|\.test\.tsx?$|\/node_modules\/(sql\.js|react-native-web)\//;

    expect(listSources(platform).filter((source) => forbiddenSource.test(source))).toEqual([]);
  });
});
