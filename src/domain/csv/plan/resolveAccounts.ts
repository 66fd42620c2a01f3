import { deriveId } from './deriveId';
import type { AccountAssignment, NewAccount, PlanContext, PlannedAccount } from './types';
import { MAX_ACCOUNT_NAME_LENGTH } from '../../../constants/limits';
import type { Currency } from '../../currencies';
import type { Account } from '../../records';
import { normalizeText, truncateText } from '../../text';
import { guessAccountKind } from '../cellVocabulary';
import { FileRefusedError } from '../errors';
import type { FileAccount, ImportRow } from '../types';

export const MAX_FILE_ACCOUNT_COUNT = 200;

export interface AccountResolver {
  assignments: AccountAssignment[];
  resolveAccount(fileAccount: FileAccount): PlannedAccount;
}

function toPlannedAccount(existing: Account): PlannedAccount {
  const { id, name, kind, currency } = existing;
  return { id, name, kind, currency, existing };
}

function shortenName(name: string, suffix = ''): string {
  return truncateText(name, MAX_ACCOUNT_NAME_LENGTH - suffix.length).trim() + suffix;
}

/** Returns the words of a file's name: `chase_2026-03.csv` gives `Chase`. */
export function deriveAccountName(fileName: string): string {
  const words = fileName.replace(/\.\w+$/, '').match(/[\p{L}\p{M}]+(\d{1,2}(?!\d))?/gu) ?? [];
  return words.map((word) => word.replace(/^./u, (letter) => letter.toUpperCase())).join(' ');
}

const placeholderIdByCurrency = new Map<Currency, string>();

/** Cached, since matching asks for it once a posting. */
export function getPlaceholderAccountId(currency: Currency): string {
  const id = placeholderIdByCurrency.get(currency) ?? deriveId('placeholderAccount', currency);
  placeholderIdByCurrency.set(currency, id);
  return id;
}

export function createPlaceholderAccount(currency: Currency): PlannedAccount {
  const id = getPlaceholderAccountId(currency);
  return { id, name: currency, kind: 'bank', currency, existing: null, isPlaceholder: true };
}

/** Returns the currencies that the file gives each account name, in order of appearance. */
function listCurrenciesByName(rows: readonly ImportRow[]): Map<string, Set<Currency>> {
  const currenciesByName = new Map<string, Set<Currency>>();
  for (const { account, otherAccount } of rows) {
    for (const { name, currency } of otherAccount ? [account, otherAccount] : [account]) {
      if (currency)
        currenciesByName.set(name, (currenciesByName.get(name) ?? new Set()).add(currency));
    }
  }
  return currenciesByName;
}

/** Assigns each account that rows name to an account of the ledger, or to a new one. */
export function createAccountResolver(
  rows: readonly ImportRow[],
  context: PlanContext,
): AccountResolver {
  const ledgerAccounts = context.accounts.filter(({ deletedAt }) => deletedAt === null);
  const currenciesByName = listCurrenciesByName(rows);
  const hasValuations = rows[0]?.type === 'valuation';
  const statementKind = context.isCardStatement ? 'credit' : 'bank';
  const assignments: AccountAssignment[] = [];
  const accountByKey = new Map<string, PlannedAccount>();

  function findByName(name: string, candidates: Account[]): Account | undefined {
    const matches = candidates.filter(
      (account) => normalizeText(account.name) === normalizeText(name),
    );
    return matches.find((account) => account.name === name) ?? matches[0];
  }

  /** A statement goes to the account that its file name mentions, else where the last one went. */
  function findForStatement(
    candidates: Account[],
    previous: Account | undefined,
  ): Account | undefined {
    const activeAccounts = candidates.filter(({ status }) => status === 'active');
    const fileWords = ` ${normalizeText(context.defaultAccountName)} `;
    return (
      activeAccounts.find(({ name }) => fileWords.includes(` ${normalizeText(name)} `)) ??
      previous ??
      activeAccounts.find(
        (account) =>
          !hasValuations &&
          account.kind === statementKind &&
          account.currency === (context.likelyCurrency ?? account.currency),
      )
    );
  }

  function planNewAccount(account: NewAccount, isRequested: boolean): PlannedAccount {
    // Reusing a deleted account's id would bring back its transactions.
    for (let index = 0; ; index += 1) {
      const id = deriveId('account', normalizeText(account.name), account.currency, index);
      const stored = context.accounts.find((candidate) => candidate.id === id);
      const planned = assignments.find((assignment) => assignment.account.id === id)?.account;
      if (!stored) return planned ?? { ...account, id, existing: null };
      const isRenamed = stored.deletedAt === null && stored.currency === account.currency;
      if (isRenamed && !isRequested) return toPlannedAccount(stored);
    }
  }

  function planAccount(key: string, { name, currency, kind }: FileAccount): PlannedAccount {
    const candidates = ledgerAccounts.filter(
      (account) => !currency || account.currency === currency,
    );
    const choice = context.accountChoices[key];
    const chosen = candidates.find(
      ({ id }) => choice && 'accountId' in choice && id === choice.accountId,
    );
    if (chosen) return toPlannedAccount(chosen);

    const baseName = shortenName(name || context.defaultAccountName);
    const suffixedName = shortenName(baseName, ` ${currency}`);
    const newChoice = choice && !('accountId' in choice) ? choice : undefined;
    const previous = candidates.find(({ id }) => id === context.previousAccountIds[key]);
    const sameNameAccount =
      findByName(baseName, candidates) ?? findByName(suffixedName, candidates);
    const existing =
      name === ''
        ? (sameNameAccount ?? findForStatement(candidates, previous))
        : (previous ?? sameNameAccount);
    if (existing && !newChoice) return toPlannedAccount(existing);

    const isNameShared =
      (currenciesByName.get(name)?.size ?? 0) > 1 || findByName(baseName, ledgerAccounts);
    const newAccount = {
      name: newChoice?.name ?? (currency && isNameShared ? suffixedName : baseName),
      kind: newChoice?.kind ?? kind ?? guessAccountKind(baseName) ?? statementKind,
      currency: currency ?? newChoice?.currency ?? context.likelyCurrency ?? context.baseCurrency,
    };
    return planNewAccount(newAccount, newChoice !== undefined);
  }

  return {
    assignments,
    resolveAccount(fileAccount) {
      const { name } = fileAccount;
      const [firstCurrency = null] = currenciesByName.get(name) ?? [];
      const currency = fileAccount.currency ?? firstCurrency;
      const key = `${name}\n${currency ?? ''}`;
      let account = accountByKey.get(key);
      if (!account) {
        if (assignments.length === MAX_FILE_ACCOUNT_COUNT)
          throw new FileRefusedError('tooManyAccounts');
        account = planAccount(key, { ...fileAccount, currency });
        accountByKey.set(key, account);
        assignments.push({ key, fileName: name, fileCurrency: currency, account });
      }
      return account;
    },
  };
}
