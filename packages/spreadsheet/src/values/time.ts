import { formatExcelSerial } from './excel-serial';
import { normalizeValue, removeRemarks } from './text';

const DAY_FRACTION = /^0?[.,]\d+$/;
const NOON = /^(12 ?)?(noon|midday|mediodia)$/;
const RANGE_END = /( ?- ?| (a|to) )\d{1,2}[:.]\d\d.*$/;
const SUFFIX = / ?(h|hs|hrs?|horas?|hours|ko|utc|gmt|bst|ces?t|[ecmp][sd]?t)\.?$/;
const CLOCK_TIME =
  /^(?<hour>\d{1,2})(?: ?[:.,h']? ?(?<minute>[0-5]\d)(?::\d\d(?:\.\d+)?)?)? ?(?:(?<meridiem>[ap])\.? ?m\.?)?$/;

export function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function convertTo24Hour(hour: number, meridiem: string | undefined): number {
  if (!meridiem || hour > 12) return hour;
  return (hour % 12) + (meridiem === 'p' ? 12 : 0);
}

/** `HH:mm` from "15:00", "3 p. m.", "15.30 h", "1530" or Excel's 0.625; otherwise null. */
export function readTime(cell: string): string | null {
  const text = removeRemarks(normalizeValue(cell));
  if (DAY_FRACTION.test(text)) return formatExcelSerial(text);
  if (NOON.test(text)) return '12:00';

  const parts = CLOCK_TIME.exec(text.replace(RANGE_END, '').replace(SUFFIX, ''))?.groups;
  if (!parts) return null;
  const hour = convertTo24Hour(Number(parts.hour), parts.meridiem);
  return hour < 24 ? `${padNumber(hour)}:${parts.minute ?? '00'}` : null;
}
