import { isOverlapping, type TimeInterval } from './match-interval';

export interface RefereeLoad {
  userId: string;
  /** Matches in this league. */
  matchCount: number;
  /** Matches in every league. */
  bookings: TimeInterval[];
}

/** The referee with the fewest matches among those who are free during `interval`. */
export function findFreeReferee<Referee extends RefereeLoad>(
  referees: readonly Referee[],
  interval: TimeInterval,
): Referee | undefined {
  return [...referees]
    .sort((first, second) => first.matchCount - second.matchCount)
    .find((referee) => !referee.bookings.some((booking) => isOverlapping(booking, interval)));
}

/** Shares `matches` evenly and without clashes. `refereeId` is null where nobody is free. */
export function distributeReferees<Match extends TimeInterval>(
  matches: readonly Match[],
  referees: readonly RefereeLoad[],
): { match: Match; refereeId: string | null }[] {
  const loads = referees.map((referee) => ({ ...referee }));
  return [...matches]
    .sort((first, second) => first.startMs - second.startMs)
    .map((match) => {
      const referee = findFreeReferee(loads, match);
      if (!referee) return { match, refereeId: null };
      referee.matchCount++;
      // Matches come in kickoff order, so a booking that has ended cannot overlap a later one.
      referee.bookings = [match, ...referee.bookings.filter(({ endMs }) => endMs > match.startMs)];
      return { match, refereeId: referee.userId };
    });
}
