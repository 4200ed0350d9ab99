const CURRENCIES_BY_REGION: Record<string, string> = {
  AR: 'ARS',
  AU: 'AUD',
  BO: 'BOB',
  BR: 'BRL',
  CA: 'CAD',
  CH: 'CHF',
  CL: 'CLP',
  CO: 'COP',
  CR: 'CRC',
  DO: 'DOP',
  EC: 'USD',
  GB: 'GBP',
  GH: 'GHS',
  GT: 'GTQ',
  HN: 'HNL',
  IN: 'INR',
  KE: 'KES',
  MX: 'MXN',
  NG: 'NGN',
  NI: 'NIO',
  NZ: 'NZD',
  PA: 'USD',
  PE: 'PEN',
  PR: 'USD',
  PY: 'PYG',
  SV: 'USD',
  US: 'USD',
  UY: 'UYU',
  VE: 'VES',
  ZA: 'ZAR',
};
const JULY_INDEX = 6;

/** The currency of the region of a BCP 47 tag, or the euro. */
export function getDefaultCurrency(languageTag: string): string {
  const { region = '' } = new Intl.Locale(languageTag).maximize();
  return CURRENCIES_BY_REGION[region] ?? 'EUR';
}

/** "2027" until June, and "2027/28" from July. */
export function getDefaultSeason(today: Date): string {
  const year = today.getFullYear();
  return today.getMonth() < JULY_INDEX ? String(year) : `${year}/${String(year + 1).slice(2)}`;
}
