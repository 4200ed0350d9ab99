import { convertToMajorUnits, getCurrencyDecimalCount, parseAmount } from '@league/domain';
import { formatAmountInput, formatMoney } from '@league/locales';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';

interface Money {
  formatAmount(amountMinorUnits: number): string;
  /** The text of a form field; empty for 0. */
  formatInput(amountMinorUnits: number): string;
  /** The minor units of a valid field; 0 for an empty one. */
  parseInput(text: string): number;
  /** A message for the user, or null. An empty field is valid. */
  validateInput(text: string): string | null;
  getExportValue(amountMinorUnits: number): number;
}

/** Amounts in the league's currency and the reader's language. */
export function useMoney(): Money {
  const { t, i18n } = useTranslation('consoleFinances');
  const { currency } = useLeague();
  const locale = { language: i18n.language, currency };
  return {
    formatAmount: (amount) => formatMoney(amount, locale),
    formatInput: (amount) => (amount > 0 ? formatAmountInput(amount, locale) : ''),
    parseInput: (text) => parseAmount(text, currency).amountMinorUnits ?? 0,
    validateInput(text) {
      const { error } = parseAmount(text, currency);
      if (error === null || error === 'empty') return null;
      if (error === 'ambiguous' && getCurrencyDecimalCount(currency) === 3) {
        return t('amountErrors.ambiguousThreeDecimals');
      }
      return t(`amountErrors.${error}`, { currency, example: formatAmountInput(750, locale) });
    },
    getExportValue: (amount) => convertToMajorUnits(amount, currency),
  };
}
