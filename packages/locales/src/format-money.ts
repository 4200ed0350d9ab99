import { convertToMajorUnits, getCurrencyDecimalCount } from '@league/domain';
import { getLocaleTag } from './format-date';

export interface MoneyLocale {
  language: string;
  currency: string;
}

const formatters = new Map<string, Intl.NumberFormat>();

// Only `format` and the basic options: Hermes implements just part of Intl.NumberFormat.
function getFormatter({ language, currency }: MoneyLocale): Intl.NumberFormat {
  const key = `${language} ${currency}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    const decimalCount = getCurrencyDecimalCount(currency);
    formatter = new Intl.NumberFormat(getLocaleTag(language), {
      style: 'currency',
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
    formatters.set(key, formatter);
  }
  return formatter;
}

/** For example "€12.50" or "−12,50 €". */
export function formatMoney(amountMinorUnits: number, locale: MoneyLocale): string {
  const magnitude = convertToMajorUnits(Math.abs(amountMinorUnits), locale.currency);
  return `${amountMinorUnits < 0 ? '−' : ''}${getFormatter(locale).format(magnitude)}`;
}

/** The amount as the text of a form field, which `parseAmount` reads back unchanged. */
export function formatAmountInput(amountMinorUnits: number, locale: MoneyLocale): string {
  const amount = convertToMajorUnits(amountMinorUnits, locale.currency);
  if (Number.isInteger(amount)) return String(amount);
  const decimalSeparator = locale.language === 'es' ? ',' : '.';
  const decimalCount = getCurrencyDecimalCount(locale.currency);
  const text = amount.toFixed(decimalCount).replace('.', decimalSeparator);
  // The leading zero shows that three decimals are not a group of thousands.
  return decimalCount === 3 && amount >= 1 ? `0${text}` : text;
}
