import { defineConfig } from 'vitest/config';

const sharedOptions = {
  setupFiles: ['test/support/seed-property-tests.ts'],
  // Each worker runs servers, and PostgreSQL allows 100 connections by default.
  maxWorkers: 2,
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 20_000, interval: 20 } },
};

export default defineConfig({
  test: {
    globalSetup: ['test/support/build-production.ts'],
    reporters: ['dot'],
    projects: [
      {
        test: { ...sharedOptions, name: 'integration', include: ['test/integration/**/*.test.ts'] },
      },
      {
        test: {
          ...sharedOptions,
          name: 'workspaces',
          include: ['{packages/*,apps/server,apps/web}/src/**/*.test.ts'],
          // These files mock no module, so they share each worker's imports.
          isolate: false,
        },
      },
    ],
  },
});
