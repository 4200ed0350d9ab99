import { expect, test } from 'vitest';
import {
  createI18n,
  formatMatchNotices,
  formatScoreAnnouncement,
  formatScorers,
  formatStaleRefereeNotice,
  namespaces,
  summarizeScorers,
} from './index';

const translator = createI18n('en', namespaces);

function buildMatch(fields) {
  return {
    homeTeam: { id: 'home', name: 'Ribera' },
    awayTeam: { id: 'away', name: 'Norte' },
    league: { timeZone: 'Europe/Madrid' },
    status: 'live',
    outcome: 'played',
    events: [],
    ...fields,
  };
}

function buildGoal(playerName, minute, fields) {
  const player = { playerId: playerName, playerName, shirtNumber: 9 };
  return { type: 'goal', teamId: 'home', minute, addedMinute: 0, ...player, ...fields };
}

test("joins one scorer's goals in one line", () => {
  const events = [buildGoal('Diego Salas', 12), buildGoal(null, 30), buildGoal('Diego Salas', 64)];

  expect(formatScorers(translator, buildMatch({ events }), 'home')).toEqual([
    'Salas 12′, 64′',
    'Player #9 30′',
  ]);
});

test('lists an own goal under the opponent', () => {
  const events = [buildGoal('Pablo Rey', 45, { type: 'own_goal', addedMinute: 2 })];

  expect(formatScorers(translator, buildMatch({ events }), 'away')).toEqual(['Rey (OG) 45+2′']);
});

test('summarizes a hat-trick as a count', () => {
  const events = [12, 30, 64].map((minute) => buildGoal('Diego Salas', minute));

  expect(summarizeScorers(translator, buildMatch({ events }), 'home')).toEqual([
    { name: 'Salas', goals: '×3' },
  ]);
});

test('summarizes the last two of five scorers in a fourth line', () => {
  const events = ['Salas', 'Rey', 'Cano', 'Gil', 'Paz', 'Paz'].map((name) => buildGoal(name, 12));

  expect(summarizeScorers(translator, buildMatch({ events }), 'home').slice(3)).toEqual([
    { name: 'Others', goals: '×3' },
  ]);
});

const override = { type: 'score_override', reason: 'Paper sheet' };

test.each([
  [{ status: 'postponed' }, 'Postponed.'],
  [{ status: 'reported' }, 'Not confirmed yet.'],
  [{ status: 'confirmed', outcome: 'away_walkover' }, 'Walkover. Norte wins'],
  [{ status: 'confirmed', events: [override] }, 'Result entered by the organizers: Paper sheet'],
  [{ status: 'confirmed', events: [{ type: 'kickoff' }, override] }, 'Score corrected'],
])('describes the match %j as %j', (fields, expectedText) => {
  expect(formatMatchNotices(translator, buildMatch(fields))).toEqual([
    expect.stringContaining(expectedText),
  ]);
});

test.each([
  ['2027-01-09T09:47:00Z', null],
  ['2027-01-09T09:47:01Z', 'No update from the referee since 10:42'],
])('at %s the notice for a referee contact at 09:42Z is %j', (now, expectedNotice) => {
  const match = buildMatch({ lastRefereeContactAt: '2027-01-09T09:42:00Z' });

  expect(formatStaleRefereeNotice(translator, match, Date.parse(now))).toBe(expectedNotice);
});

test.each([
  [1, 1, 'Goal for Norte. Ribera 1–1 Norte'],
  [0, 0, 'Score corrected. Ribera 0–0 Norte'],
  [2, 1, 'Ribera 2–1 Norte'],
  [1, 0, null],
])('announces a change from 1–0 to %i–%i as %j', (homeScore, awayScore, expectedText) => {
  const match = buildMatch({ homeScore, awayScore });

  expect(formatScoreAnnouncement(translator, { homeScore: 1, awayScore: 0 }, match)).toBe(
    expectedText,
  );
});
