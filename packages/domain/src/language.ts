export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The first supported language among BCP 47 tags in order of preference, else English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  for (const tag of languageTags) {
    const language = LANGUAGES.find((candidate) => candidate === tag.split('-')[0]);
    if (language) return language;
  }
  return 'en';
}
