import { DEFAULT_CATEGORY_KEYS, type DefaultCategoryKey } from '../../categories';

/** The source format of the data files: one string of comma-separated terms for each category. */
export type TermLists = Partial<Record<DefaultCategoryKey, string>>;

export type TermsByCategory = Record<DefaultCategoryKey, string[]>;

function splitTermList(termList: string): string[] {
  return termList.split(',').map((term) => term.trim());
}

/** Returns the terms of all sources, in order, with an entry for every default category. */
export function mergeTermLists(sources: TermLists[]): TermsByCategory {
  const entries = DEFAULT_CATEGORY_KEYS.map((key) => [
    key,
    sources.flatMap((source) => source[key] ?? []).flatMap(splitTermList),
  ]);
  return Object.fromEntries(entries) as TermsByCategory;
}
