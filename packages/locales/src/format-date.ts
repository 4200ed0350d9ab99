const DATE_STYLES = {
  /** 10:30 */
  time: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  /** 16 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 16 Jan 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Jan 2027 */
  shortMonthYear: { month: 'short', year: 'numeric' },
  /** Sat 16 Jan */
  shortDate: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Saturday 16 January */
  longDate: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Saturday */
  weekday: { weekday: 'long' },
  /** 16/01/2027 */
  numericDate: { day: '2-digit', month: '2-digit', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateLocale {
  language: string;
  /** The league's time zone for a kickoff; left out for the reader's own. */
  timeZone?: string;
}

export function getLocaleTag(language: string): string {
  return language === 'es' ? 'es-ES' : 'en-GB';
}

// Constructing an Intl.DateTimeFormat costs far more than formatting with one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(style: DateStyle, { language, timeZone }: DateLocale): Intl.DateTimeFormat {
  const key = `${style} ${language} ${timeZone}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(getLocaleTag(language), {
      ...DATE_STYLES[style],
      timeZone,
    });
    formatters.set(key, formatter);
  }
  return formatter;
}

export function formatDate(instant: string | number, style: DateStyle, locale: DateLocale): string {
  return getFormatter(style, locale).format(new Date(instant)).replace(',', '');
}

/** "Sat 16 Jan 10:30". */
export function formatDateAndTime(instant: string, locale: DateLocale): string {
  return `${formatDate(instant, 'shortDate', locale)} ${formatDate(instant, 'time', locale)}`;
}

/** The calendar date of `instant` in `timeZone`, as YYYY-MM-DD. */
export function getCalendarDate(instant: string | number, timeZone?: string): string {
  const dayMonthYear = formatDate(instant, 'numericDate', { language: 'en', timeZone });
  return dayMonthYear.split('/').reverse().join('-');
}
