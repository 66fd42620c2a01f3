import { DEFAULT_CATEGORIES } from '../../categories';
import { isLiabilityKind } from '../../records';
import type { AccountIndex } from '../accountIndex';
import type { ParserAccount } from '../types';
import { type AccountMention, hasWordClass, isContentWord, type Word } from '../words';

export interface Transfer {
  source: ParserAccount | undefined;
  destination: ParserAccount | undefined;
  /** The phrase left an account to be guessed. */
  isGuessed: boolean;
}

/**
 * Returns the accounts of an item that moves money between the user's own accounts.
 * hasCategory says that the item names something bought or earned.
 */
export function findTransfer(
  words: readonly Word[],
  hasCategory: boolean,
  accounts: AccountIndex,
): Transfer | undefined {
  const mentions = words.flatMap(({ mention }) => mention ?? []);
  const [first] = mentions;
  const second = mentions.find(({ account }) => account !== first?.account);
  if (first && second) return orderAccounts(first, second, words);

  const hasSubject = words.some((word) => isContentWord(word) && !isTransferWord(word));
  const isTransfer = hasWordClass(words, 'transferVerb');
  // "moved 200 to savings for the holiday" is a transfer whatever its purpose.
  if (isTransfer && first?.marker.destination && !(hasSubject && first.marker.instrument)) {
    return guessSource(first.account, accounts);
  }
  const impliedAccount = findImpliedDestination(words, accounts);
  if (impliedAccount && !first?.marker.destination) {
    const transfer = guessSource(impliedAccount, accounts);
    return first && first.account !== impliedAccount
      ? { ...transfer, source: first.account }
      : transfer;
  }
  const isWithdrawal = hasWordClass(words, 'withdrawalVerb');
  // An account settles it: "am Automaten von Checking abgehoben" is no vending machine.
  if (isWithdrawal && first?.marker.source && !namesFee(words)) {
    return createWithdrawal(first.account, accounts);
  }
  if (hasSubject && hasCategory) return undefined;
  if (isWithdrawal) return createWithdrawal(first?.account, accounts);
  if (hasWordClass(words, 'incomeVerb') || hasWordClass(words, 'refundVerb')) return undefined;
  if (hasWordClass(words, 'depositVerb') && (first || !hasSubject))
    return createDeposit(first?.account, accounts);
  if (hasSubject) return undefined;
  if (first) return findOneSidedTransfer(first, words, accounts);
  const isBare = isTransfer && !hasWordClass(words, 'spendVerb');
  return isBare
    ? { source: accounts.defaultAccount, destination: undefined, isGuessed: true }
    : undefined;
}

/** "invested 500 in an index fund" is no spending. "saved 6 on shoes" is no transfer. */
function findImpliedDestination(
  words: readonly Word[],
  { byHint }: AccountIndex,
): ParserAccount | undefined {
  if (hasWordClass(words, 'incomeVerb')) return undefined;
  if (hasWordClass(words, 'investVerb')) return byHint.investment[0];
  return hasWordClass(words, 'saveVerb') && !words.some(isContentWord)
    ? byHint.savings[0]
    : undefined;
}

function namesFee(words: readonly Word[]): boolean {
  return words.some(({ term }) => term?.categoryId === DEFAULT_CATEGORIES.taxesFees.id);
}

function isTransferWord({ meaning }: Word): boolean {
  const { withdrawalVerb, depositVerb, accountNoun, accountHint, balanceNoun, billNoun } = meaning;
  return (
    (withdrawalVerb ?? depositVerb ?? accountNoun ?? accountHint ?? balanceNoun ?? billNoun) !==
    undefined
  );
}

/** "paid off Visa 650", "200 to savings", "transfer 50 from checking" */
function findOneSidedTransfer(
  { account, marker }: AccountMention,
  words: readonly Word[],
  accounts: AccountIndex,
): Transfer | undefined {
  const isPayment =
    hasWordClass(words, 'payVerb') || hasWordClass(words, 'billNoun') || account.kind === 'loan';
  if (isLiabilityKind(account.kind) && isPayment && !marker.instrument)
    return guessSource(account, accounts);
  if (hasWordClass(words, 'transferVerb')) {
    const isSource = marker.source ?? marker.instrument;
    return isSource
      ? { source: account, destination: undefined, isGuessed: true }
      : guessSource(account, accounts);
  }
  return marker.destination && !marker.instrument ? guessSource(account, accounts) : undefined;
}

/** The source is the default account, unless that is the destination or a debt. */
function guessSource(
  destination: ParserAccount,
  { defaultAccount, byHint }: AccountIndex,
): Transfer {
  const source = [defaultAccount, ...byHint.bank, ...byHint.cash].find(
    (account) => account && account !== destination && !isLiabilityKind(account.kind),
  );
  return { source, destination, isGuessed: true };
}

function createWithdrawal(account: ParserAccount | undefined, { byHint }: AccountIndex): Transfer {
  const source = account?.kind === 'cash' ? undefined : account;
  const destination = account?.kind === 'cash' ? account : byHint.cash[0];
  return { source: source ?? byHint.bank[0], destination, isGuessed: !source || !destination };
}

function createDeposit(account: ParserAccount | undefined, accounts: AccountIndex): Transfer {
  const { cash, bank } = accounts.byHint;
  if (!account || account.kind === 'cash')
    return { source: account ?? cash[0], destination: bank[0], isGuessed: true };
  if (account.kind === 'bank' && cash[0])
    return { source: cash[0], destination: account, isGuessed: true };
  return guessSource(account, accounts);
}

function orderAccounts(
  first: AccountMention,
  second: AccountMention,
  words: readonly Word[],
): Transfer {
  /** Higher when the account is likelier the source. */
  function scoreAsSource({ account, marker }: AccountMention): number {
    if (account.kind === 'cash' && hasWordClass(words, 'withdrawalVerb')) return -4;
    if (account.kind === 'cash' && hasWordClass(words, 'depositVerb')) return 4;
    if (isLiabilityKind(account.kind) && hasWordClass(words, 'payVerb')) return -4;
    if (marker.source) return 3;
    if (marker.destination) return -3;
    if (marker.instrument) return 2;
    return isLiabilityKind(account.kind) ? -1 : 0;
  }

  const isReversed = scoreAsSource(second) > scoreAsSource(first);
  const [source, destination] = isReversed ? [second, first] : [first, second];
  return { source: source.account, destination: destination.account, isGuessed: false };
}
