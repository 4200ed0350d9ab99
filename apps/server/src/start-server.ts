import { createI18n, namespaces } from '@league/locales';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { createApp } from './app';
import type { Context, Dependencies } from './context';
import { createDatabase, createPool } from './database/database';
import { migrateDatabase } from './database/migrate';
import { migrateJobQueue } from './jobs/worker';
import { StartupError } from './startup-error';

export interface RunningServer {
  url: string;
  context: Context;
  /** Finishes the requests in progress, then closes every connection. */
  close(): Promise<void>;
}

export function createUnreachableDatabaseError(databaseUrl: string, cause: unknown): StartupError {
  const address = databaseUrl.replace(/\/\/.*@/, '//').replace(/\?.*/, '');
  const { message, code } = cause as NodeJS.ErrnoException;
  return new StartupError(`Cannot use PostgreSQL at ${address} (DATABASE_URL): ${message || code}`);
}

async function checkConnection(pool: pg.Pool, databaseUrl: string): Promise<void> {
  try {
    await pool.query('select 1');
  } catch (error) {
    throw createUnreachableDatabaseError(databaseUrl, error);
  }
}

/** One lock covers both schemas: Kysely inspects every table, and fails on one being altered. */
async function runMigrationsExclusively(pool: pg.Pool, context: Context): Promise<void> {
  const lockHolder = await pool.connect();
  try {
    await lockHolder.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrateDatabase(context.database);
    await migrateJobQueue(context);
  } finally {
    // Closing the connection releases the lock.
    lockHolder.release(true);
  }
}

async function listen(app: FastifyInstance, host: string, port: number): Promise<string> {
  await app.ready();
  try {
    return await app.listen({ host, port });
  } catch (error) {
    await app.close();
    throw new StartupError(`Cannot listen on ${host}:${port} (HOST, PORT): ${String(error)}`);
  }
}

/** Connects, migrates and listens. Jobs run in `startWorker`. */
export async function startServer(dependencies: Dependencies): Promise<RunningServer> {
  const { settings, logger } = dependencies;
  const pool = createPool(settings.databaseUrl, logger);
  await checkConnection(pool, settings.databaseUrl);
  const context: Context = {
    ...dependencies,
    database: createDatabase(pool),
    translators: { en: createI18n('en', namespaces), es: createI18n('es', namespaces) },
  };
  await runMigrationsExclusively(pool, context);

  const app = await createApp(context);
  const url = await listen(app, settings.host, settings.port);
  return {
    url,
    context,
    async close() {
      // Otherwise the connection of a request in progress stays open long after its response.
      app.server.keepAliveTimeout = 1;
      await app.close();
      await pool.end();
    },
  };
}
