import { sql, type RawBuilder } from 'kysely';
import type { DB } from './generated-types';

function toColumnName(key: string): string {
  return key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/**
 * Passes any number of rows of `table` as one JSON parameter: a statement holds at most 65,535
 * parameters, and planning time grows with their count. Only `keys` are passed.
 */
export function buildRowSet<Row extends object>(
  table: keyof DB,
  rows: readonly Row[],
  keys: string[],
): RawBuilder<unknown> {
  const columnNames = keys.map((key) => [key as keyof Row, toColumnName(key)] as const);
  const records = rows.map((row) =>
    Object.fromEntries(columnNames.map(([key, name]) => [name, row[key]])),
  );
  return sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`;
}
