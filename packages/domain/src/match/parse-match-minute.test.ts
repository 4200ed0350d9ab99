import { expect, test } from 'vitest';
import { parseMatchMinute } from './parse-match-minute';

test.each([
  ['25', { period: 1, minute: 25, addedMinute: 0 }],
  ["25 + 2'", { period: 1, minute: 25, addedMinute: 2 }],
  ['26', { period: 2, minute: 26, addedMinute: 0 }],
])('parses %s with 25-minute halves', (text, expectedTime) => {
  expect(parseMatchMinute(text, 25)).toEqual(expectedTime);
});

test.each(['', '131', '45+', '-3', '1.5', 'HT'])('returns null for "%s"', (text) => {
  expect(parseMatchMinute(text, 45)).toBeNull();
});
