import { getHomeEndpoint, postponeMatchEndpoint } from '@league/api';
import { followLeague, followTeam, makeLeaguePrivate } from '@league/test-support/follow-fixtures';
import { createMemberFixture } from '@league/test-support/invite-fixtures';
import {
  buildPlayerEvent,
  changeMatch,
  createMatchFixture,
  enterAndConfirmResult,
  playAndConfirmMatch,
  startMatch,
} from '@league/test-support/match-fixtures';
import { scheduleRematch } from '@league/test-support/standings-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const app = await createTestApp();

function getHome(user) {
  return user.api.request(getHomeEndpoint, {});
}

async function createTeamFollower(team) {
  const fan = await createUserFixture(app);
  await followTeam(fan, team);
  return fan;
}

test('lists one next match per followed team', async () => {
  const match = await createMatchFixture(app);
  await scheduleRematch(match, 2);
  const otherMatch = await createMatchFixture(app);
  const fan = await createTeamFollower(match.home);
  await followTeam(fan, otherMatch.away);

  const { nextMatches } = await getHome(fan);

  expect(nextMatches).toMatchObject([{ id: match.id }, { id: otherMatch.id }]);
});

test('lists a postponed match before the next scheduled one', async () => {
  const match = await createMatchFixture(app);
  await scheduleRematch(match, 2);
  await changeMatch(match, postponeMatchEndpoint);

  const { nextMatches } = await getHome(await createTeamFollower(match.home));

  expect(nextMatches).toMatchObject([{ status: 'postponed' }, { status: 'scheduled' }]);
});

test('lists a match between two followed teams once', async () => {
  const match = await createMatchFixture(app);
  const fan = await createTeamFollower(match.home);
  await followTeam(fan, match.away);

  expect((await getHome(fan)).nextMatches).toHaveLength(1);
});

test('lists results newest first', async () => {
  const match = await createMatchFixture(app);
  await enterAndConfirmResult(match, 1, 0);
  await enterAndConfirmResult(await scheduleRematch(match, 2), 3, 0);

  const { latestResults } = await getHome(await createTeamFollower(match.away));

  expect(latestResults.map((result) => result.homeScore)).toEqual([3, 1]);
});

test("lists a league's matches for a user who follows no team", async () => {
  const match = await createMatchFixture(app);
  const fan = await createUserFixture(app);
  await followLeague(fan, match.league);

  expect(await getHome(fan)).toMatchObject({
    leagues: [{ id: match.league.id }],
    nextMatches: [{ id: match.id }],
  });
});

test("sorts a followed team's live match before a followed league's", async () => {
  const leagueMatch = await createMatchFixture(app);
  const teamMatch = await createMatchFixture(app);
  await Promise.all([startMatch(leagueMatch), startMatch(teamMatch)]);
  const fan = await createTeamFollower(teamMatch.home);
  await followLeague(fan, leagueMatch.league);

  const { liveMatches } = await getHome(fan);

  expect(liveMatches).toMatchObject([{ id: teamMatch.id }, { id: leagueMatch.id }]);
});

test('omits a live match that has had no update for a day', async () => {
  const match = await createMatchFixture(app);
  await startMatch(match);
  const fan = await createTeamFollower(match.home);

  app.clock.advanceMinutes(24 * 60);

  expect((await getHome(fan)).liveMatches).toEqual([]);
});

test("includes the caller's card with its suspension", async () => {
  const match = await createMatchFixture(app);
  const playerId = match.home.playerIds[9];
  const member = await createMemberFixture(app, match.league, match.home, { playerId });
  await playAndConfirmMatch(match, [
    buildPlayerEvent('goal', match.home, 9),
    buildPlayerEvent('red', match.home, 9),
  ]);

  const { players } = await getHome(member);

  expect(players).toMatchObject([{ playerId, goalCount: 1, suspension: { matchesRemaining: 1 } }]);
});

test('returns nothing of a followed league that has become private', async () => {
  const match = await createMatchFixture(app);
  await startMatch(match);
  await scheduleRematch(match, 2);
  const fan = await createTeamFollower(match.home);
  await followLeague(fan, match.league);

  await makeLeaguePrivate(app, match.league);

  expect(await getHome(fan)).toMatchObject({
    liveMatches: [],
    nextMatches: [],
    teams: [],
    leagues: [],
  });
});
