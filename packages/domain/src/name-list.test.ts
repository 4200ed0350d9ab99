import { expect, test } from 'vitest';
import { parseNameList } from './name-list';

test('splits on lines and cells, and drops blank ones', () => {
  const names = parseNameList(' El  Faro \r\n\r\nUD Cantera\tReal Molino\n');

  expect(names).toEqual(['El Faro', 'UD Cantera', 'Real Molino']);
});

test('removes the markers of a numbered list', () => {
  expect(parseNameList('1. El Faro\n2) UD Cantera')).toEqual(['El Faro', 'UD Cantera']);
});

test('keeps a number that is part of one name', () => {
  expect(parseNameList('1. FC Alameda\nEl Faro')).toEqual(['1. FC Alameda', 'El Faro']);
});
