import { MAX_PHRASE_ITEM_COUNT, MAX_PHRASE_LENGTH } from '../../constants/limits';
import { countCodePoints } from '../text';
import { createEnvironment, type Environment } from './environment';
import { recognizeAccounts } from './stages/accounts';
import { selectAmounts } from './stages/amounts';
import { categorizeNote } from './stages/categorize';
import { recognizeDates } from './stages/dates';
import { createDraft } from './stages/drafts';
import { lexPhrase } from './stages/lex';
import { recognizeNumbers } from './stages/numbers';
import { recognizeQuestion } from './stages/questions';
import { segmentItems } from './stages/segment';
import type { ParserContext, ParseResult, PhraseParser } from './types';

/** Builds nothing until its first use, and each language's indexes only once. */
export function createPhraseParser(context: ParserContext): PhraseParser {
  let environment: Environment | undefined;

  function getEnvironment(): Environment {
    return (environment ??= createEnvironment(context));
  }

  return {
    parsePhrase: (phrase) => parsePhrase(phrase, getEnvironment()),
    categorizeNote: (note, type) => categorizeNote(note, type, getEnvironment()),
  };
}

function parsePhrase(phrase: string, environment: Environment): ParseResult {
  if (isTooLong(phrase)) return { kind: 'refused', reason: 'tooLong' };
  const lexedWords = lexPhrase(phrase, environment);
  if (lexedWords.length === 0) return { kind: 'drafts', drafts: [] };

  const question = recognizeQuestion(lexedWords, phrase, environment);
  if (question) return { kind: 'question', question };

  let words = recognizeDates(lexedWords, environment);
  words = recognizeNumbers(words, environment.syntax);
  words = recognizeAccounts(words, environment);
  words = selectAmounts(words);
  if (words.filter(({ amount }) => amount).length > MAX_PHRASE_ITEM_COUNT) {
    return { kind: 'refused', reason: 'tooManyItems' };
  }
  const items = segmentItems(words, environment.syntax);
  return { kind: 'drafts', drafts: items.map((item) => createDraft(item, phrase, environment)) };
}

/** A code point takes one or two code units, so most lengths need no counting. */
function isTooLong(phrase: string): boolean {
  if (phrase.length <= MAX_PHRASE_LENGTH) return false;
  return phrase.length > 2 * MAX_PHRASE_LENGTH || countCodePoints(phrase) > MAX_PHRASE_LENGTH;
}
