import { describe, expect, test } from 'vitest';
import { computeCardTotals } from './card-totals';
import { computeSanctions } from './compute-sanctions';
import { groupCardsByPlayer } from './discipline-record';
import { countMatchesRemaining, isSanctionActiveAt } from './sanction';
import { summarizeSuspension } from './suspension';

const RULES = { yellowsForSuspension: 2, resetsYellowsForKnockout: false };
const RESETTING_RULES = { ...RULES, resetsYellowsForKnockout: true };

function getInstant(day) {
  return new Date(Date.UTC(2027, 0, day)).toISOString();
}

/** A match of team A on `day`, in which the player is shown `cardTypes`. */
function buildMatch(day, cardTypes = [], fields = {}) {
  const teams = { homeTeamId: 'A', awayTeamId: 'Z' };
  const kickoffAt = getInstant(day);
  return { id: `day${day}`, kickoffAt, ...teams, isKnockout: false, cardTypes, ...fields };
}

function buildMembership(teamId, startDay, endDay) {
  const endedAt = endDay ? getInstant(endDay) : null;
  return { playerId: 'player', teamId, startedAt: getInstant(startDay), endedAt };
}

function buildAdjustment(type, sanctionKey, { day, matchCount = 0 }) {
  const effectiveAt = day ? getInstant(day) : null;
  return { playerId: 'player', sanctionKey, type, matchId: null, matchCount, effectiveAt };
}

function buildRecord(matches, fields = {}) {
  const player = { teamId: 'A', playerId: 'player', shirtNumber: 9 };
  return {
    rules: RULES,
    matches,
    pendingMatches: [],
    cardEvents: matches.flatMap((match) =>
      match.cardTypes.map((type) => ({ ...player, type, matchId: match.id })),
    ),
    memberships: [buildMembership('A', 1)],
    adjustments: [],
    ...fields,
  };
}

/** Each sanction as `[reason, matchesRemaining, ...servedMatchIds]`. */
function summarizeSanctions(matches, fields) {
  return computeSanctions(buildRecord(matches, fields)).map((sanction) => [
    sanction.reason,
    countMatchesRemaining(sanction),
    ...sanction.servedMatches.map((match) => match.id),
  ]);
}

describe('causes', () => {
  test.each([
    [['red'], 'red'],
    [['yellow', 'yellow'], 'second_yellow'],
    [['yellow', 'yellow', 'red'], 'second_yellow'],
  ])('%j in one match gives one match for %s', (cardTypes, reason) => {
    expect(summarizeSanctions([buildMatch(1, cardTypes)])).toEqual([[reason, 1]]);
  });

  test('the two yellows of a dismissal do not accumulate', () => {
    const matches = [buildMatch(1, ['yellow']), buildMatch(2, ['yellow', 'yellow'])];

    expect(summarizeSanctions(matches)).toEqual([['second_yellow', 1]]);
  });

  test('a yellow before a straight red accumulates', () => {
    const matches = [buildMatch(1, ['yellow']), buildMatch(2, ['yellow', 'red'])];

    expect(summarizeSanctions(matches)).toEqual([
      ['red', 1],
      ['yellow_accumulation', 1],
    ]);
  });

  test('each multiple of yellowsForSuspension gives a sanction', () => {
    const matches = [1, 2, 3, 4, 5].map((day) => buildMatch(day, ['yellow']));

    const sanctions = computeSanctions(buildRecord(matches));

    expect(sanctions.map((sanction) => sanction.matchId)).toEqual(['day2', 'day4']);
  });

  test('a card for a number outside the roster gives no sanction', () => {
    const red = { type: 'red', matchId: 'day1', teamId: 'A', playerId: null, shirtNumber: 77 };

    expect(summarizeSanctions([buildMatch(1)], { cardEvents: [red] })).toEqual([]);
  });
});

describe('serving', () => {
  test('a bye does not serve a sanction', () => {
    const matches = [buildMatch(3, ['red']), buildMatch(4, [], { homeTeamId: 'B' }), buildMatch(5)];

    expect(summarizeSanctions(matches)).toEqual([['red', 0, 'day5']]);
  });

  test('two matches with the same kickoff serve a sanction once', () => {
    const matches = [buildMatch(1, ['red']), buildMatch(8), buildMatch(8, [], { id: 'other' })];

    expect(summarizeSanctions(matches)).toEqual([['red', 0, 'day8']]);
  });

  test('several sanctions are served one after another', () => {
    const matches = [buildMatch(1, ['yellow']), buildMatch(2, ['yellow', 'red']), buildMatch(3)];

    expect(summarizeSanctions(matches)).toEqual([
      ['red', 0, 'day3'],
      ['yellow_accumulation', 1],
    ]);
  });

  test('after a transfer the matches of the new team serve the sanction', () => {
    const matches = [buildMatch(1, ['red']), buildMatch(3), buildMatch(4, [], { homeTeamId: 'B' })];
    const memberships = [buildMembership('A', 1, 2), buildMembership('B', 2)];

    expect(summarizeSanctions(matches, { memberships })).toEqual([['red', 0, 'day4']]);
  });

  test('a first membership has no lower bound', () => {
    const matches = [buildMatch(1, ['red']), buildMatch(2)];
    const memberships = [buildMembership('A', 20)];

    expect(summarizeSanctions(matches, { memberships })).toEqual([['red', 0, 'day2']]);
  });

  test('a sanction is active for the match that serves it, and for no other', () => {
    const matches = [buildMatch(1, ['red']), buildMatch(2), buildMatch(3)];

    const [sanction] = computeSanctions(buildRecord(matches));

    const activeMatches = matches.filter((match) => isSanctionActiveAt(sanction, match.kickoffAt));
    expect(activeMatches).toEqual([matches[1]]);
  });
});

