import { AWARDED_OUTCOMES, type MatchOutcome } from '@league/domain';
import { applyMatchAction, type OrganizerChange } from '../match-results/organizer-change';
import { createResultChange } from '../match-results/score-changes';
import { hasRecordedPlay, type LockedMatch } from '../matches/locked-match';

function getAwardedOutcome(match: LockedMatch, withdrawnTeamIds: Set<string>): MatchOutcome {
  if (!withdrawnTeamIds.has(match.homeTeamId)) return 'home_walkover';
  return withdrawnTeamIds.has(match.awayTeamId) ? 'double_forfeit' : 'away_walkover';
}

/** Confirms a match as lost by those of its teams that have withdrawn. */
export function createAwardChange(withdrawnTeamIds: Set<string>, reason: string): OrganizerChange {
  return {
    action: 'result_entered',
    reason,
    async getNextMatch(match, scope) {
      const outcome = getAwardedOutcome(match, withdrawnTeamIds);
      // 0-0 selects the league's walkover score.
      const result = { outcome, homeScore: 0, awayScore: 0, reason, shouldReopen: true };
      const reported = await createResultChange(result).getNextMatch(match, scope);
      const awarded = { ...reported, isAwardedByWithdrawal: true };
      return awarded.hasConflict ? awarded : applyMatchAction(awarded, 'confirm');
    },
  };
}

/** True for a match that was awarded or cancelled unplayed, while it was still to come. */
export function isSettledInAdvance(match: LockedMatch, now: Date): boolean {
  const isSettled = AWARDED_OUTCOMES.includes(match.outcome) || match.status === 'cancelled';
  // The kickoff of a postponed match says nothing about when it would have been played.
  return (
    isSettled && !hasRecordedPlay(match) && (match.wasPostponed || new Date(match.kickoffAt) > now)
  );
}
