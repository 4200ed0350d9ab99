import {
  createPlayerEndpoint,
  getPlayerCardEndpoint,
  listFormerPlayersEndpoint,
  removePlayerEndpoint,
  transferPlayerEndpoint,
  updatePlayerEndpoint,
} from '@league/api';
import {
  acceptInvite,
  createInvite,
  createMemberFixture,
  getTeam,
} from '@league/test-support/invite-fixtures';
import { createTeamFixture } from '@league/test-support/league-fixtures';
import {
  buildPlayerEvent,
  createMatchFixture,
  getMatch,
  playAndConfirmMatch,
  scheduleMatch,
} from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const app = await createTestApp();

function requestPlayer({ organizer }, endpoint, id, body?) {
  return organizer.api.request(endpoint, { params: { id }, body });
}

function getCard(league, playerId) {
  return requestPlayer(league, getPlayerCardEndpoint, playerId);
}

function transferPlayer(league, playerId, team) {
  return requestPlayer(league, transferPlayerEndpoint, playerId, {
    teamId: team.id,
    shirtNumber: 20,
  });
}

/** A confirmed match with one event of `type` by the home team's number 9. */
async function createHistoryFixture(type) {
  const match = await createMatchFixture(app);
  await playAndConfirmMatch(match, [buildPlayerEvent(type, match.home, 9)]);
  return { ...match, playerId: match.home.playerIds[9] };
}

/** A user who was sent off as the home team's number 10, and then left that team. */
async function createFormerMemberFixture() {
  const match = await createMatchFixture(app);
  const member = await createMemberFixture(app, match.league, match.home, { shirtNumber: 10 });
  await playAndConfirmMatch(match, [buildPlayerEvent('red', match.home, 10)]);
  await member.api.request(removePlayerEndpoint, { params: { id: member.playerId } });
  return { ...match, member };
}

test('keeps a goal with the scorer when a teammate takes their number', async () => {
  const { league, home, playerId } = await createHistoryFixture('goal');

  await requestPlayer(league, updatePlayerEndpoint, playerId, { shirtNumber: 10 });
  await requestPlayer(league, updatePlayerEndpoint, home.playerIds[7], { shirtNumber: 9 });

  const { roster } = await getTeam(league.organizer, home);
  expect(roster.filter((player) => player.goalCount > 0)).toMatchObject([
    { playerId, shirtNumber: 10 },
  ]);
});

test('sums the goals for both teams after a transfer', async () => {
  const match = await createMatchFixture(app);
  const { league, home, away } = match;
  await playAndConfirmMatch(match, [
    buildPlayerEvent('goal', home, 9),
    buildPlayerEvent('goal', home, 9),
  ]);

  await transferPlayer(league, home.playerIds[9], away);
  const nextMatch = await scheduleMatch(league, away, home, { round: 2 });
  await playAndConfirmMatch(nextMatch, [buildPlayerEvent('goal', away, 20)]);

  expect(await getCard(league, home.playerIds[9])).toMatchObject({
    goalCount: 3,
    team: { id: away.id },
  });
});

test("leaves the former team's matches unchanged by a transfer", async () => {
  const match = await createHistoryFixture('goal');
  const expectedMatch = await getMatch(match);

  await transferPlayer(match.league, match.playerId, match.away);

  expect(await getMatch(match)).toEqual(expectedMatch);
});

test("serves a transferred player's sanction with the new team's match", async () => {
  const { league, home, away, playerId } = await createHistoryFixture('red');
  const newTeam = await createTeamFixture(league, 'El Faro');
  await transferPlayer(league, playerId, newTeam);

  await playAndConfirmMatch(await scheduleMatch(league, away, home, { round: 2 }));
  const newTeamMatch = await scheduleMatch(league, newTeam, away, { round: 3 });
  await playAndConfirmMatch(newTeamMatch);

  const { sanctions } = await getCard(league, playerId);
  expect(sanctions).toMatchObject([{ servedMatchIds: [newTeamMatch.id] }]);
});

test('returns 400 for a transfer to a team of another league', async () => {
  const { league, home } = await createMatchFixture(app);
  const otherMatch = await createMatchFixture(app);

  await expect(transferPlayer(league, home.playerIds[9], otherMatch.home)).rejects.toMatchObject({
    code: 'team_not_in_league',
  });
});

test('keeps one record with its history when a listed player joins by invite', async () => {
  const { league, home, playerId } = await createHistoryFixture('goal');
  const user = await createUserFixture(app);

  await acceptInvite(user, await createInvite(league, home), { playerId });

  const { roster } = await getTeam(user, home);
  expect(roster.filter((player) => player.hasAccount)).toMatchObject([{ playerId, goalCount: 1 }]);
});

test('keeps the card of a removed player', async () => {
  const { league, playerId } = await createHistoryFixture('goal');

  await requestPlayer(league, removePlayerEndpoint, playerId);

  expect(await getCard(league, playerId)).toMatchObject({ isActive: false, goalCount: 1 });
});

test('lists a removed player, and not a transferred one, as a former player', async () => {
  const { league, home, away } = await createMatchFixture(app);
  await requestPlayer(league, removePlayerEndpoint, home.playerIds[9]);
  await transferPlayer(league, home.playerIds[7], away);

  const { players } = await requestPlayer(league, listFormerPlayersEndpoint, home.id);

  expect(players).toMatchObject([{ displayName: 'Diego Salas', shirtNumber: 9 }]);
});

test('returns 403 when a referee lists former players', async () => {
  const { league, home } = await createMatchFixture(app);

  await expect(
    league.referee.api.request(listFormerPlayersEndpoint, { params: { id: home.id } }),
  ).rejects.toMatchObject({ status: 403 });
});

test('restores a removed player with their goals', async () => {
  const { league, home, playerId } = await createHistoryFixture('goal');
  await requestPlayer(league, removePlayerEndpoint, playerId);

  await transferPlayer(league, playerId, home);

  expect(await getCard(league, playerId)).toMatchObject({ isActive: true, goalCount: 1 });
});

test('keeps the sanction of a removed player who is added again by name', async () => {
  const { league, home, playerId } = await createHistoryFixture('red');
  await requestPlayer(league, removePlayerEndpoint, playerId);

  const body = { displayName: 'diego salas', shirtNumber: 21 };
  const { id } = await requestPlayer(league, createPlayerEndpoint, home.id, body);

  expect((await getCard(league, id)).sanctions).toMatchObject([{ matchesRemaining: 1 }]);
});

test("adds a new player under the name of a former member's account", async () => {
  const { league, home, member } = await createFormerMemberFixture();

  const body = { displayName: member.displayName, shirtNumber: 21 };
  const { id } = await requestPlayer(league, createPlayerEndpoint, home.id, body);

  expect(id).not.toBe(member.playerId);
});

test('keeps the sanction of a member who leaves and joins another team', async () => {
  const { league, away, member } = await createFormerMemberFixture();

  const { playerId } = await acceptInvite(member, await createInvite(league, away), {
    shirtNumber: 20,
  });

  expect((await getCard(league, playerId)).sanctions).toMatchObject([{ matchesRemaining: 1 }]);
});

test('refuses a claim by a former member who has a history of their own', async () => {
  const { league, away, member } = await createFormerMemberFixture();
  const invite = await createInvite(league, away);

  await expect(acceptInvite(member, invite, { playerId: away.playerIds[4] })).rejects.toMatchObject(
    {
      code: 'player_not_claimable',
    },
  );
});
