import { isLiabilityKind } from '../../records';
import type { Environment } from '../environment';
import type { WordClass } from '../grammar/types';
import type { ParserAccount } from '../types';
import { type AccountMention, isContentWord, type Word } from '../words';

export interface Transfer {
  source: ParserAccount | undefined;
  destination: ParserAccount | undefined;
  /** The phrase left an account to be guessed. */
  isGuessed: boolean;
}

export function hasWordClass(words: readonly Word[], wordClass: WordClass): boolean {
  return words.some(({ meaning }) => meaning[wordClass]);
}

/**
 * Returns the accounts of an item that moves money between the user's own accounts.
 * hasCategory says that the item names something bought or earned.
 */
export function findTransfer(
  words: readonly Word[],
  hasCategory: boolean,
  { accounts }: Environment,
): Transfer | undefined {
  const mentions = words.flatMap(({ mention }) => mention ?? []);
  const [first] = mentions;
  const second = mentions.find(({ account }) => account !== first?.account);
  const isTransfer = hasWordClass(words, 'transferVerb');
  const isWithdrawal = hasWordClass(words, 'withdrawalVerb');
  const isDeposit = hasWordClass(words, 'depositVerb');
  if (first && second) return orderAccounts(first, second, isWithdrawal, isDeposit);

  function guessOtherAccount(account: ParserAccount | undefined): ParserAccount | undefined {
    return [accounts.defaultAccount, ...accounts.byHint.bank].find(
      (other) => other && other !== account && !isLiabilityKind(other.kind),
    );
  }

  const cashAccount = accounts.byHint.cash[0];
  const account = first?.account;
  const namedBank = account?.kind === 'cash' ? undefined : account;
  const bank = namedBank ?? accounts.byHint.bank[0];
  const hasSubject = words.some((word) => isContentWord(word) && !isTransferWord(word));
  if (
    hasCategory &&
    hasSubject &&
    !(isTransfer && first?.marker.destination && !first.marker.instrument)
  ) {
    return undefined;
  }
  if (isWithdrawal) return { source: bank, destination: cashAccount, isGuessed: !namedBank };
  if (hasWordClass(words, 'incomeVerb') || hasWordClass(words, 'refundVerb')) return undefined;
  if (isDeposit && account?.kind === 'cash') {
    return { source: account, destination: bank, isGuessed: true };
  }
  if (isDeposit && account && !isLiabilityKind(account.kind)) {
    const source =
      account.kind === 'bank' && cashAccount ? cashAccount : guessOtherAccount(account);
    return { source, destination: account, isGuessed: true };
  }
  if (!first || !account) {
    const isBare = isTransfer && !hasSubject && !hasWordClass(words, 'spendVerb');
    return isBare
      ? { source: accounts.defaultAccount, destination: undefined, isGuessed: true }
      : undefined;
  }

  const { source, destination, instrument } = first.marker;
  if (isTransfer && source && !destination) {
    return hasSubject ? undefined : { source: account, destination: undefined, isGuessed: true };
  }
  if (hasSubject && !(isTransfer && destination)) return undefined;
  const isPayoff =
    isLiabilityKind(account.kind) &&
    !instrument &&
    (hasWordClass(words, 'payVerb') || account.kind === 'loan');
  if (isPayoff) {
    const payer =
      accounts.defaultAccount?.kind === 'bank' ? accounts.defaultAccount : accounts.byHint.bank[0];
    return { source: payer ?? guessOtherAccount(account), destination: account, isGuessed: true };
  }
  const isMove = isTransfer
    ? !(instrument && account.kind === 'credit')
    : destination && !instrument;
  return isMove
    ? { source: guessOtherAccount(account), destination: account, isGuessed: true }
    : undefined;
}

function isTransferWord({ meaning }: Word): boolean {
  return (
    meaning.withdrawalVerb ?? meaning.depositVerb ?? meaning.accountNoun ?? meaning.generic ?? false
  );
}

function orderAccounts(
  first: AccountMention,
  second: AccountMention,
  isWithdrawal: boolean,
  isDeposit: boolean,
): Transfer {
  /** Positive when the account is likelier the source. */
  function scoreAsSource({ account, marker }: AccountMention): number {
    if (account.kind === 'cash' && isWithdrawal) return -4;
    if (account.kind === 'cash' && isDeposit) return 4;
    if (marker.source) return 3;
    if (marker.destination) return -3;
    if (marker.instrument) return 2;
    return isLiabilityKind(account.kind) ? -1 : 0;
  }

  const isReversed = scoreAsSource(second) > scoreAsSource(first);
  const [source, destination] = isReversed ? [second, first] : [first, second];
  return { source: source.account, destination: destination.account, isGuessed: false };
}
