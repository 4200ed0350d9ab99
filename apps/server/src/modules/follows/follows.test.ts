import { listFollowsEndpoint, removeFollowEndpoint } from '@league/api';
import { LIMITS } from '@league/domain';
import { followLeague, followTeam, makeLeaguePrivate } from '@league/test-support/follow-fixtures';
import { createLeagueFixture, createTeamFixture } from '@league/test-support/league-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const app = await createTestApp();

async function listFollows(user) {
  return (await user.api.request(listFollowsEndpoint, {})).items;
}

test('stores a repeated follow once', async () => {
  const team = await createTeamFixture(await createLeagueFixture(app), 'El Faro');
  const fan = await createUserFixture(app);

  await Promise.all([followTeam(fan, team), followTeam(fan, team)]);

  expect(await listFollows(fan)).toEqual([{ targetType: 'team', targetId: team.id }]);
});

test("removes only the caller's follow", async () => {
  const league = await createLeagueFixture(app);
  const fan = await createUserFixture(app);
  await followLeague(fan, league);
  await followLeague(league.referee, league);

  await fan.api.request(removeFollowEndpoint, { params: { id: league.id } });

  expect(await listFollows(fan)).toEqual([]);
  expect(await listFollows(league.referee)).toHaveLength(1);
});

test('returns 404 when an outsider follows a private league or its team', async () => {
  const league = await createLeagueFixture(app, { isPublic: false });
  const team = await createTeamFixture(league, 'El Faro');
  const outsider = await createUserFixture(app);

  await expect(followLeague(outsider, league)).rejects.toMatchObject({ status: 404 });
  await expect(followTeam(outsider, team)).rejects.toMatchObject({ status: 404 });
});

test('omits a followed league that has become private', async () => {
  const league = await createLeagueFixture(app);
  const fan = await createUserFixture(app);
  await followLeague(fan, league);

  await makeLeaguePrivate(app, league);

  expect(await listFollows(fan)).toEqual([]);
});

test('holds the follow limit under concurrent requests', async () => {
  const league = await createLeagueFixture(app);
  const names = Array.from({ length: LIMITS.followsPerUser + 3 }, (_, index) => `Team ${index}`);
  const teams = await Promise.all(names.map((name) => createTeamFixture(league, name)));
  const fan = await createUserFixture(app);

  await Promise.allSettled(teams.map((team) => followTeam(fan, team)));

  expect(await listFollows(fan)).toHaveLength(LIMITS.followsPerUser);
});
