import { randomUUID } from 'node:crypto';
import type { addSanctionEndpoint, EndpointBody } from '@league/api';
import {
  computeSanctions,
  countMatchesRemaining,
  getCardSanctionKeyPrefix,
  isSanctionLifted,
  type SanctionAdjustment,
} from '@league/domain';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { createNotFoundError, RequestError } from '../../http/request-error';
import { requireOrganizedLeagueId } from '../access/league-access';
import { insertAuditEntry } from '../audit/audit-entries';
import { runLeagueTransaction } from '../leagues/league-transaction';
import { createAdjustmentCause } from '../notifications/causes/player-causes';
import { enqueueNotification } from '../notifications/enqueue-notification';
import { listDisciplineRecords } from './discipline-records';

interface SanctionChange {
  sanctionKey: string;
  type: 'extend' | 'lift';
  matchCount: number;
  reason: string;
}

/** Stores, audits and announces `adjustment`. The caller has checked access and locked the league. */
async function insertSanctionAdjustment(
  transaction: Transaction,
  userId: string,
  adjustment: SanctionAdjustment & { leagueId: string; reason: string; createdAt: string },
): Promise<void> {
  const { leagueId, playerId, matchId, type, matchCount, reason } = adjustment;
  await transaction.insertInto('sanctionAdjustments').values(adjustment).execute();
  await insertAuditEntry(transaction, {
    leagueId,
    userId,
    action: type === 'add' ? 'sanction_added' : 'sanction_adjusted',
    playerId,
    matchId: matchId ?? undefined,
    reason,
    details: { type, matchCount },
  });
  await enqueueNotification(transaction, createAdjustmentCause(leagueId, adjustment));
}

async function getCausingKickoff(
  transaction: Transaction,
  leagueId: string,
  matchId: string,
): Promise<string> {
  const match = await transaction
    .selectFrom('matches')
    .select('kickoffAt')
    .where((eb) => eb.and({ id: matchId, leagueId }))
    .executeTakeFirstOrThrow(
      () => new RequestError('invalid_input', `matchId ${matchId} is not in league ${leagueId}`),
    );
  return match.kickoffAt;
}

export async function addSanction(
  context: Context,
  userId: string,
  playerId: string,
  { matchId = null, matchCount, reason }: EndpointBody<typeof addSanctionEndpoint>,
): Promise<{ key: string }> {
  const leagueId = await requireOrganizedLeagueId(context.database, userId, 'players', playerId);
  const sanctionKey = randomUUID();
  const createdAt = context.clock.now().toISOString();
  await runLeagueTransaction(context.database, leagueId, async (transaction) => {
    await insertSanctionAdjustment(transaction, userId, {
      leagueId,
      playerId,
      sanctionKey,
      type: 'add',
      matchId,
      matchCount,
      effectiveAt: matchId ? await getCausingKickoff(transaction, leagueId, matchId) : createdAt,
      reason,
      createdAt,
    });
  });
  return { key: sanctionKey };
}

/** A served sanction can still be extended, because committees often meet after the next match. */
export async function changeSanction(
  context: Context,
  userId: string,
  playerId: string,
  change: SanctionChange,
): Promise<void> {
  const leagueId = await requireOrganizedLeagueId(context.database, userId, 'players', playerId);
  const createdAt = context.clock.now().toISOString();
  await runLeagueTransaction(context.database, leagueId, async (transaction) => {
    const records = await listDisciplineRecords(transaction, [playerId], ['confirmed']);
    const sanction = records
      .flatMap(computeSanctions)
      .find(({ key }) => key === change.sanctionKey);
    if (!sanction) throw createNotFoundError();
    const hasEnded =
      change.type === 'lift' ? countMatchesRemaining(sanction) === 0 : isSanctionLifted(sanction);
    if (hasEnded) {
      throw new RequestError('sanction_ended', `sanction ${sanction.key} has no matches remaining`);
    }
    await insertSanctionAdjustment(transaction, userId, {
      ...change,
      leagueId,
      playerId,
      matchId: null,
      effectiveAt: createdAt,
      createdAt,
    });
  });
}

/**
 * For a match whose result is discarded. Its manual sanctions keep their start when the match gets
 * a new kickoff, and the decisions about its cards do not pass to the cards of a replay.
 */
export async function detachSanctionAdjustments(
  transaction: Transaction,
  match: { id: string; leagueId: string; kickoffAt: string },
): Promise<void> {
  await transaction
    .updateTable('sanctionAdjustments')
    .set({ matchId: null, effectiveAt: match.kickoffAt })
    .where('matchId', '=', match.id)
    .execute();
  await transaction
    .deleteFrom('sanctionAdjustments')
    .where('leagueId', '=', match.leagueId)
    .where('sanctionKey', 'like', `${getCardSanctionKeyPrefix(match.id)}%`)
    .execute();
}
