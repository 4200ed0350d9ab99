import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { groupBy } from '@league/domain';
import {
  Logger,
  run,
  runMigrations,
  runOnce,
  type Runner,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import pg from 'pg';
import type { Context } from '../context';
import { logConnectionErrors } from '../database/database';
import { MODULE_JOBS } from '../modules/jobs';
import type { Job } from './job';
import { startHeartbeat } from './worker-heartbeat';

const RESTART_DELAY_MS = 1000;
const DEFAULT_POOL_CONCURRENCY = 4;
const NAMED_POOL_CONCURRENCY = 2;

function getRunnerOptions(context: Context, jobs = MODULE_JOBS): RunnerOptions {
  const tasks = jobs.map((job): [string, Task] => [
    job.name,
    (payload) => job.run(context, payload),
  ]);
  return {
    connectionString: context.settings.databaseUrl,
    maxPoolSize: DEFAULT_POOL_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(tasks),
    // Without batching nothing awaits a job's completion, and its failure is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      if (level === 'error' || level === 'warning') {
        context.logger.error({ err: new Error(message) }, 'job queue error');
      }
    }),
  };
}

export function migrateJobQueue(context: Context): Promise<void> {
  return runMigrations(getRunnerOptions(context));
}

function startRunner(
  context: Context,
  jobs: Job<unknown>[],
  options: Pick<RunnerOptions, 'concurrency' | 'events' | 'pgPool'>,
): Promise<Runner> {
  const crontab = jobs
    .filter((job) => job.schedule)
    .map((job) => `${job.schedule} ${job.name}`)
    .join('\n');
  return run({
    ...getRunnerOptions(context, jobs),
    ...options,
    connectionString: undefined,
    crontab,
  });
}

/** A runner caches the error of its first query, and then fails every job fetch with it. */
function waitForCachedError(events: WorkerEvents): Promise<unknown> {
  let previousError: unknown;
  return new Promise((resolve) => {
    events.on('worker:getJob:error', ({ error }) => {
      if (error === previousError) resolve(error);
      previousError = error;
    });
  });
}

/** A runner stops for good when it loses the database at the wrong moment, so it is replaced. */
async function runUntilAborted(
  context: Context,
  jobs: Job<unknown>[],
  signal: AbortSignal,
): Promise<void> {
  const aborted = once(signal, 'abort').then(() => undefined);
  const concurrency = jobs[0]?.poolName ? NAMED_POOL_CONCURRENCY : DEFAULT_POOL_CONCURRENCY;
  // A runner that fails removes the error listeners of a pool of its own while it is still open.
  const pgPool = new pg.Pool({ connectionString: context.settings.databaseUrl, max: concurrency });
  logConnectionErrors(pgPool, context.logger);
  while (!signal.aborted) {
    const events = new EventEmitter() as WorkerEvents;
    const stopHeartbeat = startHeartbeat(context, events);
    const cachedError = waitForCachedError(events);
    try {
      const runner = await startRunner(context, jobs, { concurrency, events, pgPool });
      const error = await Promise.race([runner.promise, cachedError, aborted]);
      if (error) context.logger.warn({ err: error }, 'job runner cannot fetch jobs');
      if (error || signal.aborted) await runner.stop();
    } catch (error) {
      context.logger.warn({ err: error }, 'job runner failed');
    } finally {
      stopHeartbeat();
    }
    if (!signal.aborted) await delay(RESTART_DELAY_MS);
  }
  await pgPool.end();
}

/** Runs queued and recurring jobs. Each job runs in one of the processes that share the database. */
export function startWorker(context: Context): { stop(): Promise<void> } {
  const shutdown = new AbortController();
  const jobsByPool = groupBy(MODULE_JOBS, (job) => job.poolName);
  const runs = [...jobsByPool.values()].map((jobs) =>
    runUntilAborted(context, jobs, shutdown.signal),
  );
  return {
    async stop() {
      shutdown.abort();
      await Promise.all(runs);
    },
  };
}

/** Runs the queued jobs that are due, and resolves when none is left. */
export function runDueJobs(context: Context): Promise<void> {
  return runOnce(getRunnerOptions(context));
}
