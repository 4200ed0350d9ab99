import { acceptInviteEndpoint, createInviteEndpoint, type Invite } from '@league/api';
import { DEMO_ACCOUNTS } from './demo-accounts';
import type { Demo, DemoTeam, DemoUser } from './demo-types';

function createInvite({ api }: DemoUser, { id }: DemoTeam, isForCaptain: boolean): Promise<Invite> {
  return api.request(createInviteEndpoint, { params: { id }, body: { isForCaptain } });
}

/** The captain and the player claim their records in Atlético Ribera, whose invite stays open. */
export async function seedMembers({ users, elevenASide, privateLeague }: Demo): Promise<void> {
  const { organizer, captain, player } = users;
  const team = elevenASide.teams[0] as DemoTeam;
  await captain.api.request(acceptInviteEndpoint, {
    params: await createInvite(organizer, team, true),
    body: { playerId: team.playerIds[9] as string },
  });
  await player.api.request(acceptInviteEndpoint, {
    params: await createInvite(captain, team, false),
    body: { playerId: team.playerIds[17] as string },
  });
  await captain.api.request(acceptInviteEndpoint, {
    params: await createInvite(organizer, privateLeague.teams[0] as DemoTeam, false),
    body: { displayName: DEMO_ACCOUNTS.captain.displayName, shirtNumber: 8 },
  });
}
