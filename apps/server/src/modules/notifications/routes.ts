import {
  getNotificationSettingsEndpoint,
  listNotificationsEndpoint,
  markNotificationsReadEndpoint,
  registerDeviceTokenEndpoint,
  updateNotificationSettingsEndpoint,
} from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { registerDeviceToken } from './device-tokens';
import { getNotificationSettings, updateNotificationSettings } from './notification-settings';
import { listNotifications, markNotificationsRead } from './user-notifications';

export function registerNotificationRoutes(app: FastifyInstance, context: Context): void {
  const { database } = context;
  registerRoute(app, listNotificationsEndpoint, ({ userId, query }) =>
    listNotifications(context, userId, query),
  );
  registerRoute(app, markNotificationsReadEndpoint, ({ userId, body }) =>
    markNotificationsRead(database, userId, body),
  );
  registerRoute(app, getNotificationSettingsEndpoint, ({ userId }) =>
    getNotificationSettings(database, userId),
  );
  registerRoute(app, updateNotificationSettingsEndpoint, ({ userId, body }) =>
    updateNotificationSettings(database, userId, body),
  );
  registerRoute(app, registerDeviceTokenEndpoint, ({ sessionId, body }) =>
    registerDeviceToken(context, sessionId, body),
  );
}
