import { sql } from 'kysely';
import type { Transaction } from '../../database/database';
import { enqueueJob } from '../../jobs/job';
import type { NotificationCause } from './notification-cause';
import { writeNotificationsJob } from './write-notifications';

/**
 * Stores the causes that are new and queues the job that notifies their audiences. It reads no
 * follower, so its time does not depend on their number.
 */
export async function enqueueNotifications(
  transaction: Transaction,
  causes: NotificationCause[],
): Promise<void> {
  if (causes.length === 0) return;
  const { rows } = await sql<{ leagueId: string }>`
    insert into notification_causes (
      type, cause_key, league_id, match_id, team_id, player_id, details, audience, push_expires_at
    )
    select
      type, "causeKey", "leagueId", "matchId", "teamId", "playerId", coalesce(details, '{}'),
      audience, coalesce("pushExpiresAt", now() + interval '24 hours')
    from json_to_recordset(${JSON.stringify(causes)}) as causes (
      type text, "causeKey" text, "leagueId" uuid, "matchId" uuid, "teamId" uuid, "playerId" uuid,
      details jsonb, audience jsonb, "pushExpiresAt" timestamptz
    )
    on conflict (type, cause_key) do nothing
    returning league_id
  `.execute(transaction);
  for (const leagueId of new Set(rows.map((row) => row.leagueId))) {
    await enqueueJob(transaction, writeNotificationsJob, { leagueId });
  }
}

export function enqueueNotification(
  transaction: Transaction,
  cause: NotificationCause,
): Promise<void> {
  return enqueueNotifications(transaction, [cause]);
}
