import { mkdir, rm, writeFile } from 'node:fs/promises';
import {
  createApiClient,
  getHealthEndpoint,
  subscribeToMatch,
  updatePlayerEndpoint,
  uploadPlayerPhotoEndpoint,
} from '@league/api';
import pg from 'pg';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { findFreePort } from '../support/free-port';
import { addLeagueRole, createLeagueFixture } from '../support/league-fixtures';
import { connectViewer } from '../support/live-viewer';
import {
  buildPlayerEvent,
  createMatchFixture,
  getMatch,
  sendEvents,
  startMatch,
} from '../support/match-fixtures';
import { createImageFile } from '../support/image-fixtures';
import { createDeployment } from '../support/production-server';
import { startTcpProxy } from '../support/tcp-proxy';
import {
  createTestDeployment,
  queryDatabase,
  waitUntilJobsFinish,
} from '../support/test-deployment';
import {
  createAnonymousClient,
  createEmail,
  createUserFixture,
  requestSignInCode,
} from '../support/user-fixtures';

const ADD_JOB_STATEMENT = "select graphile_worker.add_job('delete_expired_credentials')";

const deployment = await createDeployment();
const healthyServer = await deployment.startServer();
afterAll(() => deployment.close());

const buildGoals = (match, length) =>
  Array.from({ length }, () => buildPlayerEvent('goal', match.home, 9));

async function killServer(server) {
  server.child.kill('SIGKILL');
  await server.exited;
}

/** A server for one test. Left running, its connections would add up past PostgreSQL's limit. */
async function startOwnServer(settings) {
  const server = await deployment.startServer(settings);
  onTestFinished(() => killServer(server));
  return server;
}

async function startProxy(url) {
  const proxy = await startTcpProxy(url, 5432);
  onTestFinished(() => proxy.close());
  return proxy;
}

/** Sends 20 batches of 5 goals at once, resending as an outbox does. The fault follows the third reply. */
async function sendGoalsDuringFault(match, causeFault) {
  let replyCount = 0;
  await Promise.all(
    Array.from({ length: 20 }, async () => {
      const goals = buildGoals(match, 5);
      await vi.waitFor(() => sendEvents(match, goals), { timeout: 40_000, interval: 100 });
      if (++replyCount === 3) await causeFault();
    }),
  );
}

describe('a server killed during batches', () => {
  async function createMatchOnRestartableServer() {
    const settings = { PORT: String(await findFreePort()) };
    const server = await startOwnServer(settings);
    const match = await createMatchFixture(server);
    await startMatch(match);
    async function restartServer() {
      await killServer(server);
      await startOwnServer(settings);
    }
    return { server, match, restartServer };
  }

  test('stores every goal exactly once', async () => {
    const { match, restartServer } = await createMatchOnRestartableServer();

    await sendGoalsDuringFault(match, restartServer);

    expect((await getMatch(match)).homeScore).toBe(100);
  });

  test('leaves a subscribed viewer with the final score', async () => {
    const { server, match, restartServer } = await createMatchOnRestartableServer();
    const api = createApiClient({
      baseUrl: server.baseUrl,
      openSocket: (url) => new WebSocket(url),
    });
    const listener = { onMatch: vi.fn(), onDisconnect: vi.fn() };
    onTestFinished(subscribeToMatch(api, match.id, listener).close);

    await sendGoalsDuringFault(match, restartServer);

    await expect.poll(() => listener.onMatch.mock.lastCall?.[0].homeScore).toBe(100);
  });
});

describe('cut database connections', () => {
  async function startServerBehindProxy() {
    const proxy = await startProxy(deployment.environment.DATABASE_URL);
    return { proxy, server: await startOwnServer({ DATABASE_URL: proxy.url }) };
  }

  test('leave every goal stored exactly once', async () => {
    const { proxy, server } = await startServerBehindProxy();
    const match = await createMatchFixture(server);
    await startMatch(match);

    await sendGoalsDuringFault(match, () => proxy.setMode('forward'));

    expect((await getMatch(match)).homeScore).toBe(100);
  });

  test('delay a goal for a viewer only until LISTEN reconnects', async () => {
    const { proxy, server } = await startServerBehindProxy();
    const match = await createMatchFixture(healthyServer);
    const viewer = await connectViewer(server, match.id);
    await expect.poll(() => viewer.messages).toHaveLength(1);
    proxy.setMode('refuse');
    await startMatch(match, buildGoals(match, 1));

    proxy.setMode('forward');

    await expect.poll(() => viewer.messages.at(-1).homeScore).toBe(1);
  });

  test('do not end a process that is completing jobs', async () => {
    const ownDeployment = await createTestDeployment();
    const proxy = await startProxy(ownDeployment.environment.DATABASE_URL);
    const server = await ownDeployment.startServer({ DATABASE_URL: proxy.url });
    const client = new pg.Client(ownDeployment.environment.DATABASE_URL);
    await client.connect();
    onTestFinished(() => client.end());
    // Completing a job deletes its row, and this trigger holds that statement until the cut.
    await client.query(`
      create function hold_deletion() returns trigger language plpgsql
        as 'begin perform pg_sleep(3); return old; end';
      create trigger hold_deletion before delete on graphile_worker._private_jobs
        for each row execute function hold_deletion();
      ${ADD_JOB_STATEMENT};
    `);
    const heldQuery =
      "select from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'";
    await expect.poll(async () => (await client.query(heldQuery)).rowCount).toBe(1);

    proxy.setMode('forward');

    await expect.poll(() => server.output).toContain('database connection lost');
    await expect
      .poll(() => createAnonymousClient(server).request(getHealthEndpoint, {}))
      .toEqual({ status: 'ok' });
  });

  test('delay a job only until the database is reachable again', async () => {
    const ownDeployment = await createTestDeployment();
    const proxy = await startProxy(ownDeployment.environment.DATABASE_URL);
    const server = await ownDeployment.startServer({ DATABASE_URL: proxy.url });
    proxy.setMode('refuse');
    await expect.poll(() => server.output).toContain('database connection lost');
    await queryDatabase(ownDeployment, ADD_JOB_STATEMENT);

    proxy.setMode('forward');

    await waitUntilJobsFinish(ownDeployment);
  });

  test('turn the health check to 503', async () => {
    const { proxy, server } = await startServerBehindProxy();

    proxy.setMode('refuse');

    await expect(
      createAnonymousClient(server).request(getHealthEndpoint, {}),
    ).rejects.toMatchObject({ status: 503 });
  });
});

