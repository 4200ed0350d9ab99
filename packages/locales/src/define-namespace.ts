interface Messages {
  [key: string]: string | Messages;
}

/** English defines the keys, and the type checker requires the same keys in Spanish. */
export function defineNamespace<English extends Messages>(namespace: {
  en: English;
  es: NoInfer<English>;
}): { en: English; es: English } {
  return namespace;
}
