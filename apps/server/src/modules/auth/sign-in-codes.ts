import { createHmac, randomInt } from 'node:crypto';
import { LIMITS, type Language } from '@league/domain';
import dayjs from 'dayjs';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { RequestError } from '../../http/request-error';

// Keyed, because an unkeyed hash of a 6-digit code can be reversed by trying every code.
function hashCode(context: Context, email: string, code: string): string {
  return createHmac('sha256', context.settings.jwtSecret)
    .update(`code ${email} ${code}`)
    .digest('hex');
}

function insertCode(context: Context, email: string, code: string): Promise<{ id: number }> {
  const now = dayjs(context.clock.now());
  return context.database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`.execute(transaction);
    const recentCodes = await transaction
      .selectFrom('signInCodes')
      .select('id')
      .where('email', '=', email)
      .where('createdAt', '>', now.subtract(1, 'hour').toISOString())
      .execute();
    if (recentCodes.length >= LIMITS.signInCodesPerHour) {
      const message = `email has received ${LIMITS.signInCodesPerHour} codes in the last hour`;
      throw new RequestError('too_many_codes', message);
    }
    return transaction
      .insertInto('signInCodes')
      .values({ email, codeHash: hashCode(context, email, code), createdAt: now.toISOString() })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

/** Never reads the users table, so neither answer nor timing shows whether `email` has an account. */
export async function sendSignInCode(
  context: Context,
  email: string,
  language: Language,
): Promise<void> {
  const { signInCodeLength } = LIMITS;
  const code = String(randomInt(10 ** signInCodeLength)).padStart(signInCodeLength, '0');
  const { id } = await insertCode(context, email, code);
  const { t } = context.translators[language];
  try {
    await context.mailer.sendMail({
      to: email,
      subject: t('mail:signInSubject', { code }),
      text: t('mail:signInBody', { code, minutes: LIMITS.signInCodeMinutes }),
    });
  } catch (error) {
    context.logger.warn({ err: error }, 'sign-in mail was not sent');
    await context.database.deleteFrom('signInCodes').where('id', '=', id).execute();
    throw new RequestError('service_unavailable', 'the SMTP server did not accept the message');
  }
}

/** Marks the latest code of `email` as used, or throws the reason why `code` is refused. */
export async function consumeSignInCode(
  context: Context,
  email: string,
  code: string,
): Promise<void> {
  // The transaction returns its error instead of throwing it, so that a failed attempt commits.
  const error = await context.database.transaction().execute(async (transaction) => {
    const latest = await transaction
      .selectFrom('signInCodes')
      .selectAll()
      .where('email', '=', email)
      .orderBy('id', 'desc')
      .limit(1)
      .forUpdate()
      .executeTakeFirst();
    const oldestValidAt = dayjs(context.clock.now()).subtract(LIMITS.signInCodeMinutes, 'minute');
    if (!latest || latest.isConsumed || oldestValidAt.isAfter(latest.createdAt)) {
      return new RequestError('code_expired', 'email has no unused code that is still valid');
    }
    if (latest.attemptCount >= LIMITS.signInAttemptsPerCode) {
      return new RequestError('code_locked', `code was attempted ${latest.attemptCount} times`);
    }
    const isCorrect = latest.codeHash === hashCode(context, email, code);
    await transaction
      .updateTable('signInCodes')
      .set({ attemptCount: latest.attemptCount + 1, isConsumed: isCorrect })
      .where('id', '=', latest.id)
      .execute();
    return isCorrect ? null : new RequestError('code_incorrect', 'code is not the latest one sent');
  });
  if (error) throw error;
}
