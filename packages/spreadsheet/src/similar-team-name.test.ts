import { expect, test } from 'vitest';
import { createSimilarNameLookup } from './index';

test.each([
  ['Red Lion', 'The Red Lion F.C.'],
  ['St Marys Old Boys', 'St. Mary’s Old Boys'],
  ['Los Olivos', 'C.D. Los Olivos'],
])('finds %s similar to %s', (name, otherName) => {
  expect(createSimilarNameLookup([name, otherName])(name)).toBe(otherName);
});

test("tells a club's second team from its first", () => {
  expect(createSimilarNameLookup(['Ribera', 'Ribera B'])('Ribera')).toBeUndefined();
});
