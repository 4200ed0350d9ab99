import { randomUUID } from 'node:crypto';
import {
  computeSanctions,
  countMatchesRemaining,
  isCardEvent,
  type NotificationType,
  type SanctionAdjustment,
} from '@league/domain';
import { anyOfIds } from '../../../database/any-of-ids';
import type { Transaction } from '../../../database/database';
import { listDisciplineRecords } from '../../discipline/discipline-records';
import type { MatchChange } from '../../matches/locked-match';
import { enqueueNotification } from '../enqueue-notification';
import type { NotificationCause } from '../notification-cause';

const TYPES_BY_ADJUSTMENT: Record<SanctionAdjustment['type'], NotificationType> = {
  add: 'sanction',
  extend: 'sanction_extended',
  lift: 'sanction_lifted',
};

/**
 * The unserved card sanctions of the players booked in a match that was just confirmed or
 * corrected. One can belong to a later match, when this one supplies an earlier yellow card.
 */
export async function listSanctionCauses(
  transaction: Transaction,
  { previous, current, addedEvents, removedEvents }: MatchChange,
): Promise<NotificationCause[]> {
  const hasCardChanges = [...addedEvents, ...removedEvents].some(isCardEvent);
  if (current.status !== 'confirmed') return [];
  if (previous.status === 'confirmed' && !hasCardChanges) return [];
  const bookedPlayerIds = current.events
    .filter(isCardEvent)
    .flatMap((event) => event.playerId ?? []);
  if (bookedPlayerIds.length === 0) return [];
  const playersWithAccount = await transaction
    .selectFrom('players')
    .select('id')
    .where('id', '=', anyOfIds(bookedPlayerIds))
    .where('userId', 'is not', null)
    .execute();
  const playerIds = playersWithAccount.map((player) => player.id);
  const records = await listDisciplineRecords(transaction, playerIds, ['confirmed']);
  return records
    .flatMap(computeSanctions)
    .filter((sanction) => sanction.reason !== 'manual' && countMatchesRemaining(sanction) > 0)
    .map((sanction) => ({
      type: 'sanction',
      causeKey: `${sanction.playerId} ${sanction.key}`,
      leagueId: current.leagueId,
      matchId: sanction.matchId,
      playerId: sanction.playerId,
      details: {
        sanction: { reason: sanction.reason, matchCount: countMatchesRemaining(sanction) },
      },
      audience: { playerIds: [sanction.playerId] },
    }));
}

export function createAdjustmentCause(
  leagueId: string,
  { type, playerId, matchId, matchCount }: SanctionAdjustment,
): NotificationCause {
  return {
    type: TYPES_BY_ADJUSTMENT[type],
    causeKey: randomUUID(),
    leagueId,
    matchId,
    playerId,
    details: { sanction: { reason: 'manual', matchCount } },
    audience: { playerIds: [playerId] },
  };
}

/** Tells the team's other captains that an account claimed `playerId`, since they can undo it. */
export async function enqueueClaimNotification(
  transaction: Transaction,
  claim: { leagueId: string; teamId: string; playerId: string },
): Promise<void> {
  const captains = await transaction
    .selectFrom('memberships')
    .select('playerId')
    .where((eb) => eb.and({ teamId: claim.teamId, isCaptain: true }))
    .where('endedAt', 'is', null)
    .where('playerId', '<>', claim.playerId)
    .execute();
  await enqueueNotification(transaction, {
    ...claim,
    type: 'player_claimed',
    causeKey: randomUUID(),
    audience: { playerIds: captains.map((captain) => captain.playerId) },
  });
}
