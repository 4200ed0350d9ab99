import { postponeMatchEndpoint } from '@league/api';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { connectViewer } from '../support/live-viewer';
import { buildPlayerEvent, changeMatch, sendEvents, startMatch } from '../support/match-fixtures';
import {
  createFollowedMatchFixture,
  createFollowerFixture,
  listNotificationTypes,
  scoreOpeningGoal,
} from '../support/notification-fixtures';
import { createDeployment, spawnProductionServer } from '../support/production-server';
import { startPushGateways } from '../support/push-gateways/start-push-gateways';
import {
  createTestDeployment,
  queryDatabase,
  waitUntilJobsFinish,
} from '../support/test-deployment';

const GOAL_TITLE = 'Goal for Atlético Ribera';
const GOAL_TEXT = 'Atlético Ribera 1–0 Unión Norte\nDiego Salas 10′';

const gateways = await startPushGateways();
const deployment = await createDeployment();
const server = await deployment.startServer(gateways.environment);
afterAll(async () => {
  await deployment.close();
  await gateways.close();
});

function stallGateway(gateway) {
  Object.assign(gateway, { isStalled: true, stalledCount: 0 });
  onTestFinished(() => void (gateway.isStalled = false));
}

describe('check 12: a goal of a followed team is pushed within 10 s', () => {
  const WITHIN_10_SECONDS = { timeout: 10_000 };

  test('through APNs', async () => {
    const { match, follower } = await createFollowedMatchFixture(server, { platform: 'ios' });

    await scoreOpeningGoal(match);

    await expect
      .poll(() => gateways.ios.listPayloads(follower.token), WITHIN_10_SECONDS)
      .toMatchObject([
        {
          aps: { alert: { title: GOAL_TITLE, body: GOAL_TEXT }, sound: 'default' },
          body: { type: 'goal', matchId: match.id, text: GOAL_TEXT },
        },
      ]);
  });

  test('through FCM', async () => {
    const { match, follower } = await createFollowedMatchFixture(server, { platform: 'android' });

    await scoreOpeningGoal(match);

    await expect
      .poll(() => gateways.android.listPayloads(follower.token), WITHIN_10_SECONDS)
      .toMatchObject([
        {
          notification: { title: GOAL_TITLE, body: GOAL_TEXT },
          data: { type: 'goal', matchId: match.id, text: GOAL_TEXT },
          android: { priority: 'high', notification: { channel_id: 'default' } },
        },
      ]);
  });
});

describe('gateway errors', () => {
  /** Pushes a notice that lasts 24 hours to a token for which the gateway answers `error`. */
  async function failPush(platform, error) {
    const { match, follower } = await createFollowedMatchFixture(server, { platform });
    gateways[platform].errors.set(follower.token, error);
    await changeMatch(match, postponeMatchEndpoint);
    await waitUntilJobsFinish(deployment);
    gateways[platform].errors.delete(follower.token);
    const [device] = await queryDatabase(
      deployment,
      `select (
        select extract(epoch from run_at - created_at)::float from graphile_worker._private_jobs
        where payload::jsonb->'sessionIds' ? session_id::text
      ) as delay from device_tokens where token = $1`,
      [follower.token],
    );
    // A retry would reach the gateway during a later test.
    await queryDatabase(
      deployment,
      "delete from graphile_worker._private_jobs where payload::jsonb ? 'sessionIds'",
    );
    return { isTokenKept: device !== undefined, retryDelaySeconds: device?.delay ?? null };
  }

  test.each([
    ['ios', { status: 410, reason: 'Unregistered', timestamp: Date.now() + 60 * 60_000 }],
    ['android', { status: 404, errorCode: 'UNREGISTERED' }],
  ])('%s: drops an unregistered token', async (platform, error) => {
    expect(await failPush(platform, error)).toMatchObject({ isTokenKept: false });
  });

  test.each([
    ['ios', { status: 410, reason: 'Unregistered', timestamp: Date.parse('2020-01-01') }],
    ['ios', { status: 400, reason: 'BadDeviceToken' }],
    ['android', { status: 400, errorCode: 'INVALID_ARGUMENT' }],
  ])('%s: keeps the token and does not retry after %j', async (platform, error) => {
    expect(await failPush(platform, error)).toEqual({ isTokenKept: true, retryDelaySeconds: null });
  });

  test.each([
    ['ios', 60, { status: 429, reason: 'TooManyRequests' }],
    ['ios', 900, { status: 503, reason: 'ServiceUnavailable' }],
    ['android', 10, { status: 503, errorCode: 'UNAVAILABLE' }],
    ['android', 60, { status: 429, errorCode: 'QUOTA_EXCEEDED' }],
    ['android', 120, { status: 429, errorCode: 'QUOTA_EXCEEDED', headers: { 'retry-after': 120 } }],
  ])('%s: retries %i s after %j', async (platform, expectedSeconds, error) => {
    const { retryDelaySeconds } = await failPush(platform, error);

    expect(retryDelaySeconds).toBeCloseTo(expectedSeconds, -1);
  });
});

