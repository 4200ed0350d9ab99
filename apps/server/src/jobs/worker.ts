import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import {
  Logger,
  run,
  runMigrations,
  runOnce,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import type { Context } from '../context';
import { MODULE_JOBS } from '../modules/jobs';

const RESTART_DELAY_MS = 1000;
const CONCURRENT_JOB_COUNT = 4;

function getRunnerOptions(context: Context): RunnerOptions {
  const tasks = MODULE_JOBS.map((job): [string, Task] => [
    job.name,
    (payload) => job.run(context, payload),
  ]);
  return {
    connectionString: context.settings.databaseUrl,
    maxPoolSize: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    taskList: Object.fromEntries(tasks),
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

function startRunner(context: Context): Promise<Runner> {
  const crontab = MODULE_JOBS.filter((job) => job.schedule)
    .map((job) => `${job.schedule} ${job.name}`)
    .join('\n');
  return run({ ...getRunnerOptions(context), concurrency: CONCURRENT_JOB_COUNT, crontab });
}

/** A runner stops for good when it loses the database at the wrong moment, so it is replaced. */
async function runUntilAborted(context: Context, signal: AbortSignal): Promise<void> {
  const aborted = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await startRunner(context);
      await Promise.race([runner.promise, aborted]);
      if (signal.aborted) return await runner.stop();
    } catch (error) {
      context.logger.warn({ err: error }, 'job runner failed');
    }
    await delay(RESTART_DELAY_MS);
  }
}

/** Runs queued and recurring jobs. Each job runs in one of the processes that share the database. */
export function startWorker(context: Context): { stop(): Promise<void> } {
  const shutdown = new AbortController();
  const running = runUntilAborted(context, shutdown.signal);
  return {
    stop() {
      shutdown.abort();
      return running;
    },
  };
}

/** Runs the queued jobs that are due, and resolves when none is left. */
export function runDueJobs(context: Context): Promise<void> {
  return runOnce(getRunnerOptions(context));
}
