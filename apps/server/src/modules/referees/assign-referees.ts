import type { assignRefereesEndpoint, EndpointBody, EndpointResponse } from '@league/api';
import { distributeReferees } from '@league/domain';
import type { Context } from '../../context';
import { requireOrganizer } from '../access/league-access';
import { insertAuditEntry } from '../audit/audit-entries';
import { runLeagueTransaction } from '../leagues/league-transaction';
import {
  lockScheduleMatches,
  saveScheduleUpdates,
  type ScheduleMatch,
} from '../schedule/schedule-matches';
import { listRefereeLoads } from './referee-loads';

export async function assignReferees(
  context: Context,
  userId: string,
  leagueId: string,
  { round, replacesExisting }: EndpointBody<typeof assignRefereesEndpoint>,
): Promise<EndpointResponse<typeof assignRefereesEndpoint>> {
  await requireOrganizer(context.database, userId, leagueId);
  const nowMs = context.clock.now().getTime();
  const isAssignable = (match: ScheduleMatch): boolean => {
    if (match.status !== 'scheduled' || (round && match.round !== round)) return false;
    // After its kickoff time, a scheduled match may be under way on a phone without signal.
    return !match.refereeId || (replacesExisting && match.startMs > nowMs);
  };
  return runLeagueTransaction(context.database, leagueId, async (transaction) => {
    const matches = await lockScheduleMatches(transaction, leagueId);
    const referees = await listRefereeLoads(
      transaction,
      leagueId,
      matches.map((match) => (isAssignable(match) ? { ...match, refereeId: null } : match)),
    );
    const assignments = distributeReferees(matches.filter(isAssignable), referees);
    const updates = assignments.map(({ match, refereeId }) => ({ match, fields: { refereeId } }));
    await saveScheduleUpdates(context, transaction, userId, updates);

    const assignedCount = assignments.filter((assignment) => assignment.refereeId).length;
    if (assignedCount > 0) {
      await insertAuditEntry(transaction, {
        leagueId,
        userId,
        action: 'referees_assigned',
        details: { matchCount: assignedCount },
      });
    }
    return { assignedCount, unassignedCount: assignments.length - assignedCount };
  });
}
