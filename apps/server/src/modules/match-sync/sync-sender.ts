import { isReportExpected } from '@league/domain';
import type { Transaction } from '../../database/database';
import { RequestError } from '../../http/request-error';
import { requireLeagueVisible } from '../access/league-access';
import type { LockedMatch } from '../matches/locked-match';

/** The phone that sends items for one match. */
export interface SyncSender {
  userId: string;
  /** Empty when the request names no device. */
  deviceId: string;
  /** The latest version that an organizer or another phone produced. */
  foreignVersion: number;
  hasItemInReview: boolean;
}

/** Throws 403 unless `userId` is or was the match's referee. */
export async function requireSyncSender(
  transaction: Transaction,
  match: LockedMatch,
  userId: string,
  deviceId = '',
): Promise<SyncSender> {
  const matchId = match.id;
  const history = await transaction
    .selectNoFrom(({ exists, selectFrom }) => [
      exists(
        selectFrom('formerReferees')
          .select('userId')
          .where((eb) => eb.and({ matchId, userId })),
      ).as('isFormerReferee'),
      exists(
        selectFrom('pendingSyncItems')
          .select('id')
          .where((eb) => eb.and({ matchId, userId, deviceId }))
          .where('resolvedAt', 'is', null),
      ).as('hasItemInReview'),
      selectFrom('matchDevices')
        .select((eb) => eb.fn.max('acceptedVersion').as('version'))
        .where('matchId', '=', matchId)
        .where((eb) => eb.not(eb.and({ userId, deviceId })))
        .as('otherDeviceVersion'),
    ])
    .executeTakeFirstOrThrow();
  if (match.refereeId !== userId && !history.isFormerReferee) {
    await requireLeagueVisible(transaction, userId, match.leagueId);
    throw new RequestError('forbidden', `the caller is not the referee of match ${matchId}`);
  }
  return {
    userId,
    deviceId,
    foreignVersion: Math.max(match.organizerVersion, history.otherDeviceVersion ?? 0),
    hasItemInReview: Boolean(history.hasItemInReview),
  };
}

/** True when an item recorded at `baseVersion` must wait for an organizer. */
export function needsReview(
  match: LockedMatch,
  sender: SyncSender,
  baseVersion = match.version,
): boolean {
  return (
    match.refereeId !== sender.userId ||
    !isReportExpected(match.status) ||
    baseVersion < sender.foreignVersion ||
    sender.hasItemInReview
  );
}

/** Records that `savedMatch.version` holds an accepted item from `sender`. */
export async function saveAcceptedVersion(
  transaction: Transaction,
  savedMatch: LockedMatch,
  { userId, deviceId }: SyncSender,
): Promise<void> {
  const acceptedVersion = savedMatch.version;
  await transaction
    .insertInto('matchDevices')
    .values({ matchId: savedMatch.id, userId, deviceId, acceptedVersion })
    .onConflict((conflict) =>
      conflict.columns(['matchId', 'userId', 'deviceId']).doUpdateSet({ acceptedVersion }),
    )
    .execute();
}
