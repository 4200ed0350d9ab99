import { groupBy } from '@league/domain';
import { getHeaderKey, getHeaderKeys, type ColumnDefinition } from './column-definition';

export interface Column {
  index: number;
  /** Empty when the table has no header row. */
  header: string;
  /** A sample of the cells that hold a value. */
  values: string[];
}

export type ColumnIndexes<Field extends string> = Partial<Record<Field, number>>;

/** Overrides recognition: a column's index from 0, its header, or null to leave a field unread. */
export type ColumnMapping<Field extends string> = Partial<Record<Field, number | string | null>>;

type CellPredicate = (cell: string) => boolean;

/** True when at least half of the column's values satisfy `isValue`. */
export function hasValues({ values }: Column, isValue: CellPredicate): boolean {
  return values.length > 0 && values.filter(isValue).length >= values.length / 2;
}

/** Unless `field` has a column, gives it the first free candidate whose values fit. */
export function assignColumn<Field extends string>(
  indexes: ColumnIndexes<Field>,
  field: Field,
  candidates: Column[],
  isValue?: CellPredicate,
): void {
  if (indexes[field] !== undefined) return;
  const usedIndexes = Object.values(indexes);
  const column = candidates.find(
    (candidate) =>
      !usedIndexes.includes(candidate.index) && (!isValue || hasValues(candidate, isValue)),
  );
  if (column) indexes[field] = column.index;
}

/**
 * Columns whose header and values both fit are assigned first. A known header above other values
 * is assigned next, so that its rows are reported as errors and not silently dropped.
 */
export function recognizeColumns<Field extends string>(
  columns: Column[],
  definitions: readonly ColumnDefinition<Field>[],
): ColumnIndexes<Field> {
  const keyedColumns = columns.flatMap((column) =>
    getHeaderKeys(column.header).map((key) => ({ ...column, key })),
  );
  const columnsByKey = groupBy(keyedColumns, (column) => column.key);
  const findColumns = (headers: string[]): Column[] =>
    headers.flatMap((header) => columnsByKey.get(header) ?? []);

  const indexes: ColumnIndexes<Field> = {};
  for (const { field, headers, ambiguousHeaders = [], isValue } of definitions) {
    assignColumn(indexes, field, findColumns([...headers, ...ambiguousHeaders]), isValue);
  }
  for (const { field, headers } of definitions) assignColumn(indexes, field, findColumns(headers));
  return indexes;
}

function findMappedColumn(columns: Column[], target: number | string | null): Column | undefined {
  return typeof target === 'string'
    ? columns.find((column) => getHeaderKey(column.header) === getHeaderKey(target))
    : columns.find((column) => column.index === target);
}

/** A column that `mapping` gives to one field is taken from the field that it was recognized as. */
export function applyColumnMapping<Field extends string>(
  recognizedIndexes: ColumnIndexes<Field>,
  mapping: ColumnMapping<Field>,
  { fields, columns }: { fields: readonly Field[]; columns: Column[] },
): ColumnIndexes<Field> {
  const indexes: ColumnIndexes<Field> = {};
  for (const field of fields) {
    const column = findMappedColumn(columns, mapping[field] ?? null);
    if (column) indexes[field] = column.index;
  }
  for (const field of fields.filter((candidate) => mapping[candidate] === undefined)) {
    const recognized = columns.filter((column) => column.index === recognizedIndexes[field]);
    assignColumn(indexes, field, recognized);
  }
  return indexes;
}
