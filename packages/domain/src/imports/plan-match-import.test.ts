import { expect, test } from 'vitest';
import { planMatchImport } from './plan-match-import';

const defaults = { roundRule: 'team_repeat', firstDate: '2026-10-17', time: '10:00' };
const result = { status: 'confirmed', homeScore: 2, awayScore: 1 };

/** `teams` holds the initials of the home and the away team. */
function buildRow([homeTeamName, awayTeamName], fields = {}) {
  const schedule = { round: null, date: null, time: null, utcOffset: null, venue: null };
  const score = { status: 'scheduled', outcome: 'played', homeScore: null, awayScore: null };
  return { homeTeamName, awayTeamName, ...schedule, ...score, ...fields };
}

function buildStoredMatch(fields = {}) {
  return {
    id: 'stored',
    homeTeamName: 'A',
    awayTeamName: 'B',
    round: 1,
    kickoffAt: '2026-09-12T16:00:00.000Z',
    venue: 'La Cañada',
    status: 'scheduled',
    homeScore: 0,
    awayScore: 0,
    isKnockout: false,
    ...fields,
  };
}

function planRows(rows, { matches = [], teams = [], ...overrides } = {}) {
  const league = { timeZone: 'Europe/Madrid', teams, matches };
  return planMatchImport(rows, { ...defaults, ...overrides }, league);
}

test('starts a new round when a team plays again', () => {
  const plan = planRows([buildRow('AB'), buildRow('CD'), buildRow('AC'), buildRow('BD')]);

  expect(plan.map((row) => row.match.round)).toEqual([1, 1, 2, 2]);
});

test('numbers rounds by calendar week', () => {
  const rows = [
    buildRow('EF', { date: '2026-09-14' }),
    buildRow('AB', { date: '2026-09-07' }),
    buildRow('AC', { date: '2026-09-13' }),
  ];

  const plan = planRows(rows, { roundRule: 'calendar_week' });

  expect(plan.map((row) => row.match.round)).toEqual([2, 1, 1]);
});

test('numbers a round label after the highest round', () => {
  const plan = planRows([buildRow('AB', { round: 'Final' }), buildRow('CD', { round: 7 })]);

  expect(plan[0].match.round).toBe(8);
});

test('spaces undated rounds a week apart at the same local time', () => {
  const plan = planRows([buildRow('AB', { round: 3 }), buildRow('AC', { round: 5 })]);

  expect(plan.map((row) => row.match.kickoffAt)).toEqual([
    '2026-10-17T08:00:00.000Z',
    '2026-10-31T09:00:00.000Z',
  ]);
});

test('gives an undated row the date of its round', () => {
  const rows = [buildRow('AB', { round: 1, date: '2026-09-12' }), buildRow('CD', { round: 1 })];

  expect(planRows(rows)[1].match.kickoffAt).toBe('2026-09-12T08:00:00.000Z');
});

test('applies the UTC offset of a row', () => {
  const row = buildRow('AB', { date: '2026-09-12', time: '20:00', utcOffset: '-06:00' });

  expect(planRows([row])[0].match.kickoffAt).toBe('2026-09-13T02:00:00.000Z');
});

test.each([
  ['only the teams', {}, 'unchanged'],
  ['the venue in another case', { venue: 'LA CANADA' }, 'unchanged'],
  ['a result', result, 'update'],
  ['the same round on another date', { round: 1, date: '2026-09-20' }, 'update'],
  ['another round on another date', { round: 12, date: '2026-12-05' }, 'create'],
])('plans a row with %s against a scheduled match', (_, fields, expectedAction) => {
  const plan = planRows([buildRow('ab', fields)], { matches: [buildStoredMatch()] });

  expect(plan[0].action).toBe(expectedAction);
});

test('keeps the stored time when a row moves only the date', () => {
  const plan = planRows([buildRow('AB', { date: '2026-09-20' })], {
    matches: [buildStoredMatch()],
  });

  expect(plan[0].match.kickoffAt).toBe('2026-09-20T16:00:00.000Z');
});

test.each([
  { status: 'live' },
  { status: 'confirmed' },
  { status: 'cancelled' },
  { isKnockout: true },
  { hasConflict: true },
])('keeps the result of a match with %j', (fields) => {
  const plan = planRows([buildRow('AB', result)], { matches: [buildStoredMatch(fields)] });

  expect(plan).toMatchObject([{ action: 'keep', match: { homeScore: 0 } }]);
});

test('keeps a played draw that the file gives as a double forfeit', () => {
  const row = buildRow('AB', { status: 'confirmed', outcome: 'double_forfeit' });
  const matches = [buildStoredMatch({ status: 'confirmed' })];

  expect(planRows([row], { matches })).toMatchObject([{ action: 'keep' }]);
});

test.each([
  ['2026-09-12', 'postponed'],
  ['2026-09-20', 'scheduled'],
])('gives a postponed match dated %s the status %s', (date, expectedStatus) => {
  const matches = [buildStoredMatch({ status: 'postponed' })];

  expect(planRows([buildRow('AB', { date })], { matches })[0].match.status).toBe(expectedStatus);
});

test('pairs a result with the meeting of the same round', () => {
  const matches = [buildStoredMatch(), buildStoredMatch({ id: 'third-leg', round: 9 })];

  const plan = planRows([buildRow('AB', { ...result, round: 9 })], { matches });

  expect(plan[0].match.id).toBe('third-leg');
});

test('rejects a row that repeats an earlier one', () => {
  const plan = planRows([buildRow('AB', { round: 1 }), buildRow('ab', { round: 1 })]);

  expect(plan[1]).toEqual({ action: 'reject', rejection: 'duplicate_match' });
});

test('rejects a new match of a withdrawn team', () => {
  const plan = planRows([buildRow('AB')], { teams: [{ name: 'B', isWithdrawn: true }] });

  expect(plan).toEqual([{ action: 'reject', rejection: 'team_withdrawn' }]);
});
