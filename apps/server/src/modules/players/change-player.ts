import type { EndpointBody, transferPlayerEndpoint, updatePlayerEndpoint } from '@league/api';
import type { Context } from '../../context';
import { RequestError } from '../../http/request-error';
import { requireOrganizer } from '../access/league-access';
import { insertAuditEntry } from '../audit/audit-entries';
import { requireTeamsInLeague } from '../teams/team-queries';
import {
  endMembership,
  followOwnTeam,
  startMembership,
  updateActiveMembership,
} from './memberships';
import { requireIdentityEditor, requirePlayerManager, runPlayerTransaction } from './player-access';

export function updatePlayer(
  context: Context,
  userId: string,
  playerId: string,
  { displayName, shirtNumber, isCaptain }: EndpointBody<typeof updatePlayerEndpoint>,
): Promise<void> {
  return runPlayerTransaction(context, userId, playerId, async (transaction, access) => {
    if (!access.isOwner) requirePlayerManager(access);
    if (displayName !== undefined && displayName !== access.player.displayName) {
      await requireIdentityEditor(transaction, access, context.clock.now());
      await transaction
        .updateTable('players')
        .set({ displayName })
        .where('id', '=', playerId)
        .execute();
    }
    if (shirtNumber !== undefined) {
      await updateActiveMembership(transaction, playerId, { shirtNumber });
    }
    if (isCaptain !== undefined) {
      requirePlayerManager(access);
      await updateActiveMembership(transaction, playerId, { isCaptain });
    }
  });
}

/** The owner leaves the team, or a captain or organizer removes the player from it. */
export function removePlayer(context: Context, userId: string, playerId: string): Promise<void> {
  return runPlayerTransaction(context, userId, playerId, async (transaction, access) => {
    if (!access.isOwner) requirePlayerManager(access);
    await endMembership(transaction, access.player, context.clock.now());
  });
}

export function transferPlayer(
  context: Context,
  userId: string,
  playerId: string,
  { teamId, shirtNumber }: EndpointBody<typeof transferPlayerEndpoint>,
): Promise<void> {
  return runPlayerTransaction(context, userId, playerId, async (transaction, { player }) => {
    const { leagueId } = player;
    await requireOrganizer(transaction, userId, leagueId);
    await requireTeamsInLeague(transaction, leagueId, { teamId });
    if (teamId === player.teamId) {
      throw new RequestError('invalid_input', `teamId ${teamId} is the player's current team`);
    }
    const now = context.clock.now();
    await endMembership(transaction, player, now);
    await startMembership(transaction, { leagueId, teamId, playerId, shirtNumber }, now);
    if (player.userId)
      await followOwnTeam(transaction, { userId: player.userId, leagueId, teamId });
    await insertAuditEntry(transaction, {
      leagueId,
      userId,
      action: 'player_transferred',
      teamId,
      playerId,
    });
  });
}
