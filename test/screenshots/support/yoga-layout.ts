import path from 'node:path';
import { fileURLToPath } from 'node:url';

const YOGA_DIRECTORY = fileURLToPath(new URL('..', import.meta.resolve('yoga-layout')));
const PAGE_MODULE_FILE = fileURLToPath(new URL('yoga-page-module.js', import.meta.url));

/**
 * Lays the page out again with Yoga, which is React Native's layout engine, and describes each
 * element whose size differs from the browser's.
 */
export async function listYogaDifferences(page) {
  await page.route('**/yoga/**', (route) => {
    const [, relativePath] = route.request().url().split('/yoga/');
    return route.fulfill({ path: path.join(YOGA_DIRECTORY, relativePath) });
  });
  await page.route('**/yoga-page-module.js', (route) => route.fulfill({ path: PAGE_MODULE_FILE }));
  return page.evaluate(
    async (moduleUrl) => (await import(moduleUrl)).listLayoutDifferences(),
    '/yoga-page-module.js',
  );
}
