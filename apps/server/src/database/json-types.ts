import type { MatchEvent, ReportInput } from '@league/api';
import type { TieBreaker } from '@league/domain';
import type { Generated } from 'kysely';
import type { NotificationAudience } from '../modules/notifications/notification-cause';

// Column types that generated-types.ts imports; generate-database-types.ts assigns them.

export type { ReportInput } from '@league/api';
export type { AuditAction, NotificationCategory, NotificationType } from '@league/domain';
export type { NotificationDetails } from '../modules/notifications/notification-cause';

export type TieBreakers = TieBreaker[];

/** Numbers, flags and enum values only: a person's name here would outlive their deletion. */
export type AuditDetails = Record<string, string | number | boolean | null>;
export type AuditDetailsColumn = Generated<AuditDetails>;

/** An event as it would be stored, held in pending_sync_items until an organizer decides. */
export type PendingEvent = Omit<MatchEvent, 'playerName' | 'incomingPlayerName'> & {
  matchId: string;
  isRetroactive: boolean;
};
export type PendingEventColumn = PendingEvent | null;
export type PendingReportColumn = ReportInput | null;

export type NotificationAudienceColumn = NotificationAudience | null;
