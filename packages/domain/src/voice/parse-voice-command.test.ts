import { describe, expect, test } from 'vitest';
import { parseVoiceAlternatives, parseVoiceCommand } from './parse-voice-command';

const TEAMS = { homeTeamName: 'Atlético Ribera', awayTeamName: 'Atlético Norte' };
const SPANISH = { ...TEAMS, language: 'es' };
const ENGLISH = { ...TEAMS, language: 'en' };

function createCommand(type, shirtNumber, teamSide?) {
  return { type, shirtNumber, ...(teamSide && { teamSide }) };
}

function createSub(shirtNumber, shirtNumberIn, teamSide?) {
  return { ...createCommand('sub', shirtNumber, teamSide), shirtNumberIn };
}

describe('Spanish', () => {
  test.each([
    ['gol del 9 local', createCommand('goal', 9, 'home')],
    ['gol del nueve local', createCommand('goal', 9, 'home')],
    ['amarilla al veintitrés visitante', createCommand('yellow', 23, 'away')],
    ['autogol del 4 de Ribera', createCommand('own_goal', 4, 'home')],
    ['gol en propia puerta del 4', createCommand('own_goal', 4)],
    ['gol del 4 visitante en propia puerta', createCommand('own_goal', 4, 'away')],
    ['¡GOL del nº 9!', createCommand('goal', 9)],
    ['gol del 9 para el Atlético', createCommand('goal', 9)],
    ['tarjeta amarilla para el numero treinta y uno, por favor', createCommand('yellow', 31)],
    ['segunda amarilla al 5', createCommand('yellow', 5)],
    ['expulsado el 5 del equipo local', createCommand('red', 5, 'home')],
    ['cambio del 7 por el 14', createSub(7, 14)],
    ['sale el 7 entra el 14 visitante', createSub(7, 14, 'away')],
    ['entra el 14 por el 7', createSub(7, 14)],
    ['el 14 sustituye al 7', createSub(7, 14)],
    ['cambio del 7, entra el 14', createSub(7, 14)],
    ['cambio el 14 en lugar del 7', createSub(7, 14)],
    ['cambio 9x14', createSub(9, 14)],
  ])('parses "%s"', (transcript, expected) => {
    expect(parseVoiceCommand(transcript, SPANISH)).toStrictEqual(expected);
  });

  test.each([
    '',
    'gol local',
    'gol del 0',
    'gol del 100',
    'gol del ciento uno',
    'gol del 9 y del 10',
    'gol anulado del 9',
    'no es gol del 9',
    'casi gol del 9',
    'gol y amarilla al 9',
    'gol del 9 local visitante',
    'gol del 9 de Ribera visitante',
    'gol en el minuto 9',
    'cambio del 7',
    'cambio del 7 por el siete',
    'sale el 7 sale el 14',
    'marca al 9',
    'dos por uno',
  ])('rejects "%s"', (transcript) => {
    expect(parseVoiceCommand(transcript, SPANISH)).toBeNull();
  });
});

