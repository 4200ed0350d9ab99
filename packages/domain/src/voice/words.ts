import type { Language } from '../language';
import { LIMITS } from '../limits';
import { normalizeText } from '../text';
import { VOCABULARIES } from './vocabularies';

interface Segment<Value> {
  text: string;
  /** Undefined for a single word that the table lacks. */
  value: Value | undefined;
}

/** A longer team name matches as several parts. */
const MAX_PHRASE_WORD_COUNT = 8;

const NUMBER_TABLES = { en: buildNumberTable('en'), es: buildNumberTable('es') };

function buildNumberTable(language: Language): Map<string, string> {
  const table = new Map<string, string>();
  for (let value = 0; value <= LIMITS.shirtNumber; value++) {
    for (const spelling of VOCABULARIES[language].spellNumber(value)) {
      table.set(spelling, String(value));
    }
  }
  return table;
}

/** Splits `words` from left to right, each time at the longest phrase that is a key of `table`. */
export function segmentWords<Value>(
  words: readonly string[],
  table: ReadonlyMap<string, Value>,
): Segment<Value>[] {
  const segments: Segment<Value>[] = [];
  let start = 0;
  while (start < words.length) {
    const phraseWords = words.slice(start, start + MAX_PHRASE_WORD_COUNT);
    while (phraseWords.length > 1 && !table.has(phraseWords.join(' '))) phraseWords.pop();
    const text = phraseWords.join(' ');
    segments.push({ text, value: table.get(text) });
    start += phraseWords.length;
  }
  return segments;
}

/** The words of `text` without case, accents or punctuation, and with numbers as digits. */
export function splitWords(text: string, language: Language): string[] {
  const words = normalizeText(text)
    .replace(/#|№|\bn\.?[º°]|\bno\.(?= ?\d)/g, ' # ')
    // Recognisers write "eleven" as "11:00" and "9 por 14" as "9x14".
    .replace(/(\d):00\b/g, '$1')
    .replace(/(\d) ?[x×] ?(?=\d)/g, '$1 x ')
    .replace(/['’]s\b/g, '')
    // A minus sign or decimal point becomes an unknown word, so "-9" and "7.5" are invalid.
    .replace(/(^| )-(?=\d)/g, ' minus ')
    .replace(/(\d)\.(?=\d)/g, '$1 point ')
    .split(/[\s.,;:!¡?¿…'’"“”«»()/&–—-]+/)
    .filter((word) => word !== '');
  return segmentWords(words, NUMBER_TABLES[language]).map(
    (segment) => segment.value ?? segment.text,
  );
}

export function isNumeric(word: string): boolean {
  return /^\d+$/.test(word);
}
