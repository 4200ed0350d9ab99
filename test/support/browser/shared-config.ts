import { fileURLToPath } from 'node:url';
import { getChromiumLaunchOptions } from '../chromium';

export const sharedConfig = {
  globalSetup: fileURLToPath(new URL('browser-stack.ts', import.meta.url)),
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    timezoneId: 'Europe/Madrid',
    screenshot: 'only-on-failure',
  },
};
