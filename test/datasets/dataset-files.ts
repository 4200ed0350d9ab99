import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

/** One dataset for each subdirectory of `DATASET_DIRECTORY/<kind>` that has a rules.json. */
export function listDatasets(kind) {
  const parentDirectory = path.join(process.env.DATASET_DIRECTORY, kind);
  if (!existsSync(parentDirectory)) return [];
  return readdirSync(parentDirectory)
    .filter((name) => existsSync(path.join(parentDirectory, name, 'rules.json')))
    .map((name) => {
      const readText = (fileName) =>
        readFileSync(path.join(parentDirectory, name, fileName), 'utf8');
      return {
        name,
        rules: JSON.parse(readText('rules.json')),
        readRows: (fileName) =>
          Papa.parse(readText(fileName), { header: true, skipEmptyLines: true }).data,
      };
    });
}
