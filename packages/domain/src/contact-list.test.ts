import { expect, test } from 'vitest';
import { parseContactList } from './contact-list';

test.each([
  '"Ana Robles" <Ana@example.com>',
  'Ana Robles\tana@example.com\r\n',
  'ana@example.com, Ana Robles',
  'Ana Robles - ana@example.com',
])('reads a name and an address from %j', (text) => {
  expect(parseContactList(text).contacts).toEqual([
    { email: 'ana@example.com', displayName: 'Ana Robles' },
  ]);
});

test('reads several contacts from one line', () => {
  expect(parseContactList('Ana <ana@example.com>; luis@example.com').contacts).toEqual([
    { email: 'ana@example.com', displayName: 'Ana' },
    { email: 'luis@example.com' },
  ]);
});

test('returns a repeated address once', () => {
  expect(parseContactList('ana@example.com\nANA@example.com').contacts).toHaveLength(1);
});

test('reports a line without an address', () => {
  expect(parseContactList('ana@example.com\n\nLuis Vega').invalidLines).toEqual(['Luis Vega']);
});
