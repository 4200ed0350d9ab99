import { LIMITS } from '@league/domain';
import { ParseError } from '../import-error';

export interface SheetRow {
  rowNumber: number;
  cells: string[];
}

/** The rows that are not blank. */
export interface Sheet {
  name: string | null;
  rows: SheetRow[];
}

/** Titles, headings and repeated headers do not count toward `LIMITS.spreadsheetRows`. */
export const MAX_SHEET_ROW_COUNT = 2 * LIMITS.spreadsheetRows;
const MAX_COLUMN_COUNT = 256;
// Longer than any valid value. It bounds the time that the value patterns take.
const MAX_CELL_LENGTH = 200;

export function createRowLimitError(): ParseError {
  return new ParseError('too_many_rows', `the file has more than ${LIMITS.spreadsheetRows} rows`);
}

/** Removes what makes a spreadsheet program treat a CSV cell as text: `'=A1` and `="09"`. */
function removeTextEscape(text: string): string {
  return text.replace(/^'(?=[=+\-@\d])/, '').replace(/^="(.*)"$/, '$1');
}

function normalizeCell(text: string): string {
  const visibleText = text
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return removeTextEscape(visibleText.slice(0, MAX_CELL_LENGTH)).normalize('NFC');
}

/** Null for a blank row or a ruled line. */
export function createSheetRow(rowNumber: number, values: string[]): SheetRow | null {
  if (!values.some((value) => /[\p{L}\p{N}]/u.test(value))) return null;
  return { rowNumber, cells: values.slice(0, MAX_COLUMN_COUNT).map(normalizeCell) };
}

export function countFilledCells(row: SheetRow): number {
  return row.cells.filter((cell) => cell !== '').length;
}
