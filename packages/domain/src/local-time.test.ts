import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addLocalDays,
  convertInstantToLocalTime,
  convertLocalTimeToInstant,
  getWeekday,
} from './local-time';

test.each([
  ['before a spring change', 'Europe/Madrid', '2027-03-21', '10:00', '2027-03-21T09:00'],
  ['after a spring change', 'Europe/Madrid', '2027-03-28', '10:00', '2027-03-28T08:00'],
  ['that a change skips', 'Europe/Madrid', '2027-03-28', '02:30', '2027-03-28T01:30'],
  ['that a change repeats', 'Europe/Madrid', '2027-10-31', '02:30', '2027-10-31T00:30'],
  ['after an autumn change', 'Europe/Madrid', '2027-10-31', '03:00', '2027-10-31T02:00'],
  ['at a skipped midnight', 'America/Santiago', '2024-09-08', '00:00', '2024-09-08T04:00'],
  ['with a 45-minute offset', 'Asia/Kathmandu', '2027-01-01', '00:00', '2026-12-31T18:15'],
])('converts a local time %s', (_title, timeZone, date, time, expectedUtcTime) => {
  expect(convertLocalTimeToInstant({ date, time, timeZone })).toBe(`${expectedUtcTime}:00.000Z`);
});

test('dates 02:00Z on Sunday as 20:00 on Saturday in Mexico City', () => {
  const { date, time } = convertInstantToLocalTime('2027-03-21T02:00Z', 'America/Mexico_City');

  expect([date, getWeekday(date), time]).toEqual(['2027-03-20', 6, '20:00']);
});

test('returns to every existing local time through its instant', () => {
  const timeZones = [
    'Europe/Madrid',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Pacific/Auckland',
  ];
  const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2030, 0) });

  fc.assert(
    fc.property(instants, fc.constantFrom(...timeZones), (instantMs, timeZone) => {
      const localTime = convertInstantToLocalTime(instantMs, timeZone);
      const instant = convertLocalTimeToInstant({ ...localTime, timeZone });
      expect(convertInstantToLocalTime(instant, timeZone)).toEqual(localTime);
    }),
  );
});

test('keeps the time of day when added days cross a daylight-saving change', () => {
  expect(addLocalDays('2027-03-21T09:00:00Z', 7, 'Europe/Madrid')).toBe('2027-03-28T08:00:00.000Z');
});
