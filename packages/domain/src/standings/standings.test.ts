import { expect, test } from 'vitest';
import { getTeamResult } from '../match/match-result';
import { computeStandings } from './standings';

const POINTS = { win: 3, draw: 1, loss: 0 };
const HEAD_TO_HEAD_FIRST = [
  'head_to_head_points',
  'head_to_head_goal_difference',
  'goal_difference',
];
const THREE_WAY_TIE = ['A-B 1-0', 'B-C 4-0', 'C-A 3-0', 'A-D 9-0', 'B-D 1-0', 'C-D 1-0'];

function buildResult(matchId, teamId, opponentId, goalsFor, goalsAgainst) {
  const score = { homeScore: goalsFor, awayScore: goalsAgainst, outcome: 'played' };
  const result = getTeamResult(score, 'home');
  return { matchId, teamId, opponentId, goalsFor, goalsAgainst, result, points: POINTS[result] };
}

function parseScoreLine(line) {
  const [home, away, homeScore, awayScore] = line.split(/[- ]/);
  return [
    buildResult(line, home, away, Number(homeScore), Number(awayScore)),
    buildResult(line, away, home, Number(awayScore), Number(homeScore)),
  ];
}

function computeTable(scoreLines, fields = {}) {
  const results = scoreLines.flatMap(parseScoreLine);
  const teams = [...new Set(results.map((row) => row.teamId))].map((id) => ({ id, name: id }));
  return computeStandings(teams, {
    results,
    tieBreakers: ['goal_difference', 'goals_for'],
    unconfirmedMatches: [],
    cardEvents: [],
    pointAdjustments: [],
    ...fields,
  });
}

function getOrder(rows) {
  return rows.map((row) => row.team.name).join(' ');
}

function buildCard(type, teamId, shirtNumber) {
  return { matchId: 'match', type, teamId, shirtNumber, playerId: null };
}

test('sums the results of a team', () => {
  const [row] = computeTable(['A-B 3-0', 'C-A 1-1', 'A-D 1-2']);

  expect(row).toMatchObject({
    position: 1,
    matchCount: 3,
    winCount: 1,
    drawCount: 1,
    lossCount: 1,
    goalsFor: 5,
    goalsAgainst: 3,
    goalDifference: 2,
    points: 4,
  });
});

test('orders a three-way tie by the matches among its teams', () => {
  const rows = computeTable(THREE_WAY_TIE, { tieBreakers: HEAD_TO_HEAD_FIRST });

  expect(getOrder(rows)).toBe('B C A D');
});

test('orders a three-way tie by goal difference', () => {
  expect(getOrder(computeTable(THREE_WAY_TIE))).toBe('A B C D');
});

test('skips head-to-head while a match among the tied teams is unconfirmed', () => {
  const rows = computeTable(['A-B 1-0', 'A-C 19-0', 'B-C 12-0', 'B-D 11-0'], {
    tieBreakers: HEAD_TO_HEAD_FIRST,
    unconfirmedMatches: [{ homeTeamId: 'B', awayTeamId: 'A' }],
  });

  expect(getOrder(rows)).toBe('B A D C');
});

test('applies head-to-head while only a match against another team is unconfirmed', () => {
  const rows = computeTable(['A-B 1-0', 'B-C 9-0'], {
    tieBreakers: HEAD_TO_HEAD_FIRST,
    unconfirmedMatches: [{ homeTeamId: 'A', awayTeamId: 'C' }],
  });

  expect(getOrder(rows)).toBe('A B C');
});

test('builds the head-to-head table over the teams that earlier criteria left level', () => {
  const rows = computeTable(['A-C 1-0', 'C-B 1-0', 'B-A 1-0', 'A-D 5-0', 'B-D 1-0', 'C-D 1-0'], {
    tieBreakers: ['goal_difference', 'head_to_head_points'],
  });

  expect(getOrder(rows)).toBe('A C B D');
});

test('does not rebuild the head-to-head table for the teams that it leaves level', () => {
  const rows = computeTable(['A-B 2-0', 'B-C 1-0', 'C-A 3-3', 'B-D 0-0', 'C-D 1-0'], {
    tieBreakers: ['head_to_head_goal_difference', 'head_to_head_goals_for'],
  });

  expect(getOrder(rows)).toBe('A C B D');
});

test('leaves point adjustments out of head-to-head', () => {
  const rows = computeTable(['B-A 1-0', 'B-C 1-0', 'B-D 1-0', 'A-C 9-0'], {
    tieBreakers: HEAD_TO_HEAD_FIRST,
    pointAdjustments: [{ teamId: 'B', points: -6 }],
  });

  expect(getOrder(rows)).toBe('B A D C');
});

test.each([
  ['wins', 'A'],
  ['goal_difference', 'B'],
])('with %s first, %s leads a tie of two wins against one', (criterion, expectedLeader) => {
  const scoreLines = ['A-C 1-0', 'A-D 1-0', 'A-E 0-1', 'B-C 5-0', 'B-D 0-0', 'B-E 0-0', 'B-F 0-0'];

  const [leader] = computeTable(scoreLines, { tieBreakers: [criterion] });

  expect(leader.team.name).toBe(expectedLeader);
});

test('adds point adjustments to the points won', () => {
  const [row] = computeTable(['A-B 1-0', 'A-C 1-0', 'A-D 1-0', 'A-E 0-0', 'A-F 0-0'], {
    pointAdjustments: [{ teamId: 'A', points: -4 }],
  });

  expect(row.points).toBe(7);
});

test('counts two yellows and a red of one player as 3 fair play points', () => {
  const rows = computeTable(['A-B 0-0'], {
    tieBreakers: ['fair_play'],
    cardEvents: [
      ...[1, 2, 3, 4].map((shirtNumber) => buildCard('yellow', 'A', shirtNumber)),
      ...['yellow', 'yellow', 'red'].map((type) => buildCard(type, 'B', 9)),
    ],
  });

  expect(getOrder(rows)).toBe('B A');
});

test('ranks two yellows above a red on fair play', () => {
  const rows = computeTable(['A-B 0-0'], {
    tieBreakers: ['fair_play'],
    cardEvents: [
      buildCard('red', 'A', 1),
      buildCard('yellow', 'B', 1),
      buildCard('yellow', 'B', 2),
    ],
  });

  expect(getOrder(rows)).toBe('B A');
});

test('orders teams that no criterion separates by name, ignoring accents', () => {
  expect(getOrder(computeTable(['Betis-Ávila 1-1']))).toBe('Ávila Betis');
});

test('names the criterion that decided each tied row', () => {
  const rows = computeTable(['A-E 3-0', 'B-E 2-1', 'C-E 1-0', 'D-E 1-0']);

  expect(rows.map((row) => row.decidedBy)).toEqual([
    'goal_difference',
    'goals_for',
    'name',
    'name',
    null,
  ]);
});

test('gives the last five results as form, oldest first', () => {
  const [row] = computeTable(['A-B 0-1', 'A-C 1-1', 'A-D 0-1', 'A-E 1-0', 'A-F 1-0', 'A-G 1-0']);

  expect(row.form).toEqual(['draw', 'loss', 'win', 'win', 'win']);
});
