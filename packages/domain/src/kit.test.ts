import { expect, test } from 'vitest';
import { selectUnusedKit } from './kit';
import { LIMITS } from './limits';

test('gives every team of a full league a distinct kit', () => {
  const kits = [];

  while (kits.length < LIMITS.teamsPerLeague) kits.push(selectUnusedKit(kits));

  expect(new Set(kits.map((kit) => JSON.stringify(kit))).size).toBe(128);
});
