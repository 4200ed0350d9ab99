import { expect, test } from 'vitest';
import { suggestNextSeasonName } from './season-name';

test.each([
  ['2026/27', '2027/28'],
  ['2007-08', '2008-09'],
  ['Season 9', 'Season 10'],
  ['Spring', ''],
])('follows season "%s" with "%s"', (season, expected) => {
  expect(suggestNextSeasonName(season)).toBe(expected);
});
