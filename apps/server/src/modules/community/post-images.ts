import dayjs from 'dayjs';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import type { DB } from '../../database/generated-types';
import { RequestError } from '../../http/request-error';
import type { Job } from '../../jobs/job';
import { enqueueImageDeletion, storeImage } from '../media/stored-images';
import { requirePostingAccess } from './communities';

/** The image is stored before its post, so that no post is ever published without it. */
export async function uploadPostImage(
  context: Context,
  userId: string,
  leagueId: string,
  file: Buffer,
): Promise<{ id: string }> {
  await requirePostingAccess(context.database, userId, leagueId);
  return storeImage(context, file, 'post_image', (url) =>
    context.database
      .insertInto('postImages')
      .values({ userId, url, createdAt: context.clock.now().toISOString() })
      .returning('id')
      .executeTakeFirstOrThrow(),
  );
}

export async function deletePostImages(
  transaction: Transaction,
  condition: ExpressionOrFactory<DB, 'postImages', SqlBool>,
): Promise<void> {
  const images = await transaction
    .deleteFrom('postImages')
    .where(condition)
    .returning('url')
    .execute();
  const urls = images.map(({ url }) => url);
  await enqueueImageDeletion(transaction, urls);
}

/** Replaces the image that an earlier attempt at the same post uploaded. */
export async function attachPostImage(
  transaction: Transaction,
  userId: string,
  postId: string,
  imageId: string,
): Promise<void> {
  await deletePostImages(transaction, (eb) => eb('postId', '=', postId).and('id', '<>', imageId));
  await transaction
    .updateTable('postImages')
    .set({ postId })
    .where((eb) => eb.and({ id: imageId, userId }))
    .where((eb) => eb('postId', 'is', null).or('postId', '=', postId))
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new RequestError('invalid_input', 'imageId must be an unused upload of the caller'),
    );
}

export const deleteUnusedPostImagesJob: Job<unknown> = {
  name: 'delete_unused_post_images',
  schedule: '37 * * * *',
  run({ database, clock }) {
    const hourAgo = dayjs(clock.now()).subtract(1, 'hour').toISOString();
    return database
      .transaction()
      .execute((transaction) =>
        deletePostImages(transaction, (eb) =>
          eb('postId', 'is', null).and('createdAt', '<', hourAgo),
        ),
      );
  },
};
