import { ParseError } from './import-error';
import type { TableRecord } from './table-records';
import {
  formatDateParts,
  isValidDate,
  readDateTime,
  type DateOrder,
  type DateTimeParts,
} from './values/date';
import { readUnplayedStatus } from './values/result';
import { isAbsent } from './values/text';
import { readTime } from './values/time';

export interface ParsedKickoff {
  /** `YYYY-MM-DD` */
  date: string | null;
  /** `HH:mm` */
  time: string | null;
  /** Set when the file states one; otherwise the time is the league's local time. */
  utcOffset: string | null;
}

type KickoffCells = Record<'date' | 'time', string>;

type DateRecord = TableRecord<'date'>;

const TWO_DIGIT_DATE = /^\d\d[-/.]\d\d[-/.]\d\d\b/;

function createDateOrderError({ cells, location }: DateRecord): ParseError {
  const message = `the order of day, month and year in "${cells.date}" is ambiguous; pass dateOrder "dmy", "mdy" or "ymd"`;
  return new ParseError('ambiguous_date_order', message, cells.date, location);
}

/** A date such as 26-09-12, when the file's dates fit one season only with the year first. */
function findYearFirstRecord(records: DateRecord[]): DateRecord | undefined {
  const candidates = records.filter(({ cells }) => TWO_DIGIT_DATE.test(cells.date));
  const fitsOneSeason = (yearOffset: number): boolean => {
    const years = candidates.map(({ cells }) =>
      Number(cells.date.slice(yearOffset, yearOffset + 2)),
    );
    return Math.max(...years) - Math.min(...years) <= 1;
  };
  return fitsOneSeason(0) && !fitsOneSeason('dd-mm-'.length) ? candidates[0] : undefined;
}

/** The order that the file's own dates prove. Throws when it matters and they prove none, or two. */
export function detectDateOrder(records: DateRecord[]): DateOrder {
  const yearFirstRecord = findYearFirstRecord(records);
  if (yearFirstRecord) throw createDateOrderError(yearFirstRecord);

  const readings = records.map((record) => ({
    record,
    dmy: readDateTime(record.cells.date, 'dmy'),
    mdy: readDateTime(record.cells.date, 'mdy'),
  }));
  const dayFirstProof = readings.find(({ dmy, mdy }) => dmy && !mdy);
  const monthFirstProof = readings.find(({ dmy, mdy }) => mdy && !dmy);
  if (dayFirstProof && !monthFirstProof) return 'dmy';
  if (monthFirstProof && !dayFirstProof) return 'mdy';

  const ambiguous =
    readings.find(({ dmy, mdy }) => dmy && mdy && dmy.day !== mdy.day) ?? monthFirstProof;
  if (ambiguous) throw createDateOrderError(ambiguous.record);
  return 'dmy';
}

function hasNoValue(cell: string): boolean {
  return isAbsent(cell) || readUnplayedStatus(cell) !== null;
}

function createDateError(cell: string): ParseError {
  return new ParseError('invalid_date', `date must be a calendar date, received "${cell}"`, cell);
}

function parseDateCell(cell: string, dateOrder: DateOrder): DateTimeParts | null {
  const parts = readDateTime(cell, dateOrder);
  if (!parts && !hasNoValue(cell)) throw createDateError(cell);
  return parts;
}

function parseTimeCell(cell: string, dateOrder: DateOrder): string | null {
  const time = readTime(cell) ?? readDateTime(cell, dateOrder)?.time ?? null;
  if (!time && !hasNoValue(cell)) {
    throw new ParseError('invalid_time', `time must be a time of day, received "${cell}"`, cell);
  }
  return time;
}

/**
 * Returns a parser for a file's rows, in order. The first date without a year is in `firstYear`
 * and each later one in the year nearest to the row above, so that a season crosses New Year.
 * Without `firstYear` such a date is null.
 */
export function createKickoffParser(
  dateOrder: DateOrder,
  firstYear: number | undefined,
): (cells: KickoffCells) => ParsedKickoff {
  let previous: { year: number; month: number } | undefined;

  function inferYear(month: number): number | undefined {
    if (firstYear === undefined || !previous) return firstYear;
    return previous.year + Math.round((previous.month - month) / 12);
  }

  return (cells) => {
    const parts = parseDateCell(cells.date, dateOrder);
    const columnTime = parseTimeCell(cells.time, dateOrder);
    const time = columnTime ?? parts?.time ?? null;
    const year = parts && (parts.year ?? inferYear(parts.month));
    if (!parts || !year) return { date: null, time, utcOffset: null };

    const date = { ...parts, year };
    if (!isValidDate(date)) throw createDateError(cells.date);
    previous = date;
    return { date: formatDateParts(date), time, utcOffset: columnTime ? null : parts.utcOffset };
  };
}
