import { addDays } from '@league/domain';
import type { i18n } from 'i18next';
import { formatDate, getCalendarDate } from './format-date';
import { joinDetails } from './join-details';

const DAY_OFFSETS = { yesterday: -1, today: 0, tomorrow: 1 };
const RELATIVE_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** "Today · Saturday 16 January", in `timeZone` or else the reader's own. */
export function formatDayHeading(
  { t, language }: i18n,
  instant: string,
  nowMs: number,
  timeZone?: string,
): string {
  const today = getCalendarDate(nowMs, timeZone);
  const date = getCalendarDate(instant, timeZone);
  const relativeDay = RELATIVE_DAYS.find((day) => addDays(today, DAY_OFFSETS[day]) === date);
  const text = joinDetails(
    relativeDay && t(relativeDay),
    formatDate(instant, 'longDate', { language, timeZone }),
  );
  return text.charAt(0).toUpperCase() + text.slice(1);
}
