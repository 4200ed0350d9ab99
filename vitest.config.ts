import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{packages/*,apps/server,apps/web,dev/server}/src/**/*.test.ts',
      'test/integration/**/*.test.ts',
    ],
    globalSetup: ['test/support/build-production.ts'],
    setupFiles: ['test/support/seed-property-tests.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
