import { expect, test } from 'vitest';
import { decideTie } from './tie';

const A = { teamId: 'A', seed: 1, withdrawnAt: null };
const B = { teamId: 'B', seed: 2, withdrawnAt: null };
const TWO_LEGS = { legCount: 2, levelTieRule: 'shootout' };

/** B is at home in the first leg, and A in the second. */
function buildLeg(leg, homeScore, awayScore, fields = {}) {
  const [homeTeamId, awayTeamId] = leg === 1 ? 'BA' : 'AB';
  const result = { status: 'confirmed', outcome: 'played', homeScore, awayScore };
  const shootout = { homeShootoutScore: null, awayShootoutScore: null };
  return { leg, homeTeamId, awayTeamId, ...result, ...shootout, ...fields };
}

test('decides two legs by the aggregate score', () => {
  const result = decideTie([A, B], [buildLeg(1, 3, 0), buildLeg(2, 2, 0)], TWO_LEGS);

  expect(result).toEqual({ winner: B, loser: A, decidedBy: 'score' });
});

test('waits until every leg is confirmed', () => {
  const legs = [buildLeg(1, 3, 0, { status: 'reported' }), buildLeg(2, 0, 0)];

  expect(decideTie([A, B], legs, TWO_LEGS).winner).toBe('pending');
});

test('decides a level aggregate by the shoot-out, whatever the away goals', () => {
  const shootout = { homeShootoutScore: 3, awayShootoutScore: 4 };

  const result = decideTie([A, B], [buildLeg(1, 3, 2), buildLeg(2, 1, 0, shootout)], TWO_LEGS);

  expect(result).toMatchObject({ winner: B, decidedBy: 'shootout' });
});

test('gives a level tie to the higher seed when the round says so', () => {
  const rules = { legCount: 2, levelTieRule: 'higher_seed' };

  const result = decideTie([B, A], [buildLeg(1, 1, 0), buildLeg(2, 1, 0)], rules);

  expect(result).toMatchObject({ winner: A, decidedBy: 'higher_seed' });
});

test('eliminates a team that misses the last leg, whatever its lead', () => {
  const legs = [buildLeg(1, 5, 0), buildLeg(2, 3, 0, { outcome: 'home_walkover' })];

  expect(decideTie([A, B], legs, TWO_LEGS)).toMatchObject({ winner: A, decidedBy: 'walkover' });
});

test('eliminates both teams after a double forfeit in the last leg', () => {
  const legs = [buildLeg(1, 1, 0), buildLeg(2, 0, 0, { outcome: 'double_forfeit' })];

  expect(decideTie([A, B], legs, TWO_LEGS)).toMatchObject({ winner: 'empty', loser: 'empty' });
});

test('keeps the winner of a tie without matches when it withdraws later', () => {
  const earlier = { ...A, withdrawnAt: '2027-05-01T10:00:00.000Z' };
  const later = { ...B, withdrawnAt: '2027-05-08T10:00:00.000Z' };

  expect(decideTie([earlier, later], [], TWO_LEGS).winner).toBe(later);
});
