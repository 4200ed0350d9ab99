import { sumBy } from '../collections';
import type { SanctionReason } from '../league-rules';
import type { DisciplineMatch } from './discipline-record';
import { findPlayerTeamId, type MembershipPeriod } from './membership-period';
import { countMatchesRemaining, isSanctionActiveAt, type Sanction } from './sanction';

export interface SuspensionSummary {
  reasons: SanctionReason[];
  matchesRemaining: number;
  /** `teamId` is the player's team in that match. */
  missedMatches: { matchId: string; teamId: string }[];
}

/** One player's unserved sanctions, with those of `pendingMatches` that will serve them. */
export function summarizeSuspension(
  sanctions: readonly Sanction[],
  memberships: readonly MembershipPeriod[],
  pendingMatches: readonly DisciplineMatch[],
): SuspensionSummary | null {
  const unserved = sanctions.filter((sanction) => countMatchesRemaining(sanction) > 0);
  if (unserved.length === 0) return null;
  const matchesRemaining = sumBy(unserved, countMatchesRemaining);
  const missedMatches = pendingMatches.flatMap((match) => {
    const teamId = findPlayerTeamId(memberships, match);
    const isMissed = teamId && unserved.some((row) => isSanctionActiveAt(row, match.kickoffAt));
    return isMissed ? { matchId: match.id, teamId } : [];
  });
  return {
    reasons: [...new Set(unserved.map((sanction) => sanction.reason))],
    matchesRemaining,
    missedMatches: missedMatches.slice(0, matchesRemaining),
  };
}
