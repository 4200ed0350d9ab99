import { expect, test } from 'vitest';
import { getTeamResult, listTeamResults } from './match-result';

test.each(['home', 'away'])('a double forfeit is a loss for the %s side', (side) => {
  const match = { outcome: 'double_forfeit', homeScore: 0, awayScore: 0 };

  expect(getTeamResult(match, side)).toBe('loss');
});

test("lists a team's results from its own side, oldest first", () => {
  const newestFirst = [
    { outcome: 'played', homeTeam: { id: 'other' }, homeScore: 2, awayScore: 0 },
    { outcome: 'played', homeTeam: { id: 'other' }, homeScore: 1, awayScore: 1 },
    { outcome: 'played', homeTeam: { id: 'team' }, homeScore: 2, awayScore: 0 },
  ];

  expect(listTeamResults(newestFirst, 'team')).toEqual(['win', 'draw', 'loss']);
});
