import type { WorkerEvents } from 'graphile-worker';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../database/database';

const HEARTBEAT_INTERVAL_MS = 5000;
// By the database's clock, which also stamps the job locks and which all processes share.
const HEARTBEAT_DEADLINE = sql<string>`now() - interval '30 seconds'`;

async function recordHeartbeat(database: Database, poolId: string): Promise<void> {
  await sql`
    insert into worker_heartbeats (pool_id, recorded_at) values (${poolId}, now())
    on conflict (pool_id) do update set recorded_at = excluded.recorded_at
  `.execute(database);
}

async function unlockAbandonedJobs(database: Database): Promise<void> {
  await database
    .deleteFrom('workerHeartbeats')
    .where('recordedAt', '<', HEARTBEAT_DEADLINE)
    .execute();
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < ${HEARTBEAT_DEADLINE}
        and locked_by not in (select pool_id from worker_heartbeats)
    ))
  `.execute(database);
}

async function runHeartbeat({ database, logger }: Context, poolId: string): Promise<void> {
  try {
    await recordHeartbeat(database, poolId);
    await unlockAbandonedJobs(database);
  } catch (error) {
    logger.warn({ err: error }, 'worker heartbeat failed');
  }
}

/**
 * Marks the worker pool that emits `events` as running, and releases the jobs of killed pools,
 * which graphile-worker alone leaves locked for 4 hours. Returns the function that stops it.
 */
export function startHeartbeat(context: Context, events: WorkerEvents): () => void {
  let timer: NodeJS.Timeout | undefined;
  events.once('pool:create', ({ workerPool }) => {
    timer = setInterval(runHeartbeat, HEARTBEAT_INTERVAL_MS, context, workerPool.id);
  });
  return () => clearInterval(timer);
}
