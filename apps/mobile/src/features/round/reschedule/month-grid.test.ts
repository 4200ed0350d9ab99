import { addMonths, listMonthCells } from './month-grid';

test('addMonths crosses the start of a year', () => {
  expect(addMonths('2027-01-01', -1)).toBe('2026-12-01');
});

test('a month that starts on a Sunday has its first date in the seventh cell', () => {
  expect(listMonthCells('2027-08-01').indexOf('2027-08-01')).toBe(6);
});

test('February of a leap year ends on the 29th', () => {
  expect(listMonthCells('2028-02-01').at(-1)).toBe('2028-02-29');
});
