import { Profanity } from '@2toad/profanity';
import { LANGUAGES } from '@league/domain';
import { RequestError } from '../../http/request-error';

/** Entries of the library's lists that are names, football talk, everyday words or punctuation. */
const ALLOWED_WORDS = {
  names: 'cox, dick, duche, dyke, fanny, hoare, kock, wang, willy',
  punctuation: 'a), sh, ♪, ♪♪',
  // "s hit" matches "he's hit the post".
  en: 'balls, bloody, butt, damn, dink, dinks, flange, pawn, s hit, screwing, sex, snatch, sunk',
  es: `a dólares, aus, bestia, bestial, bestialidad, bigotes, bolas, bolsa de bolas, brida, cabra,
    caído, caliente, chulos, ciberdelincuente, cibernético, colibrí, corrida, cuñada, cuñas, dedo,
    ¡dedo, dedos, enojada, entendido, fusibles, gallos, grasa, hueso, labia, los ciberdelincuentes,
    maldición, maldita sea, ¡maldita sea, maldito, más caliente, negro, negros, nueces, orina, peón,
    perro, recto, sexo, temblando, titular, tornillo`,
};

/** Common insults and slurs that the library's Spanish list lacks. */
const ADDITIONAL_WORDS = `bollera, cabron, cabrona, cabrones, follar, gilipollas, hijoputa, imbecil,
  imbéciles, malparido, marica, maricon, maricones, pendeja, pendejo, puto, putos, subnormal,
  subnormales, sudaca, sudacas`;

function splitWords(list: string): string[] {
  return list.split(/,\s+/);
}

const wordFilter = new Profanity({ languages: [...LANGUAGES], unicodeWordBoundaries: true });
wordFilter.removeWords(Object.values(ALLOWED_WORDS).flatMap(splitWords));
wordFilter.addWords(splitWords(ADDITIONAL_WORDS));

/** Matches whole words in both languages, whichever one the author uses. */
export function requireAllowedText(body: string): void {
  if (wordFilter.exists(body.normalize('NFKC'))) {
    throw new RequestError('text_not_allowed', 'body contains a word that the word filter refuses');
  }
}
