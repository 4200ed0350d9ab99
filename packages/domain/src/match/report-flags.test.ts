import { expect, test } from 'vitest';
import { computeReportFlags } from './report-flags';

const SALAS = { playerId: 'salas', displayName: 'Diego Salas', shirtNumber: 9 };
const NO_PLAYERS = {
  playerId: null,
  shirtNumber: null,
  incomingPlayerId: null,
  shirtNumberIn: null,
};

function computeFlags({ events = [], homePlayer = SALAS, hasConflict = false }) {
  const match = {
    homeTeam: { id: 'home' },
    awayTeam: { id: 'away' },
    hasConflict,
    events: events.map((event) => ({ teamId: 'home', ...NO_PLAYERS, ...event })),
  };
  return computeReportFlags(match, { home: [homePlayer], away: [] });
}

test('flags an unknown number once per team', () => {
  const events = [{ shirtNumber: 23 }, { shirtNumber: 23 }, { teamId: 'away', shirtNumber: 23 }];

  expect(computeFlags({ events })).toMatchObject([
    { type: 'unknown_number', side: 'home', shirtNumber: 23 },
    { type: 'unknown_number', side: 'away', shirtNumber: 23 },
  ]);
});

test('flags the unknown incoming number of a substitution', () => {
  const events = [{ playerId: 'salas', shirtNumber: 9, shirtNumberIn: 23 }];

  expect(computeFlags({ events })).toMatchObject([{ type: 'unknown_number', shirtNumber: 23 }]);
});

test('does not flag a goal without a number', () => {
  expect(computeFlags({ events: [{}] })).toEqual([]);
});

test('flags a suspended player who is in an event', () => {
  const flags = computeFlags({
    events: [{ playerId: 'salas', shirtNumber: 9 }],
    homePlayer: { ...SALAS, isSuspended: true },
  });

  expect(flags).toMatchObject([{ type: 'suspended_player', displayName: 'Diego Salas' }]);
});

test('flags an ineligible player who was present', () => {
  const flags = computeFlags({ homePlayer: { ...SALAS, isIneligible: true, isPresent: true } });

  expect(flags).toMatchObject([{ type: 'ineligible_player', shirtNumber: 9 }]);
});

test('does not flag a suspended player who took no part', () => {
  expect(computeFlags({ homePlayer: { ...SALAS, isSuspended: true } })).toEqual([]);
});

test('lists a conflict first', () => {
  const flags = computeFlags({ events: [{ shirtNumber: 23 }], hasConflict: true });

  expect(flags.map((flag) => flag.type)).toEqual(['conflict', 'unknown_number']);
});
