import { describe, expect, test } from 'vitest';
import { groupBy } from '../collections';
import { generateRoundRobin, getTeamIds } from './round-robin';

function createTeamIds(teamCount) {
  return Array.from({ length: teamCount }, (_, index) => `team-${index}`);
}

/** A team's matches in round order, as a string such as "HAHHA". */
function getSides(matches, teamId) {
  return matches
    .filter((match) => match.homeTeamId === teamId || match.awayTeamId === teamId)
    .map((match) => (match.homeTeamId === teamId ? 'H' : 'A'))
    .join('');
}

function countHomeMatches(matches, teamId) {
  return matches.filter((match) => match.homeTeamId === teamId).length;
}

describe.each([1, 2, 3, 4])('for every team count from 2 to 40 with legCount %i', (legCount) => {
  const seasons = Array.from({ length: 39 }, (_, index) => {
    const teamIds = createTeamIds(index + 2);
    return { teamIds, matches: generateRoundRobin(teamIds, { legCount }) };
  });
  const findFailingTeamCounts = (property) =>
    seasons.filter((season) => !property(season)).map(({ teamIds }) => teamIds.length);
  const groupByPair = (matches) => [
    ...groupBy(matches, (match) => getTeamIds(match).sort().join()).values(),
  ];

  test('every pair meets once per leg', () => {
    const failures = findFailingTeamCounts(({ teamIds, matches }) => {
      const pairs = groupByPair(matches);
      const expectedPairCount = (teamIds.length * (teamIds.length - 1)) / 2;
      return pairs.length === expectedPairCount && pairs.every((pair) => pair.length === legCount);
    });

    expect(failures).toEqual([]);
  });

  test('a pair alternates its home team', () => {
    const failures = findFailingTeamCounts(({ matches }) =>
      groupByPair(matches).every((pair) =>
        pair.every((match, index) => match.homeTeamId !== pair[index - 1]?.homeTeamId),
      ),
    );

    expect(failures).toEqual([]);
  });

  test('no team plays twice in a round', () => {
    const failures = findFailingTeamCounts(({ matches }) =>
      [...groupBy(matches, (match) => match.round).values()].every(
        (round) => new Set(round.flatMap(getTeamIds)).size === 2 * round.length,
      ),
    );

    expect(failures).toEqual([]);
  });

  test('the round count is the minimum', () => {
    const failures = findFailingTeamCounts(
      ({ teamIds, matches }) =>
        matches.at(-1).round === legCount * (teamIds.length - 1 + (teamIds.length % 2)),
    );

    expect(failures).toEqual([]);
  });

  test('home and away counts differ by at most one', () => {
    const failures = findFailingTeamCounts(({ teamIds, matches }) => {
      const matchCount = legCount * (teamIds.length - 1);
      return teamIds.every((id) => Math.abs(2 * countHomeMatches(matches, id) - matchCount) <= 1);
    });

    expect(failures).toEqual([]);
  });

  test('no team plays three in a row at home or away', () => {
    const failures = findFailingTeamCounts(({ teamIds, matches }) =>
      teamIds.every((teamId) => !/HHH|AAA/.test(getSides(matches, teamId))),
    );

    expect(failures).toEqual([]);
  });
});

test('gives 5 teams 10 matches in 5 rounds with one bye each', () => {
  const teamIds = createTeamIds(5);

  const matches = generateRoundRobin(teamIds, { legCount: 1 });

  const byeTeamIds = [...groupBy(matches, (match) => match.round).values()].flatMap((round) =>
    teamIds.filter((teamId) => !round.flatMap(getTeamIds).includes(teamId)),
  );
  expect(matches).toHaveLength(10);
  expect(byeTeamIds.sort()).toEqual(teamIds);
});

test('gives each of 12 teams 5 or 6 home matches in one leg', () => {
  const teamIds = createTeamIds(12);

  const matches = generateRoundRobin(teamIds, { legCount: 1 });

  expect(new Set(teamIds.map((id) => countHomeMatches(matches, id)))).toEqual(new Set([5, 6]));
});

test.each([0, 1])('returns no matches for %i teams', (teamCount) => {
  expect(generateRoundRobin(createTeamIds(teamCount), { legCount: 2 })).toEqual([]);
});

test.each([0, 5, 1.5])('throws for legCount %d', (legCount) => {
  expect(() => generateRoundRobin(['a', 'b'], { legCount })).toThrow(/legCount/);
});

test('throws for a repeated team id', () => {
  expect(() => generateRoundRobin(['a', 'b', 'a'], { legCount: 1 })).toThrow(/duplicates/);
});
