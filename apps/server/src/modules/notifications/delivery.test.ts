import {
  getHomeEndpoint,
  markNotificationsReadEndpoint,
  registerDeviceTokenEndpoint,
  signOutEndpoint,
  updateNotificationSettingsEndpoint,
} from '@league/api';
import { makeLeaguePrivate } from '@league/test-support/follow-fixtures';
import { buildPlayerEvent, finishMatch } from '@league/test-support/match-fixtures';
import {
  createFollowedMatchFixture,
  listNotifications,
  listNotificationTypes,
  registerDevice,
  scoreOpeningGoal,
} from '@league/test-support/notification-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import dayjs from 'dayjs';
import { describe, expect, test } from 'vitest';
import { writeNotificationsJob } from './write-notifications';

const app = await createTestApp();

async function listPushes(token) {
  await app.runDueJobs();
  return app.pushSender.listPushes(token);
}

describe('the list', () => {
  test.each([
    { includesOlder: false, expectedCount: 1 },
    { includesOlder: true, expectedCount: 0 },
  ])(
    'leaves $expectedCount of 2 unread when includesOlder is $includesOlder',
    async ({ includesOlder, expectedCount }) => {
      const { match, follower } = await createFollowedMatchFixture(app);
      await finishMatch(match, [buildPlayerEvent('goal', match.home, 9)]);
      const [{ id }] = await listNotifications(app, follower);

      await follower.api.request(markNotificationsReadEndpoint, { body: { id, includesOlder } });

      const home = await follower.api.request(getHomeEndpoint, {});
      expect(home.unreadNotificationCount).toBe(expectedCount);
    },
  );

  test('omits a category that is turned off', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);
    const body = { category: 'goals', isEnabled: false };
    await follower.api.request(updateNotificationSettingsEndpoint, { body });

    await finishMatch(match, [buildPlayerEvent('goal', match.home, 9)]);

    expect(await listNotificationTypes(app, follower)).toEqual(['result']);
  });

  test('shows a number once the name of the scorer is deleted', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);
    await scoreOpeningGoal(match);
    await app.runDueJobs();

    await app.database
      .updateTable('players')
      .set({ displayName: null })
      .where('id', '=', match.home.playerIds[9])
      .execute();

    const [{ text }] = await listNotifications(app, follower);
    expect(text).toBe('Atlético Ribera 1–0 Unión Norte\nPlayer #9 10′');
  });
});

describe('pushes', () => {
  test("are in the recipient's language", async () => {
    const { match, follower } = await createFollowedMatchFixture(app, { language: 'es' });

    await scoreOpeningGoal(match);

    expect(await listPushes(follower.token)).toMatchObject([{ title: 'Gol de Atlético Ribera' }]);
  });

  test("prefer the phone's language to the account's", async () => {
    const { match, follower } = await createFollowedMatchFixture(app, { language: 'en' });
    const body = { platform: 'ios', token: follower.token, language: 'es' };
    await follower.api.request(registerDeviceTokenEndpoint, { body });

    await scoreOpeningGoal(match);

    expect(await listPushes(follower.token)).toMatchObject([{ title: 'Gol de Atlético Ribera' }]);
  });

  test('are sent once when the job runs in two workers', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);
    await scoreOpeningGoal(match);
    const runJob = () => writeNotificationsJob.run(app.context, { leagueId: match.league.id });

    await Promise.all([runJob(), runJob()]);

    expect(await listPushes(follower.token)).toHaveLength(1);
  });

  test('skip a follower to whom the league is private', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);
    await makeLeaguePrivate(app, match.league);

    await scoreOpeningGoal(match);

    expect(await listPushes(follower.token)).toEqual([]);
  });

  test('skip a goal that is over 5 minutes old, which the list still shows', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);

    await scoreOpeningGoal(match, { createdAt: dayjs().subtract(6, 'minute').toISOString() });

    expect(await listPushes(follower.token)).toEqual([]);
    expect(await listNotificationTypes(app, follower)).toEqual(['goal']);
  });

  test('stop after 3 attempts', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);
    app.pushSender.failures.set(follower.token, { kind: 'temporary', retryDelayMs: 0 });

    await scoreOpeningGoal(match);

    expect(await listPushes(follower.token)).toHaveLength(3);
  });
});

describe('device tokens', () => {
  test('signing out removes the token', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);

    await follower.api.request(signOutEndpoint, { body: follower.tokens });

    await scoreOpeningGoal(match);
    expect(await listPushes(follower.token)).toEqual([]);
  });

  test('a rotated token replaces the old one', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);

    const newToken = await registerDevice(follower);

    await scoreOpeningGoal(match);
    expect(await listPushes(follower.token)).toEqual([]);
    expect(await listPushes(newToken)).toHaveLength(1);
  });

  test('a token moves to the next user of its phone', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);

    await registerDevice(await createUserFixture(app), 'ios', follower.token);

    await scoreOpeningGoal(match);
    expect(await listPushes(follower.token)).toEqual([]);
  });

  test('a token with a slash is refused', async () => {
    const user = await createUserFixture(app);

    await expect(registerDevice(user, 'ios', 'ab/cd')).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});
