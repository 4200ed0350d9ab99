import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';
import { StartupError } from '@league/server';
import { build } from 'vite';
import { getRepositoryPath } from './paths';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const PREVIEW_POLL_INTERVAL_MS = 250;

/** Without these, Expo needs the internet. */
export const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Runs an Expo command in a workspace, and resolves with its standard output. */
export async function runExpo(
  workspace: string,
  args: string[],
  environment: NodeJS.ProcessEnv = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd: getRepositoryPath(workspace),
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production', ...environment },
    maxBuffer: Infinity,
  });
  return stdout;
}

/** Metro builds on the first request, so this starts the build before anyone opens the page. */
async function requestBundle(previewUrl: string): Promise<void> {
  const html = await (await fetch(previewUrl)).text();
  await fetch(previewUrl + html.match(/<script src="([^"]+)"/)?.[1]);
}

/** Starts Metro for the phone preview. `ready` resolves once it answers. */
export function startPreviewBundler(port: number): {
  bundler: ChildProcess;
  url: string;
  ready: Promise<void>;
} {
  const url = `http://localhost:${port}`;
  const bundler = spawn(
    process.execPath,
    [EXPO_CLI, 'start', '--port', String(port), '--localhost'],
    {
      cwd: getRepositoryPath('dev/preview'),
      env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'development' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  async function waitUntilReady(): Promise<void> {
    while (!(await fetch(`${url}/status`).catch(() => null))) {
      if (bundler.exitCode !== null)
        throw new StartupError(`The phone preview's bundler exited with code ${bundler.exitCode}`);
      await delay(PREVIEW_POLL_INTERVAL_MS);
    }
    // The preview shows a failed build itself.
    requestBundle(url).catch(() => undefined);
  }
  return { bundler, url, ready: waitUntilReady() };
}

/** The server serves this build as it does in production; watching rebuilds it on each change. */
export async function buildWebApp({ isWatching }: { isWatching: boolean }): Promise<void> {
  await build({
    root: getRepositoryPath('apps/web'),
    logLevel: 'error',
    build: { watch: isWatching ? {} : null },
  });
}
