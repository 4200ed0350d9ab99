import {
  createTeamsEndpoint,
  deleteTeamEndpoint,
  listTeamRostersEndpoint,
  updateTeamEndpoint,
} from '@league/api';
import { createMemberFixture, getTeam } from '@league/test-support/invite-fixtures';
import {
  buildPlayerEvent,
  createMatchFixture,
  getMatch,
  playAndConfirmMatch,
  startMatch,
} from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const app = await createTestApp();

function sendRequest(user, endpoint, { id }, body?) {
  return user.api.request(endpoint, { params: { id }, body });
}

test("returns a team's form and each player's goals, cards and suspension", async () => {
  const match = await createMatchFixture(app);
  const { league, home } = match;
  await playAndConfirmMatch(match, [
    buildPlayerEvent('red', home, 4),
    buildPlayerEvent('yellow', home, 7),
    buildPlayerEvent('goal', home, 9),
  ]);

  expect(await getTeam(league.organizer, home)).toMatchObject({
    form: ['win'],
    roster: [
      { shirtNumber: 4, redCardCount: 1, isSuspended: true },
      { shirtNumber: 7, yellowCardCount: 1, isSuspended: false },
      { shirtNumber: 9, goalCount: 1 },
      { shirtNumber: 14, goalCount: 0 },
    ],
  });
});

test("returns 404 for a private league's rosters to an outsider", async () => {
  const { league } = await createMatchFixture(app, { isPublic: false });

  const request = sendRequest(await createUserFixture(app), listTeamRostersEndpoint, league);

  await expect(request).rejects.toMatchObject({ status: 404 });
});

test('skips repeated and existing names in a list of teams', async () => {
  const { league } = await createMatchFixture(app);
  const names = ['El Faro', 'el  faro', 'UNION NORTE', 'Real Molino'];

  const { teams } = await sendRequest(league.organizer, createTeamsEndpoint, league, { names });

  expect(teams.map((team) => team.name)).toEqual(['El Faro', 'Real Molino']);
});

test('refuses a list that would make more than 128 teams', async () => {
  const { league } = await createMatchFixture(app);
  const names = Array.from({ length: 127 }, (_, index) => `Team ${index}`);

  const request = sendRequest(league.organizer, createTeamsEndpoint, league, { names });

  await expect(request).rejects.toMatchObject({ code: 'too_many_teams' });
});

test("shows a new name and kit in the team's matches", async () => {
  const match = await createMatchFixture(app);
  const kit = { primaryColor: '#112233', secondaryColor: '#FFFFFF', pattern: 'sash' };

  await sendRequest(match.league.organizer, updateTeamEndpoint, match.home, {
    name: 'Ribera',
    kit,
  });

  expect((await getMatch(match)).homeTeam).toMatchObject({ name: 'Ribera', kit });
});

test("returns 409 for another team's name", async () => {
  const { league, home } = await createMatchFixture(app);

  const request = sendRequest(league.organizer, updateTeamEndpoint, home, { name: 'union norte' });

  await expect(request).rejects.toMatchObject({ code: 'team_name_taken' });
});

test('deletes the unplayed matches of a deleted team', async () => {
  const match = await createMatchFixture(app);

  await sendRequest(match.league.organizer, deleteTeamEndpoint, match.home);

  await expect(getMatch(match)).rejects.toMatchObject({ status: 404 });
});

test('refuses to delete a team that has a started match', async () => {
  const match = await createMatchFixture(app);
  await startMatch(match);

  const request = sendRequest(match.league.organizer, deleteTeamEndpoint, match.home);

  await expect(request).rejects.toMatchObject({ code: 'team_has_matches' });
});

test('returns 403 when a captain deletes their team', async () => {
  const { league, home } = await createMatchFixture(app);
  const captain = await createMemberFixture(app, league, home, { isCaptain: true });

  await expect(sendRequest(captain, deleteTeamEndpoint, home)).rejects.toMatchObject({
    status: 403,
  });
});
