import type { cancelMatchEndpoint, EndpointBody } from '@league/api';
import { getTeamIds, hasMatchEnded } from '@league/domain';
import type { Transaction } from '../../database/database';
import { detachSanctionAdjustments } from '../discipline/sanction-adjustments';
import type { LockedMatch } from '../matches/locked-match';
import { requireTeamNotWithdrawn } from '../teams/team-queries';
import { applyMatchAction, type OrganizerChange } from './organizer-change';
import { requireNoConflict } from './status-changes';

type CallOffInput = EndpointBody<typeof cancelMatchEndpoint>;

/** Returns the match as it was before kickoff. Its events and reports stay stored. */
async function discardResult(transaction: Transaction, match: LockedMatch): Promise<LockedMatch> {
  const scheduledMatch = applyMatchAction(match, 'discard_result');
  requireNoConflict(match);
  await detachSanctionAdjustments(transaction, match);
  await transaction
    .updateTable('matchReports')
    .set({ isDiscarded: true })
    .where('matchId', '=', match.id)
    .execute();
  await transaction.deleteFrom('matchAppearances').where('matchId', '=', match.id).execute();
  return {
    ...scheduledMatch,
    events: [],
    outcome: 'played',
    homeShootoutScore: null,
    awayShootoutScore: null,
    isAwardedByWithdrawal: false,
    reopenReason: null,
  };
}

export function createCallOffChange(
  action: 'postpone' | 'cancel',
  { reason, shouldDiscardResult }: CallOffInput,
): OrganizerChange {
  return {
    action: action === 'postpone' ? 'match_postponed' : 'match_cancelled',
    reason,
    async getNextMatch(match, { transaction }) {
      if (!shouldDiscardResult || !hasMatchEnded(match.status))
        return applyMatchAction(match, action);
      if (action === 'postpone') {
        for (const teamId of getTeamIds(match)) await requireTeamNotWithdrawn(transaction, teamId);
      }
      return applyMatchAction(await discardResult(transaction, match), action);
    },
  };
}
