import { getCurrencyDecimalCount, MAX_AMOUNT_MINOR_UNITS } from './money';

type AmountError = 'empty' | 'invalid' | 'ambiguous' | 'too_many_decimals' | 'too_large';

export type ParsedAmount =
  { amountMinorUnits: number; error: null } | { amountMinorUnits: null; error: AmountError };

interface Digits {
  integer: string;
  fraction: string;
}

// 1,234.50 and 1.234,50. In both, a space or an apostrophe can separate thousands too.
const NUMBER_PATTERNS = [
  /^(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.(\d+))?$/,
  /^(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d+))?$/,
];
const OUTER_CURRENCY_SYMBOL = /^[€$£¥]|[€$£¥]$/;

function listInterpretations(text: string): Digits[] {
  return NUMBER_PATTERNS.flatMap((pattern) => {
    const match = pattern.exec(text);
    if (!match) return [];
    const [, integer = '', fraction = ''] = match;
    return { integer: integer.replace(/\D/g, ''), fraction };
  });
}

function createFailure(error: AmountError): ParsedAmount {
  return { amountMinorUnits: null, error };
}

/**
 * Reads a typed, non-negative amount with either decimal separator. "1.250" is 1250 in a currency
 * without decimals, and ambiguous in any other.
 */
export function parseAmount(text: string, currency: string): ParsedAmount {
  const numberText = text.trim().replace(OUTER_CURRENCY_SYMBOL, '').trim();
  if (numberText === '') return createFailure('empty');

  const decimalCount = getCurrencyDecimalCount(currency);
  const interpretations = listInterpretations(numberText);
  const asInteger = interpretations.find(({ fraction }) => fraction === '');
  const asDecimal = interpretations.find(({ fraction }) => fraction !== '');
  if (asInteger && asDecimal && decimalCount > 0) return createFailure('ambiguous');

  const digits = asInteger ?? asDecimal;
  if (!digits) return createFailure('invalid');
  if (digits.fraction.length > decimalCount) return createFailure('too_many_decimals');

  const amountMinorUnits = Number(digits.integer + digits.fraction.padEnd(decimalCount, '0'));
  if (amountMinorUnits > MAX_AMOUNT_MINOR_UNITS) return createFailure('too_large');
  return { amountMinorUnits, error: null };
}
