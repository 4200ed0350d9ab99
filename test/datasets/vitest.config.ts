import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/datasets/*.test.ts'],
    globalSetup: [fileURLToPath(new URL('./require-dataset-directory.ts', import.meta.url))],
    // A dataset directory may hold only some kinds of data, which leaves other files without tests.
    passWithNoTests: true,
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
