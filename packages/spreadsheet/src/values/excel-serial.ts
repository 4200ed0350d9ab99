import { DAY_MS, MINUTE_MS } from '@league/domain';

const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);
// A time without a date falls on day 0 of the workbook's epoch, which is in 1899 or 1904.
const LAST_EPOCH_YEAR = 1904;

/**
 * `YYYY-MM-DD`, `HH:mm` or both. It rounds to the minute, since Excel stores 20:00 as 0.83333…
 * of a day, which is just short of it.
 */
export function formatExcelTimestamp(timestampMs: number): string {
  const rounded = new Date(Math.round(timestampMs / MINUTE_MS) * MINUTE_MS);
  if (Number.isNaN(rounded.getTime())) return String(rounded);
  const date = rounded.toISOString().slice(0, 10);
  const time = rounded.toISOString().slice(11, 16);
  if (rounded.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

/** `serial` is a count of days, with a decimal point or comma. */
export function formatExcelSerial(serial: string): string {
  return formatExcelTimestamp(EXCEL_EPOCH_MS + Number(serial.replace(',', '.')) * DAY_MS);
}
