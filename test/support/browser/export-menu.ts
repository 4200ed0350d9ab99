import { readFile } from 'node:fs/promises';

/** Opens the menu of `button` and downloads the table `title`. Returns the file's path. */
export async function downloadExport(button, title, formatName) {
  const page = button.page();
  const download = page.waitForEvent('download');
  await button.click();
  await page
    .getByRole('menu')
    .getByRole('group', { name: title, exact: true })
    .getByRole('menuitem', { name: formatName })
    .click();
  return (await download).path();
}

export async function readCsvExport(button, title) {
  return readFile(await downloadExport(button, title, 'CSV'), 'utf8');
}
