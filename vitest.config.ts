import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// Each worker runs servers, and PostgreSQL allows 100 connections by default.
const MAX_WORKER_COUNT = 3;

export default defineConfig({
  test: {
    include: [
      '{packages/*,apps/server,apps/web,dev/server}/src/**/*.test.ts',
      'test/integration/**/*.test.ts',
    ],
    globalSetup: ['test/support/build-production.ts'],
    // No test mocks a module, so files share each worker's imports.
    isolate: false,
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    setupFiles: ['test/support/seed-property-tests.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
