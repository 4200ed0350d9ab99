import { expect, test } from 'vitest';
import { computeMatchClock, formatMatchMinute, shiftMatchTime } from './match-clock';

const periodStartedAt = '2027-01-09T10:00:00.000Z';

test.each([
  { period: 1, halfLengthMinutes: 45, seconds: 0, expectedText: '1′' },
  { period: 1, halfLengthMinutes: 45, seconds: -30, expectedText: '1′' },
  { period: 1, halfLengthMinutes: 45, seconds: 44 * 60 + 59, expectedText: '45′' },
  { period: 1, halfLengthMinutes: 45, seconds: 46 * 60 + 10, expectedText: '45+2′' },
  { period: 2, halfLengthMinutes: 45, seconds: 21 * 60 + 42, expectedText: '67′' },
  { period: 2, halfLengthMinutes: 25, seconds: 25 * 60, expectedText: '50+1′' },
])(
  'shows $expectedText after $seconds s of period $period with $halfLengthMinutes-minute halves',
  ({ seconds, expectedText, ...period }) => {
    const clock = computeMatchClock(
      { ...period, periodStartedAt },
      Date.parse(periodStartedAt) + seconds * 1000,
    );

    expect(formatMatchMinute(clock)).toBe(expectedText);
  },
);

test.each([
  [{ period: 1, minute: 45, addedMinute: 0 }, 1, { period: 1, minute: 45, addedMinute: 1 }],
  [{ period: 2, minute: 90, addedMinute: 1 }, -1, { period: 2, minute: 90, addedMinute: 0 }],
  [{ period: 2, minute: 46, addedMinute: 0 }, -1, { period: 1, minute: 45, addedMinute: 0 }],
])('shiftMatchTime moves %o by %i to %o', (time, minuteCount, expectedTime) => {
  expect(shiftMatchTime(time, minuteCount, 45)).toEqual(expectedTime);
});
