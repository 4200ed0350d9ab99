import { countFilledCells, type Sheet, type SheetRow } from '../read/sheet';
import { hasLetters, isAbsent } from '../values/text';
import {
  countKnownHeaders,
  HEADER_SEARCH_ROW_COUNT,
  type ColumnDefinition,
} from './column-definition';
import {
  applyColumnMapping,
  recognizeColumns,
  type Column,
  type ColumnIndexes,
  type ColumnMapping,
} from './column-mapping';

/** What one kind of file holds, and how its columns are told apart. */
export interface TableFormat<Field extends string> {
  fields: readonly Field[];
  definitions: readonly ColumnDefinition<Field>[];
  /** Fields that people write once, in a cell merged over several rows. */
  mergeableFields: readonly Field[];
  /** Assigns the columns of a table without a header row by their values. */
  inferColumns(columns: Column[]): ColumnIndexes<Field>;
  /** Applies the rules that involve several columns. */
  refineColumns(indexes: ColumnIndexes<Field>, columns: Column[]): ColumnIndexes<Field>;
  listMissingFields(indexes: ColumnIndexes<Field>): Field[];
}

export interface Table<Field extends string> {
  sheet: Sheet;
  headerRow: SheetRow | null;
  columns: Column[];
  indexes: ColumnIndexes<Field>;
}

const SAMPLE_VALUE_COUNT = 100;

/** The earliest row with the highest score. */
function findBestRow(rows: SheetRow[], getScore: (row: SheetRow) => number): SheetRow | null {
  const scores = rows.map(getScore);
  return rows[scores.indexOf(Math.max(...scores))] ?? null;
}

function hasNumericCell(row: SheetRow): boolean {
  return row.cells.some((cell) => /\d/.test(cell) && !hasLetters(cell));
}

/** The row with the most known headers, or else the first full row unless it holds numbers. */
function findHeaderRow(
  sheet: Sheet,
  definitions: readonly ColumnDefinition<string>[],
  hasHeaderRow: boolean | undefined,
): SheetRow | null {
  if (hasHeaderRow === false) return null;
  const rows = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const knownRow = findBestRow(rows, (row) => countKnownHeaders(row.cells, definitions));
  if (knownRow && countKnownHeaders(knownRow.cells, definitions) >= 2) return knownRow;

  const maxCellCount = Math.max(...rows.map(countFilledCells));
  const fullRow = rows.find((row) => countFilledCells(row) > maxCellCount / 2);
  return fullRow && (hasHeaderRow || !hasNumericCell(fullRow)) ? fullRow : null;
}

function listColumns(sheet: Sheet, headerRow: SheetRow | null): Column[] {
  const bodyRows = sheet.rows.filter((row) => row.rowNumber > (headerRow?.rowNumber ?? 0));
  const multiCellRows = bodyRows.filter((row) => countFilledCells(row) > 1);
  const sampleRows = multiCellRows.length > 0 ? multiCellRows : bodyRows;
  const columnCount = sheet.rows.reduce((count, row) => Math.max(count, row.cells.length), 0);

  return Array.from({ length: columnCount }, (_, index) => {
    const header = headerRow?.cells[index] ?? '';
    const values = sampleRows
      .map((row) => row.cells[index] ?? '')
      .filter((cell) => cell !== '' && cell !== header)
      .slice(0, SAMPLE_VALUE_COUNT)
      .filter((cell) => !isAbsent(cell));
    return { index, header, values };
  });
}

export function findTable<Field extends string>(
  sheet: Sheet,
  format: TableFormat<Field>,
  hasHeaderRow: boolean | undefined,
): Table<Field> {
  const headerRow = findHeaderRow(sheet, format.definitions, hasHeaderRow);
  const columns = listColumns(sheet, headerRow);
  const indexes = headerRow
    ? recognizeColumns(columns, format.definitions)
    : format.inferColumns(columns);
  return { sheet, headerRow, columns, indexes: format.refineColumns(indexes, columns) };
}

export function remapTable<Field extends string>(
  table: Table<Field>,
  { fields }: TableFormat<Field>,
  mapping: ColumnMapping<Field>,
): Table<Field> {
  const { indexes, columns } = table;
  return { ...table, indexes: applyColumnMapping(indexes, mapping, { fields, columns }) };
}
