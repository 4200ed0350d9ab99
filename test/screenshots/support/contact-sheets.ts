import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../../screenshots', import.meta.url));
const GAP = 16;
const LABEL_HEIGHT = 26;
const SHEET_WIDTH = 5 * (390 + GAP) + GAP;
const MAX_TILE = { width: 800, height: 860 };

async function createTile(file) {
  const resized = await sharp(file)
    .resize({ width: MAX_TILE.width, withoutEnlargement: true })
    .toBuffer({ resolveWithObject: true });
  const size = {
    width: resized.info.width,
    height: Math.min(resized.info.height, MAX_TILE.height),
  };
  const input = await sharp(resized.data)
    .extract({ left: 0, top: 0, ...size })
    .toBuffer();
  const label = `<svg width="${size.width}" height="${LABEL_HEIGHT}"><text y="18" font-family="sans-serif" font-size="16">${path.parse(file).name}</text></svg>`;
  return { input, label: Buffer.from(label), ...size };
}

async function writeContactSheet(files, sheetFile) {
  const layers = [];
  const cursor = { left: GAP, top: GAP, bottom: 0 };
  for (const tile of await Promise.all(files.map(createTile))) {
    if (cursor.left + tile.width > SHEET_WIDTH)
      Object.assign(cursor, { left: GAP, top: cursor.bottom });
    const { left, top } = cursor;
    layers.push(
      { input: tile.label, left, top },
      { input: tile.input, left, top: top + LABEL_HEIGHT },
    );
    cursor.left += tile.width + GAP;
    cursor.bottom = Math.max(cursor.bottom, top + LABEL_HEIGHT + tile.height + GAP);
  }
  const create = { width: SHEET_WIDTH, height: cursor.bottom, channels: 3, background: '#C9CFC8' };
  await sharp({ create }).composite(layers).toFile(sheetFile);
}

/** Writes screenshots/<screen>.png for each directory that has a newer picture. */
export default async function writeContactSheets() {
  if (!existsSync(OUTPUT_DIRECTORY)) return;
  for (const entry of readdirSync(OUTPUT_DIRECTORY, { withFileTypes: true })) {
    if (!entry.isDirectory()) continue;
    const directory = path.join(OUTPUT_DIRECTORY, entry.name);
    const files = readdirSync(directory).map((name) => path.join(directory, name));
    const sheetModifiedMs = statSync(`${directory}.png`, { throwIfNoEntry: false })?.mtimeMs ?? 0;
    if (files.some((file) => statSync(file).mtimeMs > sheetModifiedMs))
      await writeContactSheet(files, `${directory}.png`);
  }
}
