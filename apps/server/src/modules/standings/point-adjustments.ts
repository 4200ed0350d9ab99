import type { addPointAdjustmentEndpoint, EndpointBody } from '@league/api';
import type { Context } from '../../context';
import { createNotFoundError } from '../../http/request-error';
import { requireOrganizer } from '../access/league-access';
import { insertAuditEntry } from '../audit/audit-entries';
import { runLeagueTransaction } from '../leagues/league-transaction';
import { requireTeamsInLeague } from '../teams/team-queries';

export async function addPointAdjustment(
  context: Context,
  userId: string,
  leagueId: string,
  { teamId, points, reason }: EndpointBody<typeof addPointAdjustmentEndpoint>,
): Promise<{ id: string }> {
  await requireOrganizer(context.database, userId, leagueId);
  return runLeagueTransaction(context.database, leagueId, async (transaction) => {
    await requireTeamsInLeague(transaction, leagueId, { teamId });
    await insertAuditEntry(transaction, {
      leagueId,
      userId,
      action: 'points_adjusted',
      teamId,
      reason,
      details: { points },
    });
    return transaction
      .insertInto('pointAdjustments')
      .values({ leagueId, teamId, points, reason, createdAt: context.clock.now().toISOString() })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

export async function removePointAdjustment(
  context: Context,
  userId: string,
  leagueId: string,
  { adjustmentId, reason }: { adjustmentId: string; reason: string },
): Promise<void> {
  await requireOrganizer(context.database, userId, leagueId);
  await runLeagueTransaction(context.database, leagueId, async (transaction) => {
    const { teamId, points } = await transaction
      .deleteFrom('pointAdjustments')
      .where((eb) => eb.and({ id: adjustmentId, leagueId }))
      .returning(['teamId', 'points'])
      .executeTakeFirstOrThrow(createNotFoundError);
    await insertAuditEntry(transaction, {
      leagueId,
      userId,
      action: 'point_adjustment_removed',
      teamId,
      reason,
      details: { points },
    });
  });
}
