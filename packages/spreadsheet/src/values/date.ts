import { formatExcelSerial } from './excel-serial';
import { normalizeValue, removeRemarks } from './text';
import { padNumber, readTime } from './time';

/** How to read 07/01/18: as 7 January (`dmy`), July 1 (`mdy`) or 18 January 2007 (`ymd`). */
export type DateOrder = 'dmy' | 'mdy' | 'ymd';

export interface DateParts {
  year: number | null;
  month: number;
  day: number;
}

export interface DateTimeParts extends DateParts {
  time: string | null;
  /** `+HH:mm` or `-HH:mm`, when the cell states one. */
  utcOffset: string | null;
}

const MONTH_NAMES = [
  /^(jan|january|ene|enero)$/,
  /^(feb|february|febrero)$/,
  /^(mar|march|marzo|mzo)$/,
  /^(apr|april|abr|abril)$/,
  /^(may|mayo)$/,
  /^(jun|june|junio)$/,
  /^(jul|july|julio)$/,
  /^(aug|august|ago|agosto)$/,
  /^(sept?|september|set|sep?tiembre)$/,
  /^(oct|october|octubre)$/,
  /^(nov|november|noviembre)$/,
  /^(dec|december|dic|diciembre)$/,
];

const EXCEL_SERIAL = /^[1-7]\d{4}([.,]\d+)?$/;
const COMPACT_ISO_DATE = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const UTC_OFFSET = /(?<=(?:t\d\d:\d\d|:\d\d:\d\d)(?:\.\d+)?) ?(?:z|([+-]\d\d):?(\d\d)?)$/;
const LEADING_TIME = /^(\d{1,2}:\d\d(?: ?[ap]m)?)[ ,-]+(.+)$/;
const TRAILING_TIME = /(?:[ ,@-]|(?<=\d)t)(\d{1,2}(?::\d\d|\.\d\d(?![.\d])| ?[ap]\.? ?m\b| ?h).*)$/;
const LEAP_YEAR = 2000;

/** Two-digit years follow POSIX: 69 is 1969 and 68 is 2068. */
function expandYear(digits: string | undefined): number | null {
  if (digits === undefined) return null;
  const year = Number(digits);
  if (digits.length !== 2) return year;
  return year + (year < 69 ? 2000 : 1900);
}

function getTimestampMs({ year, month, day }: DateParts): number {
  return Date.UTC(year ?? LEAP_YEAR, month - 1, day);
}

export function isValidDate({ year, month, day }: DateParts): boolean {
  if (year !== null && (year < 1900 || year > 2999)) return false;
  const date = new Date(getTimestampMs({ year, month, day }));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
}

/** The last month name counts, because "mar" before it is Tuesday (martes). */
function findNamedMonth(text: string): number | undefined {
  const words = text.match(/[a-z]+/g) ?? [];
  return words
    .map((word) => MONTH_NAMES.findIndex((name) => name.test(word)) + 1)
    .filter((month) => month > 0)
    .at(-1);
}

function readDateParts(text: string, order: DateOrder): DateParts | null {
  const numbers = text.replace(COMPACT_ISO_DATE, '$1-$2-$3').match(/\d+/g) ?? [];
  const [first, second, third] = numbers;
  if (first === undefined || numbers.length > 3) return null;
  const isYearFirst = first.length === 4;

  const namedMonth = findNamedMonth(text);
  if (namedMonth && third === undefined) {
    const [day, year] = isYearFirst ? [second, first] : [first, second];
    return { year: expandYear(year), month: namedMonth, day: Number(day) };
  }
  if (isYearFirst || order === 'ymd') {
    return { year: expandYear(first), month: Number(second), day: Number(third) };
  }
  const [day, month] = order === 'dmy' ? [first, second] : [second, first];
  return { year: expandYear(third), month: Number(month), day: Number(day) };
}

/** A date in English or Spanish with an optional weekday and time; null when it is not one. */
export function readDateTime(cell: string, order: DateOrder): DateTimeParts | null {
  const value = removeRemarks(normalizeValue(cell));
  const text = EXCEL_SERIAL.test(value)
    ? formatExcelSerial(value)
    : value.replace(LEADING_TIME, '$2 $1');
  const offsetMatch = UTC_OFFSET.exec(text);
  const localText = text.slice(0, offsetMatch?.index);
  const timeMatch = TRAILING_TIME.exec(localText);

  const date = readDateParts(localText.slice(0, timeMatch?.index), order);
  const time = readTime(timeMatch?.[1] ?? '');
  if (!date || !isValidDate(date) || (timeMatch && !time)) return null;
  // Databases and spreadsheets write midnight for a date that has no time.
  if (!time || time === '00:00') return { ...date, time: null, utcOffset: null };
  const utcOffset = offsetMatch && `${offsetMatch[1] ?? '+00'}:${offsetMatch[2] ?? '00'}`;
  return { ...date, time, utcOffset };
}

/** Each order in which `cell` is a date, with that date at midnight UTC. */
export function listDateReadings(
  cell: string,
): { dateOrder: DateOrder; timestampMs: number; hasYear: boolean }[] {
  return (['dmy', 'mdy', 'ymd'] as const).flatMap((dateOrder) => {
    const parts = readDateTime(cell, dateOrder);
    return parts
      ? { dateOrder, timestampMs: getTimestampMs(parts), hasYear: parts.year !== null }
      : [];
  });
}

export function isDate(cell: string): boolean {
  return (readDateTime(cell, 'dmy') ?? readDateTime(cell, 'mdy')) !== null;
}

/** False for "2-1", which `isDate` takes for a day and a month. */
export function isDateWithYear(cell: string): boolean {
  return Boolean((readDateTime(cell, 'dmy') ?? readDateTime(cell, 'mdy'))?.year);
}

export function formatDateParts({ year, month, day }: DateParts): string {
  return `${year}-${padNumber(month)}-${padNumber(day)}`;
}
