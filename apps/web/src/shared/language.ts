import { selectLanguage, type Language } from '@league/domain';

const STORAGE_KEY = 'language';

export function getInitialLanguage(): Language {
  return selectLanguage([localStorage.getItem(STORAGE_KEY) ?? '', ...navigator.languages]);
}

export function rememberLanguage(language: string): void {
  localStorage.setItem(STORAGE_KEY, language);
  document.documentElement.lang = language;
}
