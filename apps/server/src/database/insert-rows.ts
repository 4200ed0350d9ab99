import { sql, type Insertable } from 'kysely';
import type { Database } from './database';
import type { DB } from './generated-types';

function toColumnName(key: string): string {
  return key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/**
 * Inserts any number of rows as one JSON parameter: a statement holds at most 65,535 parameters,
 * and planning time grows with their count. Every row must have the same keys.
 */
export async function insertRows<Table extends keyof DB>(
  database: Database,
  table: Table,
  rows: readonly Insertable<DB[Table]>[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const keys = Object.keys(firstRow) as (keyof typeof firstRow & string)[];
  const columnNames = keys.map((key) => [key, toColumnName(key)] as const);
  const records = rows.map((row) =>
    Object.fromEntries(columnNames.map(([key, name]) => [name, row[key]])),
  );
  const columns = sql.join(keys.map((key) => sql.ref(key)));
  await sql`
    insert into ${sql.table(table)} (${columns})
    select ${columns} from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})
  `.execute(database);
}
