import type { Page, Post, PostAuthor } from '@league/api';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import type { DB } from '../../database/generated-types';
import { createNotFoundError } from '../../http/request-error';
import { requireLeagueVisible, requireVisibleLeagueId } from '../access/league-access';
import { fetchSequencePage } from './sequence-page';

// The enum league_role sorts organizer before referee.
const authorColumn = sql<PostAuthor>`(
  select json_build_object(
    'id', users.id,
    'displayName', coalesce(users.display_name, players.display_name),
    'photoUrl', players.photo_url,
    'teamName', teams.name,
    'role', (select min(role) from league_roles where league_id = posts.league_id and user_id = users.id)
  )
  from users
  left join players on players.user_id = users.id and players.league_id = posts.league_id
  left join memberships on memberships.player_id = players.id and memberships.ended_at is null
  left join teams on teams.id = memberships.team_id
  where users.id = posts.author_id
)`;

const imageUrlColumn = sql<string | null>`(select url from post_images where post_id = posts.id)`;

/**
 * A hidden post is visible only to its author and the organizers.
 * Nobody sees a post that they reported, or whose author they blocked.
 */
function isPostVisible(tableName: 'posts' | 'comments', userId: string): RawBuilder<SqlBool> {
  const post = sql.table(tableName);
  return sql`(
    (not ${post}.is_hidden or ${post}.author_id = ${userId} or ${post}.league_id in (
      select league_id from league_roles where user_id = ${userId} and role = 'organizer'
    ))
    and ${post}.author_id not in (select blocked_user_id from user_blocks where user_id = ${userId})
    and ${post}.id not in (select post_id from content_reports where reporter_id = ${userId})
  )`;
}

/** Every post and comment. `userId` decides only which comments are counted. */
export function selectPosts(
  database: Database,
  userId: string,
): SelectQueryBuilder<DB, 'posts', Post> {
  const commentCountColumn = sql<number>`(
    select count(*) from posts as comments
    where comments.parent_id = posts.id and ${isPostVisible('comments', userId)}
  )`;
  return database
    .selectFrom('posts')
    .select(['id', 'leagueId', 'parentId', 'body', 'isHidden', 'createdAt', 'editedAt'])
    .select([
      authorColumn.as('author'),
      imageUrlColumn.as('imageUrl'),
      commentCountColumn.as('commentCount'),
    ]);
}

function selectVisiblePosts(
  database: Database,
  userId: string,
): SelectQueryBuilder<DB, 'posts', Post> {
  return selectPosts(database, userId).where(isPostVisible('posts', userId));
}

export async function getPost(database: Database, userId: string, postId: string): Promise<Post> {
  await requireVisibleLeagueId(database, userId, 'posts', postId);
  return selectVisiblePosts(database, userId)
    .where('id', '=', postId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function listPosts(
  database: Database,
  userId: string,
  leagueId: string,
  cursor?: string,
): Promise<Page<Post>> {
  await requireLeagueVisible(database, userId, leagueId);
  const posts = selectVisiblePosts(database, userId)
    .where('leagueId', '=', leagueId)
    .where('parentId', 'is', null);
  return fetchSequencePage(posts, cursor);
}

export async function listComments(
  database: Database,
  userId: string,
  postId: string,
  cursor?: string,
): Promise<Page<Post>> {
  const post = await getPost(database, userId, postId);
  const comments = selectVisiblePosts(database, userId).where('parentId', '=', post.id);
  return fetchSequencePage(comments, cursor, 'asc');
}
