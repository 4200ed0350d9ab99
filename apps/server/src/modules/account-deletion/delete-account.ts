import type { Transaction } from '../../database/database';
import type { Job } from '../../jobs/job';
import { deletePostImages } from '../community/post-images';
import { enqueueImageDeletion } from '../media/stored-images';
import { endMembership } from '../players/memberships';
import { selectPlayerRecords } from '../players/player-records';
import { lockUserLeagues } from '../leagues/lock-user-leagues';

/** The player rows stay for the events that point to them. Without a name they read "Player #N". */
async function anonymizePlayers(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const players = await selectPlayerRecords(transaction).where('userId', '=', userId).execute();
  for (const player of players) await endMembership(transaction, player, now);
  await transaction
    .updateTable('players')
    .set({ displayName: null, photoUrl: null })
    .where('userId', '=', userId)
    .execute();
  const photoUrls = players.map(({ photoUrl }) => photoUrl);
  await enqueueImageDeletion(transaction, photoUrls);
}

export const deleteAccountJob: Job<{ userId: string }> = {
  name: 'delete_account',
  run({ database, clock }, { userId }) {
    return database.transaction().execute(async (transaction) => {
      await lockUserLeagues(transaction, userId);
      await anonymizePlayers(transaction, userId, clock.now());
      await deletePostImages(transaction, (eb) => eb('userId', '=', userId));
      await transaction
        .deleteFrom('unknownInviteAttempts')
        .where('callerKey', '=', userId)
        .execute();
      // The foreign keys to users delete or detach everything else.
      await transaction.deleteFrom('users').where('id', '=', userId).execute();
    });
  },
};
