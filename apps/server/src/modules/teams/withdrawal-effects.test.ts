import {
  deleteTeamEndpoint,
  getHomeEndpoint,
  postponeMatchEndpoint,
  replaceTeamEndpoint,
  rescheduleMatchEndpoint,
  updateLeagueEndpoint,
  withdrawTeamEndpoint,
} from '@league/api';
import {
  createPricedMatchFixture,
  getRefereeAmountDue,
  getTeamAmountDue,
  MATCH_PRICES,
  setPrices,
} from '@league/test-support/finance-fixtures';
import { followTeam } from '@league/test-support/follow-fixtures';
import { getTeam } from '@league/test-support/invite-fixtures';
import { createTeamFixture } from '@league/test-support/league-fixtures';
import {
  buildEvent,
  buildPlayerEvent,
  changeMatch,
  createMatchFixture,
  enterAndConfirmResult,
  getMatch,
  playAndConfirmMatch,
  sendEvents,
  startMatch,
} from '@league/test-support/match-fixtures';
import {
  createLeagueWithTeams,
  publishSchedule,
  requestAsOrganizer,
} from '@league/test-support/schedule-fixtures';
import {
  getPlayerCard,
  getStandingsRows,
  scheduleRematch,
} from '@league/test-support/standings-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { describe, expect, test } from 'vitest';

const app = await createTestApp();
const reason = 'Too few players';

function withdrawTeam(league, { id }, results = 'keep') {
  return requestAsOrganizer(league, withdrawTeamEndpoint, {
    params: { id },
    body: { results, reason },
  });
}

function replaceTeam(league, { id }, name = 'Replacement') {
  return requestAsOrganizer(league, replaceTeamEndpoint, {
    params: { id },
    body: { name, reason },
  });
}

/** `team` plays `match` today and `nextMatch` in round 2. Its opponent of round 3 has withdrawn. */
async function createWalkoverFixture() {
  const match = await createMatchFixture(app);
  const { league, home: team } = match;
  await setPrices(league, MATCH_PRICES);
  const nextMatch = await scheduleRematch(match, 2);
  const withdrawnTeam = await createTeamFixture(league, 'Withdrawn');
  const walkover = await scheduleRematch({ ...match, away: withdrawnTeam }, 3);
  await withdrawTeam(league, withdrawnTeam);
  return { league, team, withdrawnTeam, match, nextMatch, walkover };
}

describe('a walkover that a withdrawal awards in advance', () => {
  test('carries no fine', async () => {
    const { league, withdrawnTeam } = await createWalkoverFixture();

    expect(await getTeamAmountDue(league, withdrawnTeam)).toBe(0);
  });

  test('carries no fine after the walkover score changes', async () => {
    const { league, withdrawnTeam } = await createWalkoverFixture();

    await requestAsOrganizer(league, updateLeagueEndpoint, { body: { walkoverWinnerScore: 2 } });

    expect(await getTeamAmountDue(league, withdrawnTeam)).toBe(0);
  });

  test('leaves a dismissed player suspended for the match before it', async () => {
    const { league, team, match, nextMatch } = await createWalkoverFixture();

    await playAndConfirmMatch(match, [buildPlayerEvent('red', team, 9)]);

    const { suspension } = await getPlayerCard(league, team.playerIds[9]);
    expect(suspension.missedMatches).toMatchObject([{ id: nextMatch.id }]);
  });

  test('gives its points but no form in the standings', async () => {
    const { league, team } = await createWalkoverFixture();

    const [firstRow] = await getStandingsRows(league);

    expect(firstRow).toMatchObject({ teamId: team.id, points: 3, form: [] });
  });

  test("is not in the team's form", async () => {
    const { league, team } = await createWalkoverFixture();

    expect((await getTeam(league.organizer, team)).form).toEqual([]);
  });

  test('is not among the latest results', async () => {
    const { league, team } = await createWalkoverFixture();
    await followTeam(league.organizer, team);

    const home = await league.organizer.api.request(getHomeEndpoint, {});

    expect(home.latestResults).toEqual([]);
  });

  test('is not on a player card', async () => {
    const { league, team } = await createWalkoverFixture();

    expect((await getPlayerCard(league, team.playerIds[9])).matches).toEqual([]);
  });

  test('becomes a double forfeit when its winner withdraws too', async () => {
    const { league, team, walkover } = await createWalkoverFixture();

    await withdrawTeam(league, team);

    expect(await getMatch(walkover)).toMatchObject({
      status: 'confirmed',
      outcome: 'double_forfeit',
    });
  });

  test.each([null, 'keep', 'annul'])(
    "goes to the winner's replacement after withdrawal mode %s",
    async (results) => {
      const { league, team, walkover } = await createWalkoverFixture();
      if (results) await withdrawTeam(league, team, results);

      const { id } = await replaceTeam(league, team);

      expect(await getMatch(walkover)).toMatchObject({
        status: 'confirmed',
        outcome: 'home_walkover',
        homeTeam: { id },
      });
    },
  );
});

