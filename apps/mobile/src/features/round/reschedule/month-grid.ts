import { addDays, countDaysBetween, getWeekday } from '@league/domain';

// A date here is YYYY-MM-DD, and a month is the date of its first day.

export function getMonth(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

export function addMonths(month: string, monthCount: number): string {
  const date = new Date(month);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

/** The dates of `month`, after one null for each earlier day of its first week, from Monday. */
export function listMonthCells(month: string): (string | null)[] {
  const dayCount = countDaysBetween(month, addMonths(month, 1));
  return [
    ...Array.from({ length: getWeekday(month) - 1 }, () => null),
    ...Array.from({ length: dayCount }, (_, index) => addDays(month, index)),
  ];
}
