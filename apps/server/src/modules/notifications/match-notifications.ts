import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import type { MatchChange } from '../matches/locked-match';
import { reconcileGoalCauses } from './causes/goal-causes';
import { listSanctionCauses } from './causes/player-causes';
import { listReportCauses, listResultCauses } from './causes/result-causes';
import { listAssignmentCauses, listScheduleCauses } from './causes/schedule-causes';
import { enqueueNotifications } from './enqueue-notification';

export async function enqueueMatchNotifications(
  _context: Context,
  transaction: Transaction,
  change: MatchChange,
): Promise<void> {
  const { previous, current, actor } = change;
  await enqueueNotifications(transaction, [
    ...(await reconcileGoalCauses(transaction, change)),
    ...(await listResultCauses(transaction, change)),
    ...(await listSanctionCauses(transaction, change)),
    ...listReportCauses(change),
    ...listScheduleCauses(change),
    ...listAssignmentCauses(current, previous.refereeId, actor.userId),
  ]);
}
