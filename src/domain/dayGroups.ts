import type { LocalDate } from './dates';
import type { TransactionSummary } from './records';

export type DayGroupItem =
  | { kind: 'day'; date: LocalDate; transactions: TransactionSummary[] }
  | { kind: 'transaction'; transaction: TransactionSummary; isFirst: boolean; isLast: boolean };

/** Flattens transactions, which are in date order, into a header and rows for each day. */
export function groupByDay(transactions: readonly TransactionSummary[]): DayGroupItem[] {
  const items: DayGroupItem[] = [];
  let dayTransactions: TransactionSummary[] = [];
  transactions.forEach((transaction, index) => {
    const { date } = transaction;
    const isFirst = date !== transactions[index - 1]?.date;
    const isLast = date !== transactions[index + 1]?.date;
    if (isFirst) {
      dayTransactions = [];
      items.push({ kind: 'day', date, transactions: dayTransactions });
    }
    dayTransactions.push(transaction);
    items.push({ kind: 'transaction', transaction, isFirst, isLast });
  });
  return items;
}
