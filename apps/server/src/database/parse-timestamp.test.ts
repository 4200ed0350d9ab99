import { expect, test } from 'vitest';
import { parseTimestamp } from './parse-timestamp';

test.each([
  ['2027-01-09 10:30:00+00', '2027-01-09T10:30:00.000Z'],
  ['2027-01-09 10:30:00.5+00', '2027-01-09T10:30:00.500Z'],
  ['2027-01-09 10:30:00.007+00', '2027-01-09T10:30:00.007Z'],
  ['1900-12-31 23:59:59.999999+00', '1900-12-31T23:59:59.999Z'],
])('parses %s as %s', (text, expected) => {
  expect(parseTimestamp(text)).toBe(expected);
});
