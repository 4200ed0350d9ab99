import { expect, test } from 'vitest';
import { requireAllowedText } from './word-filter';

test.each([
  'The referee is a wanker',
  'FUCK this league',
  'What a sh1t call',
  'Eres un hijo de puta',
  '¡Gilipollas!',
  'Menudo cabrón',
  'Menudo cabron',
  'Menudo cabro\u0301n',
])('refuses "%s"', (body) => {
  expect(() => requireAllowedText(body)).toThrow('word filter');
});

test.each([
  'Two assists and a lovely dink to snatch the win',
  'He’s hit the post, and that sunk us',
  'Bring balls and bibs: a) red, b) blue',
  'Arsenal v Scunthorpe at Penistone',
  'Goals from Wang, Cox, Willy and Dick van Dyke',
  'Entendido, salgo de titular y jugamos de negro',
  'Se ha caído y tiene un hueso del dedo roto',
  'Partido caliente y un gol bestial',
  'La final se disputa en el campo de la Diputación',
  'Concha y Penélope traen los conos',
])('allows "%s"', (body) => {
  expect(() => requireAllowedText(body)).not.toThrow();
});
