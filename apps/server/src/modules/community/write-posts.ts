import { randomUUID } from 'node:crypto';
import {
  commentBodySchema,
  type createCommentEndpoint,
  type createPostEndpoint,
  type EndpointBody,
  type Post,
} from '@league/api';
import { LIMITS } from '@league/domain';
import type { Context } from '../../context';
import type { Database } from '../../database/database';
import { RequestError } from '../../http/request-error';
import { addLeagueParticipant } from '../leagues/league-participants';
import { requirePostingAccess } from './communities';
import { attachPostImage, deletePostImages } from './post-images';
import { getPost } from './post-queries';
import { requireAllowedText } from './word-filter';

type NewPost = EndpointBody<typeof createPostEndpoint> & Pick<Post, 'leagueId' | 'parentId'>;

/** Unchanged text gets no edit marker. */
async function updateBody(
  database: Database,
  postId: string,
  body: string,
  editedAt: string,
): Promise<void> {
  await database
    .updateTable('posts')
    .set({ body, editedAt })
    .where('id', '=', postId)
    .where('body', '<>', body)
    .execute();
}

/** A repeated `id` is a retry after a lost reply. Text that changed in between is saved as an edit. */
function savePost(
  { database, clock }: Context,
  authorId: string,
  { id = randomUUID(), leagueId, parentId, body, imageId }: NewPost,
): Promise<Post> {
  requireAllowedText(body);
  const now = clock.now().toISOString();
  return database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('posts')
      .values({ id, leagueId, parentId, authorId, body, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await transaction
      .selectFrom('posts')
      .select('id')
      .where((eb) => eb.and({ id, leagueId, authorId }))
      .where('parentId', 'is not distinct from', parentId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(
        () => new RequestError('id_reused', `id ${id} belongs to another post`),
      );
    await updateBody(transaction, id, body, now);
    if (imageId) await attachPostImage(transaction, authorId, id, imageId);
    await addLeagueParticipant(transaction, authorId, leagueId);
    return getPost(transaction, authorId, id);
  });
}

export async function createPost(
  context: Context,
  userId: string,
  leagueId: string,
  fields: EndpointBody<typeof createPostEndpoint>,
): Promise<Post> {
  await requirePostingAccess(context.database, userId, leagueId);
  return savePost(context, userId, { ...fields, leagueId, parentId: null });
}

export async function createComment(
  context: Context,
  userId: string,
  postId: string,
  fields: EndpointBody<typeof createCommentEndpoint>,
): Promise<Post> {
  const { leagueId, parentId } = await getPost(context.database, userId, postId);
  await requirePostingAccess(context.database, userId, leagueId);
  if (parentId !== null)
    throw new RequestError('invalid_input', 'id must be a post, not a comment');
  return savePost(context, userId, { ...fields, leagueId, parentId: postId });
}

async function requireOwnPost(database: Database, userId: string, postId: string): Promise<Post> {
  const post = await getPost(database, userId, postId);
  if (post.author.id !== userId) {
    throw new RequestError('forbidden', `the caller is not the author of post ${postId}`);
  }
  return post;
}

export async function editPost(
  { database, clock }: Context,
  userId: string,
  postId: string,
  body: string,
): Promise<Post> {
  const { leagueId, parentId } = await requireOwnPost(database, userId, postId);
  await requirePostingAccess(database, userId, leagueId);
  if (parentId !== null && !commentBodySchema.safeParse(body).success) {
    const message = `body of a comment must have at most ${LIMITS.commentLength} characters`;
    throw new RequestError('invalid_input', message);
  }
  requireAllowedText(body);
  await updateBody(database, postId, body, clock.now().toISOString());
  return getPost(database, userId, postId);
}

export async function deletePost(
  database: Database,
  userId: string,
  postId: string,
): Promise<void> {
  await requireOwnPost(database, userId, postId);
  await database.transaction().execute(async (transaction) => {
    await deletePostImages(transaction, (eb) => eb('postId', '=', postId));
    await transaction.deleteFrom('posts').where('id', '=', postId).execute();
  });
}
