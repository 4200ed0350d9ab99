import type {
  EndpointBody,
  enterResultEndpoint,
  overrideScoreEndpoint,
  removeScoreOverrideEndpoint,
} from '@league/api';
import { getAwardedScore, hasMatchStarted, type MatchOutcome, type Score } from '@league/domain';
import { RequestError } from '../../http/request-error';
import type { LockedMatch } from '../matches/locked-match';
import { applyMatchAction, type ChangeScope, type OrganizerChange } from './organizer-change';
import { appendOrganizerEvent } from './organizer-events';
import { requireMatchVersion, revokeConfirmation } from './status-changes';

type ScoreInput = EndpointBody<typeof overrideScoreEndpoint>;
type RemovalInput = EndpointBody<typeof removeScoreOverrideEndpoint>;
type ResultInput = EndpointBody<typeof enterResultEndpoint>;

function requireEditableScore(match: LockedMatch): void {
  if (!hasMatchStarted(match.status) || match.status === 'confirmed') {
    throw new RequestError(
      'invalid_match_status',
      `the score cannot change while status is ${match.status}`,
    );
  }
}

/** True when `score` has the winner that `outcome` awards the match to. */
function isScorePossible(
  match: LockedMatch,
  outcome: MatchOutcome,
  { homeScore, awayScore }: Score,
): boolean {
  if (outcome === 'double_forfeit') return homeScore === 0 && awayScore === 0;
  const awarded = getAwardedScore(outcome, match);
  return (
    !awarded ||
    Math.sign(awarded.homeScore - awarded.awayScore) === Math.sign(homeScore - awayScore)
  );
}

function getEnteredScore(
  match: LockedMatch,
  { outcome, homeScore, awayScore }: ResultInput,
): Score {
  const awarded = getAwardedScore(outcome, match);
  const isGoalless = homeScore === 0 && awayScore === 0;
  if (awarded && (isGoalless || outcome === 'double_forfeit')) return awarded;
  if (!isScorePossible(match, outcome, { homeScore, awayScore })) {
    const message = `homeScore ${homeScore} and awayScore ${awayScore} contradict outcome ${outcome}`;
    throw new RequestError('invalid_input', message);
  }
  return { homeScore, awayScore };
}

export function removeScoreOverride(match: LockedMatch): LockedMatch {
  const events = match.events.filter((event) => event.type !== 'score_override');
  return { ...match, events, outcome: 'played' };
}

export function setScoreOverride(
  match: LockedMatch,
  scope: ChangeScope,
  result: ResultInput,
): LockedMatch {
  const {
    homeScore,
    awayScore,
    reason,
    outcome,
    homeShootoutScore = null,
    awayShootoutScore = null,
  } = result;
  const override = {
    type: 'score_override',
    period: 2,
    minute: 0,
    homeScore,
    awayScore,
    reason,
  } as const;
  const next = appendOrganizerEvent(removeScoreOverride(match), scope, override);
  return { ...next, outcome, homeShootoutScore, awayShootoutScore };
}

export function createOverrideChange(input: ScoreInput): OrganizerChange {
  return {
    action: 'score_overridden',
    reason: input.reason,
    getNextMatch(storedMatch, scope) {
      requireMatchVersion(storedMatch, input.expectedVersion);
      const match = input.shouldReopen ? revokeConfirmation(storedMatch) : storedMatch;
      requireEditableScore(match);
      const outcome = isScorePossible(match, match.outcome, input) ? match.outcome : 'played';
      return setScoreOverride(match, scope, { ...input, outcome });
    },
  };
}

export function createRemoveOverrideChange(input: RemovalInput): OrganizerChange {
  return {
    action: 'score_override_removed',
    reason: input.reason,
    getNextMatch(storedMatch) {
      const match = input.shouldReopen ? revokeConfirmation(storedMatch) : storedMatch;
      requireEditableScore(match);
      if (!match.hasScoreOverride) {
        throw new RequestError('match_changed', `match ${match.id} has no score override`);
      }
      return { ...removeScoreOverride(match), homeShootoutScore: null, awayShootoutScore: null };
    },
  };
}

export function createResultChange(input: ResultInput): OrganizerChange {
  return {
    action: 'result_entered',
    reason: input.reason,
    getNextMatch(storedMatch, scope) {
      requireMatchVersion(storedMatch, input.expectedVersion);
      const match = input.shouldReopen ? revokeConfirmation(storedMatch) : storedMatch;
      const reported = { ...applyMatchAction(match, 'enter_result'), reopenReason: null };
      return setScoreOverride(reported, scope, { ...input, ...getEnteredScore(match, input) });
    },
  };
}
