import { LIMITS, type LeagueRole } from '@league/domain';
import { getCalendarDate } from '@league/locales';
import type { Transaction } from '../../database/database';
import { enqueueJob, type Job } from '../../jobs/job';

const MAX_ATTEMPT_COUNT = 10;

interface AddedRole {
  leagueId: string;
  userId: string;
  role: LeagueRole;
  /** The user who added the role. */
  organizerId: string;
}

export const sendRoleMailJob: Job<AddedRole> = {
  name: 'send_role_mail',
  poolName: 'mail',
  async run({ database, mailer, settings, translators }, { organizerId, ...leagueRole }) {
    const row = await database
      .selectFrom('leagueRoles')
      .innerJoin('leagues', 'leagues.id', 'leagueRoles.leagueId')
      .innerJoin('users', 'users.id', 'leagueRoles.userId')
      .innerJoin('users as organizers', (join) => join.on('organizers.id', '=', organizerId))
      .select([
        'users.email',
        'users.displayName',
        'users.language',
        'leagues.name as leagueName',
        'organizers.language as organizerLanguage',
      ])
      .where((eb) => eb.and(leagueRole))
      .executeTakeFirst();
    if (!row) return;
    // A user who has never signed in has no displayName, and only the default language.
    const { t } = translators[row.displayName === null ? row.organizerLanguage : row.language];
    const values = { league: row.leagueName, email: row.email, url: settings.publicUrl };
    await mailer.sendMail({
      to: row.email,
      subject: t(`mail:${leagueRole.role}Subject`, values),
      text: t(`mail:${leagueRole.role}Body`, values),
    });
  },
};

/** Past the organizer's daily limit it enqueues nothing. */
export async function enqueueRoleMail(
  transaction: Transaction,
  addedRole: AddedRole,
  now: Date,
): Promise<void> {
  const date = getCalendarDate(now.getTime(), 'UTC');
  const { mailCount } = await transaction
    .insertInto('roleMailCounts')
    .values({ organizerId: addedRole.organizerId, date, mailCount: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['organizerId', 'date'])
        .doUpdateSet((eb) => ({ mailCount: eb('roleMailCounts.mailCount', '+', 1) })),
    )
    .returning('mailCount')
    .executeTakeFirstOrThrow();
  if (mailCount > LIMITS.roleMailsPerDay) return;
  await enqueueJob(transaction, sendRoleMailJob, addedRole, { maxAttempts: MAX_ATTEMPT_COUNT });
}
