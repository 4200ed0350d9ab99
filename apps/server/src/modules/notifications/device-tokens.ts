import type { EndpointBody, registerDeviceTokenEndpoint } from '@league/api';
import type { Language, PushPlatform } from '@league/domain';
import { sql } from 'kysely';
import type { PushFailure } from '../../adapters/push-sender';
import type { Context } from '../../context';
import { anyOfIds } from '../../database/any-of-ids';
import type { Database } from '../../database/database';
import { RequestError } from '../../http/request-error';

/** Replaces the session's token. A token that another session holds moves to this one. */
export function registerDeviceToken(
  { database, clock }: Context,
  sessionId: string,
  { platform, token, language }: EndpointBody<typeof registerDeviceTokenEndpoint>,
): Promise<void> {
  const registeredAt = clock.now().toISOString();
  const columns = { platform, sessionId, language: language ?? null, registeredAt };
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

/** The sessions with a token, each with those of `causeIds` that its user was notified of. */
export function listRecipientSessions(
  database: Database,
  platform: PushPlatform,
  causeIds: number[],
): Promise<{ sessionId: string; causeIds: number[] }[]> {
  return database
    .selectFrom('notifications')
    .innerJoin('sessions', 'sessions.userId', 'notifications.userId')
    .innerJoin('deviceTokens', 'deviceTokens.sessionId', 'sessions.id')
    .select(['sessionId', sql<number[]>`json_agg(cause_id order by cause_id)`.as('causeIds')])
    .where('platform', '=', platform)
    .where((eb) => eb('causeId', '=', eb.fn.any(eb.val(causeIds))))
    .groupBy('sessionId')
    .execute();
}

export function listDevices(
  database: Database,
  sessionIds: string[],
): Promise<{ sessionId: string; token: string; language: Language }[]> {
  return database
    .selectFrom('deviceTokens')
    .innerJoin('sessions', 'sessions.id', 'deviceTokens.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessionId', 'token'])
    .select((eb) => eb.fn.coalesce('deviceTokens.language', 'users.language').as('language'))
    .where('sessionId', '=', anyOfIds(sessionIds))
    .execute();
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
