import type { ExecuteSql, SqlDatabase, SqlValue } from '@league/mobile/src/device/device';
import type { Database } from 'sql.js';

/** SQLite without a native build. `saveSnapshot` receives the file after each committed write. */
export function createSqlJsDatabase(
  connection: Database,
  saveSnapshot?: (bytes: Uint8Array) => Promise<void>,
): SqlDatabase {
  let lastTransaction: Promise<unknown> = Promise.resolve();
  let hasWritten = false;

  async function execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    hasWritten ||= !/^\s*select/i.test(sql);
    const [{ columns, values } = { columns: [], values: [] }] = connection.exec(sql, parameters);
    return values.map(
      (row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])) as Row,
    );
  }

  async function runNow<Result>(work: (execute: ExecuteSql) => Promise<Result>): Promise<Result> {
    hasWritten = false;
    connection.run('begin');
    const result = await work(execute).catch((error: unknown) => {
      connection.run('rollback');
      throw error;
    });
    connection.run('commit');
    // export() reopens the connection, so it must run outside a transaction.
    if (hasWritten && saveSnapshot) await saveSnapshot(connection.export());
    return result;
  }

  return {
    runTransaction(work) {
      const result = lastTransaction.then(() => runNow(work));
      lastTransaction = result.catch(() => undefined);
      return result;
    },
  };
}
