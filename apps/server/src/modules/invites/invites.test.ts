import {
  createCaptainInvitesEndpoint,
  createInviteEndpoint,
  listInvitesEndpoint,
  revokeInviteEndpoint,
} from '@league/api';
import {
  acceptInvite,
  createInvite,
  createInviteFixture,
  createMemberFixture,
} from '@league/test-support/invite-fixtures';
import { createTeamFixture } from '@league/test-support/league-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import dayjs from 'dayjs';
import { expect, test } from 'vitest';

const app = await createTestApp();

function listInvites(user, team, cursor?) {
  return user.api.request(listInvitesEndpoint, { params: { id: team.id }, query: { cursor } });
}

async function createCaptainInvites(league) {
  const params = { id: league.id };
  return (await league.organizer.api.request(createCaptainInvitesEndpoint, { params })).invites;
}

test('defaults to a link with 30 uses that expires after 7 days', async () => {
  const { invite } = await createInviteFixture(app);

  expect(invite).toMatchObject({
    url: `http://league.test/join/${invite.code}`,
    maxUses: 30,
    expiresAt: dayjs(invite.createdAt).add(7, 'day').toISOString(),
  });
});

test('lets a captain create an invite', async () => {
  const { league, team } = await createInviteFixture(app);
  const captain = await createMemberFixture(app, league, team, { isCaptain: true });

  const invite = await captain.api.request(createInviteEndpoint, { params: { id: team.id } });

  expect(invite.status).toBe('active');
});

test('returns 403 when a captain creates a captain invite', async () => {
  const { league, team } = await createInviteFixture(app);
  const captain = await createMemberFixture(app, league, team, { isCaptain: true });
  const request = { params: { id: team.id }, body: { isForCaptain: true } };

  await expect(captain.api.request(createInviteEndpoint, request)).rejects.toMatchObject({
    status: 403,
  });
});

test('returns 403 when a member who is no captain lists invites', async () => {
  const { league, team } = await createInviteFixture(app);
  const member = await createMemberFixture(app, league, team);

  await expect(listInvites(member, team)).rejects.toMatchObject({ status: 403 });
});

test("returns 404 when a captain revokes another team's invite", async () => {
  const { league, invite } = await createInviteFixture(app);
  const otherTeam = await createTeamFixture(league, 'Unión Norte');
  const captain = await createMemberFixture(app, league, otherTeam, { isCaptain: true });
  const params = { id: otherTeam.id, inviteId: invite.id };

  await expect(captain.api.request(revokeInviteEndpoint, { params })).rejects.toMatchObject({
    status: 404,
  });
});

test('lists the account behind a claim', async () => {
  const { league, team, invite } = await createInviteFixture(app);
  const user = await createUserFixture(app, { displayName: 'Dieguito' });
  await acceptInvite(user, invite, { playerId: team.playerIds[9] });

  const { items } = await listInvites(league.organizer, team);

  expect(items).toMatchObject([
    { useCount: 1, uses: [{ displayName: 'Dieguito', isClaim: true }] },
  ]);
});

test('pages invites, newest first', async () => {
  const { league, team, invite: oldestInvite } = await createInviteFixture(app);
  app.clock.advanceMinutes(1);
  await Promise.all(Array.from({ length: 20 }, () => createInvite(league, team)));

  const { nextCursor } = await listInvites(league.organizer, team);

  expect(await listInvites(league.organizer, team, nextCursor)).toMatchObject({
    items: [{ id: oldestInvite.id }],
    nextCursor: null,
  });
});

test('creates a single-use captain invite for each team without a captain', async () => {
  const { league, team } = await createInviteFixture(app);
  const otherTeam = await createTeamFixture(league, 'Unión Norte');
  await createMemberFixture(app, league, team, { isCaptain: true });

  const invites = await createCaptainInvites(league);

  expect(invites).toMatchObject([{ teamId: otherTeam.id, isForCaptain: true, maxUses: 1 }]);
});

test('reuses captain invites that are still active', async () => {
  const { league } = await createInviteFixture(app);
  const expectedInvites = await createCaptainInvites(league);

  expect(await createCaptainInvites(league)).toEqual(expectedInvites);
});
