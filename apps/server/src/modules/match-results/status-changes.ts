import { RequestError } from '../../http/request-error';
import type { LockedMatch } from '../matches/locked-match';
import { applyMatchAction, type OrganizerChange } from './organizer-change';

/** An undefined `expectedVersion` accepts any version. */
export function requireMatchVersion(match: LockedMatch, expectedVersion: number | undefined): void {
  if (expectedVersion !== undefined && match.version !== expectedVersion) {
    throw new RequestError(
      'match_changed',
      `expectedVersion is ${expectedVersion}, version is ${match.version}`,
    );
  }
}

/** Returns a confirmed match to reported, so that a change to it must be confirmed again. */
export function revokeConfirmation(match: LockedMatch): LockedMatch {
  if (match.status !== 'confirmed') return match;
  return applyMatchAction(applyMatchAction(match, 'reopen'), 'enter_result');
}

export function requireNoConflict(match: LockedMatch): void {
  if (match.hasConflict) {
    throw new RequestError('match_has_conflict', `match ${match.id} has an unresolved conflict`);
  }
}

function confirmMatch(match: LockedMatch): LockedMatch {
  requireNoConflict(match);
  return { ...applyMatchAction(match, 'confirm'), reopenReason: null };
}

export function createConfirmChange(expectedVersion: number): OrganizerChange {
  return {
    action: 'match_confirmed',
    getNextMatch(match) {
      requireMatchVersion(match, expectedVersion);
      return confirmMatch(match);
    },
  };
}

/**
 * With `shouldConfirm`, `change` also confirms the result. It is one save, so a confirmed match
 * keeps its prices, and its knockout tie is withdrawn only when the winner changes.
 */
export function appendConfirmation(
  change: OrganizerChange,
  { shouldConfirm }: { shouldConfirm?: boolean },
): OrganizerChange {
  if (!shouldConfirm) return change;
  return {
    ...change,
    followingAction: 'match_confirmed',
    getNextMatch: async (match, scope) => confirmMatch(await change.getNextMatch(match, scope)),
  };
}

export function createReopenChange(reason: string): OrganizerChange {
  return {
    action: 'match_reopened',
    reason,
    getNextMatch: (match) => ({ ...applyMatchAction(match, 'reopen'), reopenReason: reason }),
  };
}
