/** What a user can turn on or off. */
export const NOTIFICATION_CATEGORIES = [
  'kickoff',
  'goals',
  'results',
  'schedule',
  'roster',
  'referee',
  'organizer',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

const CATEGORIES_BY_TYPE = {
  kickoff: 'kickoff',
  goal: 'goals',
  goal_removed: 'goals',
  result: 'results',
  result_corrected: 'results',
  match_moved: 'schedule',
  match_postponed: 'schedule',
  match_cancelled: 'schedule',
  opponent_changed: 'schedule',
  knockout_match_set: 'schedule',
  schedule_changed: 'schedule',
  sanction: 'roster',
  sanction_extended: 'roster',
  sanction_lifted: 'roster',
  player_claimed: 'roster',
  referee_assigned: 'referee',
  referee_unassigned: 'referee',
  assignments_changed: 'referee',
  report_reminder: 'referee',
  report_reopened: 'referee',
  report_submitted: 'organizer',
  conflict: 'organizer',
  content_reported: 'organizer',
} satisfies Record<string, NotificationCategory>;

export type NotificationType = keyof typeof CATEGORIES_BY_TYPE;

export function getNotificationCategory(type: NotificationType): NotificationCategory {
  return CATEGORIES_BY_TYPE[type];
}

export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

/** The Android channel that the app creates and the server names in each push. */
export const PUSH_CHANNEL_ID = 'default';

/** The unread count stops here, so that counting takes a bounded time. */
export const MAX_UNREAD_COUNT = 100;
