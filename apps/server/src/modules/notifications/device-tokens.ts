import type { DeviceToken } from '@league/api';
import type { PushPlatform } from '@league/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { PushFailure } from '../../adapters/push-sender';
import type { Context } from '../../context';
import type { Database } from '../../database/database';
import type { DB } from '../../database/generated-types';
import { RequestError } from '../../http/request-error';

/** Replaces the session's token. A token that another session holds moves to this one. */
export function registerDeviceToken(
  { database, clock }: Context,
  sessionId: string,
  { platform, token }: DeviceToken,
): Promise<void> {
  const columns = { platform, sessionId, registeredAt: clock.now().toISOString() };
  return database.transaction().execute(async (transaction) => {
    // Serialises the registrations and the sign-out of one session.
    await transaction
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new RequestError('unauthenticated', 'the session has ended'));
    await transaction.deleteFrom('deviceTokens').where('sessionId', '=', sessionId).execute();
    await transaction
      .insertInto('deviceTokens')
      .values({ token, ...columns })
      .onConflict((conflict) => conflict.column('token').doUpdateSet(columns))
      .execute();
  });
}

/** One row per notification and device of its user. */
export function selectRecipientDevices(
  database: Database,
  platform: PushPlatform,
): SelectQueryBuilder<DB, 'notifications' | 'sessions' | 'deviceTokens', object> {
  return database
    .selectFrom('notifications')
    .innerJoin('sessions', 'sessions.userId', 'notifications.userId')
    .innerJoin('deviceTokens', 'deviceTokens.sessionId', 'sessions.id')
    .where('platform', '=', platform);
}

/** Keeps a token that the app registered again after the gateway last saw it fail. */
export async function deleteUnregisteredTokens(
  database: Database,
  failures: PushFailure[],
): Promise<void> {
  const unregistered = failures.filter((failure) => failure.kind === 'unregistered');
  if (unregistered.length === 0) return;
  await database
    .deleteFrom('deviceTokens')
    .where((eb) =>
      eb.or(
        unregistered.map(({ token, unregisteredAt }) =>
          eb('token', '=', token).and('registeredAt', '<=', unregisteredAt.toISOString()),
        ),
      ),
    )
    .execute();
}
