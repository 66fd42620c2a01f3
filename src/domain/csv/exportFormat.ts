import Papa from 'papaparse';

import { MAX_ACCOUNT_NAME_LENGTH } from '../../constants/limits';
import { negateAmount, toDecimalString } from '../money';
import type { Account, Transaction } from '../records';
import { normalizeText, truncateText } from '../text';
import type { ColumnRole } from './types';

/** The export's column names, in order. They stay in English, so any language can import them. */
export const EXPORT_COLUMNS = {
  date: 'Date',
  direction: 'Type',
  amount: 'Amount',
  currency: 'Currency',
  account: 'Account',
  category: 'Category',
  memo: 'Note',
  toAccount: 'To account',
  toAmount: 'To amount',
  toCurrency: 'To currency',
  originalAmount: 'Original amount',
  originalCurrency: 'Original currency',
  oneOff: 'One-off',
  accountKind: 'Account kind',
  toAccountKind: 'To account kind',
  id: 'ID',
} satisfies Partial<Record<ColumnRole, string>>;

type ExportRow = Partial<Record<keyof typeof EXPORT_COLUMNS, string>>;
type ExportAccount = Pick<Account, 'id' | 'name' | 'kind' | 'currency'>;

const EXPORT_ROLES = Object.keys(EXPORT_COLUMNS) as (keyof ExportRow)[];
const LINE_END = '\r\n';
/** Text that a spreadsheet would run as a formula, or that looks like such text once escaped. */
const FORMULA_START = /^'*[=+\-@\t\r]/;

/** Starts with a byte order mark, without which Excel does not read UTF-8. */
export const EXPORT_HEADER = `\ufeff${Object.values(EXPORT_COLUMNS).join(',')}${LINE_END}`;

function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}

/** Numbers the accounts that share a name, since an import tells accounts apart by name. */
function assignUniqueNames(accounts: readonly ExportAccount[]): ExportAccount[] {
  const usedKeys = new Set<string>();
  return accounts.map((account) => {
    let name = account.name;
    for (let number = 2; usedKeys.has(normalizeText(name)); number += 1) {
      const suffix = ` (${number})`;
      name = truncateText(account.name, MAX_ACCOUNT_NAME_LENGTH - suffix.length) + suffix;
    }
    usedKeys.add(normalizeText(name));
    return { ...account, name };
  });
}

function describeSides(
  transaction: Transaction,
  from?: ExportAccount,
  to?: ExportAccount,
): ExportRow {
  const account = from ?? to;
  if (!account) return {};
  const receivedAmount = transaction.toAmount ?? transaction.amount;
  const ownAmount =
    transaction.type === 'income' ? transaction.amount : negateAmount(transaction.amount);
  return {
    // A transfer from a deleted account is written from the side of the surviving account.
    amount: toDecimalString(from ? ownAmount : receivedAmount, account.currency),
    currency: account.currency,
    account: escapeFormula(account.name),
    accountKind: account.kind,
    ...(from &&
      to && {
        toAccount: escapeFormula(to.name),
        toAmount: toDecimalString(receivedAmount, to.currency),
        toCurrency: to.currency,
        toAccountKind: to.kind,
      }),
  };
}

/** Returns a function that formats transactions as CSV lines. accounts excludes deleted ones. */
export function createExportFormatter(
  accounts: readonly ExportAccount[],
  categoryNameById: ReadonlyMap<string, string>,
): (transactions: readonly Transaction[]) => string {
  const accountById = new Map(assignUniqueNames(accounts).map((account) => [account.id, account]));

  function toCells(transaction: Transaction): string[] {
    const { accountId, toAccountId, categoryId, originalAmount, originalCurrency } = transaction;
    const row: ExportRow = {
      date: transaction.date,
      direction: transaction.type,
      ...describeSides(transaction, accountById.get(accountId), accountById.get(toAccountId ?? '')),
      category: escapeFormula(categoryNameById.get(categoryId ?? '') ?? ''),
      memo: escapeFormula(transaction.note),
      ...(originalAmount !== null &&
        originalCurrency !== null && {
          originalAmount: toDecimalString(originalAmount, originalCurrency),
          originalCurrency,
        }),
      oneOff: transaction.isOneOff ? 'yes' : '',
      id: transaction.id,
    };
    return EXPORT_ROLES.map((role) => row[role] ?? '');
  }

  return (transactions) =>
    transactions.length > 0
      ? Papa.unparse(transactions.map(toCells), { newline: LINE_END }) + LINE_END
      : '';
}
