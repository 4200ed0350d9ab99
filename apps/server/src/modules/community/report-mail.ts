import { sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../database/database';
import { enqueueJob, type Job } from '../../jobs/job';

const MAX_ATTEMPT_COUNT = 10;

export const sendReportMailJob: Job<{ leagueId: string; userId: string }> = {
  name: 'send_report_mail',
  poolName: 'mail',
  async run({ database, mailer, settings, translators }, leagueRole) {
    const row = await database
      .selectFrom('leagueRoles')
      .innerJoin('leagues', 'leagues.id', 'leagueRoles.leagueId')
      .innerJoin('users', 'users.id', 'leagueRoles.userId')
      .select(['users.email', 'users.language', 'leagues.name as leagueName'])
      .where((eb) => eb.and({ ...leagueRole, role: 'organizer' }))
      .executeTakeFirst();
    if (!row) return;
    const { t } = translators[row.language];
    const url = `${settings.publicUrl}/console/leagues/${leagueRole.leagueId}/community`;
    await mailer.sendMail({
      to: row.email,
      subject: t('mail:reportSubject', { league: row.leagueName }),
      text: t('mail:reportBody', { league: row.leagueName, url }),
    });
  },
};

// Anyone can add any address as an organizer, so only one who has acted in the league gets mail.
const isReachableOnlyByMail = sql<SqlBool>`
  exists (
    select from league_participants
    where league_id = league_roles.league_id and user_id = league_roles.user_id
  )
  and not exists (
    select from device_tokens join sessions on sessions.id = session_id
    where user_id = league_roles.user_id
  )
  and not exists (
    select from muted_notification_categories
    where user_id = league_roles.user_id and category = 'organizer'
  )
`;

/** A cause outlives its post, and `now()` is the start of the transaction that inserted it. */
async function hasInsertedFirstCauseOfDay(
  transaction: Transaction,
  leagueId: string,
): Promise<boolean> {
  const { isFirst } = await transaction
    .selectFrom('notificationCauses')
    .select(sql<boolean | null>`min(created_at) = now()`.as('isFirst'))
    .where((eb) => eb.and({ leagueId, type: 'content_reported' }))
    .where('createdAt', '>=', sql<string>`date_trunc('day', now(), 'UTC')`)
    .executeTakeFirstOrThrow();
  return isFirst === true;
}

/** Mails the organizers whom no push can reach, for a league's first report notice of the day. */
export async function enqueueReportMails(
  transaction: Transaction,
  leagueId: string,
): Promise<void> {
  if (!(await hasInsertedFirstCauseOfDay(transaction, leagueId))) return;
  const organizers = await transaction
    .selectFrom('leagueRoles')
    .select(['leagueId', 'userId'])
    .where((eb) => eb.and({ leagueId, role: 'organizer' }))
    .where(isReachableOnlyByMail)
    .execute();
  for (const organizer of organizers) {
    await enqueueJob(transaction, sendReportMailJob, organizer, { maxAttempts: MAX_ATTEMPT_COUNT });
  }
}
