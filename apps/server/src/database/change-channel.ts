import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from './database';

const CHANNELS = ['match_changed', 'league_changed'] as const;
export type ChangeChannel = (typeof CHANNELS)[number];

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 10_000;
const QUERY_TIMEOUT_MS = 5000;

/** PostgreSQL delivers each id to every server process when the transaction commits. */
export async function notifyChange(
  database: Database,
  channel: ChangeChannel,
  ...ids: string[]
): Promise<void> {
  await sql`select pg_notify(${channel}, id) from unnest(${ids}::text[]) as id`.execute(database);
}

interface ListenOptions {
  databaseUrl: string;
  logger: Logger;
  signal: AbortSignal;
  /** Called on every connection, because PostgreSQL replays nothing that was missed. */
  onListening(): void;
  onChange(channel: ChangeChannel, id: string): void;
}

async function listenUntilFailure(options: ListenOptions): Promise<never> {
  const client = new pg.Client({
    connectionString: options.databaseUrl,
    application_name: 'league_change_listener',
    connectionTimeoutMillis: QUERY_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  const connection = new AbortController();
  const signal = AbortSignal.any([options.signal, connection.signal]);
  client.on('error', (error) => connection.abort(error));
  client.on('notification', ({ channel, payload = '' }) =>
    options.onChange(channel as ChangeChannel, payload),
  );
  try {
    await client.connect();
    await client.query(CHANNELS.map((channel) => `listen ${channel}`).join(';'));
    options.onListening();
    for (;;) {
      // A half-open connection raises no error until something is sent on it.
      await delay(PROBE_INTERVAL_MS, undefined, { signal });
      await client.query('select 1');
    }
  } finally {
    await client.end();
  }
}

/** Listens on a connection of its own, and reconnects until `signal` aborts. */
export async function listenForChanges(options: ListenOptions): Promise<void> {
  while (!options.signal.aborted) {
    try {
      await listenUntilFailure(options);
    } catch (error) {
      if (options.signal.aborted) return;
      options.logger.warn({ err: error }, 'LISTEN connection lost; reconnecting');
      await delay(RECONNECT_DELAY_MS);
    }
  }
}
