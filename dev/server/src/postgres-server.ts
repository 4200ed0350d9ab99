import { existsSync } from 'node:fs';
import { createUnreachableDatabaseError, StartupError } from '@league/server';
import pg from 'pg';
import { getRepositoryPath } from './paths';

const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@127.0.0.1:5432';
const ENVIRONMENT_FILE = getRepositoryPath('.env');

/** Adds the repository's optional `.env` to process.env. Variables that are already set win. */
export function loadEnvironmentFile(): void {
  if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);
}

/** Takes only the address and credentials from DATABASE_URL, never its database. */
export function getDatabaseUrl(databaseName: string): string {
  loadEnvironmentFile();
  const serverUrl = process.env.DATABASE_URL || DEFAULT_SERVER_URL;
  if (!URL.canParse(serverUrl)) throw new StartupError('DATABASE_URL must be a postgres:// URL');
  const url = new URL(serverUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(text: string, values?: string[]): Promise<pg.QueryResult> {
  const databaseUrl = getDatabaseUrl('postgres');
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: unknown) => {
    throw createUnreachableDatabaseError(databaseUrl, error);
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Returns the URL of the database. */
export async function createDatabaseIfMissing(
  databaseName: string,
  templateName = 'template0',
): Promise<string> {
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    const [database, template] = [databaseName, templateName].map(pg.escapeIdentifier);
    await runMaintenanceQuery(`create database ${database} template ${template} encoding 'UTF8'`);
  }
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  const statement = `drop database if exists ${pg.escapeIdentifier(databaseName)}`;
  // The plain statement waits for connections that are closing; `force` would make them fail.
  await runMaintenanceQuery(statement).catch(() =>
    runMaintenanceQuery(`${statement} with (force)`),
  );
}

export async function getDatabaseComment(databaseName: string): Promise<string | undefined> {
  const query =
    "select shobj_description(oid, 'pg_database') as comment from pg_database where datname = $1";
  return (await runMaintenanceQuery(query, [databaseName])).rows[0]?.comment;
}

export async function setDatabaseComment(databaseName: string, comment: string): Promise<void> {
  await runMaintenanceQuery(
    `comment on database ${pg.escapeIdentifier(databaseName)} is ${pg.escapeLiteral(comment)}`,
  );
}
