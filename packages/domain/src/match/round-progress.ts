import { groupBy } from '../collections';
import { isMatchInPlay, type MatchStatus } from './match-result';
import type { AttentionReason } from './organizer-actions';

const PROGRESS_STATES = ['confirmed', 'attention', 'live', 'unplayed'] as const;
export type ProgressState = (typeof PROGRESS_STATES)[number];

interface ProgressMatch {
  status: MatchStatus;
  attentionReason: AttentionReason | null;
}

function getProgressState({ status, attentionReason }: ProgressMatch): ProgressState | null {
  if (attentionReason) return 'attention';
  if (status === 'cancelled') return null;
  if (status === 'confirmed') return 'confirmed';
  return isMatchInPlay(status) ? 'live' : 'unplayed';
}

/** One state per match, from settled to unplayed. Cancelled matches are left out. */
export function listProgressStates(matches: readonly ProgressMatch[]): ProgressState[] {
  const matchesByState = groupBy(matches, getProgressState);
  return PROGRESS_STATES.flatMap((state) => matchesByState.get(state)?.map(() => state) ?? []);
}
