import { findLanguage, getDecimalSeparator, type Language } from '../languages';
import { type AccountIndex, createAccountIndex } from './accountIndex';
import type { RankedMatch } from './categories/rankMatches';
import { createUserIndex, type UserIndex } from './categories/userIndex';
import { getVocabularyIndex, type CategoryTermIndex } from './categories/vocabularyIndex';
import { getLexicon } from './grammar';
import type { Lexicon } from './grammar/lexicon';
import type { Syntax } from './grammar/types';
import type { ParserContext } from './types';

/** The context with the indexes that the stages read. */
export interface Environment {
  context: ParserContext;
  language: Language;
  lexicon: Lexicon;
  syntax: Syntax;
  vocabulary: CategoryTermIndex;
  accounts: AccountIndex;
  user: UserIndex;
  /** "1/9" is January 9. */
  isMonthFirst: boolean;
  /** The cache of categorizeNote. */
  descriptionMatches: Map<string, RankedMatch[]>;
}

const MONTH_FIRST_ENGLISH = /^en(-(US|CA|PH))?(-u-.*)?$/i;

export function createEnvironment(context: ParserContext): Environment {
  const language = findLanguage(context.locale) ?? 'en';
  const lexicon = getLexicon(language);
  return {
    context,
    language,
    lexicon,
    syntax: { ...lexicon.syntax, decimalSeparator: getDecimalSeparator(context.locale) },
    vocabulary: getVocabularyIndex(language),
    accounts: createAccountIndex(context, lexicon),
    user: createUserIndex(context.categories),
    isMonthFirst: lexicon.syntax.hasLeadingDates ?? MONTH_FIRST_ENGLISH.test(context.locale),
    descriptionMatches: new Map(),
  };
}
