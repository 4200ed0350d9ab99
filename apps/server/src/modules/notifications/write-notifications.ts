import { randomUUID } from 'node:crypto';
import { getNotificationCategory, groupBy, type NotificationType } from '@league/domain';
import { sql, type Selectable } from 'kysely';
import type { Transaction } from '../../database/database';
import type { NotificationCauses } from '../../database/generated-types';
import type { Job } from '../../jobs/job';
import { isLeagueVisible } from '../access/league-access';
import { enqueuePushes } from './send-pushes';

/** A user who would get more notices of one kind at once gets their summary instead. */
const MAX_INDIVIDUAL_COUNT = 2;

const SUMMARY_TYPES: Partial<Record<NotificationType, NotificationType>> = {
  match_moved: 'schedule_changed',
  match_postponed: 'schedule_changed',
  match_cancelled: 'schedule_changed',
  opponent_changed: 'schedule_changed',
  knockout_match_set: 'schedule_changed',
  schedule_changed: 'schedule_changed',
  referee_assigned: 'assignments_changed',
  referee_unassigned: 'assignments_changed',
  assignments_changed: 'assignments_changed',
};

type PendingCause = Selectable<NotificationCauses>;

function getSummaryType({ type, details }: PendingCause): NotificationType | undefined {
  // A withdrawal awards all of a team's remaining matches at once.
  if (type === 'result' && details.outcome?.endsWith('_walkover')) return 'schedule_changed';
  return SUMMARY_TYPES[type];
}

function isSummary(cause: PendingCause): boolean {
  return cause.type === getSummaryType(cause);
}

/** Inserts the summaries that some recipient may need, and maps each cause's id to its summary's. */
async function insertSummaries(
  transaction: Transaction,
  causes: PendingCause[],
): Promise<Map<number, number>> {
  const summaryIds = new Map<number, number>();
  for (const [type, group] of groupBy(causes, getSummaryType)) {
    const isNeeded = group.length > MAX_INDIVIDUAL_COUNT || group.some(isSummary);
    if (!type || !isNeeded || !group[0]) continue;
    const { leagueId, pushExpiresAt } = group[0];
    const summary = await transaction
      .insertInto('notificationCauses')
      .values({ type, causeKey: randomUUID(), leagueId, details: {}, pushExpiresAt })
      .returning('id')
      .executeTakeFirstOrThrow();
    for (const cause of group) summaryIds.set(cause.id, summary.id);
  }
  return summaryIds;
}

async function insertNotifications(
  transaction: Transaction,
  causes: PendingCause[],
  summaryIds: Map<number, number>,
): Promise<void> {
  const records = causes.map((cause) => ({
    ...cause.audience,
    id: cause.id,
    leagueId: cause.leagueId,
    category: getNotificationCategory(cause.type),
    summaryId: summaryIds.get(cause.id),
    isSummary: isSummary(cause),
  }));
  await sql`
    insert into notifications (user_id, cause_id)
    select distinct users.id, case
      when count(*) over same_summary > ${MAX_INDIVIDUAL_COUNT} or bool_or("isSummary") over same_summary
      then coalesce("summaryId", causes.id)
      else causes.id
    end
    from json_to_recordset(${JSON.stringify(records)}) as causes (
      id bigint, "leagueId" uuid, category text, "summaryId" bigint, "isSummary" boolean,
      "teamIds" uuid[], "playerIds" uuid[], "userIds" uuid[], "isForOrganizers" boolean,
      "excludedUserId" uuid
    )
    cross join lateral (
      select user_id from follows where league_id = "leagueId" and team_id = any("teamIds")
      union select user_id from players where id = any("playerIds")
      union select unnest("userIds")
      union select user_id from league_roles
        where "isForOrganizers" and league_id = "leagueId" and role = 'organizer'
    ) as audience
    join users on users.id = audience.user_id
    join leagues on leagues.id = "leagueId"
    where users.id is distinct from "excludedUserId"
      and ${isLeagueVisible(sql.ref<string>('users.id'))}
      and not exists (
        select from muted_notification_categories as muted
        where muted.user_id = users.id and muted.category = causes.category
      )
    window same_summary as (partition by users.id, "summaryId")
  `.execute(transaction);
}

/**
 * Takes every pending cause of the league, so those of one transaction are summarised together.
 * The row locks and the cleared audience make it write each cause once, in any number of processes.
 */
export const writeNotificationsJob: Job<{ leagueId: string }> = {
  name: 'write_notifications',
  run: (context, { leagueId }) =>
    context.database.transaction().execute(async (transaction) => {
      const causes = await transaction
        .selectFrom('notificationCauses')
        .selectAll()
        .where('leagueId', '=', leagueId)
        .where('audience', 'is not', null)
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
      if (causes.length === 0) return;
      const causeIds = causes.map((cause) => cause.id);
      const summaryIds = await insertSummaries(transaction, causes);
      await insertNotifications(transaction, causes, summaryIds);
      await transaction
        .updateTable('notificationCauses')
        .set({ audience: null })
        .where((eb) => eb('id', '=', eb.fn.any(eb.val(causeIds))))
        .execute();
      await enqueuePushes(context, transaction, [...causeIds, ...new Set(summaryIds.values())]);
    }),
};
