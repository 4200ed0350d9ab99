import { sql, type Updateable } from 'kysely';
import type { Database } from './database';
import type { DB } from './generated-types';
import { buildRowSet } from './row-set';

/** Updates any number of rows by `id` in one statement. Every row must have the same keys. */
export async function updateRows<Table extends keyof DB>(
  database: Database,
  table: Table,
  rows: readonly (Updateable<DB[Table]> & { id: string })[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const keys = Object.keys(firstRow);
  const assignments = keys
    .filter((key) => key !== 'id')
    .map((key) => sql`${sql.id(key)} = next.${sql.id(key)}`);
  await sql`
    update ${sql.table(table)} as stored set ${sql.join(assignments)}
    from ${buildRowSet(table, rows, keys)} as next where stored.id = next.id
  `.execute(database);
}
