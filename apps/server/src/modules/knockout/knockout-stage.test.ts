import {
  createKnockoutEndpoint,
  deleteTeamEndpoint,
  getLeagueEndpoint,
  getPlayoffsEndpoint,
  previewKnockoutEndpoint,
  removeKnockoutEndpoint,
  replaceTeamEndpoint,
  setGroupsEndpoint,
  setQualifierCountEndpoint,
} from '@league/api';
import {
  buildKnockoutPlan,
  changeLeague,
  createCupFixture,
  createLeagueWithNamedTeams,
  getBracket,
  listRoundMatches,
} from '@league/test-support/knockout-fixtures';
import { enterAndConfirmResult, scheduleMatch } from '@league/test-support/match-fixtures';
import { publishSchedule } from '@league/test-support/schedule-fixtures';
import { getStandingsRows, readLeagueResource } from '@league/test-support/standings-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createAnonymousClient } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const app = await createTestApp();

/** A1 has beaten A2 3-0, and B1 has beaten B2 1-0. */
async function playGroups() {
  const { league, teams } = await createLeagueWithNamedTeams(app, ['A1', 'A2', 'B1', 'B2']);
  const [a1, a2, b1, b2] = teams;
  const groups = [
    { name: 'A', teamIds: [a1.id, a2.id] },
    { name: 'B', teamIds: [b1.id, b2.id] },
  ];
  await changeLeague(league, setGroupsEndpoint, { groups });
  await enterAndConfirmResult(await scheduleMatch(league, a1, a2), 3, 0);
  await enterAndConfirmResult(await scheduleMatch(league, b1, b2), 1, 0);
  return { league, plan: buildKnockoutPlan(teams, { teamIds: null }) };
}

test('seeds the round after the groups from their tables', async () => {
  const { league, plan } = await playGroups();

  await changeLeague(league, createKnockoutEndpoint, plan);

  expect(await listRoundMatches(league, 2)).toMatchObject([
    { name: 'A1 v B2' },
    { name: 'B1 v A2' },
  ]);
});

test('stores nothing for a preview', async () => {
  const { league, plan } = await playGroups();

  const { bracket } = await changeLeague(league, previewKnockoutEndpoint, plan);

  expect(bracket.rounds).toHaveLength(2);
  expect(await getBracket(league)).toBeNull();
});

test('marks the qualifying teams in the standings', async () => {
  const { league } = await playGroups();

  await changeLeague(league, setQualifierCountEndpoint, { qualifierCount: 2 });

  const rows = (await getStandingsRows(league)).filter((row) => row.isQualifying);
  expect(rows.map((row) => row.teamName)).toEqual(['A1', 'B1']);
});

test('reports a league without round-robin matches as knockout only', async () => {
  const { league } = await createCupFixture(app, ['A', 'B']);

  expect((await readLeagueResource(league, getLeagueEndpoint)).isKnockoutOnly).toBe(true);
});

test('refuses a team of another league', async () => {
  const { league, teams } = await createLeagueWithNamedTeams(app, ['A', 'B']);
  const other = await createLeagueWithNamedTeams(app, ['C']);

  const request = changeLeague(
    league,
    createKnockoutEndpoint,
    buildKnockoutPlan([teams[0], other.teams[0]]),
  );

  await expect(request).rejects.toMatchObject({ code: 'team_not_in_league' });
});

test('creates one stage from two concurrent requests', async () => {
  const { league, plan } = await playGroups();

  const results = await Promise.allSettled(
    [plan, plan].map((body) => changeLeague(league, createKnockoutEndpoint, body)),
  );

  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['knockout_exists']);
});

test('removes an unplayed stage with its matches', async () => {
  const { league } = await createCupFixture(app, ['A', 'B']);

  await changeLeague(league, removeKnockoutEndpoint);

  expect(await listRoundMatches(league, 1)).toEqual([]);
});

test('refuses to remove a stage that has a result', async () => {
  const { league } = await createCupFixture(app, ['A', 'B']);
  const [final] = await listRoundMatches(league, 1);
  await enterAndConfirmResult(final, 1, 0);

  await expect(changeLeague(league, removeKnockoutEndpoint)).rejects.toMatchObject({
    code: 'knockout_started',
  });
});

test('refuses to generate round-robin matches in the rounds of the bracket', async () => {
  const { league } = await createCupFixture(app, ['A', 'B']);

  await expect(publishSchedule(league)).rejects.toMatchObject({ code: 'round_in_knockout' });
});

test.each([
  ['delete', deleteTeamEndpoint, undefined],
  ['replace', replaceTeamEndpoint, { name: 'D', reason: 'Folded' }],
])('refuses to %s a seeded team that has a bye', async (_action, endpoint, body) => {
  const { league, teams } = await createCupFixture(app, ['A', 'B', 'C']);

  const request = league.organizer.api.request(endpoint, { params: { id: teams[0].id }, body });

  await expect(request).rejects.toMatchObject({ code: 'team_in_knockout' });
});

test('returns 404 to an outsider for the bracket of a private league', async () => {
  const { league } = await createLeagueWithNamedTeams(app, [], { isPublic: false });

  const request = createAnonymousClient(app).request(getPlayoffsEndpoint, {
    params: { id: league.id },
  });

  await expect(request).rejects.toMatchObject({ code: 'not_found' });
});

test('deletes the bracket with its league', async () => {
  const { league } = await createCupFixture(app, ['A', 'B', 'C']);

  await app.database.deleteFrom('leagues').where('id', '=', league.id).execute();

  await expect(getBracket(league)).rejects.toMatchObject({ code: 'not_found' });
});
