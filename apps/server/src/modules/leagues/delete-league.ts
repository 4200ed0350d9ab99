import type { Database } from '../../database/database';
import { requireOrganizer } from '../access/league-access';
import { deletePostImages } from '../community/post-images';
import { enqueueImageDeletion } from '../media/stored-images';
import { runLinkedSeasonsTransaction } from '../seasons/season-transaction';

async function listImageUrls(database: Database, leagueId: string): Promise<(string | null)[]> {
  const rows = await database
    .selectFrom('teams')
    .select('crestUrl as url')
    .where('leagueId', '=', leagueId)
    .union(
      database.selectFrom('players').select('photoUrl as url').where('leagueId', '=', leagueId),
    )
    .execute();
  return rows.map((row) => row.url);
}

/** Foreign keys cascade to every row of the league. Its image files are deleted after the commit. */
export async function deleteLeague(
  database: Database,
  userId: string,
  leagueId: string,
): Promise<void> {
  await requireOrganizer(database, userId, leagueId);
  await runLinkedSeasonsTransaction(database, leagueId, async (transaction) => {
    await enqueueImageDeletion(transaction, await listImageUrls(transaction, leagueId));
    const postIds = transaction.selectFrom('posts').select('id').where('leagueId', '=', leagueId);
    await deletePostImages(transaction, (eb) => eb('postId', 'in', postIds));
    await transaction.deleteFrom('leagues').where('id', '=', leagueId).execute();
  });
}
