import type { SchedulePlan } from '@league/api';
import {
  addDays,
  convertInstantToLocalTime,
  countDaysUntilWeekday,
  getWeekday,
  groupBy,
  MINUTE_MS,
  normalizeText,
  type WeeklySlot,
} from '@league/domain';

const SATURDAY = 6;
const MIN_NOTICE_DAYS = 3;
const FIRST_KICKOFF_MINUTE = 9 * 60;
const MAX_DEFAULT_KICKOFFS_PER_VENUE = 4;

/** The kickoff times of one venue on one weekday. */
export interface SlotRow {
  venue: string;
  weekday: number;
  times: string[];
}

export interface PlanDraft extends Omit<SchedulePlan, 'slots'> {
  rows: SlotRow[];
}

export interface DraftDefaults {
  teamCount: number;
  durationMinutes: number;
  venueNames: string[];
  formatVenueName(number: number): string;
}

export function formatMinuteOfDay(minute: number): string {
  return new Date(minute * MINUTE_MS).toISOString().slice(11, 16);
}

function parseMinuteOfDay(time: string): number {
  return Date.parse(`1970-01-01T${time}Z`) / MINUTE_MS;
}

function findUnusedVenueName(rows: SlotRow[], defaults: DraftDefaults): string {
  const isUnused = (name: string): boolean =>
    rows.every((row) => normalizeText(row.venue) !== normalizeText(name));
  let number = rows.length + 1;
  while (!isUnused(defaults.formatVenueName(number))) number++;
  return defaults.venueNames.find(isUnused) ?? defaults.formatVenueName(number);
}

/** Morning kickoffs, on the hour or half hour, that spread a round evenly over the venues. */
function listDefaultTimes({ teamCount, durationMinutes, venueNames }: DraftDefaults): string[] {
  const matchCount = Math.floor(teamCount / 2);
  const venueCount = Math.max(
    venueNames.length,
    Math.ceil(matchCount / MAX_DEFAULT_KICKOFFS_PER_VENUE),
  );
  const intervalMinutes = Math.ceil(durationMinutes / 30) * 30;
  return Array.from({ length: Math.ceil(matchCount / venueCount) }, (_, index) =>
    formatMinuteOfDay(FIRST_KICKOFF_MINUTE + index * intervalMinutes),
  );
}

/** Adds another venue with the last row's day and times. */
export function appendSlotRow(rows: SlotRow[], defaults: DraftDefaults): SlotRow[] {
  const template = rows.at(-1) ?? { weekday: SATURDAY, times: listDefaultTimes(defaults) };
  return [...rows, { ...template, venue: findUnusedVenueName(rows, defaults) }];
}

/** Rows without a venue name give no slots, and a repeated slot counts once. */
export function listSlots(rows: SlotRow[]): WeeklySlot[] {
  const slotsByKey = new Map<string, WeeklySlot>();
  for (const { venue, weekday, times } of rows.filter((row) => row.venue.trim())) {
    for (const time of times) {
      slotsByKey.set(`${weekday} ${time} ${normalizeText(venue)}`, { venue, weekday, time });
    }
  }
  return [...slotsByKey.values()];
}

function groupSlotsIntoRows(slots: WeeklySlot[]): SlotRow[] {
  const groups = groupBy(slots, (slot) => `${slot.weekday} ${normalizeText(slot.venue)}`);
  return [...groups.values()].map((group) => {
    const [{ venue, weekday }] = group as [WeeklySlot];
    return { venue, weekday, times: group.map((slot) => slot.time).sort() };
  });
}

/** The first venue with two kickoffs less than `durationMinutes` apart. */
export function findOverbookedVenue(
  slots: WeeklySlot[],
  durationMinutes: number,
): string | undefined {
  return groupSlotsIntoRows(slots).find(({ times }) =>
    times
      .map(parseMinuteOfDay)
      .some(
        (minute, index, minutes) => (minutes[index + 1] ?? Infinity) - minute < durationMinutes,
      ),
  )?.venue;
}

/** The published plan from tomorrow on, or else two legs on Saturdays with enough slots. */
export function createPlanDraft(
  publishedPlan: SchedulePlan | null,
  timeZone: string,
  defaults: DraftDefaults,
): PlanDraft {
  const today = convertInstantToLocalTime(Date.now(), timeZone).date;
  if (publishedPlan) {
    const { legCount, startDate, slots, blackoutDates } = publishedPlan;
    return {
      legCount,
      startDate: startDate > today ? startDate : addDays(today, 1),
      rows: groupSlotsIntoRows(slots),
      blackoutDates: blackoutDates.filter((date) => date > today),
    };
  }
  let rows: SlotRow[] = [];
  while (listSlots(rows).length < Math.floor(defaults.teamCount / 2)) {
    rows = appendSlotRow(rows, defaults);
  }
  const earliestDate = addDays(today, MIN_NOTICE_DAYS);
  const startDate = addDays(
    earliestDate,
    countDaysUntilWeekday(getWeekday(earliestDate), SATURDAY),
  );
  return { legCount: 2, startDate, rows, blackoutDates: [] };
}
