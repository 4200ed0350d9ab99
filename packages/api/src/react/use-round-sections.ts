import { isMatchInPlay } from '@league/domain';
import { useState } from 'react';
import type { RoundOverview } from '../endpoints/match-review';
import type { OrganizerMatch } from '../schemas/match-review';

// A backlog from other rounds must not push the round itself out of view.
const COLLAPSED_MATCH_COUNT = 3;

interface RoundSections {
  urgentMatches: OrganizerMatch[];
  otherRoundMatches: OrganizerMatch[];
  /** Matches of other rounds that need the organizer and are not listed. */
  hiddenCount: number;
  /** Null when `otherRoundMatches` holds every loaded match. */
  expandOtherRounds: (() => void) | null;
  /** In play, then scheduled, then settled. */
  remainingMatches: OrganizerMatch[];
}

function getSortRank({ status }: OrganizerMatch): number {
  if (isMatchInPlay(status)) return 0;
  return status === 'scheduled' ? 1 : 2;
}

export function useRoundSections({
  round,
  matches,
  attentionMatches,
  attentionCount,
}: RoundOverview): RoundSections {
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_MATCH_COUNT);
  const urgentMatches = attentionMatches.filter((match) => match.round === round);
  const backlog = attentionMatches.filter((match) => match.round !== round);
  const otherRoundMatches = backlog.slice(0, visibleCount);
  return {
    urgentMatches,
    otherRoundMatches,
    hiddenCount: attentionCount - urgentMatches.length - otherRoundMatches.length,
    expandOtherRounds: backlog.length > visibleCount ? () => setVisibleCount(Infinity) : null,
    remainingMatches: matches
      .filter((match) => !urgentMatches.some(({ id }) => id === match.id))
      .sort((first, second) => getSortRank(first) - getSortRank(second)),
  };
}
