import Big from 'big.js';

import { forEachInTimeSlices, type TaskControl } from '../chunks';
import { getCell } from './cells';
import type { Detection } from './detectDateOrder';
import { readDirection, readFee, readSignedAmount } from './readSignedAmount';
import { createRowReader, InvalidRowError, type RowReader } from './rowReader';
import type { Mapping, Sign, Table, TableRow } from './types';

/** A transaction row, compared with the change of the running balance. */
interface BalanceCheck {
  row: TableRow;
  hasFee: boolean;
  isNegative: boolean;
  hasBalanceChange: boolean;
  /** The factor with which the amount, less the fee, equals the change of the balance. */
  sign: Sign | undefined;
}

interface SignDetection extends Pick<Mapping, 'signByLine'> {
  isSignFlipped: Detection<boolean>;
}

const SIGNS: Sign[] = [1, -1];
const ZERO = Big(0);

function listRowsOldestFirst(reader: RowReader, rows: TableRow[]): TableRow[] {
  const reversedRows = [...rows].reverse();
  const [firstDate, lastDate] = [rows, reversedRows].map((orderedRows) => {
    const datedRow = orderedRows.find((row) => reader.findDate(row));
    return datedRow && reader.findDate(datedRow);
  });
  return firstDate && lastDate && firstDate > lastDate ? reversedRows : rows;
}

async function checkBalances(
  table: Table,
  mapping: Mapping,
  control: TaskControl,
): Promise<BalanceCheck[]> {
  if (mapping.columns.balance === undefined) return [];
  const reader = createRowReader(table, mapping);
  const balanceByAccount = new Map<string, Big>();
  const checks: BalanceCheck[] = [];

  function checkRow(row: TableRow): void {
    const accountName = reader.readText(row, 'account');
    const previousBalance = balanceByAccount.get(accountName);
    const balance = reader.readAmount(row, mapping.columns.balance)?.value;
    if (balance) balanceByAccount.set(accountName, balance);
    const total = reader.findDate(row) && readSignedAmount(reader, row, readDirection(reader, row));
    if (!total || total.value.eq(0)) return;
    const fee = readFee(reader, row)?.value ?? ZERO;
    const amount = total.value.plus(fee);
    const change = previousBalance && balance?.minus(previousBalance);
    checks.push({
      row,
      hasFee: !fee.eq(0),
      isNegative: amount.lt(0),
      hasBalanceChange: change !== undefined,
      sign: SIGNS.find((sign) => change?.eq(amount.times(sign).minus(fee))),
    });
  }

  await forEachInTimeSlices(listRowsOldestFirst(reader, table.rows), control, (row) => {
    try {
      checkRow(row);
    } catch (error) {
      // readRows lists the invalid row.
      if (!(error instanceof InvalidRowError)) throw error;
    }
  });
  return checks;
}

/** Returns whether the running balance shows that the fees are charged on top of the amounts. */
export async function isFeeSeparate(
  table: Table,
  mapping: Mapping,
  control: TaskControl,
): Promise<boolean> {
  const checks = await checkBalances(table, mapping, control);
  const feeChecks = checks.filter(({ hasFee, hasBalanceChange }) => hasFee && hasBalanceChange);
  return feeChecks.filter(({ sign }) => sign).length * 2 > feeChecks.length;
}

/** Answers the question of proposedFlip from the running balance, where that is possible. */
export async function settleSigns(
  table: Table,
  mapping: Mapping,
  proposedFlip: Detection<boolean>,
  control: TaskControl,
): Promise<SignDetection> {
  if (!proposedFlip.ambiguousCell) return { isSignFlipped: proposedFlip };
  const checks = await checkBalances(table, mapping, control);
  const signByLine = new Map(
    checks.flatMap(({ row, sign }) => (sign ? [[row.line, sign] as const] : [])),
  );
  if (signByLine.size === 0 || signByLine.size * 2 < checks.length)
    return { isSignFlipped: proposedFlip };

  const positiveChecks = checks.filter(({ sign }) => sign === 1);
  const isMostlyAsWritten = positiveChecks.length * 2 > signByLine.size;
  // A card's balance can be the amount owed, which its purchases increase.
  const cardRow = proposedFlip.value && isMostlyAsWritten ? positiveChecks[0]?.row : undefined;
  const cardFlip = cardRow && {
    value: true,
    ambiguousCell: { line: cardRow.line, value: getCell(cardRow, mapping.columns.amount) },
  };
  const isUnsigned = !checks.some(({ isNegative }) => isNegative);
  const hasBothSigns = new Set(signByLine.values()).size === SIGNS.length;
  if (isUnsigned && (hasBothSigns || signByLine.size === checks.length)) {
    return { isSignFlipped: cardFlip ?? { value: false }, signByLine };
  }
  if (!isUnsigned && isMostlyAsWritten) return { isSignFlipped: cardFlip ?? { value: false } };
  // The user's answer also covers the unsettled rows, which signByLine would leave out.
  return { isSignFlipped: cardFlip ?? { ...proposedFlip, value: !isMostlyAsWritten } };
}
