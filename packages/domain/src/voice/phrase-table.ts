import type { Language } from '../language';
import { VOCABULARIES } from './vocabularies';
import type { PhraseKind } from './vocabulary';
import type { VoiceContext } from './voice-command';
import { isNumeric, splitWords } from './words';

type PhraseTable = ReadonlyMap<string, PhraseKind>;

const GRAMMAR_TABLES = { en: buildGrammarTable('en'), es: buildGrammarTable('es') };

/** The phrases of the language's grammar and of both team names. */
export function buildPhraseTable(context: VoiceContext): PhraseTable {
  const grammar = GRAMMAR_TABLES[context.language];
  const homeWords = splitWords(context.homeTeamName, context.language);
  const awayWords = splitWords(context.awayTeamName, context.language);
  // Later entries win: a whole name over part of the other name, and the grammar over both.
  return new Map([
    ...assignSides(listNameParts(homeWords, grammar), listNameParts(awayWords, grammar)),
    ...assignSides([homeWords.join(' ')], [awayWords.join(' ')]),
    ...grammar,
  ]);
}

function buildGrammarTable(language: Language): PhraseTable {
  const table = new Map<string, PhraseKind>();
  const { phrases } = VOCABULARIES[language];
  for (const kind of Object.keys(phrases) as PhraseKind[]) {
    for (const phrase of phrases[kind]) table.set(splitWords(phrase, language).join(' '), kind);
  }
  return table;
}

function assignSides(homePhrases: string[], awayPhrases: string[]): PhraseTable {
  const table = new Map<string, PhraseKind>();
  for (const phrase of homePhrases) table.set(phrase, 'home');
  for (const phrase of awayPhrases) {
    table.set(phrase, homePhrases.includes(phrase) ? 'either_team' : 'away');
  }
  return table;
}

/** Each sequence of a name's words that contains more than numbers and filler. */
function listNameParts(nameWords: string[], grammar: PhraseTable): string[] {
  // "04" is spoken as "zero four".
  const spokenWords = nameWords.flatMap((word) => (/^0\d$/.test(word) ? [...word] : [word]));
  return [...listSlices(nameWords), ...listSlices(spokenWords)]
    .filter((words) => words.some((word) => !isNumeric(word) && grammar.get(word) !== 'filler'))
    .map((words) => words.join(' '));
}

function listSlices(words: string[]): string[][] {
  const slices: string[][] = [];
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= words.length; end++) slices.push(words.slice(start, end));
  }
  return slices;
}
