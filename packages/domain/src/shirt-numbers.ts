import { LIMITS } from './limits';

export function listFreeShirtNumbers(takenShirtNumbers: readonly number[]): number[] {
  const shirtNumbers = Array.from({ length: LIMITS.shirtNumber }, (_, index) => index + 1);
  return shirtNumbers.filter((shirtNumber) => !takenShirtNumbers.includes(shirtNumber));
}
