import type { AccountKind } from '../../records';
import type { Environment } from '../environment';
import type { Meaning, WordClass } from '../grammar/types';
import type { ParserAccount } from '../types';
import {
  getMeaning,
  hasWordClass,
  isContentWord,
  mergeWords,
  NO_MEANING,
  type Reading,
  type Word,
} from '../words';

const MAX_NAME_WORD_COUNT = 5;
const PAYMENT_KINDS: AccountKind[] = ['cash', 'bank', 'credit'];
const ACCOUNT_CLASSES: WordClass[] = [
  'transferVerb',
  'withdrawalVerb',
  'depositVerb',
  'payVerb',
  'balanceNoun',
  'questionWord',
];

/** Merges each reference to an account with its article and preposition: "on my Visa card". */
export function recognizeAccounts(words: readonly Word[], environment: Environment): Word[] {
  if (!words.some((word) => listCandidateAccounts(word, environment).length > 0)) return [...words];
  const concernsAccounts = ACCOUNT_CLASSES.some((wordClass) => hasWordClass(words, wordClass));
  const termCount = words.filter(({ term }) => term).length;
  const { hasPostpositions } = environment.syntax;

  return mergeWords(words, (index, word) => {
    const hasPreposition = !hasPostpositions && isAccountMarker(word.meaning);
    let nameIndex = hasPreposition ? index + 1 : index;
    if (getMeaning(words, nameIndex).article) nameIndex++;
    const name = readAccountName(words, nameIndex, environment);
    const nameWord = words[nameIndex];
    if (!name || !nameWord) return undefined;

    const hasPostposition = hasPostpositions && isAccountMarker(getMeaning(words, name.endIndex));
    let marker = hasPreposition ? word.meaning : NO_MEANING;
    if (hasPostposition) marker = getMeaning(words, name.endIndex);
    const endIndex = hasPostposition ? name.endIndex + 1 : name.endIndex;

    // In "spent 30 on Amazon", the only subject is a store, even with a card of that name.
    const isOnlySubject =
      termCount === 1 && isTermOnly(nameWord) && name.endIndex === nameIndex + 1;
    const followsNumber = words[index - 1]?.number !== undefined && !hasPreposition;
    const isMention = isAccountMeant(nameWord, name.value, {
      isMarked: marker !== NO_MEANING && !(marker.purpose && isOnlySubject),
      isTrailing: followsNumber && !words[endIndex]?.number,
      precedesContent: isContentWord(words[endIndex]),
      concernsAccounts,
    });
    const mention = { account: name.value, marker };
    return isMention ? { value: { mention }, endIndex } : undefined;
  });
}

function isTermOnly({ term, meaning }: Word): boolean {
  return term !== undefined && !meaning.accountHint;
}

function isAccountMarker({ source, destination, instrument }: Meaning): boolean {
  return source ?? destination ?? instrument ?? false;
}

function listCandidateAccounts(word: Word | undefined, { accounts }: Environment): ParserAccount[] {
  if (!word || word.number) return [];
  if (word.namedAccount) return [word.namedAccount];
  const { accountHint, accountNoun } = word.meaning;
  const byNamePart = accountNoun ? undefined : accounts.byNamePart.get(word.text);
  return byNamePart ?? (accountHint ? accounts.byHint[accountHint] : []);
}

/** Reads consecutive words that agree on one account, such as "Chase credit card". */
function readAccountName(
  words: readonly Word[],
  startIndex: number,
  environment: Environment,
): Reading<ParserAccount> | undefined {
  let candidates = listCandidateAccounts(words[startIndex], environment);
  if (candidates.length === 0) return undefined;
  let endIndex = startIndex + 1;
  for (; endIndex < startIndex + MAX_NAME_WORD_COUNT; endIndex++) {
    const nextCandidates = listCandidateAccounts(words[endIndex], environment);
    const sharedCandidates = candidates.filter((account) => nextCandidates.includes(account));
    if (sharedCandidates.length > 0) {
      candidates = sharedCandidates;
    } else if (!getMeaning(words, endIndex).accountNoun) {
      // "cuenta Savings" names the account after a general word.
      const isNamedNext = getMeaning(words, endIndex - 1).accountNoun && nextCandidates.length > 0;
      if (!isNamedNext) break;
      candidates = nextCandidates;
    }
  }
  return candidates[0] && { value: candidates[0], endIndex };
}

interface MentionContext {
  /** Has a preposition such as "from" or "with". */
  isMarked: boolean;
  /** Directly follows an amount. */
  isTrailing: boolean;
  precedesContent: boolean;
  /** The phrase has a word that calls for an account, such as "transfer". */
  concernsAccounts: boolean;
}

/** Tells "on my card" from "birthday card", and an account named Car from "car repair". */
function isAccountMeant(word: Word, account: ParserAccount, context: MentionContext): boolean {
  const { isMarked, isTrailing, precedesContent, concernsAccounts } = context;
  const { accountHint, accountNoun } = word.meaning;
  if (account.kind === 'otherAsset' && word.term) return false;
  if (word.namedAccount) {
    if (!isTermOnly(word) || isMarked) return true;
    return !precedesContent && (isTrailing || concernsAccounts || account.kind === 'loan');
  }
  if (accountHint === 'cash' || (accountHint === 'credit' && !accountNoun)) return true;
  // One word of a name, as "Bob" in "Loan from Bob", is weak evidence for what nobody pays with.
  if (!accountHint && (word.term ?? !PAYMENT_KINDS.includes(account.kind))) {
    return isMarked && concernsAccounts && !precedesContent;
  }
  return isMarked || (!precedesContent && (isTrailing || concernsAccounts));
}
