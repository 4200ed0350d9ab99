import {
  addSanctionEndpoint,
  extendSanctionEndpoint,
  getDisciplineEndpoint,
  liftSanctionEndpoint,
  listSuspensionsEndpoint,
  postponeMatchEndpoint,
  reopenMatchEndpoint,
  rescheduleMatchEndpoint,
} from '@league/api';
import {
  buildPlayerEvent,
  changeMatch,
  confirmMatch,
  createMatchFixture,
  finishMatch,
  playAndConfirmMatch,
  scheduleMatch,
} from '@league/test-support/match-fixtures';
import {
  getPlayerCard,
  readLeagueResource,
  scheduleRematch,
} from '@league/test-support/standings-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { describe, expect, test } from 'vitest';

const app = await createTestApp();

/** A confirmed match in which the home team's number 9 was sent off. */
async function createRedCardMatch() {
  const match = await createMatchFixture(app);
  await playAndConfirmMatch(match, [buildPlayerEvent('red', match.home, 9)]);
  return match;
}

async function listSanctions({ league, home }) {
  return (await getPlayerCard(league, home.playerIds[9])).sanctions;
}

function addSanction({ league, home }, fields = {}, user = league.organizer) {
  return user.api.request(addSanctionEndpoint, {
    params: { id: home.playerIds[9] },
    body: { matchCount: 2, reason: 'Insulted the referee', ...fields },
  });
}

async function changeFirstSanction(match, endpoint, user = match.league.organizer) {
  const [{ key }] = await listSanctions(match);
  return user.api.request(endpoint, {
    params: { id: match.home.playerIds[9], sanctionKey: key },
    body: { matchCount: 2, reason: 'Committee decision' },
  });
}

describe('replay', () => {
  test('a suspension names the match that the player misses', async () => {
    const match = await createRedCardMatch();
    const nextMatch = await scheduleRematch(match, 2);
    await scheduleRematch(match, 3);

    const { items } = await readLeagueResource(match.league, listSuspensionsEndpoint);

    const missedMatches = [{ id: nextMatch.id, opponent: { name: 'Unión Norte' } }];
    expect(items).toMatchObject([
      {
        displayName: 'Diego Salas',
        suspension: { reasons: ['red'], matchesRemaining: 1, missedMatches },
      },
    ]);
  });

  test('a second yellow after being substituted is a dismissal', async () => {
    const match = await createMatchFixture(app);

    await playAndConfirmMatch(match, [
      buildPlayerEvent('yellow', match.home, 9, { minute: 20 }),
      buildPlayerEvent('sub', match.home, 9, { minute: 45, shirtNumberIn: 14 }),
      buildPlayerEvent('yellow', match.home, 9, { period: 2, minute: 62 }),
    ]);

    const { sanctions } = await getPlayerCard(match.league, match.home.playerIds[9]);
    expect(sanctions).toMatchObject([{ reason: 'second_yellow', matchesRemaining: 1 }]);
  });

  test('an unconfirmed red card gives no sanction', async () => {
    const match = await createMatchFixture(app);

    await finishMatch(match, [buildPlayerEvent('red', match.home, 9)]);

    expect(await listSanctions(match)).toEqual([]);
  });

  test('confirming the causing match again leaves a served sanction served', async () => {
    const match = await createRedCardMatch();
    await playAndConfirmMatch(await scheduleRematch(match, 2));

    await changeMatch(match, reopenMatchEndpoint);
    await confirmMatch(match);

    expect(await listSanctions(match)).toMatchObject([{ reason: 'red', matchesRemaining: 0 }]);
  });

  test('the discipline list marks who is one card away', async () => {
    const match = await createMatchFixture(app, { yellowsForSuspension: 2 });
    await playAndConfirmMatch(match, [buildPlayerEvent('yellow', match.away, 10)]);

    const { players } = await readLeagueResource(match.league, getDisciplineEndpoint);

    expect(players.filter((player) => player.isOneCardAway)).toMatchObject([
      { displayName: 'Sam Okafor' },
    ]);
  });
});

