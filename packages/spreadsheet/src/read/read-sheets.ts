import { LIMITS } from '@league/domain';
import { ensureString } from 'ensure-string';
import { ParseError } from '../import-error';
import { readDelimitedText } from './read-delimited-text';
import { readWorkbook } from './read-workbook';
import type { Sheet } from './sheet';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** The content decides the format, because exported files often carry a wrong extension. */
export async function readSheets(
  content: Uint8Array | ArrayBuffer,
  fileName: string,
): Promise<Sheet[]> {
  if (content.byteLength > LIMITS.spreadsheetBytes) {
    const message = `${fileName} is larger than ${LIMITS.spreadsheetBytes} bytes`;
    throw new ParseError('file_too_large', message);
  }
  const bytes = new Uint8Array(content);
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) return readWorkbook(bytes);

  const text = ensureString(bytes);
  if (text.includes('\0')) {
    throw new ParseError('unreadable_file', `${fileName} is neither delimited text nor XLSX`);
  }
  return [readDelimitedText(text)];
}
