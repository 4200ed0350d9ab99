import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import type { MatchChange } from '../matches/locked-match';
import { reconcileGoalCauses } from './causes/goal-causes';
import { listSanctionCauses } from './causes/player-causes';
import { findAnnouncedResults, listReportCauses, listResultCauses } from './causes/result-causes';
import { listAssignmentCauses, listScheduleCauses } from './causes/schedule-causes';
import { enqueueNotifications } from './enqueue-notification';
import type { NotificationCause } from './notification-cause';

export async function enqueueMatchNotifications(
  _context: Context,
  transaction: Transaction,
  changes: MatchChange[],
): Promise<void> {
  const announcedResults = await findAnnouncedResults(transaction, changes);
  const causes: NotificationCause[] = [];
  for (const change of changes) {
    const { previous, current, actor } = change;
    causes.push(
      ...(await reconcileGoalCauses(transaction, change)),
      ...listResultCauses(change, announcedResults.get(current.id)),
      ...(await listSanctionCauses(transaction, change)),
      ...listReportCauses(change),
      ...listScheduleCauses(change),
      ...listAssignmentCauses(current, previous.refereeId, actor.userId),
    );
  }
  await enqueueNotifications(transaction, causes);
}
