import type { acceptInviteEndpoint, EndpointBody } from '@league/api';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { RequestError } from '../../http/request-error';
import { requireRosterOpen } from '../access/team-access';
import { addLeagueParticipant } from '../leagues/league-participants';
import { runLeagueTransaction } from '../leagues/league-transaction';
import { enqueueClaimNotification } from '../notifications/causes/player-causes';
import { followOwnTeam, startMembership, updateActiveMembership } from '../players/memberships';
import { claimPlayer, releasePlayer } from '../players/player-claims';
import type { PlayerRecord } from '../players/player-records';
import { createUnknownInviteError, getInviteByCode } from './invite-lookup';
import { requireActiveInvite, type InviteRow } from './invite-rows';
import { findFormerPlayer, listClaimablePlayers } from './join-eligibility';

interface JoinScope {
  transaction: Transaction;
  invite: InviteRow;
  userId: string;
  formerPlayer: PlayerRecord | undefined;
  now: Date;
}

async function joinByClaim(scope: JoinScope, playerId: string): Promise<string> {
  const { transaction, invite, userId, formerPlayer } = scope;
  const claimablePlayers = await listClaimablePlayers(transaction, invite.teamId, formerPlayer);
  const player = claimablePlayers.find((candidate) => candidate.playerId === playerId);
  if (!player) {
    const message = `playerId ${playerId} is not among the claimablePlayers of the invite`;
    throw new RequestError('player_not_claimable', message);
  }
  if (formerPlayer) await releasePlayer(transaction, formerPlayer);
  await claimPlayer(transaction, userId, player);
  const { leagueId, teamId } = invite;
  await enqueueClaimNotification(transaction, { leagueId, teamId, playerId });
  return playerId;
}

async function joinWithNumber(
  { transaction, invite, userId, now }: JoinScope,
  { displayName, shirtNumber }: { displayName: string; shirtNumber: number },
): Promise<string> {
  const { leagueId, teamId } = invite;
  // A captain invite comes from an organizer, whom the deadline does not bind.
  if (!invite.isForCaptain) await requireRosterOpen(transaction, leagueId, now);
  // A former member keeps their record, and with it their goals and sanctions.
  const { id: playerId } = await transaction
    .insertInto('players')
    .values({ leagueId, userId, displayName })
    .onConflict((conflict) => conflict.constraint('players_user_key').doUpdateSet({ displayName }))
    .returning('id')
    .executeTakeFirstOrThrow();
  await startMembership(transaction, { leagueId, teamId, playerId, shirtNumber }, now);
  return playerId;
}

async function recordInviteUse(
  { transaction, invite, userId, now }: JoinScope,
  use: { playerId: string; isClaim: boolean },
): Promise<void> {
  await transaction
    .updateTable('invites')
    .set({ useCount: invite.useCount + 1 })
    .where('id', '=', invite.id)
    .execute();
  await transaction
    .insertInto('inviteUses')
    .values({ ...use, inviteId: invite.id, userId, usedAt: now.toISOString() })
    .execute();
}

export async function acceptInvite(
  context: Context,
  userId: string,
  codeText: string,
  input: EndpointBody<typeof acceptInviteEndpoint>,
): Promise<{ playerId: string; teamId: string }> {
  const { id, leagueId, teamId } = await getInviteByCode(context, userId, codeText);
  return runLeagueTransaction(context.database, leagueId, async (transaction) => {
    const now = context.clock.now();
    const invite = await transaction
      .selectFrom('invites')
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirstOrThrow(createUnknownInviteError);
    requireActiveInvite(invite, now);
    const formerPlayer = await findFormerPlayer(transaction, userId, leagueId);

    const scope = { transaction, invite, userId, formerPlayer, now };
    const isClaim = 'playerId' in input;
    const playerId = isClaim
      ? await joinByClaim(scope, input.playerId)
      : await joinWithNumber(scope, input);
    if (invite.isForCaptain) {
      await updateActiveMembership(transaction, playerId, { isCaptain: true });
    }
    await followOwnTeam(transaction, { userId, leagueId, teamId });
    await recordInviteUse(scope, { playerId, isClaim });
    await addLeagueParticipant(transaction, userId, leagueId);
    return { playerId, teamId };
  });
}
