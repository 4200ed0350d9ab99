import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupBy } from '../collections';
import { listRoundSizes } from './bracket';
import { seedFromTables } from './seeding';

/** Teams are named by group and position: A1, A2, and so on. */
function buildTable(groupName, pointTotals, matchCount = 3) {
  const totals = { isWithdrawn: false, matchCount, goalDifference: 0, goalsFor: 0 };
  return {
    rows: pointTotals.map((points, index) => ({
      ...totals,
      points,
      teamId: groupName + (index + 1),
    })),
  };
}

test('seeds a single table in rank order', () => {
  expect(seedFromTables([buildTable('A', [9, 6, 3, 1, 0])], 4)).toEqual(['A1', 'A2', 'A3', 'A4']);
});

test('pairs each group winner with the runner-up of the other group', () => {
  const tables = [buildTable('A', [9, 4, 1]), buildTable('B', [7, 6, 1])];

  expect(seedFromTables(tables, 4)).toEqual(['A1', 'B1', 'A2', 'B2']);
});

test('compares groups of different sizes by points per match', () => {
  const tables = [buildTable('A', [12, 7], 4), buildTable('B', [6, 4], 2)];

  expect(seedFromTables(tables, 3)).toContain('B2');
});

test('skips a withdrawn team', () => {
  const table = buildTable('A', [9, 6, 3]);
  table.rows[0].isWithdrawn = true;

  expect(seedFromTables([table], 2)).toEqual(['A2', 'A3']);
});

test('separates the teams of a group in the first round whenever that is possible', () => {
  const pointTotals = fc.array(fc.nat(30), { minLength: 2, maxLength: 10 });
  const groups = fc.array(pointTotals, { minLength: 2, maxLength: 8 });
  fc.assert(
    fc.property(groups, fc.integer({ min: 2, max: 64 }), (groupPoints, teamCount) => {
      const tables = groupPoints.map((points, index) => buildTable('ABCDEFGH'[index], points));

      const teamIds = seedFromTables(tables, teamCount);

      const byeCount = listRoundSizes(teamIds.length)[0] - teamIds.length;
      const names = teamIds.slice(byeCount).map((teamId) => teamId[0]);
      const groupSizes = [...groupBy(names, (name) => name).values()].map(({ length }) => length);
      const hasRematch = names.some((name, index) => name === names.at(-1 - index));
      expect(hasRematch).toBe(Math.max(...groupSizes) > names.length / 2);
    }),
  );
});
