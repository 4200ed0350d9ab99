import type { Context } from '../../context';
import { enqueueImageDeletion, storeImage } from '../media/stored-images';
import { getPlayerAccess, requireIdentityEditor, runPlayerTransaction } from './player-access';

function setPhotoUrl(
  context: Context,
  userId: string,
  playerId: string,
  photoUrl: string | null,
): Promise<void> {
  return runPlayerTransaction(context, userId, playerId, async (transaction, access) => {
    await requireIdentityEditor(transaction, access, context.clock.now());
    await transaction.updateTable('players').set({ photoUrl }).where('id', '=', playerId).execute();
    await enqueueImageDeletion(transaction, [access.player.photoUrl]);
  });
}

export async function uploadPlayerPhoto(
  context: Context,
  userId: string,
  playerId: string,
  file: Buffer,
): Promise<{ photoUrl: string }> {
  const access = await getPlayerAccess(context.database, userId, playerId);
  await requireIdentityEditor(context.database, access, context.clock.now());
  return storeImage(context, file, 'player_photo', async (photoUrl) => {
    await setPhotoUrl(context, userId, playerId, photoUrl);
    return { photoUrl };
  });
}

export function removePlayerPhoto(
  context: Context,
  userId: string,
  playerId: string,
): Promise<void> {
  return setPhotoUrl(context, userId, playerId, null);
}