test('a job runner whose first query failed is replaced', async () => {
  const ownDeployment = await createTestDeployment();
  await killServer(await ownDeployment.startServer());
  await queryDatabase(
    ownDeployment,
    `${ADD_JOB_STATEMENT};
    create function refuse_insert() returns trigger language plpgsql
      as 'begin raise exception ''insert refused''; end';
    create trigger refuse_insert before insert on graphile_worker._private_tasks
      execute function refuse_insert()`,
  );
  const server = await ownDeployment.startServer();
  await expect.poll(() => server.output).toContain('job runner cannot fetch jobs');

  await queryDatabase(ownDeployment, 'drop function refuse_insert cascade');

  await waitUntilJobsFinish(ownDeployment);
});

test('a stalled SMTP server gives 503 until it answers again', async () => {
  const proxy = await startProxy(deployment.environment.SMTP_URL);
  const server = await startOwnServer({ SMTP_URL: `${proxy.url}?greetingTimeout=1500` });
  proxy.setMode('stall');

  await expect(requestSignInCode(server, createEmail())).rejects.toMatchObject({ status: 503 });

  proxy.setMode('forward');
  await expect(createUserFixture(server)).resolves.toHaveProperty('id');
});

test('a stalled SMTP server delays the mail to a new referee until it answers again', async () => {
  const ownDeployment = await createTestDeployment();
  const proxy = await startProxy(ownDeployment.environment.SMTP_URL);
  const server = await ownDeployment.startServer({ SMTP_URL: `${proxy.url}?greetingTimeout=1500` });
  const league = await createLeagueFixture(server);
  const email = createEmail();
  proxy.setMode('stall');
  await addLeagueRole(league, { email }, 'referee');
  await expect.poll(() => server.output).toContain('Greeting never received');

  proxy.setMode('forward');

  await expect.poll(() => ownDeployment.inbox.messages.map(({ to }) => to.text)).toContain(email);
});

test('an unwritable media directory gives 503 until it is writable again', async () => {
  const { league, home } = await createMatchFixture(healthyServer);
  const uploadPhoto = async () =>
    league.organizer.api.request(uploadPlayerPhotoEndpoint, {
      params: { id: home.playerIds[9] },
      file: await createImageFile(),
    });
  // A file at the directory's path makes it unwritable for root too.
  const mediaDirectory = deployment.environment.MEDIA_DIRECTORY;
  await rm(mediaDirectory, { recursive: true });
  await writeFile(mediaDirectory, '');

  await expect(uploadPhoto()).rejects.toMatchObject({ status: 503 });

  await rm(mediaDirectory);
  await mkdir(mediaDirectory);
  await expect(uploadPhoto()).resolves.toBeDefined();
});

test('a viewer that never reads is disconnected instead of buffered for', async () => {
  const match = await createMatchFixture(healthyServer);
  await startMatch(match);
  for (let batchIndex = 0; batchIndex < 5; batchIndex++)
    await sendEvents(match, buildGoals(match, 199));
  const [stalledViewer, viewer] = await Promise.all(
    [1, 2].map(() => connectViewer(healthyServer, match.id)),
  );
  stalledViewer.socket.pause();

  // Each rename resends about 500 KB of events; 30 exceed the kernel's buffers and the server's limit.
  for (let renameIndex = 0; renameIndex < 30; renameIndex++) {
    const body = { displayName: `Name ${renameIndex}` };
    await match.league.organizer.api.request(updatePlayerEndpoint, {
      params: { id: match.home.playerIds[9] },
      body,
    });
    await expect
      .poll(() => viewer.messages.at(-1)?.events?.at(-1).playerName)
      .toBe(body.displayName);
  }
  stalledViewer.socket.resume();

  await expect.poll(() => stalledViewer.closeCode).toBe(1006);
});
