import { expect, test } from 'vitest';
import { shiftRounds } from './round-shift';

/** Shifts one-match rounds on the given days of May by a week, and returns their new days. */
function shiftByOneWeek(days, blackoutDates) {
  const rounds = days.map((day) => [{ kickoffAt: `2027-05-${day}T10:00:00Z` }]);
  return shiftRounds(rounds, { dayCount: 7, timeZone: 'UTC', blackoutDates }).map(([move]) =>
    move.kickoffAt.slice(8, 10),
  );
}

test('moves every round by dayCount', () => {
  expect(shiftByOneWeek(['01', '08'], [])).toEqual(['08', '15']);
});

test('moves later rounds past a blackout date without doubling them up', () => {
  expect(shiftByOneWeek(['01', '08', '15'], ['2027-05-15'])).toEqual(['08', '22', '29']);
});

test('adds no week to rounds that already followed the blackout date', () => {
  expect(shiftByOneWeek(['01', '08', '22'], ['2027-05-15'])).toEqual(['08', '22', '29']);
});

test('moves the first round onto a blackout date when asked', () => {
  expect(shiftByOneWeek(['01'], ['2027-05-08'])).toEqual(['08']);
});
