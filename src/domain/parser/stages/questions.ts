import type { CategoryType } from '../../records';
import { normalizeText } from '../../text';
import type { Environment } from '../environment';
import type { Meaning } from '../grammar/types';
import type { Question } from '../types';
import { isContentWord, type Word } from '../words';
import { recognizeAccounts } from './accounts';
import { rankWords } from './categorize';
import { createNote } from './note';
import { recognizeNumbers } from './numbers';
import { getCalendarRange, recognizePeriods } from './periods';
import { hasWordClass } from './transfers';

/** Returns undefined when the phrase records something and asks nothing. */
export function recognizeQuestion(
  lexedWords: readonly Word[],
  phrase: string,
  environment: Environment,
): Question | undefined {
  const hasQuestionMark = lexedWords.some(({ text }) => text === '?' || text === '¿');
  const firstMeaning = lexedWords.find(
    ({ meaning }) => !meaning.filler || asksQuestion(meaning),
  )?.meaning;
  const opensQuestion = firstMeaning?.questionOpener ?? false;
  const hasQuestionWord = hasWordClass(lexedWords, 'questionWord');
  const hasTopic = lexedWords.some(({ meaning }) => isTopic(meaning));
  if (!hasQuestionMark && !opensQuestion && !hasQuestionWord && !hasTopic) return undefined;

  const words = recognizeAccounts(
    recognizeNumbers(recognizePeriods(lexedWords, environment), environment.syntax),
    environment,
  );
  const hasAmount = words.some(({ number }) => number && number.form !== 'count');
  if (!hasAmount) return interpretQuestion(words, phrase, environment);
  // "lunch 15?" and "いくら丼 1500円" record; "did I spend 50 on gas?" asks.
  const startsWithQuestionWord = firstMeaning?.questionWord && !environment.syntax.hasLeadingDates;
  const isQuestion =
    startsWithQuestionWord || (hasQuestionMark && (opensQuestion || hasQuestionWord));
  if (isQuestion) return interpretQuestion(words, phrase, environment);
  // "Savings balance 5000" states a balance, which is no expense.
  const statesBalance = hasWordClass(words, 'balanceNoun') || hasWordClass(words, 'netWorthNoun');
  const hasSubject = words.some(
    (word) => isSubjectWord(word) || word.meaning.spendVerb || word.meaning.transferVerb,
  );
  return statesBalance &&
    !hasSubject &&
    words.some(({ mention, meaning }) => mention ?? meaning.netWorthNoun)
    ? { kind: 'unsupported' }
    : undefined;
}

function asksQuestion(meaning: Meaning): boolean {
  return meaning.questionWord ?? meaning.questionOpener ?? false;
}

function isTopic(meaning: Meaning): boolean {
  return (
    meaning.netWorthNoun ??
    meaning.balanceNoun ??
    meaning.spendingNoun ??
    meaning.incomeNoun ??
    false
  );
}

function isSubjectWord(word: Word): boolean {
  const { meaning } = word;
  const isQuestionGrammar =
    asksQuestion(meaning) ||
    isTopic(meaning) ||
    (meaning.questionFiller ?? meaning.accountNoun ?? meaning.periodOffset ?? meaning.timeUnit) !==
      undefined ||
    ((meaning.incomeVerb ?? meaning.counter ?? meaning.dateJoiner) && !word.term);
  return isContentWord(word) && !isQuestionGrammar;
}

function interpretQuestion(
  words: readonly Word[],
  phrase: string,
  environment: Environment,
): Question {
  if (hasWordClass(words, 'netWorthNoun')) return { kind: 'netWorth' };
  if (hasWordClass(words, 'unsupportedTopic')) return { kind: 'unsupported' };

  const subjectWords = words.filter(isSubjectWord);
  const account = words.find(({ mention }) => mention)?.mention?.account;
  const range = words.find((word) => word.range)?.range;
  const type = findAskedType(words);
  const asksBalance = hasWordClass(words, 'balanceNoun');
  // A total cannot be narrowed to an account, and an unnarrowed one would mislead.
  if (account)
    return type && !asksBalance
      ? { kind: 'unsupported' }
      : { kind: 'balance', accountId: account.id };
  if (asksBalance && !type) return { kind: subjectWords.length === 0 ? 'netWorth' : 'unsupported' };

  const match = rankWords(subjectWords, environment).find(
    ({ term }) => !type || term.type === type || term.type === 'income',
  );
  const isAsked =
    hasWordClass(words, 'questionWord') && words.some(({ meaning }) => meaning.purpose);
  if (
    !type &&
    !match &&
    !(range && subjectWords.length === 0) &&
    !(isAsked && subjectWords.length > 0)
  ) {
    return { kind: 'unsupported' };
  }
  const subject = createNote(
    words.filter(
      (word) =>
        word.start >= (subjectWords[0]?.start ?? Infinity) &&
        word.end <= (subjectWords.at(-1)?.end ?? 0),
    ),
    phrase,
  );
  const isWholeCategory =
    match !== undefined && namesCategory(subjectWords, subject, match.term.categoryId, environment);
  return {
    kind: 'total',
    type: match?.term.type ?? type ?? 'expense',
    categoryId: isWholeCategory ? match.term.categoryId : null,
    searchText: isWholeCategory || subject === '' ? null : subject,
    range: range ?? getCalendarRange('month', environment.context.today),
  };
}

function findAskedType(words: readonly Word[]): CategoryType | undefined {
  if (words.some(({ meaning }) => meaning.incomeNoun ?? meaning.incomeVerb ?? meaning.receiveVerb))
    return 'income';
  return words.some(({ meaning }) => meaning.spendingNoun ?? meaning.spendVerb)
    ? 'expense'
    : undefined;
}

/** Tells "food" and "eating out", which ask about the category, from "coffee". */
function namesCategory(
  subjectWords: readonly Word[],
  subject: string,
  categoryId: string,
  { context }: Environment,
): boolean {
  if (subjectWords.some(({ meaning }) => meaning.categoryName)) return true;
  const name = normalizeText(context.categories.find(({ id }) => id === categoryId)?.name ?? '');
  const text = normalizeText(subject);
  return name.includes(text) || text.includes(name);
}
