/** Small enough that the sum of a season's entries stays an exact JavaScript number. */
export const MAX_AMOUNT_MINOR_UNITS = 99_999_999_999;

const ZERO_DECIMAL_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** The ISO 4217 exponent. Intl's value differs between engines, and stored amounts depend on it. */
export function getCurrencyDecimalCount(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

/** For display and export only; arithmetic stays in minor units. */
export function convertToMajorUnits(amountMinorUnits: number, currency: string): number {
  return amountMinorUnits / 10 ** getCurrencyDecimalCount(currency);
}
