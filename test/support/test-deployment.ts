import pg from 'pg';
import { expect, inject, onTestFinished } from 'vitest';
import { createDeployment } from './production-server';

/** A deployment that is closed when the current test ends. */
export async function createTestDeployment({ isMigrated = true } = {}) {
  const deployment = await createDeployment(isMigrated ? inject('templateName') : undefined);
  onTestFinished(() => deployment.close());
  return deployment;
}

export async function queryDatabase({ environment }, statement, values) {
  const client = new pg.Client(environment.DATABASE_URL);
  await client.connect();
  const { rows } = await client.query(statement, values).finally(() => client.end());
  return rows;
}

export async function waitUntilJobsFinish(deployment) {
  const statement = 'select from graphile_worker.jobs where run_at <= now()';
  await expect.poll(() => queryDatabase(deployment, statement)).toEqual([]);
}
