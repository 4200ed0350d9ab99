import { describe, expect, test } from 'vitest';
import { DEFAULT_LEAGUE_RULES } from '../league-rules';
import { applyEventDeletion, applyMatchEvent, getStatusFromEvents } from './apply-match-item';
import { computeMatchState } from './match-state';
import { computePlayerCards } from './player-cards';

const SCHEDULED = { homeTeamId: 'home', status: 'scheduled', outcome: 'played', events: [] };

/** Applies events in order. An event's id defaults to its type. */
function recordEvents(...events) {
  return events.reduce((record, input, sequence) => {
    const fields = typeof input === 'string' ? { type: input } : input;
    const defaults = {
      id: fields.type,
      sequence,
      period: 1,
      minute: 10,
      addedMinute: 0,
      teamId: 'home',
      playerId: 'player',
    };
    return record && applyMatchEvent(record, { ...defaults, ...fields });
  }, SCHEDULED);
}

const computeState = (record) => computeMatchState(record, DEFAULT_LEAGUE_RULES);

describe('score', () => {
  test('counts a home own goal for the away team', () => {
    expect(computeState(recordEvents('kickoff', 'own_goal'))).toMatchObject({
      homeScore: 0,
      awayScore: 1,
    });
  });

  test('returns to 0-0 when the own goal is deleted', () => {
    const record = applyEventDeletion(recordEvents('kickoff', 'own_goal'), 'own_goal');

    expect(computeState(record)).toMatchObject({ homeScore: 0, awayScore: 0 });
  });
});

test('orders a goal at 45+2 before half-time and minute 46', () => {
  const record = recordEvents(
    'kickoff',
    { type: 'halftime', minute: 45 },
    { type: 'second_half', period: 2, minute: 46 },
    { type: 'yellow', period: 2, minute: 46 },
    { type: 'goal', minute: 45, addedMinute: 2 },
  );

  expect(computeState(record).timeline.map((event) => event.type)).toEqual([
    'kickoff',
    'goal',
    'halftime',
    'second_half',
    'yellow',
  ]);
});

describe('period events', () => {
  test('refuses a second half-time', () => {
    expect(recordEvents('kickoff', 'halftime', 'second_half', 'halftime')).toBeNull();
  });

  test.each([
    { types: ['kickoff'], expectedStatus: 'scheduled' },
    { types: ['kickoff', 'halftime'], expectedStatus: 'live' },
    { types: ['kickoff', 'halftime', 'second_half'], expectedStatus: 'halftime' },
    { types: ['kickoff', 'halftime', 'second_half', 'fulltime'], expectedStatus: 'live' },
  ])(
    'returns to $expectedStatus when the last of $types is deleted',
    ({ types, expectedStatus }) => {
      expect(applyEventDeletion(recordEvents(...types), types.at(-1)).status).toBe(expectedStatus);
    },
  );

  test('refuses to delete the kickoff while another event counts', () => {
    expect(applyEventDeletion(recordEvents('kickoff', 'goal'), 'kickoff')).toBeNull();
  });

  test('refuses to delete a period event that is not the latest', () => {
    expect(
      applyEventDeletion(recordEvents('kickoff', 'halftime', 'second_half'), 'halftime'),
    ).toBeNull();
  });

  test('derives the status from period events in any order', () => {
    expect(getStatusFromEvents([{ type: 'halftime' }, { type: 'kickoff' }])).toBe('halftime');
  });
});

test.each([
  { types: ['yellow'], dismissal: null, accumulatedYellowCount: 1 },
  { types: ['yellow', 'red'], dismissal: 'red', accumulatedYellowCount: 1 },
  { types: ['yellow', 'sub', 'yellow'], dismissal: 'second_yellow', accumulatedYellowCount: 0 },
  { types: ['yellow', 'yellow', 'red'], dismissal: 'second_yellow', accumulatedYellowCount: 0 },
])('gives dismissal $dismissal for $types', ({ types, ...expectedCards }) => {
  const { events } = recordEvents('kickoff', ...types);

  expect(computePlayerCards(events).get('player')).toMatchObject(expectedCards);
});
