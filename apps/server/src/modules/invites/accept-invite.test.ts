import { previewInviteEndpoint, revokeInviteEndpoint } from '@league/api';
import { formatInviteCode } from '@league/domain';
import {
  acceptInvite,
  createInviteFixture,
  createMemberFixture,
  getTeam,
} from '@league/test-support/invite-fixtures';
import { createTeamFixture } from '@league/test-support/league-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createAnonymousClient, createUserFixture } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const app = await createTestApp();
// A user can join one team in each league, and every test has a league of its own.
const users = await Promise.all(Array.from({ length: 50 }, () => createUserFixture(app)));
const [user, otherUser] = users;

function previewInvite(api, code) {
  return api.request(previewInviteEndpoint, { params: { code } });
}

/** Counts the error codes of `requests`, and their successes as `ok`. */
async function countOutcomes(requests) {
  const counts = {};
  for (const result of await Promise.allSettled(requests)) {
    const outcome = result.status === 'fulfilled' ? 'ok' : result.reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

function sendUnknownCodes(caller, length) {
  return countOutcomes(Array.from({ length }, () => previewInvite(caller.api, 'ZZZZZZZZ')));
}

test('adds the caller to the roster', async () => {
  const { team, invite } = await createInviteFixture(app);

  const { playerId } = await acceptInvite(user, invite, { shirtNumber: 10 });

  expect(await getTeam(user, team)).toMatchObject({
    roster: [{ shirtNumber: 9 }, { playerId, shirtNumber: 10, hasAccount: true, isCaptain: false }],
    viewer: { playerId, canManage: false },
  });
});

test('makes the caller a captain through a captain invite', async () => {
  const { team, invite } = await createInviteFixture(app, { isForCaptain: true });

  await acceptInvite(user, invite);

  expect((await getTeam(user, team)).viewer.canManage).toBe(true);
});

test('reads a code in lower case with spaces', async () => {
  const { team, invite } = await createInviteFixture(app);
  const code = formatInviteCode(invite.code).toLowerCase();

  expect(await acceptInvite(user, { code })).toMatchObject({ teamId: team.id });
});

test("previews a private league's team with its claimable players", async () => {
  const { league, team, invite } = await createInviteFixture(app, {}, { isPublic: false });
  await acceptInvite(otherUser, invite, { shirtNumber: 10 });

  expect(await previewInvite(user.api, invite.code)).toMatchObject({
    team: { name: team.name },
    league: { name: league.name },
    takenShirtNumbers: [9, 10],
    claimablePlayers: [{ displayName: 'Diego Salas' }],
  });
});

test('lists no players to an anonymous caller', async () => {
  const { invite } = await createInviteFixture(app);

  const preview = await previewInvite(createAnonymousClient(app), invite.code);

  expect(preview.claimablePlayers).toEqual([]);
});

test.each(['ZZZZZZZZ', 'not a code\0'])('refuses the unknown code %j', async (code) => {
  await expect(acceptInvite(user, { code })).rejects.toMatchObject({ code: 'invite_unknown' });
});

test('refuses an expired invite', async () => {
  const { invite } = await createInviteFixture(app);
  app.clock.advanceMinutes(8 * 24 * 60);
  const lateUser = await createUserFixture(app);

  await expect(acceptInvite(lateUser, invite)).rejects.toMatchObject({ code: 'invite_expired' });
});

test('refuses a revoked invite', async () => {
  const { league, team, invite } = await createInviteFixture(app);
  const params = { id: team.id, inviteId: invite.id };
  await league.organizer.api.request(revokeInviteEndpoint, { params });

  await expect(acceptInvite(user, invite)).rejects.toMatchObject({ code: 'invite_revoked' });
});

test('refuses a second team in the same league', async () => {
  const { league, invite } = await createInviteFixture(app);
  const otherTeam = await createTeamFixture(league, 'Unión Norte');
  const member = await createMemberFixture(app, league, otherTeam);

  await expect(acceptInvite(member, invite)).rejects.toMatchObject({ code: 'already_in_league' });
});

test('counts no use for a join that is refused for its number', async () => {
  const { invite } = await createInviteFixture(app, { maxUses: 1 });
  await expect(acceptInvite(user, invite, { shirtNumber: 9 })).rejects.toMatchObject({
    code: 'shirt_number_taken',
  });

  await expect(acceptInvite(user, invite, { shirtNumber: 10 })).resolves.toBeDefined();
});

test('never exceeds maxUses under 50 concurrent joins', async () => {
  const { invite } = await createInviteFixture(app, { maxUses: 12 });

  const outcomes = await countOutcomes(
    users.map((joiner, index) => acceptInvite(joiner, invite, { shirtNumber: 10 + index })),
  );

  expect(outcomes).toEqual({ ok: 12, invite_used_up: 38 });
});

test('never shares a number under 50 concurrent joins', async () => {
  const { invite } = await createInviteFixture(app);

  const outcomes = await countOutcomes(
    users.map((joiner, index) => acceptInvite(joiner, invite, { shirtNumber: 10 + (index % 5) })),
  );

  expect(outcomes).toEqual({ ok: 5, shirt_number_taken: 45 });
});

test("refuses a claim of another league's player", async () => {
  const { invite } = await createInviteFixture(app);
  const { team: otherTeam } = await createInviteFixture(app);

  const request = acceptInvite(user, invite, { playerId: otherTeam.playerIds[9] });

  await expect(request).rejects.toMatchObject({ code: 'player_not_claimable' });
});

test('accepts one of two concurrent claims of a player', async () => {
  const { team, invite } = await createInviteFixture(app);
  const claimPlayer = (joiner) => acceptInvite(joiner, invite, { playerId: team.playerIds[9] });

  const outcomes = await countOutcomes([claimPlayer(user), claimPlayer(otherUser)]);

  expect(outcomes).toEqual({ ok: 1, player_not_claimable: 1 });
});

test('answers 20 of 25 concurrent unknown codes', async () => {
  const outcomes = await sendUnknownCodes(await createUserFixture(app), 25);

  expect(outcomes).toEqual({ invite_unknown: 20, too_many_unknown_invites: 5 });
});

test('refuses a valid code for an hour after 20 unknown ones', async () => {
  const { invite } = await createInviteFixture(app);
  const caller = await createUserFixture(app);
  await sendUnknownCodes(caller, 20);
  await expect(acceptInvite(caller, invite)).rejects.toMatchObject({ status: 429 });

  app.clock.advanceMinutes(61);

  await expect(acceptInvite(caller, invite)).resolves.toBeDefined();
});
