import { describe, expect, test } from 'vitest';
import { getVersionSelection, toggleCountedEvent } from './conflict-versions';
import { resolveConflict } from './resolve-conflict';

const PLAYED = { outcome: 'played', homeShootoutScore: null, awayShootoutScore: null };
const OVERRIDE = { id: 'override', type: 'score_override', source: 'organizer' };

/** An event's id is `prefix` and its type. */
function buildEvents(prefix, types) {
  return types.map((type) => ({ id: `${prefix} ${type}`, type, source: 'tap' }));
}

function buildConflict({ storedTypes = [], pendingTypes = [], pendingItems, ...fields }) {
  return {
    ...PLAYED,
    report: PLAYED,
    events: buildEvents('stored', storedTypes),
    pendingItems: {
      events: buildEvents('pending', pendingTypes),
      deletedEventIds: [],
      report: null,
      ...pendingItems,
    },
    ...fields,
  };
}

const resolveWithVersion = (match, version) =>
  resolveConflict(match, getVersionSelection(match, version));

describe('status', () => {
  test.each([
    ['postponed', [], ['kickoff', 'goal'], 'live'],
    ['cancelled', [], ['kickoff', 'fulltime'], 'finished'],
    ['postponed', [], ['goal'], 'finished'],
    ['live', ['kickoff'], ['halftime'], 'halftime'],
    ['reported', ['kickoff', 'fulltime'], ['goal'], 'reported'],
    ['confirmed', ['kickoff', 'fulltime'], ['goal'], 'reported'],
  ])(
    'moves %s with %j and pending %j to %s',
    (status, storedTypes, pendingTypes, expectedStatus) => {
      const match = buildConflict({ status, storedTypes, pendingTypes });

      expect(resolveWithVersion(match, 'referee').status).toBe(expectedStatus);
    },
  );

  test.each(['postponed', 'cancelled', 'confirmed'])('keeps an unchanged match %s', (status) => {
    const match = buildConflict({ status, pendingTypes: ['kickoff'] });

    expect(resolveWithVersion(match, 'current').status).toBe(status);
  });

  test('resumes a live match when the entered result is dropped', () => {
    const match = buildConflict({
      status: 'reported',
      events: [OVERRIDE],
      pendingTypes: ['kickoff'],
    });

    expect(resolveWithVersion(match, 'referee').status).toBe('live');
  });
});

describe('outcome', () => {
  const WALKOVER = { status: 'reported', outcome: 'home_walkover', events: [OVERRIDE] };
  const ABANDONED = { ...PLAYED, outcome: 'abandoned' };

  test('returns to played when the override is dropped', () => {
    expect(resolveWithVersion(buildConflict(WALKOVER), 'referee').outcome).toBe('played');
  });

  test("returns to the stored report's outcome when the override is dropped", () => {
    const match = buildConflict({ ...WALKOVER, report: ABANDONED });

    expect(resolveWithVersion(match, 'referee').outcome).toBe('abandoned');
  });

  test('prefers a standing override to an accepted report', () => {
    const match = buildConflict({ ...WALKOVER, pendingItems: { report: ABANDONED } });
    const selection = {
      countedEventIds: [],
      shouldKeepScoreOverride: true,
      shouldAcceptReport: true,
    };

    expect(resolveConflict(match, selection).outcome).toBe('home_walkover');
  });
});

describe('selection', () => {
  test("leaves an event with a pending tombstone out of the referee's version", () => {
    const match = buildConflict({
      storedTypes: ['kickoff', 'goal'],
      pendingItems: { deletedEventIds: ['stored goal'] },
    });

    expect(getVersionSelection(match, 'referee').countedEventIds).toEqual(['stored kickoff']);
  });

  test('does not merge the records of two phones that both started the match', () => {
    const types = ['kickoff', 'goal'];
    const match = buildConflict({ storedTypes: types, pendingTypes: types });

    const { countedEventIds } = getVersionSelection(match, 'referee');

    expect(countedEventIds).toEqual(['pending kickoff', 'pending goal']);
  });

  test('replaces the counted kickoff when the other one is selected', () => {
    const match = buildConflict({ storedTypes: ['kickoff', 'goal'], pendingTypes: ['kickoff'] });
    const selection = getVersionSelection(match, 'current');

    const { countedEventIds } = toggleCountedEvent(match, selection, match.pendingItems.events[0]);

    expect(countedEventIds).toEqual(['stored goal', 'pending kickoff']);
  });
});
