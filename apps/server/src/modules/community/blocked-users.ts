import type { BlockedUser, Page } from '@league/api';
import type { Database } from '../../database/database';
import { RequestError } from '../../http/request-error';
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

/** An unknown `blockedUserId` violates a foreign key, which the error handler answers with 404. */
export async function blockUser(
  database: Database,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  if (blockedUserId === userId)
    throw new RequestError('invalid_input', 'id must not be the caller');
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
