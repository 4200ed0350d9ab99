import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{packages/*,apps/server,apps/web}/src/**/*.test.ts',
      'test/integration/**/*.test.ts',
    ],
    globalSetup: ['test/support/build-production.ts', 'test/support/template-database.ts'],
    setupFiles: ['test/support/seed-property-tests.ts'],
    reporters: ['dot'],
    // The files of a worker share its imports, so a lint rule forbids vi.mock.
    isolate: false,
    restoreMocks: true,
    // Each worker runs servers, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    // No test crashes PostgreSQL, so a commit need not wait for the disk.
    env: { PGOPTIONS: '-c synchronous_commit=off' },
    execArgv: ['--max-semi-space-size=64'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