describe('knockout stage', () => {
  const oneYellowPerStage = [
    buildMatch(1, ['yellow']),
    buildMatch(2, ['yellow'], { isKnockout: true }),
  ];

  test('a sanction carries over even when yellows reset', () => {
    const matches = [
      buildMatch(1, ['yellow']),
      buildMatch(2, ['yellow']),
      buildMatch(3, [], { isKnockout: true }),
    ];

    expect(summarizeSanctions(matches, { rules: RESETTING_RULES })).toEqual([
      ['yellow_accumulation', 0, 'day3'],
    ]);
  });

  test('yellows keep accumulating by default', () => {
    expect(summarizeSanctions(oneYellowPerStage)).toEqual([['yellow_accumulation', 1]]);
  });

  test('yellows restart from zero with resetsYellowsForKnockout', () => {
    expect(summarizeSanctions(oneYellowPerStage, { rules: RESETTING_RULES })).toEqual([]);
  });
});

describe('adjustments', () => {
  test('a manual sanction is served by the matches after effectiveAt', () => {
    const adjustments = [buildAdjustment('add', 'key', { day: 2, matchCount: 3 })];

    expect(summarizeSanctions([buildMatch(1), buildMatch(3)], { adjustments })).toEqual([
      ['manual', 2, 'day3'],
    ]);
  });

  test('a manual sanction without effectiveAt is served from the first match', () => {
    const adjustments = [buildAdjustment('add', 'key', { matchCount: 2 })];

    expect(summarizeSanctions([buildMatch(1)], { adjustments })).toEqual([['manual', 1, 'day1']]);
  });

  test('an extension is not served by matches played before it', () => {
    const matches = [buildMatch(1, ['red']), buildMatch(2), buildMatch(3), buildMatch(5)];
    const adjustments = [buildAdjustment('extend', 'day1-red', { day: 4, matchCount: 2 })];

    expect(summarizeSanctions(matches, { adjustments })).toEqual([['red', 1, 'day2', 'day5']]);
  });

  test('an extension survives correcting the red card to two yellows', () => {
    const matches = [buildMatch(1, ['yellow', 'yellow'])];
    const adjustments = [buildAdjustment('extend', 'day1-red', { day: 2, matchCount: 3 })];

    expect(summarizeSanctions(matches, { adjustments })).toEqual([['second_yellow', 4]]);
  });

  test('a lifted sanction keeps the matches that it had served', () => {
    const adjustments = [
      buildAdjustment('add', 'first', { matchCount: 5 }),
      buildAdjustment('add', 'second', { matchCount: 2 }),
      buildAdjustment('lift', 'first', { day: 2 }),
    ];

    expect(summarizeSanctions([buildMatch(1), buildMatch(3)], { adjustments })).toEqual([
      ['manual', 0, 'day1'],
      ['manual', 1, 'day3'],
    ]);
  });
});

describe('card totals', () => {
  const record = buildRecord([buildMatch(1, ['yellow']), buildMatch(2, ['yellow', 'yellow'])]);
  const history = groupCardsByPlayer(record).get('player');

  test('a second yellow counts as a dismissal and brings no accumulation closer', () => {
    expect(computeCardTotals(history, RULES, false)).toEqual({
      yellowCardCount: 3,
      redCardCount: 1,
      yellowsUntilSuspension: 1,
    });
  });

  test('yellowsUntilSuspension restarts once a resetting knockout stage has started', () => {
    expect(computeCardTotals(history, RESETTING_RULES, true).yellowsUntilSuspension).toBe(2);
  });
});

describe('a walkover', () => {
  const matches = [buildMatch(1, ['red']), buildMatch(15, [], { isAwarded: true })];

  test('serves a sanction when it is the next match', () => {
    const pendingMatches = [buildMatch(22)];

    expect(summarizeSanctions(matches, { pendingMatches })).toEqual([['red', 0, 'day15']]);
  });

  test('serves nothing while an earlier match is pending', () => {
    const pendingMatches = [buildMatch(8)];

    expect(summarizeSanctions(matches, { pendingMatches })).toEqual([['red', 1]]);
  });

  test('is listed in kickoff order among the matches that the player misses', () => {
    const record = buildRecord(matches, {
      pendingMatches: [buildMatch(8), buildMatch(22)],
      adjustments: [buildAdjustment('extend', 'day1-red', { day: 2, matchCount: 1 })],
    });

    const suspension = summarizeSuspension(computeSanctions(record), record.memberships, record);

    expect(suspension.missedMatches).toMatchObject([{ matchId: 'day8' }, { matchId: 'day15' }]);
  });
});
