import type {
  EndpointQuery,
  listModeratedPostsEndpoint,
  ModeratedPost,
  Page,
  ReportReason,
} from '@league/api';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/database';
import { createNotFoundError, RequestError } from '../../http/request-error';
import { requireOrganizer, requireVisibleLeagueId } from '../access/league-access';
import { selectPosts } from './post-queries';
import { fetchSequencePage } from './sequence-page';

const reportReasonsColumn = sql<ReportReason[]>`to_json(array(
  select reason from content_reports where post_id = posts.id and resolved_at is null order by reason
))`;

const parentBodyColumn = sql<string | null>`(
  select body from posts as parents where parents.id = posts.parent_id
)`;

const isAuthorBarredColumn = sql<boolean>`exists (
  select from barred_users where league_id = posts.league_id and user_id = posts.author_id
)`;

/** Each user's report of a post counts once. A post that is already hidden needs none. */
export async function reportPost(
  { database, clock }: Context,
  userId: string,
  postId: string,
  reason: ReportReason,
): Promise<void> {
  const leagueId = await requireVisibleLeagueId(database, userId, 'posts', postId);
  await database.transaction().execute(async (transaction) => {
    const post = await transaction
      .selectFrom('posts')
      .select(['authorId', 'isHidden'])
      .where('id', '=', postId)
      .forShare()
      .executeTakeFirstOrThrow(createNotFoundError);
    if (post.authorId === userId) {
      throw new RequestError('forbidden', `the caller is the author of post ${postId}`);
    }
    if (post.isHidden) return;
    const createdAt = clock.now().toISOString();
    await transaction
      .insertInto('contentReports')
      .values({ leagueId, postId, reporterId: userId, reason, createdAt })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

/** An organizer's own blocks and reports do not apply here. */
export async function listModeratedPosts(
  database: Database,
  userId: string,
  leagueId: string,
  { filter, cursor }: EndpointQuery<typeof listModeratedPostsEndpoint>,
): Promise<Page<ModeratedPost>> {
  await requireOrganizer(database, userId, leagueId);
  const reportedIds = database
    .selectFrom('contentReports')
    .select('postId')
    .where('leagueId', '=', leagueId)
    .where('resolvedAt', 'is', null);
  let posts = selectPosts(database, userId)
    .select([
      reportReasonsColumn.as('reportReasons'),
      parentBodyColumn.as('parentBody'),
      isAuthorBarredColumn.as('isAuthorBarred'),
    ])
    .where('leagueId', '=', leagueId);
  if (filter === 'reported') posts = posts.where('id', 'in', reportedIds);
  if (filter === 'hidden') posts = posts.where('isHidden', '=', true);
  return fetchSequencePage(posts, cursor);
}

export async function moderatePost(
  { database, clock }: Context,
  userId: string,
  postId: string,
  isHidden: boolean,
): Promise<void> {
  const leagueId = await requireVisibleLeagueId(database, userId, 'posts', postId);
  await requireOrganizer(database, userId, leagueId);
  await database.transaction().execute(async (transaction) => {
    await transaction.updateTable('posts').set({ isHidden }).where('id', '=', postId).execute();
    await transaction
      .updateTable('contentReports')
      .set({ resolvedAt: clock.now().toISOString() })
      .where('postId', '=', postId)
      .where('resolvedAt', 'is', null)
      .execute();
  });
}
