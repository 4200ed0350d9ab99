import { LIMITS } from './limits';

export const SHIRT_NUMBERS = Array.from({ length: LIMITS.shirtNumber }, (_, index) => index + 1);

export function listFreeShirtNumbers(takenShirtNumbers: readonly number[]): number[] {
  return SHIRT_NUMBERS.filter((shirtNumber) => !takenShirtNumbers.includes(shirtNumber));
}
