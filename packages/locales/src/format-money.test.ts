import { MAX_AMOUNT_MINOR_UNITS, parseAmount } from '@league/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAmountInput, formatMoney } from './format-money';

test.each([
  [123_450, 'en', 'EUR', '€1,234.50'],
  [1250, 'es', 'EUR', '12,50 €'],
  [-1250, 'en', 'GBP', '−£12.50'],
  [15_000, 'es', 'CLP', '15.000 CLP'],
  [1125, 'en', 'KWD', 'KWD 1.125'],
])('formats %i in %s and %s as "%s"', (amount, language, currency, expected) => {
  expect(formatMoney(amount, { language, currency }).replace(/\s/g, ' ')).toBe(expected);
});

test('parseAmount reads every formatAmountInput text back unchanged', () => {
  const amountArbitrary = fc.oneof(
    fc.nat(999_999),
    fc.integer({ min: 0, max: MAX_AMOUNT_MINOR_UNITS }),
  );
  const localeArbitrary = fc.record({
    language: fc.constantFrom('en', 'es'),
    currency: fc.constantFrom('CLP', 'EUR', 'KWD'),
  });

  fc.assert(
    fc.property(amountArbitrary, localeArbitrary, (amount, locale) => {
      const text = formatAmountInput(amount, locale);

      expect(parseAmount(text, locale.currency).amountMinorUnits).toBe(amount);
    }),
  );
});
