import { statSync } from 'node:fs';
import { defineConfig } from 'vitest/config';

const datasetDirectory = process.env.DATASET_DIRECTORY ?? '';

if (!statSync(datasetDirectory, { throwIfNoEntry: false })?.isDirectory()) {
  console.error(
    `DATASET_DIRECTORY must name a directory with events/, standings/ or imports/, received "${datasetDirectory}"`,
  );
  process.exit(1);
}

export default defineConfig({
  test: {
    include: ['test/datasets/*.test.ts'],
    // A dataset directory may hold only some kinds of data, which leaves other files without tests.
    passWithNoTests: true,
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
