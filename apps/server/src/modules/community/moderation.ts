import type {
  EndpointQuery,
  listModeratedPostsEndpoint,
  ModeratedPost,
  Page,
  ReportReason,
} from '@league/api';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database, Transaction } from '../../database/database';
import { createNotFoundError, RequestError } from '../../http/request-error';
import {
  requireOrganizedLeagueId,
  requireOrganizer,
  requireVisibleLeagueId,
} from '../access/league-access';
import { enqueueNotification } from '../notifications/enqueue-notification';
import { selectPosts } from './post-queries';
import { enqueueReportMails } from './report-mail';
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

/** Keyed by the oldest open report, so that further reports notify only after a review. */
async function notifyOrganizers(transaction: Transaction, postId: string): Promise<void> {
  const report = await transaction
    .selectFrom('contentReports')
    .select(['id as causeKey', 'leagueId'])
    .where('postId', '=', postId)
    .where('resolvedAt', 'is', null)
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  if (!report) return;
  const audience = { isForOrganizers: true };
  await enqueueNotification(transaction, { ...report, type: 'content_reported', audience });
}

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
      .forNoKeyUpdate()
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
    await notifyOrganizers(transaction, postId);
    await enqueueReportMails(transaction, leagueId);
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
  await requireOrganizedLeagueId(database, userId, 'posts', postId);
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
