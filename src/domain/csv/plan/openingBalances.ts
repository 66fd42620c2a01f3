import type { PlannedAccount, PlannedSide, ResolvedRow } from './types';
import { toLocalDate } from '../../dates';
import { type MinorUnits, sumAmounts, toMinorUnits } from '../../money';

/** Returns the balance before the oldest row, if the running balance agrees with the amounts. */
function inferFromRunningBalance(rows: ResolvedRow[]): MinorUnits | undefined {
  const total = sumAmounts(rows.map(({ amount }) => amount));
  const ends = [rows[0], rows.at(-1)];
  for (const [oldest, newest] of [ends, [...ends].reverse()]) {
    if (oldest?.row.balance === undefined || newest?.row.balance === undefined) return undefined;
    const { currency } = oldest.account;
    const openingBalance = toMinorUnits(oldest.row.balance, currency) - oldest.amount;
    if (openingBalance + total === toMinorUnits(newest.row.balance, currency))
      return openingBalance;
  }
  return undefined;
}

/** Returns, by account id, the opening balance that rows state or that their balances imply. */
export function findOpeningBalances(rows: readonly ResolvedRow[]): Map<string, MinorUnits> {
  const rowsByAccount = new Map<PlannedAccount, ResolvedRow[]>();
  for (const row of rows) {
    if (!rowsByAccount.has(row.account)) rowsByAccount.set(row.account, []);
    rowsByAccount.get(row.account)?.push(row);
  }
  const openingBalances = new Map<string, MinorUnits>();
  for (const [account, accountRows] of rowsByAccount) {
    const statedRows = accountRows.filter(({ row }) => row.type === 'openingBalance');
    const openingBalance =
      statedRows.length > 0
        ? sumAmounts(statedRows.map(({ amount }) => amount))
        : !account.existing && inferFromRunningBalance(accountRows);
    if (openingBalance) openingBalances.set(account.id, openingBalance);
  }
  return openingBalances;
}

/**
 * Returns, by account id, the sum of the sides dated before the day on which the user
 * entered the account's opening balance. That balance includes them already.
 */
export function sumEarlierSides(
  sides: readonly PlannedSide[],
  accountById: ReadonlyMap<string, PlannedAccount>,
): Map<string, MinorUnits> {
  const openingDateById = new Map(
    [...accountById].map(([id, { existing }]) => [
      id,
      existing ? toLocalDate(new Date(existing.createdAt)) : '',
    ]),
  );
  const sums = new Map<string, MinorUnits>();
  for (const { accountId, date, amount } of sides) {
    if (date < (openingDateById.get(accountId) ?? ''))
      sums.set(accountId, (sums.get(accountId) ?? 0) + amount);
  }
  return sums;
}
