import { fileURLToPath } from 'node:url';

/** The absolute path of a file or directory, given relative to the repository root. */
export function getRepositoryPath(relativePath: string): string {
  return fileURLToPath(new URL(`../../../${relativePath}`, import.meta.url));
}
