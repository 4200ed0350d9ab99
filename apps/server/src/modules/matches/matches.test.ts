import {
  listLeagueMatchesEndpoint,
  listLeagueRoundsEndpoint,
  removeLeagueRoleEndpoint,
  updateProfileEndpoint,
} from '@league/api';
import { createLeagueFixture, createTeamFixture } from '@league/test-support/league-fixtures';
import {
  createMatchFixture,
  getMatch,
  scheduleMatch,
  startMatch,
} from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createAnonymousClient } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const app = await createTestApp();
const anonymous = createAnonymousClient(app);

function fetchMatch(match, etag = '') {
  return fetch(`${app.baseUrl}/api/matches/${match.id}`, { headers: { 'if-none-match': etag } });
}

test('refuses a team from another league and names the field', async () => {
  const match = await createMatchFixture(app);
  const foreignTeam = await createTeamFixture(await createLeagueFixture(app), 'El Faro');

  await expect(scheduleMatch(match.league, match.home, foreignTeam)).rejects.toThrow(/awayTeamId/);
});

test('refuses a referee without that role in the league', async () => {
  const { league, home, away } = await createMatchFixture(app);

  await expect(
    scheduleMatch(league, home, away, { refereeId: league.organizer.id }),
  ).rejects.toMatchObject({ code: 'referee_not_in_league' });
});

test('reuses a venue whose name differs in case', async () => {
  const first = await createMatchFixture(app);

  const second = await scheduleMatch(first.league, first.away, first.home, {
    venue: 'CAMPO  municipal 1',
  });

  expect((await getMatch(second)).venue).toEqual((await getMatch(first)).venue);
});

test('lists only the matches of the requested round', async () => {
  const { league, home, away } = await createMatchFixture(app);
  const { id } = await scheduleMatch(league, away, home, { round: 2 });

  const page = await anonymous.request(listLeagueMatchesEndpoint, {
    params: { id: league.id },
    query: { round: 2 },
  });

  expect(page).toMatchObject({ items: [{ id }], nextCursor: null });
});

test('names the team with a bye in a round', async () => {
  const { league } = await createMatchFixture(app);
  const idleTeam = await createTeamFixture(league, 'El Faro');

  const { rounds } = await anonymous.request(listLeagueRoundsEndpoint, {
    params: { id: league.id },
  });

  expect(rounds).toMatchObject([{ round: 1, byeTeamIds: [idleTeam.id] }]);
});

test('answers 304 while the match is unchanged', async () => {
  const match = await createMatchFixture(app);
  const etag = (await fetchMatch(match)).headers.get('etag');

  expect((await fetchMatch(match, etag)).status).toBe(304);
});

test('answers with the new match right after a write', async () => {
  const match = await createMatchFixture(app);
  const etag = (await fetchMatch(match)).headers.get('etag');
  await startMatch(match);

  expect(await (await fetchMatch(match, etag)).json()).toMatchObject({ status: 'live' });
});

test("shows a referee's new name in a cached match", async () => {
  const match = await createMatchFixture(app);
  await startMatch(match);
  await getMatch(match);

  await match.league.referee.api.request(updateProfileEndpoint, {
    body: { displayName: 'Marta Gil Roca' },
  });

  expect((await getMatch(match)).referee.displayName).toBe('Marta Gil Roca');
});

test("shows a former referee's new name in a cached match", async () => {
  const match = await createMatchFixture(app);
  const { id, organizer, referee } = match.league;
  await startMatch(match);
  await organizer.api.request(removeLeagueRoleEndpoint, {
    params: { id, role: 'referee', userId: referee.id },
  });
  await getMatch(match);

  await referee.api.request(updateProfileEndpoint, { body: { displayName: 'M. G.' } });

  expect((await getMatch(match)).referee.displayName).toBe('M. G.');
});
