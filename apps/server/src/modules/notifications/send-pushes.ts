import { groupBy, PUSH_PLATFORMS, type PushPlatform } from '@league/domain';
import type { i18n } from 'i18next';
import type { PushFailure, PushMessage } from '../../adapters/push-sender';
import type { Context } from '../../context';
import type { Database, Transaction } from '../../database/database';
import { enqueueJob, type Job } from '../../jobs/job';
import { selectCauses, type CauseRow } from './cause-queries';
import { deleteUnregisteredTokens, listDevices, listRecipientSessions } from './device-tokens';
import { renderNotification } from './render-notification';

const MAX_ATTEMPT_COUNT = 3;
const DEVICES_PER_JOB = 250;

/** Tokens and text are read when sending, so a sign-out or a deletion also applies to a retry. */
interface PushBatch {
  platform: PushPlatform;
  causeIds: number[];
  sessionIds: string[];
  /** The attempts before this one. */
  attemptCount: number;
}

type DeviceFailure = PushFailure & { sessionId: string };

function buildPushMessage(translator: i18n, cause: CauseRow): PushMessage {
  const { type, matchId } = cause;
  const notificationId = String(cause.id);
  const { title, text, path } = renderNotification(translator, cause);
  return {
    collapseId: notificationId,
    threadId: matchId ?? cause.leagueId,
    title,
    text,
    data: { type, ...(matchId && { matchId }), text, path, notificationId },
    expiresAt: new Date(cause.pushExpiresAt),
  };
}

function enqueueBatch(database: Database, batch: PushBatch, runAt?: Date): Promise<void> {
  const maxAttempts = MAX_ATTEMPT_COUNT - batch.attemptCount;
  return enqueueJob(database, SEND_PUSH_JOBS[batch.platform], batch, { runAt, maxAttempts });
}

async function enqueueRetries(
  { database, clock }: Context,
  batch: PushBatch,
  cause: CauseRow,
  failures: DeviceFailure[],
): Promise<void> {
  const attemptCount = batch.attemptCount + 1;
  if (attemptCount >= MAX_ATTEMPT_COUNT) return;
  const temporaryFailures = failures.filter((failure) => failure.kind === 'temporary');
  for (const [delayMs, group] of groupBy(temporaryFailures, (failure) => failure.retryDelayMs)) {
    const runAt = new Date(clock.now().getTime() + delayMs * 2 ** batch.attemptCount);
    if (runAt >= new Date(cause.pushExpiresAt)) continue;
    const sessionIds = group.map((failure) => failure.sessionId);
    await enqueueBatch(
      database,
      { ...batch, causeIds: [cause.id], sessionIds, attemptCount },
      runAt,
    );
  }
}

async function sendToDevices(
  context: Context,
  { platform, sessionIds }: PushBatch,
  cause: CauseRow,
): Promise<DeviceFailure[]> {
  const sender = context.pushSenders[platform];
  if (!sender) return [];
  const devices = await listDevices(context.database, sessionIds);
  const sends = [...groupBy(devices, (device) => device.language)].map(([language, group]) => {
    const tokens = group.map((device) => device.token);
    return sender.sendPush(buildPushMessage(context.translators[language], cause), tokens);
  });
  const failures = (await Promise.all(sends)).flat();
  const failuresByToken = new Map(failures.map((failure) => [failure.token, failure]));
  return devices.flatMap(({ token, sessionId }) => {
    const failure = failuresByToken.get(token);
    return failure ? { ...failure, sessionId } : [];
  });
}

async function sendBatch(context: Context, batch: PushBatch): Promise<void> {
  const { database, clock, logger } = context;
  const causes = await selectCauses(database)
    .where((eb) => eb('notificationCauses.id', '=', eb.fn.any(eb.val(batch.causeIds))))
    .orderBy('notificationCauses.id')
    .execute();
  for (const cause of causes) {
    if (clock.now() >= new Date(cause.pushExpiresAt)) continue;
    const failures = await sendToDevices(context, batch, cause);
    for (const [reason, { length: deviceCount }] of groupBy(failures, (row) => row.reason)) {
      const attempt = batch.attemptCount + 1;
      logger.warn({ platform: batch.platform, reason, deviceCount, attempt }, 'push failed');
    }
    await deleteUnregisteredTokens(database, failures);
    await enqueueRetries(context, batch, cause, failures);
  }
}

/** Each gateway has a worker pool of its own, so a stalled one delays no other job. */
export const SEND_PUSH_JOBS: Record<PushPlatform, Job<PushBatch>> = {
  ios: { name: 'send_ios_pushes', poolName: 'apns', run: sendBatch },
  android: { name: 'send_android_pushes', poolName: 'fcm', run: sendBatch },
};

async function enqueueInChunks(database: Database, batch: PushBatch): Promise<void> {
  for (let index = 0; index < batch.sessionIds.length; index += DEVICES_PER_JOB) {
    const sessionIds = batch.sessionIds.slice(index, index + DEVICES_PER_JOB);
    await enqueueBatch(database, { ...batch, sessionIds });
  }
}

/** Queues pushes to every device of the users who have a notification for one of `writtenCauseIds`. */
export async function enqueuePushes(
  { pushSenders }: Context,
  transaction: Transaction,
  writtenCauseIds: number[],
): Promise<void> {
  for (const platform of PUSH_PLATFORMS.filter((candidate) => pushSenders[candidate])) {
    const sessions = await listRecipientSessions(transaction, platform, writtenCauseIds);
    for (const group of groupBy(sessions, (session) => session.causeIds.join()).values()) {
      const causeIds = group[0]?.causeIds ?? [];
      const sessionIds = group.map((session) => session.sessionId);
      await enqueueInChunks(transaction, { platform, causeIds, sessionIds, attemptCount: 0 });
    }
  }
}
