import { expect, test } from 'vitest';
import { isShootoutNeeded } from './shootout';

const LEAGUE_MATCH = { knockout: null, firstLegScore: null, pointsShootoutWin: 0 };
const SINGLE_LEG = { leg: 1, legCount: 1, levelTieRule: 'shootout' };
const DRAW = { homeScore: 1, awayScore: 1 };

test.each([
  ['a league without shoot-outs', {}, false],
  ['a league with a shoot-out point', { pointsShootoutWin: 1 }, true],
  ['a single-leg tie', { knockout: SINGLE_LEG }, true],
  [
    'a tie for the higher seed',
    { knockout: { ...SINGLE_LEG, levelTieRule: 'higher_seed' } },
    false,
  ],
  ['a first leg', { knockout: { ...SINGLE_LEG, legCount: 2 }, pointsShootoutWin: 1 }, false],
])('decides whether a draw in %s needs a shoot-out', (_name, rules, expected) => {
  expect(isShootoutNeeded({ ...LEAGUE_MATCH, ...rules }, DRAW)).toBe(expected);
});

test('decides a second leg by the aggregate score', () => {
  const secondLeg = {
    ...LEAGUE_MATCH,
    knockout: { ...SINGLE_LEG, leg: 2, legCount: 2 },
    firstLegScore: { homeScore: 0, awayScore: 1 },
  };

  expect(isShootoutNeeded(secondLeg, DRAW)).toBe(false);
  expect(isShootoutNeeded(secondLeg, { homeScore: 2, awayScore: 1 })).toBe(true);
});
