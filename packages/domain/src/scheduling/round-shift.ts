import { addDays, addLocalDays, convertInstantToLocalTime, DAYS_PER_WEEK } from '../local-time';

interface ShiftOptions {
  dayCount: number;
  timeZone: string;
  blackoutDates: string[];
}

/**
 * Moves consecutive `rounds` by `dayCount` days, keeping local kickoff times. The first moves
 * exactly as asked. A later one moves on by whole weeks past blackout dates, and past the dates
 * that such a displaced round took.
 */
export function shiftRounds<Match extends { kickoffAt: string }>(
  rounds: Match[][],
  { dayCount, timeZone, blackoutDates }: ShiftOptions,
): { match: Match; kickoffAt: string }[][] {
  const blockedDates = new Set(blackoutDates);
  return rounds.map((matches, roundIndex) => {
    const dates = matches.map((match) => convertInstantToLocalTime(match.kickoffAt, timeZone).date);
    let roundDayCount = dayCount;
    const getShiftedDates = (): string[] => dates.map((date) => addDays(date, roundDayCount));
    while (roundIndex > 0 && getShiftedDates().some((date) => blockedDates.has(date))) {
      roundDayCount += DAYS_PER_WEEK;
    }
    if (roundDayCount !== dayCount) getShiftedDates().forEach((date) => blockedDates.add(date));
    return matches.map((match) => ({
      match,
      kickoffAt: addLocalDays(match.kickoffAt, roundDayCount, timeZone),
    }));
  });
}
