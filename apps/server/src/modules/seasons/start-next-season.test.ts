import { randomUUID } from 'node:crypto';
import {
  createVenueEndpoint,
  deleteLeagueEndpoint,
  getHomeEndpoint,
  getLeagueEndpoint,
  getStandingsEndpoint,
  getThumbnailUrl,
  listTeamRostersEndpoint,
  listVenuesEndpoint,
  searchLeaguesEndpoint,
  setGroupsEndpoint,
  updateLeagueEndpoint,
  uploadPlayerPhotoEndpoint,
  uploadTeamCrestEndpoint,
} from '@league/api';
import { getFinanceSummary, MATCH_PRICES, setPrices } from '@league/test-support/finance-fixtures';
import { followLeague, followTeam } from '@league/test-support/follow-fixtures';
import { createImageFile } from '@league/test-support/image-fixtures';
import { createInviteFixture, createMemberFixture } from '@league/test-support/invite-fixtures';
import {
  changeLeague,
  createLeagueWithNamedTeams,
  startNextSeason,
} from '@league/test-support/knockout-fixtures';
import { createLeagueFixture } from '@league/test-support/league-fixtures';
import {
  buildPlayerEvent,
  createMatchFixture,
  playAndConfirmMatch,
} from '@league/test-support/match-fixtures';
import { readLeagueResource } from '@league/test-support/standings-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const app = await createTestApp();

test('links the two seasons to each other', async () => {
  const league = await createLeagueFixture(app);

  const next = await startNextSeason(league);

  expect((await readLeagueResource(league, getLeagueEndpoint)).nextSeason.id).toBe(next.id);
  expect((await readLeagueResource(next, getLeagueEndpoint)).previousSeason.id).toBe(league.id);
});

test('removes the link to a next season that is deleted', async () => {
  const league = await createLeagueFixture(app);
  const next = await startNextSeason(league);
  await readLeagueResource(league, getLeagueEndpoint);

  await changeLeague(next, deleteLeagueEndpoint);

  expect((await readLeagueResource(league, getLeagueEndpoint)).nextSeason).toBeNull();
});