describe('adjustments', () => {
  test('a manual sanction without a match is not served by earlier matches', async () => {
    const match = await createMatchFixture(app);
    await playAndConfirmMatch(match);

    await addSanction(match);

    expect(await listSanctions(match)).toMatchObject([{ reason: 'manual', matchesRemaining: 2 }]);
  });

  test('a manual sanction is served by the matches after its causing match', async () => {
    const match = await createMatchFixture(app, {}, { kickoffAt: '2020-01-05T10:00:00Z' });
    await playAndConfirmMatch(await scheduleRematch(match, 1));

    await addSanction(match, { matchId: match.id });

    expect(await listSanctions(match)).toMatchObject([{ matchId: match.id, matchesRemaining: 1 }]);
  });

  async function discardAndReschedule(match) {
    await changeMatch(match, reopenMatchEndpoint);
    await changeMatch(match, postponeMatchEndpoint, { shouldDiscardResult: true });
    await changeMatch(match, rescheduleMatchEndpoint, { kickoffAt: '2047-03-03T10:00:00Z' });
  }

  test('a manual sanction keeps its start when its match is to be replayed', async () => {
    const match = await createRedCardMatch();
    await addSanction(match, { matchId: match.id });
    await discardAndReschedule(match);

    await playAndConfirmMatch(await scheduleRematch(match, 2));

    expect(await listSanctions(match)).toMatchObject([{ reason: 'manual', matchesRemaining: 1 }]);
  });

  test('a lift does not apply to a red card in the replay of its match', async () => {
    const match = await createRedCardMatch();
    await changeFirstSanction(match, liftSanctionEndpoint);
    await discardAndReschedule(match);

    await playAndConfirmMatch(match, [buildPlayerEvent('red', match.home, 9)]);

    expect(await listSanctions(match)).toMatchObject([{ matchesRemaining: 1 }]);
  });

  test('a sanction follows the corrected date of its match', async () => {
    const match = await createMatchFixture(app, {}, { kickoffAt: '2020-01-05T10:00:00Z' });
    const { league, home, away } = match;
    const nextRound = { round: 2, kickoffAt: '2020-01-12T10:00:00Z' };
    await playAndConfirmMatch(await scheduleMatch(league, away, home, nextRound));
    await playAndConfirmMatch(match, [buildPlayerEvent('red', home, 9)]);

    await changeMatch(match, rescheduleMatchEndpoint, { kickoffAt: '2020-01-15T19:00:00Z' });

    expect(await listSanctions(match)).toMatchObject([{ matchesRemaining: 1 }]);
  });

  test('refuses a causing match of another league', async () => {
    const [match, otherMatch] = await Promise.all([
      createMatchFixture(app),
      createMatchFixture(app),
    ]);

    await expect(addSanction(match, { matchId: otherMatch.id })).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining('matchId'),
    });
  });

  test('an extension survives reopening and confirming the causing match', async () => {
    const match = await createRedCardMatch();
    await changeFirstSanction(match, extendSanctionEndpoint);

    await changeMatch(match, reopenMatchEndpoint);
    await confirmMatch(match);

    expect(await listSanctions(match)).toMatchObject([{ matchCount: 3, matchesRemaining: 3 }]);
  });

  test('a lifted sanction has no matches remaining', async () => {
    const match = await createRedCardMatch();

    await changeFirstSanction(match, liftSanctionEndpoint);

    expect(await listSanctions(match)).toMatchObject([{ isLifted: true, matchesRemaining: 0 }]);
  });

  test.each([extendSanctionEndpoint, liftSanctionEndpoint])(
    '$path returns 409 for a lifted sanction',
    async (endpoint) => {
      const match = await createRedCardMatch();
      await changeFirstSanction(match, liftSanctionEndpoint);

      await expect(changeFirstSanction(match, endpoint)).rejects.toMatchObject({
        code: 'sanction_ended',
      });
    },
  );

  test('each one is audited with its author and reason', async () => {
    const match = await createMatchFixture(app);
    await addSanction(match);
    await changeFirstSanction(match, liftSanctionEndpoint);

    const entries = await app.database
      .selectFrom('auditEntries')
      .select(['action', 'reason', 'userId'])
      .where('playerId', '=', match.home.playerIds[9])
      .orderBy('id')
      .execute();

    const userId = match.league.organizer.id;
    expect(entries).toEqual([
      { action: 'sanction_added', reason: 'Insulted the referee', userId },
      { action: 'sanction_adjusted', reason: 'Committee decision', userId },
    ]);
  });
});

describe('a caller who is not an organizer gets 403', () => {
  test('for adding a sanction', async () => {
    const match = await createMatchFixture(app);

    await expect(addSanction(match, {}, match.league.referee)).rejects.toMatchObject({
      status: 403,
    });
  });

  test('for lifting a sanction', async () => {
    const match = await createRedCardMatch();

    await expect(
      changeFirstSanction(match, liftSanctionEndpoint, match.league.referee),
    ).rejects.toMatchObject({ status: 403 });
  });

  test('for the discipline list', async () => {
    const { league } = await createMatchFixture(app);

    await expect(
      league.referee.api.request(getDisciplineEndpoint, { params: { id: league.id } }),
    ).rejects.toMatchObject({ status: 403 });
  });
});
