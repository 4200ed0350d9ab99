import { getHeaderKey } from './columns/column-definition';
import type { Table, TableFormat } from './columns/find-table';
import type { RowLocation } from './import-error';
import { countFilledCells, type SheetRow } from './read/sheet';

/** One row of a table, by field. A field without a column is an empty string. */
export interface TableRecord<Field extends string> {
  location: RowLocation;
  cells: Record<Field, string>;
  /** The titles, headings and notes between the previous record and this one. */
  headings: string[];
}

/** Tells a record from a heading or a note. */
export type RecordPredicate<Field extends string> = (
  cells: Record<Field, string>,
  context: { filledCellCount: number; table: Table<Field> },
) => boolean;

const TOTAL_LABEL = /^((sub|grand )?total(s|es)?|suma?)( general)?:?$/i;

function isTotalRow(row: SheetRow): boolean {
  return TOTAL_LABEL.test(row.cells.find((cell) => cell !== '') ?? '');
}

function isHeaderRow(row: SheetRow | undefined, { headerRow, indexes }: Table<string>): boolean {
  if (!row || !headerRow) return false;
  return Object.values(indexes).every(
    (index) =>
      index === undefined ||
      getHeaderKey(row.cells[index] ?? '') === getHeaderKey(headerRow.cells[index] ?? ''),
  );
}

/**
 * A merged cell holds its value in its first row only. A column is taken for merged when it starts
 * with a value, has several, and every one of them is followed by a gap.
 */
function fillMergedCells<Field extends string>(records: TableRecord<Field>[], field: Field): void {
  const values = records.map((record) => record.cells[field]);
  const isMerged =
    values[0] !== '' &&
    values.filter((value) => value !== '').length > 1 &&
    values.every((value, index) => value === '' || values[index + 1] === '');
  if (!isMerged) return;

  let mergedValue = '';
  for (const { cells } of records) {
    mergedValue = cells[field] || mergedValue;
    cells[field] = mergedValue;
  }
}

function getCellsByField<Field extends string>(
  row: SheetRow,
  { indexes }: Table<Field>,
  fields: readonly Field[],
): Record<Field, string> {
  const entries = fields.map((field) => {
    const index = indexes[field];
    return [field, index === undefined ? '' : (row.cells[index] ?? '')];
  });
  return Object.fromEntries(entries);
}

export function listRecords<Field extends string>(
  table: Table<Field>,
  format: TableFormat<Field>,
  isRecord: RecordPredicate<Field>,
): TableRecord<Field>[] {
  const { sheet, headerRow } = table;
  const records: TableRecord<Field>[] = [];
  let headings: string[] = [];

  for (const [index, row] of sheet.rows.entries()) {
    if (isHeaderRow(row, table) || isTotalRow(row)) continue;
    const cells = getCellsByField(row, table, format.fields);
    const filledCellCount = countFilledCells(row);
    const isTitle =
      row.rowNumber < (headerRow?.rowNumber ?? 0) ||
      (filledCellCount === 1 && isHeaderRow(sheet.rows[index + 1], table));

    if (isTitle || !isRecord(cells, { filledCellCount, table })) {
      headings.push(row.cells.filter((cell) => cell !== '').join(' '));
    } else {
      const location = { sheetName: sheet.name, rowNumber: row.rowNumber };
      records.push({ location, cells, headings });
      headings = [];
    }
  }
  for (const field of format.mergeableFields) fillMergedCells(records, field);
  return records;
}
