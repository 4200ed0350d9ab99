import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getRepositoryPath } from '@league/dev-server/paths';
import { startSmtpInbox } from './smtp-inbox';
import { createTestDatabase } from './test-server';

/** Runs the output of `npm run build` with exactly these environment variables. */
export function spawnProductionServer(environment, nodeArguments = []) {
  const mainFile = getRepositoryPath('apps/server/dist/main.js');
  const child = fork(mainFile, { env: environment, execArgv: nodeArguments, silent: true });
  const server = { child, output: '', exited: once(child, 'close').then(([exitCode]) => exitCode) };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (server.output += chunk));
  return server;
}

function waitForAddress(server) {
  return new Promise((resolve, reject) => {
    server.exited.then(() =>
      reject(new Error(`the server exited before listening: ${server.output}`)),
    );
    server.child.stdout.on('data', () => {
      const address = server.output.match(/listening at (http:[^"]+)/)?.[1];
      if (address) resolve(address);
    });
  });
}

/** A database, an SMTP server and a media directory for any number of production processes. */
export async function createDeployment(templateName?) {
  const [database, inbox, mediaDirectory] = await Promise.all([
    createTestDatabase(templateName),
    startSmtpInbox(),
    mkdtemp(path.join(tmpdir(), 'league-media-')),
  ]);
  const environment = {
    DATABASE_URL: database.databaseUrl,
    JWT_SECRET: '6b1f0c9d4e7a2385f6d0b9c1a4e7f2038d5c6b9a',
    PUBLIC_URL: 'http://league.test',
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Matchday <league@example.com>',
    MEDIA_DIRECTORY: mediaDirectory,
    PORT: '0',
  };
  const servers = [];
  return {
    environment,
    inbox,
    /** The result is also the first parameter of the fixture functions. */
    async startServer(overrides = {}, nodeArguments = []) {
      const server = spawnProductionServer({ ...environment, ...overrides }, nodeArguments);
      servers.push(server);
      return Object.assign(server, {
        baseUrl: await waitForAddress(server),
        readSignInCode: inbox.readSignInCode,
      });
    },
    async close() {
      for (const { child } of servers) child.kill('SIGKILL');
      await Promise.all(servers.map(({ exited }) => exited));
      await Promise.all([
        inbox.close(),
        database.drop(),
        rm(mediaDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}
