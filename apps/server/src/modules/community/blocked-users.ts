import type { BlockedUser, Page } from '@league/api';
import type { Database } from '../../database/database';
import { createNotFoundError, RequestError } from '../../http/request-error';
import { isLeagueVisible } from '../access/league-access';
import { fetchSequencePage } from './sequence-page';

export function listBlockedUsers(
  database: Database,
  userId: string,
  cursor?: string,
): Promise<Page<BlockedUser>> {
  const users = database
    .selectFrom('userBlocks')
    .innerJoin('users', 'users.id', 'userBlocks.blockedUserId')
    .select(['id', 'displayName'])
    .where('userId', '=', userId);
  return fetchSequencePage(users, cursor);
}

/** Throws 404 unless `authorId` has written in a league that `userId` can see. */
async function requireVisibleAuthor(
  database: Database,
  userId: string,
  authorId: string,
): Promise<void> {
  await database
    .selectFrom('posts')
    .innerJoin('leagues', 'leagues.id', 'posts.leagueId')
    .select('posts.id')
    .where('authorId', '=', authorId)
    .where(isLeagueVisible(userId))
    .limit(1)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Only an author can be blocked, because the list of blocked users would name any other id. */
export async function blockUser(
  database: Database,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  if (blockedUserId === userId)
    throw new RequestError('invalid_input', 'id must not be the caller');
  await requireVisibleAuthor(database, userId, blockedUserId);
  await database
    .insertInto('userBlocks')
    .values({ userId, blockedUserId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unblockUser(
  database: Database,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  await database
    .deleteFrom('userBlocks')
    .where((eb) => eb.and({ userId, blockedUserId }))
    .execute();
}