test('saves concurrent changes to two linked seasons', async () => {
  const league = await createLeagueFixture(app);
  const seasons = [league, await startNextSeason(league)];

  const results = await Promise.allSettled(
    [...seasons, ...seasons].map((season) =>
      changeLeague(season, updateLeagueEndpoint, { city: 'Cádiz' }),
    ),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});

test('copies the rules and the staff of a private league', async () => {
  const league = await createLeagueFixture(app, { isPublic: false, pointsWin: 2 });

  const { id } = await startNextSeason(league);

  const next = await league.referee.api.request(getLeagueEndpoint, { params: { id } });
  expect(next).toMatchObject({ season: '2027/28', isPublic: false, pointsWin: 2 });
});

test('copies every price but the entry fee', async () => {
  const league = await createLeagueFixture(app);
  await setPrices(league, { ...MATCH_PRICES, entryFeeMinorUnits: 12_000 });

  const { prices } = await getFinanceSummary(await startNextSeason(league));

  expect(prices).toEqual({ ...MATCH_PRICES, entryFeeMinorUnits: 0 });
});

test('copies the venues with their addresses', async () => {
  const league = await createLeagueFixture(app);
  const venue = { name: 'La Estación', address: 'Calle Real 1' };
  await changeLeague(league, createVenueEndpoint, venue);

  const { venues } = await readLeagueResource(await startNextSeason(league), listVenuesEndpoint);

  expect(venues).toMatchObject([venue]);
});

test('copies the teams into their groups', async () => {
  const { league, teams } = await createLeagueWithNamedTeams(app, ['A1', 'A2']);
  const groups = [{ name: 'A', teamIds: teams.map((team) => team.id) }];
  await changeLeague(league, setGroupsEndpoint, { groups });

  const { tables } = await readLeagueResource(await startNextSeason(league), getStandingsEndpoint);

  expect(tables).toMatchObject([
    { group: { name: 'A' }, rows: [{ teamName: 'A1' }, { teamName: 'A2' }] },
  ]);
});

test("carries an unserved suspension over to the member's new card", async () => {
  const match = await createMatchFixture(app);
  const member = await createMemberFixture(app, match.league, match.home, { shirtNumber: 20 });
  await playAndConfirmMatch(match, [buildPlayerEvent('red', match.home, 20)]);

  await startNextSeason(match.league);

  const { players } = await member.api.request(getHomeEndpoint, {});
  expect(players).toMatchObject([
    { shirtNumber: 20, redCardCount: 0, suspension: { matchesRemaining: 1 } },
  ]);
});

test("shows only the new season on a follower's Home", async () => {
  const { league, teams } = await createLeagueWithNamedTeams(app, ['A']);
  const fan = await createUserFixture(app);
  await followLeague(fan, league);
  await followTeam(fan, teams[0]);

  const { id } = await startNextSeason(league);

  expect(await fan.api.request(getHomeEndpoint, {})).toMatchObject({
    leagues: [{ id }],
    teams: [{ name: 'A', season: '2027/28' }],
  });
});

test("keeps the old season's results on Home while the new one has none", async () => {
  const match = await createMatchFixture(app);
  const fan = await createUserFixture(app);
  await followTeam(fan, match.home);
  await playAndConfirmMatch(match);

  await startNextSeason(match.league);

  const { latestResults } = await fan.api.request(getHomeEndpoint, {});
  expect(latestResults).toMatchObject([{ id: match.id }]);
});

test('keeps the old season on Home while it has a match to play', async () => {
  const { league } = await createMatchFixture(app);
  await followLeague(league.referee, league);

  await startNextSeason(league);

  expect((await league.referee.api.request(getHomeEndpoint, {})).leagues).toHaveLength(2);
});

test('finds only the new season in a search', async () => {
  const league = await createLeagueFixture(app, { name: randomUUID() });

  const { id } = await startNextSeason(league);

  const { items } = await league.referee.api.request(searchLeaguesEndpoint, {
    query: { search: league.name },
  });
  expect(items).toMatchObject([{ id }]);
});

test('gives the copy of a team its own crest file', async () => {
  const { league, teams } = await createLeagueWithNamedTeams(app, ['A']);
  await league.organizer.api.request(uploadTeamCrestEndpoint, {
    params: { id: teams[0].id },
    file: await createImageFile(),
  });
  const [original] = (await readLeagueResource(league, getLeagueEndpoint)).teams;

  const [copy] = (await readLeagueResource(await startNextSeason(league), getLeagueEndpoint)).teams;

  expect(copy.crestUrl).not.toBe(original.crestUrl);
  expect((await fetch(new URL(copy.crestUrl, app.baseUrl))).status).toBe(200);
});

test("keeps a copied player's photo when the old season is deleted", async () => {
  const { league, team } = await createInviteFixture(app);
  await league.organizer.api.request(uploadPlayerPhotoEndpoint, {
    params: { id: team.playerIds[9] },
    file: await createImageFile(),
  });
  const next = await startNextSeason(league);

  await changeLeague(league, deleteLeagueEndpoint);
  await app.runDueJobs();

  const { teams } = await readLeagueResource(next, listTeamRostersEndpoint);
  const { photoUrl } = teams[0].roster[0];
  expect((await fetch(app.baseUrl + photoUrl)).status).toBe(200);
  expect((await fetch(app.baseUrl + getThumbnailUrl(photoUrl))).status).toBe(200);
});

test('keeps a user barred from the community', async () => {
  const league = await createLeagueFixture(app);
  const { id: userId } = await createUserFixture(app);
  const barredAt = new Date().toISOString();
  await app.database
    .insertInto('barredUsers')
    .values({ leagueId: league.id, userId, reason: 'Insults', barredAt })
    .execute();

  const { id } = await startNextSeason(league);

  const query = app.database.selectFrom('barredUsers').select('userId').where('leagueId', '=', id);
  expect(await query.execute()).toEqual([{ userId }]);
});

test('refuses a second next season', async () => {
  const league = await createLeagueFixture(app);
  await startNextSeason(league);

  await expect(startNextSeason(league)).rejects.toMatchObject({ code: 'next_season_exists' });
});
