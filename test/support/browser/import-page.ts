/** Gives the Import page a text file of `lines`. */
export function chooseImportFile(page, lines, { name = 'season.csv', encoding = 'utf8' } = {}) {
  const buffer = Buffer.from(lines.join('\n'), encoding);
  return page.locator('input[type=file]').setInputFiles({ name, mimeType: 'text/csv', buffer });
}
