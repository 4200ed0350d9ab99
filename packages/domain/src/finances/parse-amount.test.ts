import { expect, test } from 'vitest';
import { parseAmount } from './parse-amount';

test.each([
  ['12,50', 'EUR', 1250],
  ['12.50', 'EUR', 1250],
  ['12,5', 'EUR', 1250],
  ['12', 'EUR', 1200],
  [',5', 'EUR', 50],
  ['0', 'EUR', 0],
  ['19.99', 'EUR', 1999],
  [' 12,50 € ', 'EUR', 1250],
  ['$12.50', 'MXN', 1250],
  ['1.234,56', 'EUR', 123_456],
  ['1,234.56', 'EUR', 123_456],
  ['1 234,56', 'EUR', 123_456],
  ['1 250', 'EUR', 125_000],
  ["1'234.50", 'CHF', 123_450],
  ['1.500.000', 'COP', 150_000_000],
  ['15.000', 'CLP', 15_000],
  ['15,000', 'JPY', 15_000],
  ['0,250', 'KWD', 250],
  ['1.25', 'KWD', 1250],
  ['1,250.125', 'KWD', 1_250_125],
])('parses "%s" %s as %i minor units', (text, currency, expected) => {
  expect(parseAmount(text, currency)).toEqual({ amountMinorUnits: expected, error: null });
});

test.each([
  ['  ', 'EUR', 'empty'],
  ['twelve', 'EUR', 'invalid'],
  ['-5', 'EUR', 'invalid'],
  ['1e3', 'EUR', 'invalid'],
  ['12 50', 'EUR', 'invalid'],
  ['1,2,3', 'EUR', 'invalid'],
  ['.', 'EUR', 'invalid'],
  ['1.250', 'EUR', 'ambiguous'],
  ['12,500', 'EUR', 'ambiguous'],
  ['1,250', 'KWD', 'ambiguous'],
  ['0.125', 'EUR', 'too_many_decimals'],
  ['12,50', 'CLP', 'too_many_decimals'],
  ['1000000000', 'EUR', 'too_large'],
])('refuses "%s" %s as %s', (text, currency, expected) => {
  expect(parseAmount(text, currency).error).toBe(expected);
});

test('reads three decimals after a leading zero', () => {
  expect(parseAmount('01.125', 'KWD').amountMinorUnits).toBe(1125);
});
