import pg from 'pg';
import { describe, expect, test } from 'vitest';
import { findFreePort } from '../support/free-port';
import { createMatchFixture, startMatch } from '../support/match-fixtures';
import { spawnProductionServer } from '../support/production-server';
import { createTestDeployment } from '../support/test-deployment';
import { createUserFixture } from '../support/user-fixtures';

describe('start-up', () => {
  async function readStartupFailure(deployment, overrides) {
    const server = spawnProductionServer({ ...deployment.environment, ...overrides });
    expect(await server.exited).toBe(1);
    return server.output
      .trim()
      .split('\n')
      .filter((line) => !line.startsWith('{'));
  }

  test.each([
    { overrides: { SMTP_URL: '' }, expectedText: 'SMTP_URL is missing' },
    { overrides: { JWT_SECRET: 'a'.repeat(40) }, expectedText: 'JWT_SECRET must be' },
  ])('exits with one line: $expectedText', async ({ overrides, expectedText }) => {
    expect(await readStartupFailure(await createTestDeployment(), overrides)).toEqual([
      expect.stringContaining(expectedText),
    ]);
  });

  test('names an unreachable database without its password', async () => {
    const port = await findFreePort();

    const lines = await readStartupFailure(await createTestDeployment(), {
      DATABASE_URL: `postgres://league:secret@127.0.0.1:${port}/league`,
    });

    expect(lines).toEqual([expect.stringContaining(`postgres://127.0.0.1:${port}/league`)]);
  });

  test('names a busy port', async () => {
    const deployment = await createTestDeployment();
    const { port } = new URL(deployment.inbox.url);

    expect(await readStartupFailure(deployment, { PORT: port })).toEqual([
      expect.stringContaining(`127.0.0.1:${port}`),
    ]);
  });

  test('migrates once when two processes start together', async () => {
    const deployment = await createTestDeployment({ isMigrated: false });

    const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);

    const responses = await Promise.all(
      servers.map(({ baseUrl }) => fetch(`${baseUrl}/api/health`)),
    );
    expect(responses.map((response) => response.status)).toEqual([200, 200]);
  });
});

test('serves the console with security headers', async () => {
  const server = await (await createTestDeployment()).startServer();

  const response = await fetch(`${server.baseUrl}/console/leagues`);

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': expect.stringContaining('text/html'),
    'content-security-policy': expect.stringContaining("script-src 'self'"),
    'x-content-type-options': 'nosniff',
  });
});

test('logs no email, code or token during a sign-in over SMTP', async () => {
  const server = await (await createTestDeployment()).startServer();

  const { email, tokens } = await createUserFixture(server, { displayName: 'Ana' });

  const secrets = [email, `"${await server.readSignInCode(email)}"`, ...Object.values(tokens)];
  await expect.poll(() => server.output).toContain('"route":"/api/me"');
  expect(secrets.filter((secret) => server.output.includes(secret))).toEqual([]);
});

test('finishes a request in progress after SIGTERM', async () => {
  const deployment = await createTestDeployment();
  const server = await deployment.startServer();
  const match = await createMatchFixture(server);
  const lockHolder = new pg.Client(deployment.environment.DATABASE_URL);
  await lockHolder.connect();
  await lockHolder.query('begin; select from matches for update');
  const blockedRequest = startMatch(match);
  const countBlockedLocks = async () =>
    (
      await lockHolder.query(
        'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))',
      )
    ).rowCount;
  await expect.poll(countBlockedLocks).toBeGreaterThan(0);

  server.child.kill('SIGTERM');
  await expect.poll(() => server.output).toContain('draining');
  await lockHolder.end();

  expect(await blockedRequest).toMatchObject([{ status: 'accepted' }]);
  expect(await server.exited).toBe(0);
});
