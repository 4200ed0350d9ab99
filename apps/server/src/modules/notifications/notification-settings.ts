import type {
  EndpointBody,
  NotificationSettings,
  updateNotificationSettingsEndpoint,
} from '@league/api';
import { NOTIFICATION_CATEGORIES } from '@league/domain';
import type { Database } from '../../database/database';

export async function getNotificationSettings(
  database: Database,
  userId: string,
): Promise<NotificationSettings> {
  const rows = await database
    .selectFrom('mutedNotificationCategories')
    .select('category')
    .where('userId', '=', userId)
    .execute();
  const mutedCategories = new Set(rows.map((row) => row.category));
  return Object.fromEntries(
    NOTIFICATION_CATEGORIES.map((category) => [category, !mutedCategories.has(category)]),
  ) as NotificationSettings;
}

export async function updateNotificationSettings(
  database: Database,
  userId: string,
  { category, isEnabled }: EndpointBody<typeof updateNotificationSettingsEndpoint>,
): Promise<NotificationSettings> {
  if (isEnabled) {
    await database
      .deleteFrom('mutedNotificationCategories')
      .where((eb) => eb.and({ userId, category }))
      .execute();
  } else {
    await database
      .insertInto('mutedNotificationCategories')
      .values({ userId, category })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return getNotificationSettings(database, userId);
}
