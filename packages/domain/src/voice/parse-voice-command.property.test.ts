import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseVoiceCommand } from './parse-voice-command';

const PARAMETERS = { seed: 1, numRuns: 500 };
const ENGLISH_UNITS = 'one two three four five six seven eight nine'.split(' ');
const SPANISH_UNITS = 'uno dos tres cuatro cinco seis siete ocho nueve'.split(' ');

function listCompounds(tensWords, separator, units) {
  return tensWords
    .split(' ')
    .flatMap((tens) => [tens, ...units.map((unit) => tens + separator + unit)]);
}

describe.each([
  {
    language: 'en',
    numberWords: [
      ...ENGLISH_UNITS,
      ...'ten eleven twelve thirteen fourteen fifteen sixteen'.split(' '),
      ...'seventeen eighteen nineteen'.split(' '),
      ...listCompounds('twenty thirty forty fifty sixty seventy eighty ninety', ' ', ENGLISH_UNITS),
    ],
    events: { goal: 'goal', own_goal: 'own goal', yellow: 'yellow card', red: 'red' },
    teams: { home: 'Ribera', away: 'away' },
    nonCommandWords: ['no', 'not', 'almost', 'kick', 'maybe', 'what', 'referee', '100'],
  },
  {
    language: 'es',
    numberWords: [
      ...SPANISH_UNITS,
      ...'diez once doce trece catorce quince dieciséis diecisiete dieciocho'.split(' '),
      ...'diecinueve veinte veintiuno veintidós veintitrés veinticuatro'.split(' '),
      ...'veinticinco veintiséis veintisiete veintiocho veintinueve'.split(' '),
      ...listCompounds(
        'treinta cuarenta cincuenta sesenta setenta ochenta noventa',
        ' y ',
        SPANISH_UNITS,
      ),
    ],
    events: { goal: 'gol', own_goal: 'autogol', yellow: 'tarjeta amarilla', red: 'roja' },
    teams: { home: 'local', away: 'del Norte' },
    nonCommandWords: ['no', 'casi', 'anulado', 'saque', 'vamos', 'qué', 'árbitro', '100'],
  },
])('$language', ({ language, numberWords, events, teams, nonCommandWords }) => {
  const context = { language, homeTeamName: 'Ribera', awayTeamName: 'Unión Norte' };
  const commands = fc
    .record({
      type: fc.constantFrom(...Object.keys(events)),
      shirtNumber: fc.integer({ min: 1, max: 99 }),
      teamSide: fc.constantFrom('home', 'away'),
    })
    .chain((expected) => {
      const parts = [
        events[expected.type],
        numberWords[expected.shirtNumber - 1],
        teams[expected.teamSide],
      ];
      return fc.tuple(fc.shuffledSubarray(parts, { minLength: 3 }), fc.constant(expected));
    });

  test('parses every shirt number as words and as digits', () => {
    for (let shirtNumber = 1; shirtNumber <= 99; shirtNumber++) {
      for (const spelling of [numberWords[shirtNumber - 1], shirtNumber]) {
        expect(parseVoiceCommand(`${events.goal} ${spelling}`, context)).toEqual({
          type: 'goal',
          shirtNumber,
        });
      }
    }
  });

  test('parses the event, number and team in any order', () => {
    const property = fc.property(commands, ([parts, expected]) => {
      expect(parseVoiceCommand(parts.join(' '), context)).toEqual(expected);
    });
    fc.assert(property, PARAMETERS);
  });

  test('rejects a command with a non-command word at any index', () => {
    const property = fc.property(
      commands,
      fc.constantFrom(...nonCommandWords),
      fc.nat(3),
      ([parts], word, index) => {
        const transcript = [...parts.slice(0, index), word, ...parts.slice(index)].join(' ');
        expect(parseVoiceCommand(transcript, context)).toBeNull();
      },
    );
    fc.assert(property, PARAMETERS);
  });
});
