import { isDeepStrictEqual } from 'node:util';
import type {
  EndpointBody,
  EndpointResponse,
  ErrorCode,
  ReportInput,
  submitReportEndpoint,
} from '@league/api';
import { applyMatchReport } from '@league/domain';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { listMatchMemberships } from '../matches/build-events';
import { lockMatch, type LockedMatch } from '../matches/locked-match';
import { saveMatch } from '../matches/save-match';
import { insertReport } from './insert-report';
import {
  needsReview,
  requireSyncSender,
  saveAcceptedVersion,
  type SyncSender,
} from './sync-sender';

type ReportResult = Omit<EndpointResponse<typeof submitReportEndpoint>, 'id'>;

function rejectReport(match: LockedMatch, code: ErrorCode, message: string): ReportResult {
  return { status: 'rejected', code, message, version: match.version };
}

async function findEarlierResult(
  transaction: Transaction,
  match: LockedMatch,
  report: ReportInput,
): Promise<ReportResult | null> {
  const accepted = await transaction
    .selectFrom('matchReports')
    .select(['matchId', 'content as report'])
    .where('id', '=', report.id)
    .executeTakeFirst();
  const pending = await transaction
    .selectFrom('pendingSyncItems')
    .select(['matchId', 'report'])
    .where('itemId', '=', report.id)
    .where('kind', '=', 'report')
    .executeTakeFirst();
  const earlier = accepted ?? pending;
  if (!earlier) return null;
  if (earlier.matchId !== match.id || !isDeepStrictEqual(earlier.report, report)) {
    return rejectReport(match, 'id_reused', `id ${report.id} is stored with other content`);
  }
  return { status: accepted ? 'accepted' : 'pending_review', version: match.version };
}

async function findInvalidContent(
  transaction: Transaction,
  match: LockedMatch,
  report: ReportInput,
): Promise<ReportResult | null> {
  const { homeShootoutScore = null, awayShootoutScore = null } = report;
  const hasShootout = homeShootoutScore !== null || awayShootoutScore !== null;
  const hasShootoutWinner =
    homeShootoutScore !== null &&
    awayShootoutScore !== null &&
    homeShootoutScore !== awayShootoutScore;
  if (hasShootout && !hasShootoutWinner) {
    return rejectReport(
      match,
      'invalid_input',
      'homeShootoutScore and awayShootoutScore must both be set and differ',
    );
  }
  const memberIds = new Set(
    (await listMatchMemberships(transaction, match)).map((row) => row.playerId),
  );
  const unknownId = report.presentPlayerIds?.find((playerId) => !memberIds.has(playerId));
  if (unknownId) {
    return rejectReport(
      match,
      'player_not_in_league',
      `presentPlayerIds holds ${unknownId}, who is in neither team`,
    );
  }
  return null;
}

async function holdForReview(
  context: Context,
  transaction: Transaction,
  { match, sender, report }: { match: LockedMatch; sender: SyncSender; report: ReportInput },
): Promise<ReportResult> {
  const { userId, deviceId } = sender;
  const receivedAt = context.clock.now().toISOString();
  await transaction
    .insertInto('pendingSyncItems')
    .values({
      matchId: match.id,
      itemId: report.id,
      kind: 'report',
      report,
      userId,
      deviceId,
      receivedAt,
    })
    .execute();
  const { version } = await saveMatch(context, transaction, {
    previous: match,
    next: { ...match, hasConflict: true },
    actor: { userId, role: 'referee' },
  });
  return { status: 'pending_review', version };
}

/** Decides a report by the same table as an event; see docs/sync.md. */
export function submitReport(
  context: Context,
  userId: string,
  matchId: string,
  { deviceId, baseVersion, ...report }: EndpointBody<typeof submitReportEndpoint>,
): Promise<ReportResult> {
  return context.database.transaction().execute(async (transaction) => {
    const match = await lockMatch(transaction, matchId);
    const sender = await requireSyncSender(transaction, match, userId, deviceId);
    const result =
      (await findEarlierResult(transaction, match, report)) ??
      (await findInvalidContent(transaction, match, report));
    if (result) return result;
    if (needsReview(match, sender, baseVersion))
      return holdForReview(context, transaction, { match, sender, report });

    const record = applyMatchReport(match, report.outcome);
    if (!record) {
      const message = `outcome ${report.outcome} cannot be reported while status is ${match.status}`;
      return rejectReport(match, 'invalid_match_status', message);
    }
    await insertReport(transaction, match, report, context.clock.now());
    const { homeShootoutScore = null, awayShootoutScore = null } = match.hasScoreOverride
      ? match
      : report;
    const next = {
      ...match,
      ...record,
      homeShootoutScore,
      awayShootoutScore,
      reopenReason: null,
      hasConflict: match.hasConflict || match.hasScoreOverride,
    };
    const saved = await saveMatch(context, transaction, {
      previous: match,
      next,
      actor: { userId, role: 'referee' },
    });
    await saveAcceptedVersion(transaction, saved, sender);
    return { status: 'accepted', version: saved.version };
  });
}
