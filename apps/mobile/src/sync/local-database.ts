import type { KeyValueStorage, SqlDatabase } from '../device/device';

/** SQLite's user_version counts the statements that have run. Append only. */
const MIGRATION_STATEMENTS = [
  'create table key_values (key text primary key, value text not null)',
  `create table stored_matches (
    user_id text not null,
    match_id text not null,
    kickoff_at text not null,
    content text not null,
    is_in_agenda integer not null,
    draft text not null,
    primary key (user_id, match_id)
  )`,
  `create table outbox_items (
    user_id text not null,
    match_id text not null,
    sequence integer not null,
    kind text not null,
    payload text not null,
    payload_version integer not null,
    status text not null,
    result_version integer,
    error_code text,
    primary key (user_id, match_id, sequence)
  )`,
];

export function migrateLocalDatabase(database: SqlDatabase): Promise<void> {
  return database.runTransaction(async (execute) => {
    const [row] = await execute<{ user_version: number }>('pragma user_version');
    const pendingStatements = MIGRATION_STATEMENTS.slice(row?.user_version);
    if (pendingStatements.length === 0) return;
    for (const statement of pendingStatements) await execute(statement);
    await execute(`pragma user_version = ${MIGRATION_STATEMENTS.length}`);
  });
}

export function createKeyValueStorage(database: SqlDatabase): KeyValueStorage {
  return {
    getItem: (key) =>
      database.runTransaction(async (execute) => {
        const [row] = await execute<{ value: string }>(
          'select value from key_values where key = ?',
          [key],
        );
        return row?.value ?? null;
      }),
    setItem: (key, value) =>
      database.runTransaction(async (execute) => {
        await execute('insert or replace into key_values (key, value) values (?, ?)', [key, value]);
      }),
    removeItem: (key) =>
      database.runTransaction(async (execute) => {
        await execute('delete from key_values where key = ?', [key]);
      }),
  };
}
