import fc from 'fast-check';
import { expect, test } from 'vitest';
import { generateRoundRobin, getTeamIds } from './round-robin';
import { planSeasonPairings } from './season-pairings';

function buildSeason(teamIds, playedRoundCount, legCount = 1) {
  return generateRoundRobin([...teamIds], { legCount }).map((pairing) => ({
    ...pairing,
    status: pairing.round <= playedRoundCount ? 'confirmed' : 'scheduled',
    hasConflict: false,
  }));
}

function planSeason(teamIds, existingMatches, legCount = 1) {
  return planSeasonPairings({ groups: [[...teamIds]], legCount, existingMatches });
}

/** A season of random teams, partly played, then regenerated for other teams and legs. */
const regeneratedSeasons = fc
  .record({
    oldTeamIds: fc.shuffledSubarray([...'abcdefgh'], { minLength: 2 }),
    teamIds: fc.shuffledSubarray([...'abcdefgh'], { minLength: 2 }),
    playedRoundCount: fc.nat(7),
    legCount: fc.integer({ min: 1, max: 4 }),
  })
  .map(({ oldTeamIds, teamIds, playedRoundCount, legCount }) => {
    const existingMatches = buildSeason(oldTeamIds, playedRoundCount);
    const { pairings } = planSeason(teamIds, existingMatches, legCount);
    const playedMatches = existingMatches.filter((match) => match.status === 'confirmed');
    return { teamIds, legCount, matches: [...playedMatches, ...pairings] };
  });

test('every pair meets legCount times, played matches included', () => {
  fc.assert(
    fc.property(regeneratedSeasons, ({ teamIds, legCount, matches }) => {
      const getPairKeys = (list) => list.map((match) => getTeamIds(match).sort().join()).sort();
      const currentMatches = matches.filter((match) =>
        getTeamIds(match).every((teamId) => teamIds.includes(teamId)),
      );
      expect(getPairKeys(currentMatches)).toEqual(
        getPairKeys(generateRoundRobin(teamIds, { legCount })),
      );
    }),
  );
});

test('no team plays twice in a round, played matches included', () => {
  fc.assert(
    fc.property(regeneratedSeasons, ({ matches }) => {
      const keys = matches.flatMap((match) => getTeamIds(match).map((id) => id + match.round));
      expect(new Set(keys).size).toBe(keys.length);
    }),
  );
});

test('adds no round after a withdrawal in mid-season', () => {
  const { pairings } = planSeason('abcdefg', buildSeason('hgcdefab', 4));

  expect(new Set(pairings.map((pairing) => pairing.round))).toEqual(new Set([5, 6, 7]));
});

test('spreads the matches of a late entry over the remaining rounds', () => {
  const { pairings } = planSeason('abcdefghi', buildSeason('abcdefgh', 1));

  expect(pairings.at(-1).round).toBe(9);
});

test('drops the unplayed matches of a team that left', () => {
  const { droppedMatches } = planSeason('abc', buildSeason('abcd', 1));

  expect(droppedMatches.map((match) => getTeamIds(match).includes('d'))).toEqual([true, true]);
});

test('reuses a scheduled match before a cancelled one of the same teams', () => {
  const [scheduled] = buildSeason('ab', 0);

  const { pairings } = planSeason('ab', [{ ...scheduled, status: 'cancelled' }, scheduled]);

  expect(pairings.map((pairing) => pairing.existingMatch)).toEqual([scheduled]);
});

test('pairs teams only within their group', () => {
  const groups = [[...'ab'], [...'cd']];

  const { pairings } = planSeasonPairings({ groups, legCount: 1, existingMatches: [] });

  expect(pairings.map(getTeamIds)).toEqual(groups);
});
