/** Parts of IANA time zone names, by currency. The first match wins. */
const TIME_ZONE_PARTS: Record<string, string[]> = {
  ARS: ['Argentina', 'Buenos_Aires', 'Cordoba', 'Mendoza'],
  AUD: ['Australia'],
  BOB: ['La_Paz'],
  BRL: ['Sao_Paulo'],
  CAD: ['Edmonton', 'Halifax', 'Regina', 'St_Johns', 'Toronto', 'Vancouver', 'Winnipeg'],
  CHF: ['Zurich'],
  CLP: ['Santiago'],
  COP: ['Bogota'],
  CRC: ['Costa_Rica'],
  DOP: ['Santo_Domingo'],
  GBP: ['London'],
  GTQ: ['Guatemala'],
  HNL: ['Tegucigalpa'],
  INR: ['Calcutta', 'Kolkata'],
  KES: ['Nairobi'],
  MXN: [
    'Cancun',
    'Chihuahua',
    'Hermosillo',
    'Mazatlan',
    'Merida',
    'Mexico_City',
    'Monterrey',
    'Tijuana',
  ],
  NGN: ['Lagos'],
  NIO: ['Managua'],
  NZD: ['Auckland'],
  PEN: ['Lima'],
  PYG: ['Asuncion'],
  UYU: ['Montevideo'],
  ZAR: ['Johannesburg'],
  USD: ['America'],
};
const JULY_INDEX = 6;

/** The time zone identifies the country more reliably than the browser's language does. */
export function getDefaultCurrency(timeZone: string): string {
  for (const [currency, parts] of Object.entries(TIME_ZONE_PARTS)) {
    if (timeZone.split('/').some((part) => parts.includes(part))) return currency;
  }
  return 'EUR';
}

/** "2027" until June, and "2027/28" from July. */
export function getDefaultSeason(today: Date): string {
  const year = today.getFullYear();
  return today.getMonth() < JULY_INDEX ? String(year) : `${year}/${String(year + 1).slice(2)}`;
}
