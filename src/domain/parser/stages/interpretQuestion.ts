import type { CategoryType } from '../../records';
import { normalizeText } from '../../text';
import type { Environment } from '../environment';
import type { WordClass } from '../grammar/types';
import type { Question } from '../types';
import { hasWordClass, isContentWord, type Word } from '../words';
import { rankWords } from './categorize';
import { createNote } from './note';
import { getCalendarRange } from './periods';

const UNSUPPORTED: Question = { kind: 'unsupported' };
const QUESTION_CLASSES: WordClass[] = [
  'questionWord',
  'questionOpener',
  'questionFiller',
  'spendingNoun',
  'incomeNoun',
  'balanceNoun',
  'netWorthNoun',
  'wageVerb',
  'accountNoun',
];

/** Returns whether the word is part of what a question is about, as "coffee" is. */
export function isQuestionSubject(word: Word): boolean {
  const { meaning, term } = word;
  if (!isContentWord(word) || QUESTION_CLASSES.some((wordClass) => meaning[wordClass]))
    return false;
  return term !== undefined || !(meaning.incomeVerb ?? meaning.periodOffset ?? meaning.timeUnit);
}

export function interpretQuestion(
  words: readonly Word[],
  phrase: string,
  environment: Environment,
): Question {
  if (hasWordClass(words, 'unsupportedTopic')) return UNSUPPORTED;
  const type = findAskedType(words);
  const account = words.find(({ mention }) => mention)?.mention?.account;
  const asksNetWorth = hasWordClass(words, 'netWorthNoun');
  if (account ?? asksNetWorth) {
    // The answers are today's balances and totals over all accounts; any other would mislead.
    const isPast = words.some(({ range }) => range && range.endDate < environment.context.today);
    if (type ?? isPast) return UNSUPPORTED;
    return account ? { kind: 'balance', accountId: account.id } : { kind: 'netWorth' };
  }
  if (!type && hasWordClass(words, 'balanceNoun')) {
    const asksMore = words.some(isQuestionSubject) || hasWordClass(words, 'debtVerb');
    return asksMore ? UNSUPPORTED : { kind: 'netWorth' };
  }
  return interpretTotal(words, type, phrase, environment);
}

function findAskedType(words: readonly Word[]): CategoryType | undefined {
  if (hasWordClass(words, 'spendingNoun') || hasWordClass(words, 'spendVerb')) return 'expense';
  const asksIncome = words.some(
    ({ meaning }) => meaning.incomeNoun ?? meaning.incomeVerb ?? meaning.receiveVerb,
  );
  return asksIncome ? 'income' : undefined;
}

function interpretTotal(
  words: readonly Word[],
  askedType: CategoryType | undefined,
  phrase: string,
  environment: Environment,
): Question {
  const subjectWords = words.slice(
    words.findIndex(isQuestionSubject),
    words.findLastIndex(isQuestionSubject) + 1,
  );
  const subject = createNote(subjectWords, phrase);
  const range = words.find((word) => word.range)?.range;
  const term = rankWords(subjectWords, environment).find(
    (match) => match.term.type === (askedType ?? match.term.type),
  )?.term;
  // "how much on Bob?" and "how much today?" ask about spending; "what is the weather?" does not.
  const impliesSpending = subject === '' ? range !== undefined : hasWordClass(words, 'purpose');
  if (!askedType && !term && !(impliesSpending && hasWordClass(words, 'questionWord')))
    return UNSUPPORTED;

  const isWholeCategory =
    term && namesCategory(subjectWords, subject, term.categoryId, environment);
  return {
    kind: 'total',
    type: askedType ?? term?.type ?? 'expense',
    categoryId: isWholeCategory ? term.categoryId : null,
    searchText: isWholeCategory || subject === '' ? null : subject,
    range: range ?? getCalendarRange('month', environment.context.today),
  };
}

/** Tells "food" and "eating out", which ask about a category, from "coffee" and "dog food". */
function namesCategory(
  subjectWords: readonly Word[],
  subject: string,
  categoryId: string,
  { context }: Environment,
): boolean {
  const name = context.categories.find(({ id }) => id === categoryId)?.name ?? '';
  return (
    subjectWords.every(({ meaning }) => meaning.categoryName) ||
    ` ${normalizeText(name)}`.includes(` ${normalizeText(subject)}`)
  );
}
