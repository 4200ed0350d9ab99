import { randomBytes } from 'node:crypto';
import { listNotificationsEndpoint, registerDeviceTokenEndpoint } from '@league/api';
import { followTeam } from './follow-fixtures';
import { buildPlayerEvent, createMatchFixture, startMatch } from './match-fixtures';
import { createUserFixture } from './user-fixtures';

/** Returns the token, which is a new one unless given. */
export async function registerDevice(
  user,
  platform = 'ios',
  token = randomBytes(32).toString('hex'),
) {
  await user.api.request(registerDeviceTokenEndpoint, { body: { platform, token } });
  return token;
}

/** A new user who follows `team`, with a phone whose push token is `token`. */
export async function createFollowerFixture(app, team, { platform, language } = {}) {
  const user = await createUserFixture(app, { language });
  await followTeam(user, team);
  return { ...user, token: await registerDevice(user, platform) };
}

/** A scheduled match in a new league, and a follower of its home team. */
export async function createFollowedMatchFixture(app, followerOptions = {}) {
  const match = await createMatchFixture(app);
  return { match, follower: await createFollowerFixture(app, match.home, followerOptions) };
}

/** Starts the match with a goal by the home team's number 9, and returns that event. */
export async function scoreOpeningGoal(match, fields = {}) {
  const goal = buildPlayerEvent('goal', match.home, 9, fields);
  await startMatch(match, [goal]);
  return goal;
}

/** The first page, newest first. On a server without a worker, it runs the due jobs first. */
export async function listNotifications(app, user) {
  await app.runDueJobs?.();
  return (await user.api.request(listNotificationsEndpoint, {})).items;
}

export async function listNotificationTypes(app, user) {
  return (await listNotifications(app, user)).map((notification) => notification.type);
}
