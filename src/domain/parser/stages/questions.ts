import type { Environment } from '../environment';
import type { Meaning } from '../grammar/types';
import type { Question } from '../types';
import { hasWordClass, type Word } from '../words';
import { recognizeAccounts } from './accounts';
import { interpretQuestion, isQuestionSubject } from './interpretQuestion';
import { recognizeNumbers } from './numbers';
import { recognizePeriods } from './periods';

/** A polite Japanese question, whose ending the lexer joins to the verb before it. */
const QUESTION_ENDING = /(ます|ました|です)か[。?？]?$/;

/** Returns undefined when the phrase records something and asks nothing. */
export function recognizeQuestion(
  lexedWords: readonly Word[],
  phrase: string,
  environment: Environment,
): Question | undefined {
  const opening = lexedWords.find(({ meaning }) => !meaning.filler || opensQuestion(meaning));
  const hasOpener = opening !== undefined && opensQuestion(opening.meaning);
  const hasQuestionWord = hasOpener || hasWordClass(lexedWords, 'questionWord');
  const hasQuestionMark = lexedWords.some(({ text }) => text === '?' || text === '¿');
  const hasTopic = lexedWords.some(({ meaning }) => isTopic(meaning));
  const hasQuestionEnding = QUESTION_ENDING.test(phrase.trimEnd());
  if (!hasQuestionWord && !hasQuestionMark && !hasQuestionEnding && !hasTopic) return undefined;

  let words = recognizePeriods(lexedWords, environment);
  words = recognizeNumbers(words, environment.syntax);
  words = recognizeAccounts(words, environment);

  if (words.some(({ number }) => number && number.form !== 'count')) {
    // "did I spend 50 on gas?" asks; "lunch 15?" and "いくら丼 1500円" record.
    const startsAsking = opening?.meaning.questionWord && !environment.syntax.hasLeadingDates;
    const isSentence = hasQuestionWord || lexedWords.some(isSentenceWord);
    const isQuestion = startsAsking || hasQuestionEnding || (hasQuestionMark && isSentence);
    return isQuestion || statesBalance(words) ? { kind: 'unsupported' } : undefined;
  }
  // "food expenses this month" asks; "work expenses" is an entry whose amount is still to come.
  const isEntry =
    !hasQuestionWord &&
    !hasQuestionMark &&
    !hasQuestionEnding &&
    words.some(isQuestionSubject) &&
    !words.some(({ range }) => range);
  return isEntry ? undefined : interpretQuestion(words, phrase, environment);
}

function opensQuestion({ questionWord, questionOpener }: Meaning): boolean {
  return questionWord ?? questionOpener ?? false;
}

/** A verb or `¿` makes a question mark a yes-or-no question, and no mere doubt about the amount. */
function isSentenceWord({ meaning, text }: Word): boolean {
  return meaning.spendVerb ?? meaning.incomeVerb ?? meaning.transferVerb ?? text === '¿';
}

function isTopic({ netWorthNoun, balanceNoun, spendingNoun, incomeNoun }: Meaning): boolean {
  return netWorthNoun ?? balanceNoun ?? spendingNoun ?? incomeNoun ?? false;
}

/** "Savings balance 5000" is no expense of 5,000. */
function statesBalance(words: readonly Word[]): boolean {
  const namesBalance =
    hasWordClass(words, 'netWorthNoun') ||
    (hasWordClass(words, 'balanceNoun') && words.some(({ mention }) => mention));
  const movesMoney = hasWordClass(words, 'spendVerb') || hasWordClass(words, 'transferVerb');
  return namesBalance && !movesMoney && !words.some(isQuestionSubject);
}
