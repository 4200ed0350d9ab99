import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from '@league/dev-server/bundlers';
import { getRepositoryPath } from '@league/dev-server/paths';
import { beforeAll, describe, expect, test } from 'vitest';
import { RELEASE_ENVIRONMENT } from './release-environment';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
// The Hermes compiler is published for x64 Linux, macOS and Windows only.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

function readOutput(platform, extension) {
  const directory = getRepositoryPath(`apps/mobile/dist/_expo/static/js/${platform}`);
  return readFileSync(
    path.join(
      directory,
      readdirSync(directory).find((name) => name.endsWith(extension)),
    ),
  );
}

const listSources = (platform) => JSON.parse(readOutput(platform, '.map')).sources;

beforeAll(() =>
  runExpo(
    'apps/mobile',
    ['export', '--source-maps', ...(hasHermesCompiler ? [] : ['--no-bytecode'])],
    RELEASE_ENVIRONMENT,
  ),
);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test.runIf(hasHermesCompiler)('is Hermes bytecode', () => {
    expect(readOutput(platform, '.hbc').toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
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
