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

/** Runs queued and recurring jobs. Each job runs in one of the processes that share the database. */
export function startWorker(context: Context): Promise<Runner> {
  const crontab = MODULE_JOBS.filter((job) => job.schedule)
    .map((job) => `${job.schedule} ${job.name}`)
    .join('\n');
  return run({ ...getRunnerOptions(context), concurrency: CONCURRENT_JOB_COUNT, crontab });
}

/** Runs the queued jobs that are due, and resolves when none is left. */
export function runDueJobs(context: Context): Promise<void> {
  return runOnce(getRunnerOptions(context));
}
