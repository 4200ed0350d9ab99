import { LANGUAGES, NOTIFICATION_CATEGORIES, PUSH_PLATFORMS } from '@league/domain';
import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { emptyResponseSchema } from '../schemas/fields';
import { createPageSchema, pageQuerySchema } from '../schemas/page';
import { teamSummarySchema } from '../schemas/team';

/** The language of the text. The default is that of the caller's account. */
const languageSchema = z.enum(LANGUAGES).optional();

const notificationSchema = z.object({
  id: z.int(),
  /** A NotificationType. It is open, so that an older app can list a newer server's types. */
  type: z.string(),
  matchId: z.string().nullable(),
  title: z.string(),
  text: z.string(),
  /** The app link that a tap opens, such as `/matches/<id>`. */
  path: z.string(),
  leagueName: z.string(),
  /** For a goal, the team that it counts for. */
  team: teamSummarySchema.nullable(),
  isRead: z.boolean(),
  createdAt: z.string(),
});
export type UserNotification = z.infer<typeof notificationSchema>;

const categorySchema = z.enum(NOTIFICATION_CATEGORIES);
const notificationSettingsSchema = z.record(categorySchema, z.boolean());
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

// An APNs token becomes part of a request path, so no other character is accepted.
const deviceTokenSchema = z.object({
  platform: z.enum(PUSH_PLATFORMS),
  token: z.string().regex(/^[\w:-]{1,1024}$/, 'must be 1 to 1024 letters, digits, _, : or -'),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

export const listNotificationsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/notifications',
  summary: "List the caller's notifications, newest first",
  authentication: 'required',
  query: pageQuerySchema.extend({ language: languageSchema }),
  response: createPageSchema(notificationSchema).extend({ unreadCount: z.int() }),
});

export const markNotificationsReadEndpoint = defineEndpoint({
  method: 'POST',
  path: '/me/notifications/read',
  summary: "Mark one of the caller's notifications as read, and optionally every older one",
  authentication: 'required',
  body: z.object({ id: z.int().min(1), includesOlder: z.boolean().default(false) }),
  response: emptyResponseSchema,
});

export const getNotificationSettingsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/notification-settings',
  summary: 'Read which categories of notifications the caller receives',
  authentication: 'required',
  response: notificationSettingsSchema,
});

export const updateNotificationSettingsEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/me/notification-settings',
  summary: 'Turn one category of notifications on or off',
  authentication: 'required',
  body: z.object({ category: categorySchema, isEnabled: z.boolean() }),
  response: notificationSettingsSchema,
});

export const registerDeviceTokenEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/me/device-token',
  summary: "Set the push token of the caller's session; signing out removes it",
  authentication: 'required',
  body: deviceTokenSchema.extend({ language: languageSchema }),
  response: emptyResponseSchema,
});
