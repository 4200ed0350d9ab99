import { LIMITS, parseInviteCode } from '@league/domain';
import dayjs from 'dayjs';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { RequestError } from '../../http/request-error';
import type { Job } from '../../jobs/job';
import type { InviteRow } from './invite-rows';

function getWindowStart(now: Date): string {
  return dayjs(now).subtract(1, 'hour').toISOString();
}

async function requireAttemptAvailable(
  transaction: Transaction,
  callerKey: string,
  now: Date,
): Promise<void> {
  // Serialises one caller's lookups, so that concurrent guesses cannot exceed the limit.
  await sql`select pg_advisory_xact_lock(hashtextextended(${callerKey}, 0))`.execute(transaction);
  const attempts = await transaction
    .selectFrom('unknownInviteAttempts')
    .select('createdAt')
    .where('callerKey', '=', callerKey)
    .where('createdAt', '>', getWindowStart(now))
    .execute();
  if (attempts.length >= LIMITS.unknownInviteCodesPerHour) {
    const message = `the caller has sent ${attempts.length} unknown codes in the last hour`;
    throw new RequestError('too_many_unknown_invites', message);
  }
}

export function createUnknownInviteError(): RequestError {
  return new RequestError('invite_unknown', 'code does not belong to an invite');
}

/** Counts an unknown code against `callerKey`. Past the limit, a valid code is refused too. */
export async function getInviteByCode(
  context: Context,
  callerKey: string,
  codeText: string,
): Promise<InviteRow> {
  const now = context.clock.now();
  const invite = await context.database.transaction().execute(async (transaction) => {
    await requireAttemptAvailable(transaction, callerKey, now);
    const row = await transaction
      .selectFrom('invites')
      .selectAll()
      .where('code', '=', parseInviteCode(codeText) ?? '')
      .executeTakeFirst();
    if (!row) {
      await transaction
        .insertInto('unknownInviteAttempts')
        .values({ callerKey, createdAt: now.toISOString() })
        .execute();
    }
    return row;
  });
  // Thrown outside the transaction, so that the attempt commits.
  if (!invite) throw createUnknownInviteError();
  return invite;
}

export const deleteOldInviteAttemptsJob: Job<unknown> = {
  name: 'delete_old_invite_attempts',
  schedule: '23 * * * *',
  async run({ database, clock }) {
    await database
      .deleteFrom('unknownInviteAttempts')
      .where('createdAt', '<', getWindowStart(clock.now()))
      .execute();
  },
};
