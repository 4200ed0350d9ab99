import { groupBy } from '../collections';
import { addDays, convertLocalTimeToInstant, DAYS_PER_WEEK, getWeekday } from '../local-time';
import { normalizeText } from '../text';
import { balanceKickoffTimes } from './kickoff-balance';
import { getMatchInterval, isOverlapping, type TimeInterval } from './match-interval';
import { getTeamIds, type Pairing, type RoundPairing } from './round-robin';

export interface WeeklySlot {
  /** 1 is Monday and 7 is Sunday. */
  weekday: number;
  time: string;
  /** The venue's name. */
  venue: string;
}

export interface DatedSlot extends WeeklySlot {
  kickoffAt: string;
}

interface SlotCalendar {
  startDate: string;
  slots: WeeklySlot[];
  blackoutDates: string[];
  timeZone: string;
  halfLengthMinutes: number;
  /** Matches that stay where they are, and occupy their venue and teams. */
  fixedMatches: (Pairing & TimeInterval & { venue: string | null })[];
}

/** The days from `weekday` to the next `laterWeekday`, from 0 to 6. */
export function countDaysUntilWeekday(weekday: number, laterWeekday: number): number {
  return (laterWeekday - weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** A round starts after the longest run of days without slots, so Friday to Monday stays whole. */
function findFirstWeekday(slots: WeeklySlot[]): number {
  const weekdays = [...new Set(slots.map((slot) => slot.weekday))];
  const countIdleDaysBefore = (weekday: number): number =>
    Math.min(...weekdays.map((other) => countDaysUntilWeekday(other + 1, weekday)));
  weekdays.sort(
    (first, second) => countIdleDaysBefore(second) - countIdleDaysBefore(first) || first - second,
  );
  return weekdays[0] ?? 1;
}

/** The slots of the seven days from `weekStartDate` that `teamIds` can use, by kickoff. */
function listFreeSlots(
  calendar: SlotCalendar,
  weekStartDate: string,
  teamIds: string[],
): DatedSlot[] {
  const { startDate, blackoutDates, timeZone, halfLengthMinutes, fixedMatches } = calendar;
  const isOccupied = (slot: DatedSlot): boolean => {
    const interval = getMatchInterval(slot.kickoffAt, halfLengthMinutes);
    return fixedMatches.some(
      (match) =>
        isOverlapping(match, interval) &&
        (normalizeText(match.venue ?? '') === normalizeText(slot.venue) ||
          getTeamIds(match).some((teamId) => teamIds.includes(teamId))),
    );
  };
  const firstWeekday = getWeekday(weekStartDate);
  return calendar.slots
    .flatMap((slot) => {
      const date = addDays(weekStartDate, countDaysUntilWeekday(firstWeekday, slot.weekday));
      if (date < startDate || blackoutDates.includes(date)) return [];
      return { ...slot, kickoffAt: convertLocalTimeToInstant({ date, time: slot.time, timeZone }) };
    })
    .filter((slot) => !isOccupied(slot))
    .sort(
      (first, second) =>
        Date.parse(first.kickoffAt) - Date.parse(second.kickoffAt) ||
        first.venue.localeCompare(second.venue),
    );
}

/**
 * Gives each round of `pairings`, which are in round order, the earliest slots of the next week
 * that has enough free ones. Nothing is assigned while `missingSlotCount` is above 0.
 */
export function assignWeeklySlots<Match extends RoundPairing>(
  pairings: Match[],
  calendar: SlotCalendar,
): { matches: (Match & { slot: DatedSlot })[]; missingSlotCount: number } {
  const rounds = [...groupBy(pairings, (pairing) => pairing.round).values()];
  const requiredSlotCount = Math.max(0, ...rounds.map((round) => round.length));
  const missingSlotCount = Math.max(0, requiredSlotCount - calendar.slots.length);
  if (missingSlotCount > 0) return { matches: [], missingSlotCount };

  const { startDate, slots } = calendar;
  const elapsedDayCount = countDaysUntilWeekday(findFirstWeekday(slots), getWeekday(startDate));
  let weekStartDate = addDays(startDate, -elapsedDayCount);
  const slottedRounds = rounds.map((round) => {
    let freeSlots: DatedSlot[] = [];
    // Terminates, because blackout dates and fixed matches affect a finite number of weeks.
    while (freeSlots.length < round.length) {
      freeSlots = listFreeSlots(calendar, weekStartDate, round.flatMap(getTeamIds));
      weekStartDate = addDays(weekStartDate, DAYS_PER_WEEK);
    }
    return round.map((pairing, index) => ({ ...pairing, slot: freeSlots[index] as DatedSlot }));
  });
  balanceKickoffTimes(slottedRounds);
  return { matches: slottedRounds.flat(), missingSlotCount };
}
