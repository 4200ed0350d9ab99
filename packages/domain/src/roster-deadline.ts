export function hasRosterDeadlinePassed(rosterDeadlineAt: string | null, now: Date): boolean {
  return rosterDeadlineAt !== null && new Date(rosterDeadlineAt) <= now;
}
