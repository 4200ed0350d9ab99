import {
  createPlayerEndpoint,
  removePlayerEndpoint,
  transferPlayerEndpoint,
  undoClaimEndpoint,
  updatePlayerEndpoint,
  uploadPlayerPhotoEndpoint,
} from '@league/api';
import { createImageFile } from '@league/test-support/image-fixtures';
import {
  acceptInvite,
  createInviteFixture,
  createMemberFixture,
  getTeam,
} from '@league/test-support/invite-fixtures';
import { createTeamFixture } from '@league/test-support/league-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { describe, expect, test } from 'vitest';

const app = await createTestApp();

/** A team with a listed player (9), a member (10) and a captain (5). */
async function createRosterFixture(leagueOptions = {}) {
  const { league, team, invite } = await createInviteFixture(app, {}, leagueOptions);
  const member = await createMemberFixture(app, league, team, { shirtNumber: 10 });
  const captain = await createMemberFixture(app, league, team, { shirtNumber: 5, isCaptain: true });
  return { league, team, invite, member, captain, listedPlayerId: team.playerIds[9] };
}

function updatePlayer(user, id, body) {
  return user.api.request(updatePlayerEndpoint, { params: { id }, body });
}

function removePlayer(user, id) {
  return user.api.request(removePlayerEndpoint, { params: { id } });
}

async function uploadPhoto(user, id) {
  return user.api.request(uploadPlayerPhotoEndpoint, {
    params: { id },
    file: await createImageFile(),
  });
}

function listFollows(user) {
  return app.database
    .selectFrom('follows')
    .select('teamId')
    .where('userId', '=', user.id)
    .execute();
}

describe('editing', () => {
  test('lets the owner change their name and number', async () => {
    const { member } = await createRosterFixture();
    const changes = { displayName: 'Nico', shirtNumber: 23 };

    expect(await updatePlayer(member, member.playerId, changes)).toMatchObject(changes);
  });

  test('returns 409 for a number that a teammate holds', async () => {
    const { member } = await createRosterFixture();

    await expect(updatePlayer(member, member.playerId, { shirtNumber: 9 })).rejects.toMatchObject({
      code: 'shirt_number_taken',
    });
  });

  test('returns 403 when a member edits a teammate', async () => {
    const { member, listedPlayerId } = await createRosterFixture();

    const request = updatePlayer(member, listedPlayerId, { shirtNumber: 2 });

    await expect(request).rejects.toMatchObject({ status: 403 });
  });

  test('returns 403 when a captain renames a player who has an account', async () => {
    const { member, captain } = await createRosterFixture();

    const request = updatePlayer(captain, member.playerId, { displayName: 'Other' });

    await expect(request).rejects.toMatchObject({ status: 403 });
  });

  test('lets a captain appoint another captain', async () => {
    const { member, captain } = await createRosterFixture();

    const card = await updatePlayer(captain, member.playerId, { isCaptain: true });

    expect(card.isCaptain).toBe(true);
  });

  test('returns 403 when a member appoints themselves', async () => {
    const { member } = await createRosterFixture();

    const request = updatePlayer(member, member.playerId, { isCaptain: true });

    await expect(request).rejects.toMatchObject({ status: 403 });
  });
});

describe('membership', () => {
  test('frees the number of a removed player', async () => {
    const { member, captain, listedPlayerId } = await createRosterFixture();

    await removePlayer(captain, listedPlayerId);

    await expect(updatePlayer(member, member.playerId, { shirtNumber: 9 })).resolves.toBeDefined();
  });

  test("returns 403 when a captain removes another team's player", async () => {
    const { league, captain } = await createRosterFixture();
    const otherTeam = await createTeamFixture(league, 'Unión Norte', { 4: 'Raúl Ortega' });

    await expect(removePlayer(captain, otherTeam.playerIds[4])).rejects.toMatchObject({
      status: 403,
    });
  });

  test('hides a private league from a member who left', async () => {
    const { team, member } = await createRosterFixture({ isPublic: false });

    await removePlayer(member, member.playerId);

    await expect(getTeam(member, team)).rejects.toMatchObject({ status: 404 });
  });

  test('makes a member follow their current team', async () => {
    const { league, team, member } = await createRosterFixture();
    const otherTeam = await createTeamFixture(league, 'Unión Norte');
    expect(await listFollows(member)).toEqual([{ teamId: team.id }]);

    await league.organizer.api.request(transferPlayerEndpoint, {
      params: { id: member.playerId },
      body: { teamId: otherTeam.id, shirtNumber: 10 },
    });

    expect(await listFollows(member)).toEqual([{ teamId: otherTeam.id }]);
  });
});

describe('claims', () => {
  test('restores the listed player when a claim is undone', async () => {
    const { league, team, captain, listedPlayerId: playerId } = await createRosterFixture();
    const expectedTeam = await getTeam(captain, team);
    const claimer = await createMemberFixture(app, league, team, { playerId, isCaptain: true });
    await updatePlayer(claimer, playerId, { displayName: 'Someone Else' });
    await uploadPhoto(claimer, playerId);

    await captain.api.request(undoClaimEndpoint, { params: { id: playerId } });

    expect(await getTeam(captain, team)).toEqual(expectedTeam);
  });

  test('returns 409 when undoing the claim of a player who joined with a new number', async () => {
    const { member, captain } = await createRosterFixture();

    const request = captain.api.request(undoClaimEndpoint, { params: { id: member.playerId } });

    await expect(request).rejects.toMatchObject({ code: 'player_not_claimed' });
  });

  test('lets a member who joined with a new number by mistake leave and claim', async () => {
    const { team, invite, member, listedPlayerId: playerId } = await createRosterFixture();
    await removePlayer(member, member.playerId);

    await acceptInvite(member, invite, { playerId });

    expect((await getTeam(member, team)).viewer.playerId).toBe(playerId);
  });
});

describe('after the roster deadline', () => {
  async function createClosedRosterFixture() {
    const fixture = await createRosterFixture();
    await app.database
      .updateTable('leagues')
      .set({ rosterDeadlineAt: '2020-01-01T00:00:00Z' })
      .where('id', '=', fixture.league.id)
      .execute();
    return { ...fixture, joiner: await createUserFixture(app) };
  }

  const body = { displayName: 'Álex Mora', shirtNumber: 30 };

  test.each([
    ['a new name', ({ member }) => updatePlayer(member, member.playerId, body)],
    ['a new photo', ({ member }) => uploadPhoto(member, member.playerId)],
    ['a join with a new number', ({ joiner, invite }) => acceptInvite(joiner, invite, body)],
    [
      "a captain's new player",
      ({ captain, team }) => captain.api.request(createPlayerEndpoint, { params: team, body }),
    ],
  ])('refuses %s', async (_, sendRequest) => {
    const fixture = await createClosedRosterFixture();

    await expect(sendRequest(fixture)).rejects.toMatchObject({ code: 'roster_closed' });
  });

  test.each([
    ['a new number', ({ member }) => updatePlayer(member, member.playerId, { shirtNumber: 30 })],
    [
      "an organizer's edit",
      ({ league, member }) => updatePlayer(league.organizer, member.playerId, body),
    ],
    [
      'a claim',
      ({ joiner, invite, listedPlayerId }) =>
        acceptInvite(joiner, invite, { playerId: listedPlayerId }),
    ],
  ])('accepts %s', async (_, sendRequest) => {
    const fixture = await createClosedRosterFixture();

    await expect(sendRequest(fixture)).resolves.toBeDefined();
  });
});
