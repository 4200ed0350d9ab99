import { sumBy } from '../collections';
import type { SanctionReason } from '../league-rules';
import type { DisciplineMatch, DisciplineRecord } from './discipline-record';
import { findPlayerTeamId, type MembershipPeriod } from './membership-period';
import { countMatchesRemaining, isSanctionActiveAt, type Sanction } from './sanction';

export interface SuspensionSummary {
  reasons: SanctionReason[];
  matchesRemaining: number;
  /** `teamId` is the player's team in that match. */
  missedMatches: { matchId: string; teamId: string }[];
}

/** The pending matches, and the walkovers that have served none of `sanctions`, by kickoff. */
function listCandidateMatches(
  sanctions: readonly Sanction[],
  record: DisciplineRecord,
): DisciplineMatch[] {
  const servedIds = sanctions.flatMap(({ servedMatches }) => servedMatches.map(({ id }) => id));
  const walkovers = record.matches.filter(
    ({ id, isAwarded }) => isAwarded && !servedIds.includes(id),
  );
  return [...record.pendingMatches, ...walkovers].sort((first, second) =>
    first.kickoffAt.localeCompare(second.kickoffAt),
  );
}

/** One player's unserved sanctions, with the matches of `record` that will serve them. */
export function summarizeSuspension(
  sanctions: readonly Sanction[],
  memberships: readonly MembershipPeriod[],
  record: DisciplineRecord,
): SuspensionSummary | null {
  const unserved = sanctions.filter((sanction) => countMatchesRemaining(sanction) > 0);
  if (unserved.length === 0) return null;
  const matchesRemaining = sumBy(unserved, countMatchesRemaining);
  const missedMatches = listCandidateMatches(sanctions, record).flatMap((match) => {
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
