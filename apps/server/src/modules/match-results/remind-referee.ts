import { isReminderRecent, isReportExpected } from '@league/domain';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { RequestError } from '../../http/request-error';
import { requireOrganizedLeagueId } from '../access/league-access';
import { lockMatch, type LockedMatch } from '../matches/locked-match';
import { createReminderCause } from '../notifications/causes/result-causes';
import { enqueueNotification } from '../notifications/enqueue-notification';

async function requireReminderAllowed(
  transaction: Transaction,
  match: LockedMatch,
  now: Date,
): Promise<void> {
  if (match.refereeId === null || !isReportExpected(match.status)) {
    const message = `no report is expected: status is ${match.status}, refereeId is ${match.refereeId}`;
    throw new RequestError('invalid_match_status', message);
  }
  const reminder = await transaction
    .selectFrom('refereeReminders')
    .select('remindedAt')
    .where('matchId', '=', match.id)
    .executeTakeFirst();
  if (reminder && isReminderRecent(reminder.remindedAt, now.getTime())) {
    throw new RequestError('reminded_recently', `the last reminder was at ${reminder.remindedAt}`);
  }
}

/** Everything that an allowed reminder causes, in the transaction that holds the match lock. */
async function sendRefereeReminder(
  transaction: Transaction,
  match: LockedMatch,
  remindedAt: string,
): Promise<void> {
  await transaction
    .insertInto('refereeReminders')
    .values({ matchId: match.id, remindedAt })
    .onConflict((conflict) => conflict.column('matchId').doUpdateSet({ remindedAt }))
    .execute();
  await enqueueNotification(transaction, createReminderCause(match, remindedAt));
}

export async function remindReferee(
  context: Context,
  userId: string,
  matchId: string,
): Promise<{ remindedAt: string }> {
  await requireOrganizedLeagueId(context.database, userId, 'matches', matchId);
  const now = context.clock.now();
  const remindedAt = now.toISOString();
  await context.database.transaction().execute(async (transaction) => {
    const match = await lockMatch(transaction, matchId);
    await requireReminderAllowed(transaction, match, now);
    await sendRefereeReminder(transaction, match, remindedAt);
  });
  return { remindedAt };
}
