import type { Vocabulary } from './vocabulary';

// prettier-ignore
const NUMBERS_BELOW_SIXTEEN = [
  'cero', 'uno', 'dos', 'tres', 'cuatro', 'cinco', 'seis', 'siete', 'ocho', 'nueve', 'diez',
  'once', 'doce', 'trece', 'catorce', 'quince',
];
// prettier-ignore
const TENS = [
  'diez', 'veinte', 'treinta', 'cuarenta', 'cincuenta', 'sesenta', 'setenta', 'ochenta', 'noventa',
];

function spellNumber(value: number): string[] {
  const word = NUMBERS_BELOW_SIXTEEN[value];
  if (word) return [word];
  const tens = TENS[Math.floor(value / 10) - 1];
  if (!tens) return [];
  if (value % 10 === 0) return [tens];

  const units = NUMBERS_BELOW_SIXTEEN[value % 10];
  const longForm = `${tens} y ${units}`;
  if (value < 20) return [longForm, `dieci${units}`];
  if (value < 30) return [longForm, `veinti${units}`, `veinti ${units}`];
  return [longForm, `${tens}i${units}`, `${tens}y${units}`];
}

export const SPANISH_VOCABULARY: Vocabulary = {
  // prettier-ignore
  phrases: {
    goal: [
      'gol', 'goal', 'golazo', 'gol marcado', 'gol anotado', 'marca gol', 'marcó gol',
      'gol de penalti', 'gol de penal',
    ],
    own_goal: ['autogol', 'auto gol', 'gol en contra'],
    yellow: [
      'tarjeta amarilla', 'amarilla', 'cartulina amarilla', 'segunda amarilla',
      'segunda tarjeta amarilla', '2ª amarilla', 'doble amarilla', 'amonestación', 'amonestado',
      'amonestada',
    ],
    red: [
      'tarjeta roja', 'roja', 'cartulina roja', 'roja directa', 'tarjeta roja directa', 'expulsión',
      'expulsado', 'expulsada',
    ],
    sub: [
      'cambio', 'cambia', 'sustitución', 'substitución', 'sustituido', 'sustituida', 'se sustituye',
    ],
    home: ['local', 'locales', 'casa'],
    away: ['visitante', 'visitantes', 'visita', 'de fuera'],
    either_team: ['club', 'fc', 'cf', 'cd'],
    own_goal_qualifier: [
      'en propia puerta', 'en propia', 'en propia meta', 'en propia portería', 'propia puerta',
      'en su propia puerta', 'en su propia portería',
    ],
    number_marker: ['número', '#', 'núm', 'nro', 'dorsal', 'camiseta'],
    in: ['entra', 'entrando', 'ingresa', 'dentro'],
    out: ['sale', 'saliendo', 'se va', 'se retira', 'fuera'],
    for: ['por', 'para', 'x'],
    replaces: ['sustituye', 'reemplaza'],
    instead_of: ['en lugar', 'en vez'],
    filler: [
      'el', 'la', 'los', 'las', 'un', 'una', 'de', 'del', 'a', 'al', 'y', 'con', 'es', 'jugador',
      'jugadora', 'equipo', 'en el equipo', 'por favor', 'gracias', 'vale', 'ok', 'bueno', 'pues',
      'ahora', 'a ver', 'eh', 'em', 'apunta', 'anota',
    ],
    negation: ['no', 'ni', 'sin', 'nunca', 'casi', 'anulado', 'anulada', 'cancela'],
    invalid: ['saque', 'falta', 'minuto', 'contra'],
  },
  spellNumber,
  misheardNumbers: new Map(Object.entries({ nuevo: 9, dose: 12, trese: 13, veintiun: 21 })),
  misheardGoalWords: ['col', 'gold', 'golf'],
};
