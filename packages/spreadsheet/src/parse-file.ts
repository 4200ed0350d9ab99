import { LIMITS } from '@league/domain';
import type { Column, ColumnIndexes, ColumnMapping } from './columns/column-mapping';
import { findTable, remapTable, type Table, type TableFormat } from './columns/find-table';
import {
  convertToImportError,
  ParseError,
  type ImportError,
  type RowLocation,
} from './import-error';
import { readSheets } from './read/read-sheets';
import { createRowLimitError, type Sheet } from './read/sheet';
import type { TableRecord } from './table-records';

export interface ParseOptions<Field extends string> {
  fileName: string;
  columnMapping?: ColumnMapping<Field>;
  /** Reads only this sheet. By default every sheet with the required columns is read. */
  sheetName?: string;
  /** Overrides the detection of a header row. */
  hasHeaderRow?: boolean;
}

/** How the file was read, for the organizer to check and remap. */
export interface FileLayout<Field extends string> {
  sheetNames: string[];
  hasHeaderRow: boolean;
  columns: Column[];
  columnIndexes: ColumnIndexes<Field>;
}

export interface ParsedRows<Row> {
  /** A row with an error is not among them. */
  rows: (Row & RowLocation)[];
  errors: ImportError[];
}

export interface ParsedFile<Field extends string, Row> extends ParsedRows<Row> {
  /** Null when the file could not be read. */
  layout: FileLayout<Field> | null;
}

function createNoRowsError(): ParseError {
  return new ParseError('no_rows', 'the file has no data rows');
}

function countRecognizedHeaders({ headerRow, indexes }: Table<string>): number {
  return headerRow ? Object.values(indexes).filter((index) => index !== undefined).length : 0;
}

function joinHeaders({ columns }: Table<string>): string {
  return columns
    .map((column) => column.header)
    .join('\t')
    .trimEnd();
}

/**
 * The main table is the best recognized one, and `columnMapping` applies to the sheets that share
 * its headers. Any other sheet is read only when its own headers name the required columns.
 */
function selectTables<Field extends string>(
  sheets: Sheet[],
  format: TableFormat<Field>,
  { sheetName, hasHeaderRow, columnMapping = {} }: ParseOptions<Field>,
): { mainTable: Table<Field>; tables: Table<Field>[] } {
  const candidates = sheets
    .filter((sheet) => sheetName === undefined || sheet.name === sheetName)
    .map((sheet) => findTable(sheet, format, hasHeaderRow));
  const isComplete = (table: Table<Field>): boolean =>
    countRecognizedHeaders(table) >= 2 && format.listMissingFields(table.indexes).length === 0;
  const [mainTable] = [...candidates].sort(
    (a, b) =>
      Number(isComplete(b)) - Number(isComplete(a)) ||
      countRecognizedHeaders(b) - countRecognizedHeaders(a),
  );
  if (!mainTable) throw createNoRowsError();

  const tables = candidates.flatMap((table) => {
    if (joinHeaders(table) === joinHeaders(mainTable)) {
      return [remapTable(table, format, columnMapping)];
    }
    return isComplete(table) ? [table] : [];
  });
  return { mainTable: remapTable(mainTable, format, columnMapping), tables };
}

/** Parses each record on its own, so that one pass reports every row with an error. */
export function parseRecords<Field extends string, Row>(
  records: TableRecord<Field>[],
  parseCells: (cells: Record<Field, string>) => Row,
): ParsedRows<Row> {
  const parsed: ParsedRows<Row> = { rows: [], errors: [] };
  for (const { cells, location } of records) {
    try {
      parsed.rows.push({ ...parseCells(cells), ...location });
    } catch (error) {
      parsed.errors.push(convertToImportError(error, location));
    }
  }
  return parsed;
}

interface FileParser<Field extends string, Row> {
  format: TableFormat<Field>;
  listFileRecords(tables: Table<Field>[]): TableRecord<Field>[];
  parseFileRecords(records: TableRecord<Field>[]): ParsedRows<Row>;
}

/** Never rejects because of the file's content: every problem is returned in `errors`. */
export async function parseFile<Field extends string, Row>(
  bytes: Uint8Array | ArrayBuffer,
  options: ParseOptions<Field>,
  { format, listFileRecords, parseFileRecords }: FileParser<Field, Row>,
): Promise<ParsedFile<Field, Row>> {
  let layout: FileLayout<Field> | null = null;
  try {
    const allSheets = await readSheets(bytes, options.fileName);
    const sheets = allSheets.filter((sheet) => sheet.rows.length > 0);
    const { mainTable, tables } = selectTables(sheets, format, options);
    layout = {
      sheetNames: sheets.flatMap((sheet) => sheet.name ?? []),
      hasHeaderRow: mainTable.headerRow !== null,
      columns: mainTable.columns,
      columnIndexes: mainTable.indexes,
    };

    const missingFields = format.listMissingFields(mainTable.indexes).join(', ');
    if (missingFields) {
      const message = `no column was recognized for ${missingFields}; pass columnMapping`;
      throw new ParseError('missing_columns', message, missingFields);
    }
    const records = listFileRecords(tables);
    if (records.length === 0) throw createNoRowsError();
    if (records.length > LIMITS.spreadsheetRows) throw createRowLimitError();
    return { ...parseFileRecords(records), layout };
  } catch (error) {
    return { rows: [], errors: [convertToImportError(error)], layout };
  }
}
