import { statSync } from 'node:fs';

export default function requireDatasetDirectory() {
  const datasetDirectory = process.env.DATASET_DIRECTORY ?? '';
  if (!statSync(datasetDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    console.error(
      `DATASET_DIRECTORY must name a directory with events/, standings/ or imports/, received "${datasetDirectory}"`,
    );
    process.exit(1);
  }
}
