import {
  cancelMatchEndpoint,
  getStandingsEndpoint,
  listScorersEndpoint,
  listSuspensionsEndpoint,
  postponeMatchEndpoint,
  reopenMatchEndpoint,
} from '@league/api';
import { createLeagueFixture, createTeamFixture } from '@league/test-support/league-fixtures';
import {
  buildPlayerEvent,
  changeMatch,
  createMatchFixture,
  enterAndConfirmResult,
  finishMatch,
  playAndConfirmMatch,
  scheduleMatch,
  submitReport,
} from '@league/test-support/match-fixtures';
import {
  getStandingsRows,
  moveMatchToKnockoutStage,
  readLeagueResource,
  scheduleRematch,
} from '@league/test-support/standings-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createAnonymousClient } from '@league/test-support/user-fixtures';
import { describe, expect, test } from 'vitest';

const app = await createTestApp();

const UNPLAYED_ROWS = [
  { matchCount: 0, points: 0 },
  { matchCount: 0, points: 0 },
];

describe('results', () => {
  test('a confirmed result gives the winner 3 points', async () => {
    const match = await createMatchFixture(app);

    await playAndConfirmMatch(match, [buildPlayerEvent('goal', match.away, 10)]);

    expect(await getStandingsRows(match.league)).toMatchObject([
      { teamName: 'Unión Norte', winCount: 1, goalsFor: 1, points: 3, form: ['win'] },
      { teamName: 'Atlético Ribera', lossCount: 1, goalsAgainst: 1, points: 0, form: ['loss'] },
    ]);
  });

  test('a reported result does not count', async () => {
    const match = await createMatchFixture(app);
    await finishMatch(match, [buildPlayerEvent('goal', match.home, 9)]);

    await submitReport(match);

    expect(await getStandingsRows(match.league)).toMatchObject(UNPLAYED_ROWS);
  });

  test('reopening a result removes it from a cached table', async () => {
    const match = await createMatchFixture(app);
    await enterAndConfirmResult(match, 2, 0);
    await getStandingsRows(match.league);

    await changeMatch(match, reopenMatchEndpoint);

    expect(await getStandingsRows(match.league)).toMatchObject(UNPLAYED_ROWS);
  });

  test('a postponed match is not played', async () => {
    const match = await createMatchFixture(app);

    await changeMatch(match, postponeMatchEndpoint);

    expect(await getStandingsRows(match.league)).toMatchObject(UNPLAYED_ROWS);
  });

  test('a double forfeit is two losses without goals or pointsLoss', async () => {
    const match = await createMatchFixture(app, { pointsLoss: 1 });

    await enterAndConfirmResult(match, 0, 0, { outcome: 'double_forfeit' });

    const expectedRow = { lossCount: 1, drawCount: 0, goalsFor: 0, points: 0 };
    expect(await getStandingsRows(match.league)).toMatchObject([expectedRow, expectedRow]);
  });

  test('a shoot-out winner gets pointsShootoutWin on top of the draw', async () => {
    const match = await createMatchFixture(app, { pointsShootoutWin: 1 });

    await enterAndConfirmResult(match, 1, 1, { homeShootoutScore: 2, awayShootoutScore: 4 });

    expect(await getStandingsRows(match.league)).toMatchObject([
      { teamId: match.away.id, drawCount: 1, goalsFor: 1, points: 2 },
      { teamId: match.home.id, drawCount: 1, goalsFor: 1, points: 1 },
    ]);
  });

  test('a knockout match does not count', async () => {
    const match = await createMatchFixture(app);
    await enterAndConfirmResult(match, 2, 0);

    await moveMatchToKnockoutStage(app, match);

    expect(await getStandingsRows(match.league)).toMatchObject(UNPLAYED_ROWS);
  });

  test('each group has its own table', async () => {
    const { league, home, away } = await createMatchFixture(app);
    const stageId = app.database
      .selectFrom('stages')
      .select('id')
      .where('leagueId', '=', league.id);
    for (const [name, team] of Object.entries({ B: home, A: away })) {
      const group = await app.database
        .insertInto('groups')
        .values({ stageId, name })
        .returning('id')
        .executeTakeFirstOrThrow();
      await app.database
        .updateTable('teams')
        .set({ groupId: group.id })
        .where('id', '=', team.id)
        .execute();
    }

    const { tables } = await readLeagueResource(league, getStandingsEndpoint);

    expect(tables).toMatchObject([
      { group: { name: 'A' }, rows: [{ teamId: away.id, position: 1 }] },
      { group: { name: 'B' }, rows: [{ teamId: home.id, position: 1 }] },
    ]);
  });
});

describe('head-to-head', () => {
  /** A and B are level on points: B forfeited to A, and has the better goal difference. */
  async function createForfeitedMatch() {
    const tieBreakers = ['head_to_head_points', 'goal_difference'];
    const league = await createLeagueFixture(app, { tieBreakers });
    const [teamA, teamB, teamC] = await Promise.all(
      ['A', 'B', 'C'].map((name) => createTeamFixture(league, name)),
    );
    const match = await scheduleMatch(league, teamA, teamB);
    await enterAndConfirmResult(match, 0, 0, { outcome: 'home_walkover' });
    await enterAndConfirmResult(await scheduleMatch(league, teamB, teamC), 9, 0);
    return match;
  }

  test('a walkover counts', async () => {
    const { league } = await createForfeitedMatch();

    const [leader] = await getStandingsRows(league);

    expect(leader).toMatchObject({ teamName: 'A', decidedBy: 'head_to_head_points' });
  });

  test('it waits for an unplayed second leg', async () => {
    const match = await createForfeitedMatch();
    await scheduleRematch(match, 2);

    const [leader] = await getStandingsRows(match.league);

    expect(leader).toMatchObject({ teamName: 'B', decidedBy: 'goal_difference' });
  });

  test('it does not wait for a cancelled match', async () => {
    const match = await createForfeitedMatch();
    await changeMatch(await scheduleRematch(match, 2), cancelMatchEndpoint);

    const [leader] = await getStandingsRows(match.league);

    expect(leader.teamName).toBe('A');
  });

  test('it does not wait for a knockout match', async () => {
    const match = await createForfeitedMatch();
    await moveMatchToKnockoutStage(app, await scheduleRematch(match, 2));

    const [leader] = await getStandingsRows(match.league);

    expect(leader.teamName).toBe('A');
  });
});

test('fair play ranks the team with fewer cards higher', async () => {
  const match = await createMatchFixture(app, { tieBreakers: ['fair_play'] });
  await playAndConfirmMatch(match, [buildPlayerEvent('yellow', match.home, 9)]);

  const [leader] = await getStandingsRows(match.league);

  expect(leader).toMatchObject({ teamId: match.away.id, decidedBy: 'fair_play' });
});

test.each([getStandingsEndpoint, listScorersEndpoint, listSuspensionsEndpoint])(
  '$path of a private league returns 404 to an outsider',
  async (endpoint) => {
    const league = await createLeagueFixture(app, { isPublic: false });

    await expect(
      createAnonymousClient(app).request(endpoint, { params: { id: league.id } }),
    ).rejects.toMatchObject({ status: 404 });
  },
);
