import { sql } from 'kysely';

/** The tables of every schema, the job queue's included, with one of `texts` in some row. */
export async function listTablesContaining(app, ...texts) {
  const { rows: tables } = await sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(app.database);
  const patterns = texts.map((text) => `%${text}%`);
  const searches = tables.map(
    ({ schemaname, tablename }) => sql`
      select ${tablename}::text as name from ${sql.id(schemaname, tablename)} as stored_row
      where stored_row::text ilike any(${patterns})
    `,
  );
  const { rows } = await sql.join(searches, sql` union `).execute(app.database);
  return rows.map(({ name }) => name);
}