describe('a withdrawn team', () => {
  test('gets no new match', async () => {
    const match = await createMatchFixture(app);
    await withdrawTeam(match.league, match.away);

    await expect(scheduleRematch(match, 2)).rejects.toMatchObject({ code: 'team_withdrawn' });
  });

  test('gets no rescheduled match', async () => {
    const match = await createMatchFixture(app);
    await withdrawTeam(match.league, match.away, 'annul');

    const request = changeMatch(match, rescheduleMatchEndpoint, {
      kickoffAt: '2099-01-01T10:00:00Z',
    });

    await expect(request).rejects.toMatchObject({ code: 'team_withdrawn' });
  });
});

describe('annulling a confirmed match', () => {
  async function annulPricedMatch() {
    const match = await createPricedMatchFixture(app);
    await enterAndConfirmResult(match, 1, 0);
    await withdrawTeam(match.league, match.away, 'annul');
    return match;
  }

  test("reverses the opponent's match fee", async () => {
    const { league, home } = await annulPricedMatch();

    expect(await getTeamAmountDue(league, home)).toBe(0);
  });

  test("keeps the referee's pay", async () => {
    const { league } = await annulPricedMatch();

    expect(await getRefereeAmountDue(league)).toBe(MATCH_PRICES.refereePayMinorUnits);
  });

  test("keeps the referee's pay when the team is then deleted", async () => {
    const { league, away } = await annulPricedMatch();

    await requestAsOrganizer(league, deleteTeamEndpoint, { params: { id: away.id } });

    expect(await getRefereeAmountDue(league)).toBe(MATCH_PRICES.refereePayMinorUnits);
  });
});

describe('a replacement', () => {
  test('is refused for a team that already has one', async () => {
    const { league, away } = await createMatchFixture(app);
    await replaceTeam(league, away);

    await expect(replaceTeam(league, away, 'Second')).rejects.toMatchObject({
      code: 'team_already_replaced',
    });
  });

  test.each(['home', 'away'])(
    'of the %s team holds earlier offline events for review',
    async (side) => {
      const match = await createMatchFixture(app);
      await replaceTeam(match.league, match[side]);

      const results = await sendEvents(match, [buildEvent('kickoff', { baseVersion: 0 })]);

      expect(results).toMatchObject([{ status: 'pending_review' }]);
    },
  );

  test('does not take a match that has events in review', async () => {
    const match = await createMatchFixture(app);
    await changeMatch(match, postponeMatchEndpoint);
    await startMatch(match, [buildPlayerEvent('goal', match.home, 9)]);

    await replaceTeam(match.league, match.home);

    expect((await getMatch(match)).homeTeam.id).toBe(match.home.id);
  });

  test("is not paired with a predecessor's past opponent when the schedule is regenerated", async () => {
    const league = await createLeagueWithTeams(app, 4);
    const [playedMatch] = await publishSchedule(league);
    await enterAndConfirmResult({ ...playedMatch, league }, 1, 0);
    const firstReplacement = await replaceTeam(league, playedMatch.homeTeam);
    await replaceTeam(league, firstReplacement, 'Second');

    const matches = await publishSchedule(league);

    expect(matches).toHaveLength(6);
  });
});

test('deleting a team deletes its players and no others', async () => {
  const { league, home, away } = await createMatchFixture(app);

  await requestAsOrganizer(league, deleteTeamEndpoint, { params: { id: home.id } });

  const players = await app.database
    .selectFrom('players')
    .select('id')
    .where('leagueId', '=', league.id)
    .execute();
  expect(new Set(players.map(({ id }) => id))).toEqual(new Set(Object.values(away.playerIds)));
});