describe('English', () => {
  test.each([
    ['red card away number twenty one', createCommand('red', 21, 'away')],
    ['home goal number for', createCommand('goal', 4, 'home')],
    ['gold number 9 home', createCommand('goal', 9, 'home')],
    ['Goal, #9.', createCommand('goal', 9)],
    ['goal no. 9', createCommand('goal', 9)],
    ['goal 11:00 for the away team', createCommand('goal', 11, 'away')],
    ["own goal by Norte's number 4", createCommand('own_goal', 4, 'away')],
    ['booking for twenty-one', createCommand('yellow', 21)],
    ['second yellow 6 home', createCommand('yellow', 6, 'home')],
    ['red card, 5 sent off', createCommand('red', 5)],
    ['sub 7 for 14', createSub(7, 14)],
    ['sub for home number for for number ate', createSub(4, 8, 'home')],
    ['14 on for 7', createSub(7, 14)],
    ['7 off 14 on', createSub(7, 14)],
    ['14 on 7 off away', createSub(7, 14, 'away')],
    ['14 replaces 7', createSub(7, 14)],
    ['14 replaced 7', createSub(7, 14)],
    ['7 replaced by 14', createSub(7, 14)],
  ])('parses "%s"', (transcript, expected) => {
    expect(parseVoiceCommand(transcript, ENGLISH)).toStrictEqual(expected);
  });

  test.each([
    'goal kick number 1',
    'almost a goal by 9',
    'no goal 9',
    'goal for home',
    'goal twenty for',
    'goal 1:30',
    'goal -9',
    'goal one hundred',
    'go number 9',
    'a cold one',
    'the red one',
    '9 on goal',
    'yellow red 9',
    'goal own goal 9',
    'own goal by 4 for home',
    'sub 7.5',
    'sub number for 14',
    'sub 7 no 14',
    'sub 7 for 14 for 3',
    'two on one',
    '7 for 14',
    'constructor',
  ])('rejects "%s"', (transcript) => {
    expect(parseVoiceCommand(transcript, ENGLISH)).toBeNull();
  });
});

describe('team names', () => {
  test.each([
    ['Once Caldas', 'gol del once de Once Caldas', SPANISH, createCommand('goal', 11, 'away')],
    ['Once Caldas', 'gol del 9 de 11 Caldas', SPANISH, createCommand('goal', 9, 'away')],
    ['Once Caldas', 'gol del once', SPANISH, createCommand('goal', 11)],
    ['Once Caldas', 'gol del Once Caldas', SPANISH, null],
    ['La Roja', 'gol del 9 de La Roja', SPANISH, createCommand('goal', 9, 'away')],
    ['La Roja', 'roja al 9 de La Roja', SPANISH, createCommand('red', 9, 'away')],
    ['La Roja FC', 'el 9 de La Roja', SPANISH, null],
    ['Atlético Ribera B', 'gol 9 Atlético Ribera', SPANISH, createCommand('goal', 9, 'home')],
    ['Atlético Ribera B', 'gol 9 Ribera B', SPANISH, createCommand('goal', 9, 'away')],
    ['Schalke 04', 'goal Schalke 04 9', ENGLISH, createCommand('goal', 9, 'away')],
    ['Schalke 04', 'goal 9 Schalke zero four', ENGLISH, createCommand('goal', 9, 'away')],
    ['Schalke 04', 'goal Schalke 04', ENGLISH, null],
    ['Home Farm', 'goal 9 Home Farm', ENGLISH, createCommand('goal', 9, 'away')],
    ['Home Farm', 'goal 9 home', ENGLISH, createCommand('goal', 9, 'home')],
    ['No Fear', 'no goal 9', ENGLISH, null],
    ['Gold Coast', 'gold number 9', ENGLISH, null],
  ])('with the away team %s, interprets "%s"', (awayTeamName, transcript, context, expected) => {
    expect(parseVoiceCommand(transcript, { ...context, awayTeamName })).toStrictEqual(expected);
  });
});

describe('parseVoiceAlternatives', () => {
  test('returns the first alternative that parses', () => {
    const result = parseVoiceAlternatives(['goal mine', 'goal nine', 'goal five'], ENGLISH);
    expect(result).toEqual({ transcript: 'goal nine', command: createCommand('goal', 9) });
  });

  test('returns null when a likelier alternative is a negation', () => {
    expect(parseVoiceAlternatives(['no goal nine', 'goal nine'], ENGLISH)).toBeNull();
  });

  test('accepts a whole phrase in the other language', () => {
    const result = parseVoiceAlternatives(['gol del 9 local'], ENGLISH);
    expect(result.command).toEqual(createCommand('goal', 9, 'home'));
  });

  test('returns null when no alternative parses', () => {
    expect(parseVoiceAlternatives(['goal mine', 'gold mine'], ENGLISH)).toBeNull();
  });
});
