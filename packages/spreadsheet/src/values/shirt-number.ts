import { LIMITS } from '@league/domain';
import { ParseError } from '../import-error';
import { isAbsent, normalizeValue, readInteger, removeRemarks } from './text';

const NUMBER_SIGN = /^(#|n[o°.]+) ?/;

export function readShirtNumber(cell: string): number | null {
  return readInteger(removeRemarks(normalizeValue(cell)).replace(NUMBER_SIGN, ''));
}

export function parseShirtNumber(cell: string): number | null {
  if (isAbsent(cell)) return null;
  const shirtNumber = readShirtNumber(cell);
  if (shirtNumber === null || shirtNumber < 1 || shirtNumber > LIMITS.shirtNumber) {
    const message = `shirtNumber must be an integer from 1 to ${LIMITS.shirtNumber}, received "${cell}"`;
    throw new ParseError('invalid_shirt_number', message, cell);
  }
  return shirtNumber;
}
