import { expect, test } from 'vitest';
import { LANGUAGES } from '../language';
import { listVoiceContextualStrings } from './contextual-strings';

const TEAMS = { homeTeamName: 'Ribera', awayTeamName: 'Unión Norte' };

test('lists the team names and the phrases of the language', () => {
  expect(listVoiceContextualStrings({ ...TEAMS, language: 'es' })).toEqual(
    expect.arrayContaining(['Ribera', 'Unión Norte', 'autogol', 'gol visitante']),
  );
});

test.each(LANGUAGES)('lists at most 100 strings in %s', (language) => {
  expect(listVoiceContextualStrings({ ...TEAMS, language }).length).toBeLessThanOrEqual(100);
});
