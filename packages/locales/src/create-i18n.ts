import { LANGUAGES, type Language } from '@league/domain';
import { createInstance, type i18n, type ResourceLanguage } from 'i18next';
import type * as allNamespaces from './namespaces';

type Namespaces = typeof allNamespaces;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['en'] };
  }
}

function selectMessages(namespaces: Partial<Namespaces>, language: Language): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, namespace]) => [name, namespace[language]]),
  );
}

/** Takes the namespaces as a parameter so that the public pages bundle only their own. */
export function createI18n(language: Language, namespaces: Partial<Namespaces>): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: Object.fromEntries(LANGUAGES.map((key) => [key, selectMessages(namespaces, key)])),
    initAsync: false,
    // The output is plain text; whatever renders it as HTML escapes it.
    interpolation: { escapeValue: false },
  });
  return instance;
}
