import type { BarredUser, Page } from '@league/api';
import type { Context } from '../../context';
import type { Database } from '../../database/database';
import { createNotFoundError, RequestError } from '../../http/request-error';
import { hasLeagueRole, requireOrganizer } from '../access/league-access';
import { insertAuditEntry } from '../audit/audit-entries';
import { fetchSequencePage } from './sequence-page';

interface LeagueUser {
  leagueId: string;
  userId: string;
}

export async function listBarredUsers(
  database: Database,
  userId: string,
  leagueId: string,
  cursor?: string,
): Promise<Page<BarredUser>> {
  await requireOrganizer(database, userId, leagueId);
  const users = database
    .selectFrom('barredUsers')
    .innerJoin('users', 'users.id', 'barredUsers.userId')
    .select(['id', 'displayName', 'reason', 'barredAt'])
    .where('leagueId', '=', leagueId);
  return fetchSequencePage(users, cursor);
}

/** Throws 404 unless `userId` has written in the league, and 403 if they organize it. */
async function requireBarrableAuthor(
  database: Database,
  { leagueId, userId }: LeagueUser,
): Promise<void> {
  await database
    .selectFrom('posts')
    .select('id')
    .where((eb) => eb.and({ leagueId, authorId: userId }))
    .limit(1)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (await hasLeagueRole(database, userId, leagueId, 'organizer')) {
    throw new RequestError('forbidden', `userId ${userId} is an organizer of the league`);
  }
}

export async function barUser(
  { database, clock }: Context,
  userId: string,
  target: LeagueUser,
  reason: string,
): Promise<void> {
  await requireOrganizer(database, userId, target.leagueId);
  await requireBarrableAuthor(database, target);
  await database.transaction().execute(async (transaction) => {
    const inserted = await transaction
      .insertInto('barredUsers')
      .values({ ...target, reason, barredAt: clock.now().toISOString() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('leagueId')
      .executeTakeFirst();
    if (!inserted) return;
    await insertAuditEntry(transaction, {
      ...inserted,
      userId,
      action: 'user_barred',
      reason,
      details: { subjectUserId: target.userId },
    });
  });
}

export async function unbarUser(
  database: Database,
  userId: string,
  target: LeagueUser,
): Promise<void> {
  await requireOrganizer(database, userId, target.leagueId);
  await database.transaction().execute(async (transaction) => {
    const deleted = await transaction
      .deleteFrom('barredUsers')
      .where((eb) => eb.and(target))
      .returning('leagueId')
      .executeTakeFirstOrThrow(createNotFoundError);
    await insertAuditEntry(transaction, {
      ...deleted,
      userId,
      action: 'user_unbarred',
      details: { subjectUserId: target.userId },
    });
  });
}
