import { acceptInviteEndpoint, createInviteEndpoint, getTeamEndpoint } from '@league/api';
import { createLeagueFixture, createTeamFixture } from './league-fixtures';
import { createUserFixture } from './user-fixtures';

export function createInvite(league, team, body = {}) {
  return league.organizer.api.request(createInviteEndpoint, { params: { id: team.id }, body });
}

/** A new league whose team Atlético Ribera lists Diego Salas (9), and an invite to that team. */
export async function createInviteFixture(app, inviteFields = {}, leagueOptions = {}) {
  const league = await createLeagueFixture(app, leagueOptions);
  const team = await createTeamFixture(league, 'Atlético Ribera', { 9: 'Diego Salas' });
  return { league, team, invite: await createInvite(league, team, inviteFields) };
}

/** Joins as Nico Vidal with number 10, unless `fields` has other values or a `playerId`. */
export function acceptInvite(user, { code }, fields = {}) {
  const body = { displayName: 'Nico Vidal', shirtNumber: 10, ...fields };
  return user.api.request(acceptInviteEndpoint, { params: { code }, body });
}

/** A new user who has joined `team`. Other options are those of `acceptInvite`. */
export async function createMemberFixture(app, league, team, { isCaptain, ...fields } = {}) {
  const user = await createUserFixture(app, { displayName: fields.displayName ?? 'Nico Vidal' });
  const invite = await createInvite(league, team, { isForCaptain: isCaptain, maxUses: 1 });
  const { playerId } = await acceptInvite(user, invite, fields);
  return { ...user, playerId };
}

export function getTeam(user, team) {
  return user.api.request(getTeamEndpoint, { params: { id: team.id } });
}
