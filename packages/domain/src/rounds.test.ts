import { expect, test } from 'vitest';
import { findCurrentRound } from './rounds';

const matches = [
  { round: 1, kickoffAt: '2027-01-03T10:00:00Z', status: 'confirmed' },
  { round: 1, kickoffAt: '2027-01-03T12:00:00Z', status: 'confirmed' },
  { round: 1, kickoffAt: '2027-03-01T10:00:00Z', status: 'scheduled' },
  { round: 2, kickoffAt: '2027-01-10T10:00:00Z', status: 'scheduled' },
];

test.each([
  { moment: 'before the season', now: '2026-12-01T10:00:00Z', expectedRound: 1 },
  { moment: 'the day after a round', now: '2027-01-04T10:00:00Z', expectedRound: 1 },
  { moment: 'in midweek', now: '2027-01-06T10:00:00Z', expectedRound: 2 },
  { moment: 'after the last round', now: '2027-02-01T10:00:00Z', expectedRound: 2 },
])('selects round $expectedRound $moment', ({ now, expectedRound }) => {
  expect(findCurrentRound(matches, Date.parse(now))).toBe(expectedRound);
});
