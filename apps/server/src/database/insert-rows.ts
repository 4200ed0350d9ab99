import { sql, type Insertable } from 'kysely';
import type { Database } from './database';
import type { DB } from './generated-types';
import { buildRowSet } from './row-set';

/** Inserts any number of rows in one statement. Every row must have the same keys. */
export async function insertRows<Table extends keyof DB>(
  database: Database,
  table: Table,
  rows: readonly Insertable<DB[Table]>[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const keys = Object.keys(firstRow);
  const columns = sql.join(keys.map((key) => sql.ref(key)));
  await sql`
    insert into ${sql.table(table)} (${columns})
    select ${columns} from ${buildRowSet(table, rows, keys)}
  `.execute(database);
}
