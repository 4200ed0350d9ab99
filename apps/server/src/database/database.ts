import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DB } from './generated-types';
import { parseTimestamp } from './parse-timestamp';

/** A connection pool or an open transaction. Query functions accept either. */
export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;

const CONNECTION_TIMEOUT_MS = 10_000;
// A new connection starts with empty catalog caches, which slows the request that opens it.
const IDLE_TIMEOUT_MS = 10 * 60_000;
// Every query reads a few index ranges. With PostgreSQL's defaults, a high row estimate gets a
// table scan, parallel workers or 100 ms of JIT compilation.
const PLANNER_SETTINGS = `
  set jit = off;
  set max_parallel_workers_per_gather = 0;
  set random_page_cost = 1.1;
`;
// The output format that parseTimestamp reads.
const TIMESTAMP_SETTINGS = `set timezone = 'UTC'; set datestyle = 'ISO';`;

function createTypeParsers(): pg.CustomTypesConfig {
  const { builtins } = pg.types;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(builtins.TIMESTAMPTZ, parseTimestamp);
  parsers.setTypeParser(builtins.DATE, String);
  parsers.setTypeParser(builtins.INT8, Number);
  return parsers;
}

/** Without these listeners, a lost connection would end the process. */
export function logConnectionErrors(pool: pg.Pool, logger: Logger): void {
  const logError = (error: Error): void => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
}

/** Rows hold instants as ISO 8601 strings, dates as YYYY-MM-DD and bigints as numbers. */
export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    types: createTypeParsers(),
    onConnect: (client) => client.query(PLANNER_SETTINGS + TIMESTAMP_SETTINGS),
  });
  logConnectionErrors(pool, logger);
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
}
