import { COMMON_WORDS, CURRENCY_SYMBOLS, PRIMARY_CURRENCIES, WORD_LIKE_CODES } from './common';
import type { Grammar, GrammarWords, Meaning, WordClass, WordList } from './types';
import { CURRENCIES, getLocalSymbol } from '../../currencies';
import { createTermIndex, splitTerm, type TermIndex, updateTerm } from '../text/termIndex';
import { createTypoIndex, type TypoIndex } from '../text/typos';

/** A language's grammar, indexed for lookup. */
export interface Lexicon {
  syntax: Grammar['syntax'];
  meanings: TermIndex<Meaning>;
  dateWords: TypoIndex;
}

const PARENT_CLASSES: Partial<Record<WordClass, WordClass>> = {
  purpose: 'preposition',
  source: 'preposition',
  destination: 'preposition',
  instrument: 'preposition',
  payVerb: 'spendVerb',
  wageVerb: 'incomeVerb',
  receiptVerb: 'incomeVerb',
  investVerb: 'transferVerb',
  saveVerb: 'transferVerb',
  debtVerb: 'balanceNoun',
  billNoun: 'generic',
};
const FUNCTION_CLASSES: WordClass[] = [
  'filler',
  'article',
  'preposition',
  'conjunction',
  'separator',
  'unitPrice',
  'spendVerb',
  'receiveVerb',
  'receiptVerb',
  'transferVerb',
];
const SINGLE_SYMBOL = /^\p{Sc}$/u;

export function createLexicon(grammar: Grammar): Lexicon {
  const meanings = createTermIndex<Meaning>('text');
  addGrammarWords(meanings, { classes: {}, currencies: grammar.currencyNames });
  addCurrencySymbols(meanings);
  addGrammarWords(meanings, COMMON_WORDS);
  addGrammarWords(meanings, grammar);
  // A word list cannot hold these two.
  for (const mark of [',', '\n']) updateTerm(meanings, [mark], () => getClassMeaning('separator'));
  const dateWords = [...meanings.values]
    .filter(([, meaning]) => meaning.weekday !== undefined || (meaning.relativeDay ?? 1) <= 0)
    .map(([word]) => word);
  return { syntax: grammar.syntax, meanings, dateWords: createTypoIndex(dateWords) };
}

function addWords(meanings: TermIndex<Meaning>, words: WordList, meaning: Meaning): void {
  for (const word of words.split(',')) {
    const parts = splitTerm(word.trim(), 'text').filter((part) => part !== '\n');
    updateTerm(meanings, parts, (current) => (current ? { ...current, ...meaning } : meaning));
  }
}

function addGrammarWords(meanings: TermIndex<Meaning>, words: GrammarWords): void {
  function addTable(table: object | undefined, getMeaning: (key: string) => Meaning): void {
    for (const [key, list] of Object.entries(table ?? {}))
      addWords(meanings, list, getMeaning(key));
  }

  addTable(words.classes, (key) => getClassMeaning(key as WordClass));
  addTable(words.numbers, (key) => ({ number: Number(key) }));
  addTable(words.scales, (key) => ({ scale: Number(key) }));
  addTable(words.ordinals, (key) => ({ ordinal: Number(key) }));
  addTable(words.currencies, (key) => ({ currencies: listCurrencies(key) }));
  addTable(words.subunits, (key) => ({ subunit: Number(key) }));
  addTable(words.minAmounts, (key) => ({ minAmount: Number(key) }));
  addTable(words.relativeDays, (key) => ({ relativeDay: Number(key) }));
  addTable(words.holidays, (key) => ({ holiday: key }));
  addTable(words.weekdays, (key) => ({ weekday: Number(key) }));
  addTable(words.months, (key) => ({ month: Number(key) + 1 }));
  addTable(words.timeUnits, (key) => ({ timeUnit: key as Meaning['timeUnit'] }));
  addTable(words.periodOffsets, (key) => ({ periodOffset: Number(key) }));
  addTable(words.frequencies, (key) => ({ frequency: key as Meaning['frequency'] }));
  addTable(words.accountHints, (key) => ({ accountHint: key as Meaning['accountHint'] }));
}

function getClassMeaning(wordClass: WordClass): Meaning {
  const meaning: Meaning = { [wordClass]: true };

  const parentClass = PARENT_CLASSES[wordClass];
  if (parentClass) meaning[parentClass] = true;
  if (FUNCTION_CLASSES.some((functionClass) => meaning[functionClass]))
    meaning.isFunctionWord = true;
  return meaning;
}

function addCurrencySymbols(meanings: TermIndex<Meaning>): void {
  function addSymbols(symbols: WordList, currencies: string[]): void {
    addWords(meanings, symbols, { currencies, currencyPrefix: true });
  }

  for (const currency of CURRENCIES) {
    const symbol = getLocalSymbol(currency);
    if (SINGLE_SYMBOL.test(symbol)) addSymbols(symbol, [PRIMARY_CURRENCIES[symbol] ?? currency]);
    if (symbol === '$') addSymbols(`${currency}$, $${currency}`, [currency]);
    if (!WORD_LIKE_CODES.has(currency.toLowerCase())) addSymbols(currency, [currency]);
  }
  for (const [key, symbols] of Object.entries(CURRENCY_SYMBOLS)) {
    addSymbols(symbols, listCurrencies(key));
  }
}

/** Expands a key of GrammarWords.currencies. */
function listCurrencies(key: string): string[] {
  if (key === 'local') return [];
  const primaryCurrency = PRIMARY_CURRENCIES[key];
  if (!primaryCurrency) return key.split(' ');
  return [primaryCurrency, ...CURRENCIES.filter((currency) => getLocalSymbol(currency) === key)];
}
