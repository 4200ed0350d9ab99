import type {
  EndpointBody,
  EndpointQuery,
  EndpointResponse,
  listNotificationsEndpoint,
  markNotificationsReadEndpoint,
} from '@league/api';
import { MAX_UNREAD_COUNT } from '@league/domain';
import dayjs from 'dayjs';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Context } from '../../context';
import type { Database } from '../../database/database';
import { createPage, decodeCursor } from '../../http/pagination';
import type { Job } from '../../jobs/job';
import { isLeagueVisible } from '../access/league-access';
import { selectCauses } from './cause-queries';
import { renderNotification } from './render-notification';

const PAGE_SIZE = 50;
const RETENTION_DAYS = 90;

export async function countUnreadNotifications(
  database: Database,
  userId: string,
): Promise<number> {
  // Not a join, which PostgreSQL can plan as a scan of every league's causes.
  const visibleCause = database
    .selectFrom('notificationCauses')
    .innerJoin('leagues', 'leagues.id', 'notificationCauses.leagueId')
    .select('notificationCauses.id')
    .where('notificationCauses.id', '=', sql.ref<number>('notifications.causeId'))
    .where(isLeagueVisible(userId));
  const rows = await database
    .selectFrom('notifications')
    .select('causeId')
    .where('userId', '=', userId)
    .where('isRead', '=', false)
    .where(visibleCause, 'is not', null)
    .limit(MAX_UNREAD_COUNT)
    .execute();
  return rows.length;
}

export async function listNotifications(
  { database, translators }: Context,
  userId: string,
  { cursor, language }: EndpointQuery<typeof listNotificationsEndpoint>,
): Promise<EndpointResponse<typeof listNotificationsEndpoint>> {
  const beforeId = decodeCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const [rows, unreadCount] = await Promise.all([
    selectCauses(database)
      .innerJoin('notifications', 'notifications.causeId', 'notificationCauses.id')
      .innerJoin('users', 'users.id', 'notifications.userId')
      .select(['notifications.isRead', 'users.language'])
      .where('notifications.userId', '=', userId)
      .where('notifications.causeId', '<', beforeId)
      .where(isLeagueVisible(userId))
      .orderBy('notifications.causeId', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute(),
    countUnreadNotifications(database, userId),
  ]);
  const notifications = rows.map((row) => {
    const { id, type, matchId, leagueName, team, isRead, createdAt } = row;
    const content = renderNotification(translators[language ?? row.language], row);
    return { id, type, matchId, leagueName, team, isRead, createdAt, ...content };
  });
  return { ...createPage(notifications, PAGE_SIZE, ({ id }) => id), unreadCount };
}

export async function markNotificationsRead(
  database: Database,
  userId: string,
  { id, includesOlder }: EndpointBody<typeof markNotificationsReadEndpoint>,
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ isRead: true })
    .where((eb) => eb.and({ userId, isRead: false }))
    .where('causeId', includesOlder ? '<=' : '=', id)
    .execute();
}

export const deleteOldNotificationsJob: Job<unknown> = {
  name: 'delete_old_notifications',
  schedule: '41 * * * *',
  async run({ database, clock }) {
    const oldestRetainedAt = dayjs(clock.now()).subtract(RETENTION_DAYS, 'day').toISOString();
    await database
      .deleteFrom('notificationCauses')
      .where('createdAt', '<', oldestRetainedAt)
      .execute();
  },
};
