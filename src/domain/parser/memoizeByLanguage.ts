import type { Language } from '../languages';

/** Returns a function that calls createValue once for each language, on first use. */
export function memoizeByLanguage<Value>(
  createValue: (language: Language) => Value,
): (language: Language) => Value {
  const values: Partial<Record<Language, Value>> = {};
  return (language) => (values[language] ??= createValue(language));
}
