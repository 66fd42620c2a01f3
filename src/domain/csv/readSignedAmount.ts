import Big from 'big.js';

import type { Currency } from '../currencies';
import { type Direction, findCardDirection, findDirection, isFeeLabel } from './cellVocabulary';
import { createRowError, InvalidRowError, type RowReader } from './rowReader';
import type { TableRow } from './types';

interface SignedAmount {
  value: Big;
  currency: Currency | null;
}

const ZERO = Big(0);

export function readDirection(reader: RowReader, row: TableRow): Direction | null {
  const text = reader.readText(row, 'direction');
  if (reader.mapping.hasCardDirections) return findCardDirection(text);
  return findDirection(text) ?? (isFeeLabel(text) ? 'outflow' : null);
}

/** Returns a charged fee as a positive value, whichever sign the fee column uses. */
export function readFee(reader: RowReader, row: TableRow): SignedAmount | null {
  const fee = reader.readAmount(row, reader.mapping.columns.fee);
  return fee && reader.mapping.isFeeNegative ? { ...fee, value: fee.value.neg() } : fee;
}

function readDebitAndCredit(reader: RowReader, row: TableRow): SignedAmount | null {
  const { columns, isDebitNegative, isCreditNegative } = reader.mapping;
  const debit = reader.readAmount(row, columns.debit);
  const credit = reader.readAmount(row, columns.credit);
  if (!debit && !credit) return null;
  const outflow = (debit?.value ?? ZERO).times(isDebitNegative ? -1 : 1);
  const inflow = (credit?.value ?? ZERO).times(isCreditNegative ? -1 : 1);
  return { value: inflow.minus(outflow), currency: debit?.currency ?? credit?.currency ?? null };
}

function readSingleAmount(
  reader: RowReader,
  row: TableRow,
  direction: Direction | null,
): SignedAmount | null {
  const { columns, isSignFromDirection, isUnmarkedDebit, signByLine } = reader.mapping;
  const transferAmount =
    direction === 'transfer' ? reader.readAmount(row, columns.transferAmount) : null;
  const amount = transferAmount ?? reader.readAmount(row, columns.amount);
  if (!amount || amount.hasDirectionMark || amount.value.eq(0)) return amount;
  if (signByLine) {
    const sign = signByLine.get(row.line);
    if (sign) return { ...amount, value: amount.value.times(sign) };
    throw new InvalidRowError(
      createRowError(row, 'unknownDirection', reader.readText(row, 'amount')),
    );
  }
  if (!isSignFromDirection)
    return isUnmarkedDebit ? { ...amount, value: amount.value.neg() } : amount;
  const hasDestination = (columns.toAccount ?? columns.toAmount) !== undefined;
  if (!direction || (direction === 'transfer' && !hasDestination)) {
    throw new InvalidRowError(
      createRowError(row, 'unknownDirection', reader.readText(row, 'direction')),
    );
  }
  // In Emberlog's export, a positive transfer came from an account that has been deleted.
  const isInflow = direction === 'inflow' || (direction === 'transfer' && columns.id !== undefined);
  return isInflow ? amount : { ...amount, value: amount.value.neg() };
}

/** Returns the change of the account's balance, including the fee. */
export function readSignedAmount(
  reader: RowReader,
  row: TableRow,
  direction: Direction | null,
): SignedAmount | null {
  const { columns, isSignFlipped } = reader.mapping;
  const received = direction === 'inflow' ? reader.readAmount(row, columns.toAmount) : null;
  if (received?.value.gt(0)) {
    return { value: received.value, currency: reader.readCurrency(row, 'toCurrency') };
  }
  const amount =
    columns.amount === undefined
      ? readDebitAndCredit(reader, row)
      : readSingleAmount(reader, row, direction);
  const fee = readFee(reader, row);
  if (!amount && !fee) return null;
  const value = amount?.value ?? ZERO;
  return {
    value: (isSignFlipped ? value.neg() : value).minus(fee?.value ?? ZERO),
    currency: (amount ?? fee)?.currency ?? reader.readCurrency(row, 'currency'),
  };
}
