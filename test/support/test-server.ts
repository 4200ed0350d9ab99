import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getRepositoryPath } from '@league/dev-server/paths';
import { createDatabaseIfMissing, dropDatabase } from '@league/dev-server/postgres-server';
import { createDirectoryMediaStore, createLogger, runDueJobs, startServer } from '@league/server';
import { FakeClock, FakeMailer, FakePushSender } from './fakes';

/** An empty database, or a copy of the database `templateName`. */
export async function createTestDatabase(templateName?) {
  const databaseName = `league_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = await createDatabaseIfMissing(databaseName, templateName);
  return { databaseName, databaseUrl, drop: () => dropDatabase(databaseName) };
}

/** The real server on a free loopback port, with a database and a media directory of its own. */
export async function startTestServer({ templateName, settings = {}, ...dependencies } = {}) {
  const { databaseUrl, drop } = await createTestDatabase(templateName);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'league-media-'));
  const fakes = { clock: new FakeClock(), mailer: new FakeMailer() };
  const pushSender = new FakePushSender();
  const server = await startServer({
    ...fakes,
    pushSenders: { ios: pushSender, android: pushSender },
    logger: createLogger('error'),
    mediaStore: createDirectoryMediaStore(mediaDirectory),
    ...dependencies,
    settings: {
      databaseUrl,
      jwtSecret: 'test-secret-0123456789-abcdefghijklmnop',
      publicUrl: 'http://league.test',
      host: '127.0.0.1',
      port: 0,
      trustedProxies: [],
      allowedOrigins: [],
      site: { contactEmail: 'contact@league.test' },
      webDirectory: getRepositoryPath('apps/web/dist'),
      ...settings,
    },
  });
  return {
    ...fakes,
    pushSender,
    baseUrl: server.url,
    context: server.context,
    database: server.context.database,
    mediaDirectory,
    readSignInCode: async (email) => fakes.mailer.getLatestCode(email),
    runDueJobs: () => runDueJobs(server.context),
    async close() {
      await server.close();
      await drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
