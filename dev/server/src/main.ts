import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { exitOnStartupError, parseEnvironment, StartupError } from '@league/server';
import * as z from 'zod';
import { buildWebApp, startPreviewBundler } from './bundlers';
import { startDevelopmentApi } from './development-api';
import { getRepositoryPath } from './paths';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseComment,
  loadEnvironmentFile,
  setDatabaseComment,
} from './postgres-server';
import { seedDemoData } from './seed/seed-demo-data';
import { createStartPageServer } from './start-page-server';

const DATABASE_NAME = 'league_development';
const MEDIA_DIRECTORY = getRepositoryPath('.data/media');
const LOOPBACK = '127.0.0.1';

const portSchema = z.coerce.number({ error: 'must be a number' }).int().min(1).max(65_535);
const environmentSchema = z.object({
  HOST: z.string().default(LOOPBACK),
  PORT: portSchema.default(3000),
  START_PAGE_PORT: portSchema.default(3001),
  PREVIEW_PORT: portSchema.default(3002),
});

async function requireFreePort(settingName: string, port: number): Promise<void> {
  const probe = createServer().listen(port, LOOPBACK);
  await once(probe, 'listening').catch(() => {
    throw new StartupError(
      `Port ${port} is in use. Free it, or set ${settingName} to another port.`,
    );
  });
  await once(probe.close(), 'close');
}

/** Starts from an empty database on `--reset`, and after a seed that was interrupted. */
async function prepareDatabase(): Promise<string> {
  if (process.argv.includes('--reset') || (await getDatabaseComment(DATABASE_NAME)) === 'seeding') {
    await dropDatabase(DATABASE_NAME);
    await rm(MEDIA_DIRECTORY, { recursive: true, force: true });
  }
  return createDatabaseIfMissing(DATABASE_NAME);
}

async function runDevelopmentServers(): Promise<void> {
  loadEnvironmentFile();
  const { HOST: host, ...ports } = parseEnvironment(environmentSchema, process.env);
  for (const [settingName, port] of Object.entries(ports)) await requireFreePort(settingName, port);
  const databaseUrl = await prepareDatabase();

  const preview = startPreviewBundler(ports.PREVIEW_PORT);
  process.once('exit', () => preview.bundler.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(0));

  const api = await startDevelopmentApi({
    databaseUrl,
    mediaDirectory: MEDIA_DIRECTORY,
    host,
    port: ports.PORT,
  });
  await buildWebApp({ isWatching: true });
  if ((await getDatabaseComment(DATABASE_NAME)) !== 'seeded') {
    console.log('Creating the demo leagues…');
    await setDatabaseComment(DATABASE_NAME, 'seeding');
    await seedDemoData(api);
    await setDatabaseComment(DATABASE_NAME, 'seeded');
  }
  const startPage = await createStartPageServer(api, preview.url);
  await preview.ready;
  const startPageUrl = await startPage.listen({ host: LOOPBACK, port: ports.START_PAGE_PORT });

  console.log(`
  Start here      ${startPageUrl}

  Web console     ${api.url}/console
  API             ${api.url}/api
  Phone preview   ${preview.url}/?server=${api.url}
`);
}

await runDevelopmentServers().catch(exitOnStartupError);
