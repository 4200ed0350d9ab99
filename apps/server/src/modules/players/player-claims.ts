import type { TeamMember } from '@league/api';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { RequestError } from '../../http/request-error';
import { enqueueImageDeletion } from '../media/stored-images';
import { unfollowOwnTeam, updateActiveMembership } from './memberships';
import { requirePlayerManager, runPlayerTransaction } from './player-access';
import type { PlayerRecord } from './player-records';

export async function claimPlayer(
  transaction: Transaction,
  userId: string,
  { playerId, displayName, photoUrl, isCaptain }: TeamMember,
): Promise<void> {
  await transaction.updateTable('players').set({ userId }).where('id', '=', playerId).execute();
  await transaction
    .insertInto('playerClaims')
    .values({ playerId, userId, displayName, photoUrl, wasCaptain: isCaptain })
    .execute();
}

/**
 * Separates a player from their account, and removes the name and photo that came from it.
 * A claimed player gets back the name that they were listed with.
 */
export async function releasePlayer(transaction: Transaction, player: PlayerRecord): Promise<void> {
  const claim = await transaction
    .deleteFrom('playerClaims')
    .where('playerId', '=', player.id)
    .returningAll()
    .executeTakeFirst();
  const isListedPhoto = player.photoUrl === claim?.photoUrl;
  await transaction
    .updateTable('players')
    .set({
      userId: null,
      displayName: claim?.displayName ?? null,
      photoUrl: isListedPhoto ? player.photoUrl : null,
    })
    .where('id', '=', player.id)
    .execute();
  if (!isListedPhoto) await enqueueImageDeletion(transaction, [player.photoUrl]);
  if (player.teamId !== null && !claim?.wasCaptain) {
    await updateActiveMembership(transaction, player.id, { isCaptain: false });
  }
  await transaction.deleteFrom('inviteUses').where('playerId', '=', player.id).execute();
  await unfollowOwnTeam(transaction, player);
}

export function undoClaim(context: Context, userId: string, playerId: string): Promise<void> {
  return runPlayerTransaction(context, userId, playerId, async (transaction, access) => {
    requirePlayerManager(access);
    await transaction
      .selectFrom('playerClaims')
      .select('playerId')
      .where('playerId', '=', playerId)
      .executeTakeFirstOrThrow(
        () => new RequestError('player_not_claimed', `player ${playerId} has no claim`),
      );
    await releasePlayer(transaction, access.player);
  });
}
