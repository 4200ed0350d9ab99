import type { Language } from '../language';
import type { Vocabulary } from './vocabulary';
import { ENGLISH_VOCABULARY } from './vocabulary-en';
import { SPANISH_VOCABULARY } from './vocabulary-es';

export const VOCABULARIES: Record<Language, Vocabulary> = {
  en: ENGLISH_VOCABULARY,
  es: SPANISH_VOCABULARY,
};
