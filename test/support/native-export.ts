import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from '@league/dev-server/bundlers';
import { getRepositoryPath } from '@league/dev-server/paths';

export const RELEASE_ENVIRONMENT = {
  APP_ID: 'org.league.check',
  EXPO_PUBLIC_SERVER_URL: 'https://league.example',
};

// The Hermes compiler is published for x64 Linux, macOS and Windows only.
export const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

/** `platform` is ios, android or all. With source maps, the bytecode has no debug data, as in a release. */
export function exportNativeBundles(platform) {
  const options = ['--platform', platform, '--source-maps'];
  if (!hasHermesCompiler) options.push('--no-bytecode');
  return runExpo('apps/mobile', ['export', ...options], RELEASE_ENVIRONMENT);
}

export function readExportedFile(platform, extension) {
  const directory = getRepositoryPath(`apps/mobile/dist/_expo/static/js/${platform}`);
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  return readFileSync(path.join(directory, fileName));
}
