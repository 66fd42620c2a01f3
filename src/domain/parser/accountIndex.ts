import type { AccountKind } from '../records';
import type { Lexicon } from './grammar/lexicon';
import type { AccountHint } from './grammar/types';
import { createTermIndex, findLongestTerm, type TermIndex, updateTerm } from './text/termIndex';
import { tokenizeText } from './text/tokenize';
import type { ParserAccount, ParserContext } from './types';

export interface AccountIndex {
  byName: TermIndex<ParserAccount>;
  /** "chase" lists "Chase Checking" and "Chase Sapphire". */
  byNamePart: Map<string, ParserAccount[]>;
  /** The likeliest account is first. */
  byHint: Record<AccountHint, ParserAccount[]>;
  defaultAccount: ParserAccount | undefined;
}

const MIN_NAME_PART_LENGTH = 3;

export function createAccountIndex(context: ParserContext, lexicon: Lexicon): AccountIndex {
  const defaultAccount =
    context.accounts.find(({ id }) => id === context.defaultAccountId) ?? context.accounts[0];
  const accounts = defaultAccount ? [...new Set([defaultAccount, ...context.accounts])] : [];
  const byName = createTermIndex<ParserAccount>('key');
  const byNamePart = new Map<string, ParserAccount[]>();
  const savingsAccounts: ParserAccount[] = [];

  for (const account of accounts) {
    // An emoji in a name is not spoken.
    const tokens = tokenizeText(account.name).filter(({ script }) => script !== 'symbol');
    const parts = tokens.map(({ key }) => key);
    updateTerm(byName, parts, (current) => current ?? account);
    tokens.forEach(({ text, script }, index) => {
      const meaning = findLongestTerm(lexicon.meanings, tokens, index)?.value;
      if (meaning?.accountHint === 'savings') savingsAccounts.push(account);
      if (script === 'letters' && text.length >= MIN_NAME_PART_LENGTH && !meaning?.isFunctionWord) {
        byNamePart.set(text, [...(byNamePart.get(text) ?? []), account]);
      }
    });
  }

  function listByKind(kind: AccountKind): ParserAccount[] {
    return accounts.filter((account) => account.kind === kind);
  }

  const checkingAccounts = listByKind('bank').filter((bank) => !savingsAccounts.includes(bank));
  const byHint = {
    cash: listByKind('cash'),
    bank: [...checkingAccounts, ...savingsAccounts],
    savings: savingsAccounts,
    card: [...listByKind('credit'), ...checkingAccounts],
    credit: listByKind('credit'),
    investment: listByKind('investment'),
    loan: listByKind('loan'),
  };
  return { byName, byNamePart, byHint, defaultAccount };
}
