export interface MembershipPeriod {
  playerId: string;
  teamId: string;
  startedAt: string;
  endedAt: string | null;
}

/**
 * `memberships` are one player's, oldest first. The first has no lower bound, because squads are
 * often entered after their first matches.
 */
export function findMembershipAt<Membership extends MembershipPeriod>(
  memberships: readonly Membership[],
  instant: string,
): Membership | undefined {
  return memberships.find(
    ({ startedAt, endedAt }, index) =>
      (index === 0 || startedAt <= instant) && (endedAt === null || instant < endedAt),
  );
}

/** The team of `match` that the player belonged to at its kickoff, or null for neither. */
export function findPlayerTeamId(
  memberships: readonly MembershipPeriod[],
  match: { kickoffAt: string; homeTeamId: string; awayTeamId: string },
): string | null {
  const teamId = findMembershipAt(memberships, match.kickoffAt)?.teamId;
  return teamId === match.homeTeamId || teamId === match.awayTeamId ? teamId : null;
}
