import { sql } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../database/database';

export interface Job<Payload> {
  name: string;
  /** Five-field cron expression, in UTC, for a job that recurs. */
  schedule?: string;
  /** For a job that can stall: it runs in a worker pool of this name, apart from other jobs. */
  poolName?: string;
  /** A job that throws runs again with backoff, so `run` must be idempotent. */
  run(context: Context, payload: Payload): Promise<void>;
}

interface EnqueueOptions {
  runAt?: Date;
  maxAttempts?: number;
}

/** Pass the transaction of the cause, so that the job exists only if that commits. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
  { runAt, maxAttempts }: EnqueueOptions = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      run_at => ${runAt ?? null}, max_attempts => ${maxAttempts ?? null}
    )
  `.execute(database);
}
