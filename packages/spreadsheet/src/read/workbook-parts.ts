import { strFromU8, Unzip, UnzipInflate } from 'fflate';
import { ParseError } from '../import-error';
import { createRowLimitError, MAX_SHEET_ROW_COUNT } from './sheet';

const MAX_INFLATED_BYTES = 50 * 1024 * 1024;
const MAX_CELL_COUNT = 5_000_000;
// DEFLATE expands at most about 1,000 times, so one chunk inflates to at most 8 MB.
const CHUNK_BYTES = 8 * 1024;

const XML_PART_NAME = /\.xml(\.rels)?$/;
/** `<row r="7">` or `<c r="B7">`. A tag that closes itself holds only formatting. */
const ADDRESSED_TAG =
  /<(?:\w+:)?(?:row|c)\s(?:[^<>]{0,200}\s)?r=["']([A-Z]*)(\d+)["'][^<>]{0,500}?(\/?)>/g;

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Counts bytes as they inflate, because the sizes that an archive declares can be false. */
function inflateXmlParts(archive: Uint8Array): Record<string, Uint8Array> {
  const parts: Record<string, Uint8Array> = {};
  let inflatedBytes = 0;
  const unzip = new Unzip((file) => {
    if (!XML_PART_NAME.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      inflatedBytes += chunk.length;
      chunks.push(chunk);
      if (isFinal) parts[file.name] = concatenateChunks(chunks);
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let start = 0; start < archive.length; start += CHUNK_BYTES) {
    const end = start + CHUNK_BYTES;
    unzip.push(archive.subarray(start, end), end >= archive.length);
    if (inflatedBytes > MAX_INFLATED_BYTES) {
      const message = `the archive inflates to more than ${MAX_INFLATED_BYTES} bytes`;
      throw new ParseError('file_too_large', message);
    }
  }
  return parts;
}

/** A is 1 and AA is 27. */
function getColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** read-excel-file allocates every row, and every cell above and to the left of the last value. */
function countAllocatedCells(xml: string): number {
  let lastRow = 0;
  let lastValueRow = 0;
  let lastValueColumn = 0;
  for (const [, columnLetters, rowDigits, selfClosingSlash] of xml.matchAll(ADDRESSED_TAG)) {
    lastRow = Math.max(lastRow, Number(rowDigits));
    if (!columnLetters || selfClosingSlash) continue;
    lastValueRow = Math.max(lastValueRow, Number(rowDigits));
    lastValueColumn = Math.max(lastValueColumn, getColumnNumber(columnLetters));
    if (lastValueRow > MAX_SHEET_ROW_COUNT) throw createRowLimitError();
  }
  return lastRow + lastValueRow * lastValueColumn;
}

/** The XML parts of an XLSX archive by path. Throws when reading them would take too much memory. */
export function extractWorkbookParts(archive: Uint8Array): Record<string, Uint8Array> {
  const parts = inflateXmlParts(archive);
  const cellCount = Object.values(parts).reduce(
    (count, part) => count + countAllocatedCells(strFromU8(part)),
    0,
  );
  if (cellCount > MAX_CELL_COUNT) {
    const message = `the sheets span ${cellCount} cells, the limit is ${MAX_CELL_COUNT}`;
    throw new ParseError('file_too_large', message);
  }
  return parts;
}
