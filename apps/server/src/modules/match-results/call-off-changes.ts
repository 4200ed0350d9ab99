import type { cancelMatchEndpoint, EndpointBody } from '@league/api';
import { canDiscardResult, hasMatchStarted } from '@league/domain';
import type { Transaction } from '../../database/database';
import { RequestError } from '../../http/request-error';
import type { LockedMatch } from '../matches/locked-match';
import { applyMatchAction, type OrganizerChange } from './organizer-change';

type CallOffInput = EndpointBody<typeof cancelMatchEndpoint>;

/** Returns the match as it was before kickoff. Its events and reports stay stored. */
async function discardResult(transaction: Transaction, match: LockedMatch): Promise<LockedMatch> {
  if (!canDiscardResult(match)) {
    throw new RequestError(
      'invalid_match_status',
      `shouldDiscardResult needs an unconfirmed match that was abandoned or never started; status is ${match.status} and outcome is ${match.outcome}`,
    );
  }
  await transaction
    .updateTable('matchReports')
    .set({ isDiscarded: true })
    .where('matchId', '=', match.id)
    .execute();
  await transaction.deleteFrom('matchAppearances').where('matchId', '=', match.id).execute();
  return {
    ...applyMatchAction(match, 'discard_result'),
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
      const isDiscarding = shouldDiscardResult && hasMatchStarted(match.status);
      const unplayedMatch = isDiscarding ? await discardResult(transaction, match) : match;
      return applyMatchAction(unplayedMatch, action);
    },
  };
}