describe('two processes', () => {
  async function startSecondServer() {
    const secondServer = await deployment.startServer(gateways.environment);
    onTestFinished(async () => {
      secondServer.child.kill('SIGTERM');
      await secondServer.exited;
    });
    return secondServer;
  }

  test('send a goal posted to one to a viewer on the other', async () => {
    const { match } = await createFollowedMatchFixture(server);
    const viewer = await connectViewer(await startSecondServer(), match.id);

    await scoreOpeningGoal(match);

    await expect.poll(() => viewer.messages.at(-1)).toMatchObject({ homeScore: 1 });
  });

  test('notify a follower once', async () => {
    const secondServer = await startSecondServer();
    const { match, follower } = await createFollowedMatchFixture(server);

    await scoreOpeningGoal(match);

    await waitUntilJobsFinish(deployment);
    expect(gateways.ios.listPayloads(follower.token)).toHaveLength(1);
    expect(await listNotificationTypes(secondServer, follower)).toEqual(['goal']);
  });
});

test.each([
  { stalled: 'ios', working: 'android' },
  { stalled: 'android', working: 'ios' },
])(
  'a stalled $stalled gateway delays no request, list or $working push',
  async ({ stalled, working }) => {
    const goalCount = 8;
    const app = await (await createTestDeployment()).startServer(gateways.environment);
    const { match, follower } = await createFollowedMatchFixture(app, { platform: stalled });
    const { token } = await createFollowerFixture(app, match.away, { platform: working });
    await startMatch(match);
    stallGateway(gateways[stalled]);

    for (let sentCount = 1; sentCount <= goalCount; sentCount++) {
      await sendEvents(match, [buildPlayerEvent('goal', match.home, 9)]);
      await expect.poll(() => gateways[working].listPayloads(token)).toHaveLength(sentCount);
    }

    expect(await listNotificationTypes(app, follower)).toHaveLength(goalCount);
    // The first timeout logs this, so nothing above waited for one.
    expect(app.output).not.toContain('push failed');
  },
);

test('a push that timed out is delivered once its gateway answers again', async () => {
  const ownDeployment = await createTestDeployment();
  const app = await ownDeployment.startServer(gateways.environment);
  const { match, follower } = await createFollowedMatchFixture(app, { platform: 'ios' });
  const { token } = await createFollowerFixture(app, match.home, { platform: 'android' });
  stallGateway(gateways.ios);
  stallGateway(gateways.android);
  await scoreOpeningGoal(match);
  await waitUntilJobsFinish(ownDeployment);
  gateways.ios.isStalled = false;
  gateways.android.isStalled = false;

  await queryDatabase(
    ownDeployment,
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())',
  );

  await expect.poll(() => gateways.ios.listPayloads(follower.token)).toHaveLength(1);
  await expect.poll(() => gateways.android.listPayloads(token)).toHaveLength(1);
});

test('another process sends the push that a killed process held', async () => {
  const ownDeployment = await createTestDeployment();
  const killedServer = await ownDeployment.startServer(gateways.environment);
  const { match, follower } = await createFollowedMatchFixture(killedServer);
  stallGateway(gateways.ios);
  await scoreOpeningGoal(match);
  await expect.poll(() => gateways.ios.stalledCount).toBe(1);
  killedServer.child.kill('SIGKILL');
  await killedServer.exited;
  gateways.ios.isStalled = false;
  await queryDatabase(
    ownDeployment,
    `update worker_heartbeats set recorded_at = recorded_at - interval '30 seconds';
    update graphile_worker._private_jobs set locked_at = locked_at - interval '30 seconds'`,
  );

  await ownDeployment.startServer(gateways.environment);

  await expect.poll(() => gateways.ios.listPayloads(follower.token)).toHaveLength(1);
});

describe('start and stop', () => {
  test('logs the missing APNs and FCM settings', async () => {
    const app = await (await createTestDeployment()).startServer();

    expect(app.output).toMatch(/APNS_KEY_FILE is not set.*FCM_SERVICE_ACCOUNT_FILE is not set/s);
  });

  test('lists a notification without push credentials', async () => {
    const app = await (await createTestDeployment()).startServer();
    const { match, follower } = await createFollowedMatchFixture(app);

    await scoreOpeningGoal(match);

    await expect.poll(() => listNotificationTypes(app, follower)).toEqual(['goal']);
  });

  test('incomplete credentials stop the start', async () => {
    const environment = { ...deployment.environment, ...gateways.environment, APNS_KEY_ID: '' };

    const failedServer = spawnProductionServer(environment);

    expect(await failedServer.exited).toBe(1);
    expect(failedServer.output).toContain('APNS_KEY_ID is missing');
  });

  test('an open APNs connection does not outlast SIGTERM', async () => {
    const app = await (await createTestDeployment()).startServer(gateways.environment);
    const { match, follower } = await createFollowedMatchFixture(app);
    await scoreOpeningGoal(match);
    await expect.poll(() => gateways.ios.listPayloads(follower.token)).toHaveLength(1);

    app.child.kill('SIGTERM');

    expect(await app.exited).toBe(0);
  });
});
