import { createTestDatabase, startTestServer } from './test-server';

/** Vitest's global setup: migrates one database, which test apps and deployments copy. */
export default async function createTemplateDatabase(project) {
  const { databaseName, databaseUrl, drop } = await createTestDatabase();
  const server = await startTestServer({ settings: { databaseUrl } });
  // PostgreSQL copies only a database that has no open connection.
  await server.close();
  project.provide('templateName', databaseName);
  return drop;
}
