export const DAYS_PER_WEEK = 7;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar date as YYYY-MM-DD and a time of day as HH:mm. */
export interface LocalTime {
  date: string;
  time: string;
}

// Constructing an Intl.DateTimeFormat costs far more than formatting with one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    });
    formatters.set(timeZone, formatter);
  }
  return formatter;
}

/** Local time minus UTC in `timeZone` at `instantMs`, in whole minutes. */
function getUtcOffsetMs(instantMs: number, timeZone: string): number {
  const parts = getFormatter(timeZone).formatToParts(instantMs);
  const getPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  const localMs = Date.UTC(
    getPart('year'),
    getPart('month') - 1,
    getPart('day'),
    getPart('hour'),
    getPart('minute'),
  );
  return localMs - Math.floor(instantMs / MINUTE_MS) * MINUTE_MS;
}

/**
 * The ISO 8601 instant of a local time. A time that a daylight-saving change repeats takes its
 * first occurrence, and one that it skips moves forward by the length of the gap.
 */
export function convertLocalTimeToInstant({
  date,
  time,
  timeZone,
}: LocalTime & { timeZone: string }): string {
  const localMs = Date.parse(`${date}T${time}:00Z`);
  const offsetBeforeMs = getUtcOffsetMs(localMs - DAY_MS, timeZone);
  const offsetAfterMs = getUtcOffsetMs(localMs - offsetBeforeMs, timeZone);
  const isAfterChange =
    offsetAfterMs !== offsetBeforeMs &&
    getUtcOffsetMs(localMs - offsetAfterMs, timeZone) === offsetAfterMs;
  return new Date(localMs - (isAfterChange ? offsetAfterMs : offsetBeforeMs)).toISOString();
}

export function convertInstantToLocalTime(instant: string | number, timeZone: string): LocalTime {
  const instantMs = new Date(instant).getTime();
  const text = new Date(instantMs + getUtcOffsetMs(instantMs, timeZone)).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(firstDate: string, secondDate: string): number {
  return (Date.parse(secondDate) - Date.parse(firstDate)) / DAY_MS;
}

/** The ISO weekday of a YYYY-MM-DD date: 1 is Monday and 7 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** The same local time of day, `dayCount` calendar days later. */
export function addLocalDays(instant: string, dayCount: number, timeZone: string): string {
  const { date, time } = convertInstantToLocalTime(instant, timeZone);
  return convertLocalTimeToInstant({ date: addDays(date, dayCount), time, timeZone });
}
