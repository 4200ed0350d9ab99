import { expect, test } from 'vitest';
import { findClashes, findFreeSlot } from './clashes';
import { getMatchInterval } from './match-interval';

/** A match of two 30-minute halves between the two letters of `teams`. */
function buildMatch(time, [homeTeamId, awayTeamId], fields = {}) {
  const interval = getMatchInterval(`2027-03-21T${time}:00Z`, 30);
  const unassigned = { venueId: null, refereeId: null };
  return { ...interval, ...unassigned, homeTeamId, awayTeamId, status: 'scheduled', ...fields };
}

test.each([
  ['venue', 'cd', { venueId: 'north' }],
  ['referee', 'cd', { refereeId: 'marta' }],
  ['team', 'ca', {}],
])('flags 60-minute matches at 10:00 and 10:30 that share a %s', (type, teams, sharedFields) => {
  const earlier = buildMatch('10:00', 'ab', sharedFields);
  const later = buildMatch('10:30', teams, sharedFields);

  expect(findClashes([later, earlier])).toMatchObject([
    { type, match: later, otherMatch: earlier },
  ]);
});

test('accepts simultaneous matches without venue or referee', () => {
  expect(findClashes([buildMatch('10:00', 'ab'), buildMatch('10:00', 'cd')])).toEqual([]);
});

test('accepts a match that starts when the previous one ends', () => {
  expect(findClashes([buildMatch('10:00', 'ab'), buildMatch('11:05', 'ac')])).toEqual([]);
});

test.each(['postponed', 'cancelled'])('ignores a %s match', (status) => {
  expect(findClashes([buildMatch('10:00', 'ab', { status }), buildMatch('10:30', 'ac')])).toEqual(
    [],
  );
});

test('flags the earlier match when the later one has started', () => {
  const earlier = buildMatch('10:00', 'ab');

  const clashes = findClashes([earlier, buildMatch('10:30', 'ac', { status: 'live' })]);

  expect(clashes).toMatchObject([{ match: earlier }]);
});

test('suggests a free venue at the same kickoff', () => {
  const matches = ['ab', 'cd'].map((teams) => buildMatch('10:00', teams, { venueId: 'north' }));

  const slot = findFreeSlot(matches[1], matches, ['north', 'south']);

  expect(slot).toMatchObject({ venueId: 'south', startMs: matches[1].startMs });
});

test('suggests the next free quarter hour when no venue is free', () => {
  const matches = ['ab', 'cd'].map((teams) => buildMatch('10:00', teams, { venueId: 'north' }));

  const slot = findFreeSlot(matches[1], matches, ['north']);

  expect(slot).toMatchObject({ venueId: 'north', startMs: Date.parse('2027-03-21T11:15:00Z') });
});
