import type { Language } from '../language';

type Direction = 'in' | 'out';

/** Patterns that are a substitution with no event word, by the direction of the first number. */
const STANDALONE_PATTERNS: Record<Direction, string[]> = {
  out: [
    'out number in number',
    'out number number in',
    'number out number in',
    'number out in number',
    'out number for number',
    'number out for number',
    'number out for number in',
    'out number in for number',
    'for number in number',
    'in for number number',
  ],
  in: [
    'in number out number',
    'in number number out',
    'number in number out',
    'number in out number',
    'in number for number',
    'number in for number',
    'number in for number out',
    'number replaces number',
    'number in replaces number',
    'in number replaces number',
    'in number instead_of number',
    'number in instead_of number',
  ],
};

/** Patterns that need an event word, by the direction of the first number. */
const EVENT_WORD_PATTERNS: Record<Direction, string[]> = {
  out: ['number number', 'number for number', 'number for number in', 'out number number'],
  in: ['number instead_of number'],
};

/** A direction between two numbers: "sub 7 off, 14" but "cambio del 7, entra el 14". */
const INFIX_OUT_PATTERNS: Record<Language, string> = {
  en: 'number out number',
  es: 'number in number',
};

/** The first number's direction, or null when the token kinds of `pattern` are no substitution. */
export function findFirstDirection(
  pattern: string,
  { hasEventWord, language }: { hasEventWord: boolean; language: Language },
): Direction | null {
  for (const direction of ['out', 'in'] as const) {
    if (STANDALONE_PATTERNS[direction].includes(pattern)) return direction;
    if (hasEventWord && EVENT_WORD_PATTERNS[direction].includes(pattern)) return direction;
  }
  return hasEventWord && pattern === INFIX_OUT_PATTERNS[language] ? 'out' : null;
}
