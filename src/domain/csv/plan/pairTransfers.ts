import { createDayIndex } from './dayIndex';
import { getTransferHint, MAX_TRANSFER_DAY_DISTANCE } from './transferHints';
import type { ResolvedRow } from './types';
import { forEachInTimeSlices, type TaskControl } from '../../chunks';

function canPair(outflow: ResolvedRow, inflow: ResolvedRow): boolean {
  return (
    outflow.account.id !== inflow.account.id &&
    (outflow.otherAccount ?? inflow.account).id === inflow.account.id &&
    (inflow.otherAccount ?? outflow.account).id === outflow.account.id
  );
}

/**
 * Merges the two rows of each transfer into its outflow. Equal and opposite amounts are not enough:
 * one row must say that it is a transfer, and the other must not have an ordinary category.
 */
export async function pairTransfers(
  rows: readonly ResolvedRow[],
  accountNames: ReadonlySet<string>,
  control: TaskControl,
): Promise<ResolvedRow[]> {
  const markedRows = new Set<ResolvedRow>();
  const outflows: ResolvedRow[] = [];
  const inflowsByAmount = createDayIndex<ResolvedRow>();
  const markedInflows = createDayIndex<ResolvedRow>();
  await forEachInTimeSlices(rows, control, (resolved) => {
    const { row, account, amount } = resolved;
    const hint = getTransferHint(resolved, accountNames);
    if (hint === 'none') return;
    const isMarked = hint === 'marked';
    if (isMarked) markedRows.add(resolved);
    if (amount < 0) outflows.push(resolved);
    else inflowsByAmount.add(`${account.currency} ${amount}`, row.date, resolved);
    if (amount > 0 && isMarked) markedInflows.add('', row.date, resolved);
  });
  if (markedRows.size === 0) return [...rows];

  const inflowByOutflow = new Map<ResolvedRow, ResolvedRow>();
  const pairedInflows = new Set<ResolvedRow>();
  const pairOutflows = (
    takeInflow: (outflow: ResolvedRow) => ResolvedRow | undefined,
  ): Promise<void> =>
    forEachInTimeSlices(outflows, control, (outflow) => {
      const inflow = inflowByOutflow.has(outflow) ? undefined : takeInflow(outflow);
      if (!inflow) return;
      inflowByOutflow.set(outflow, inflow);
      pairedInflows.add(inflow);
    });

  for (let dayDistance = 0; dayDistance <= MAX_TRANSFER_DAY_DISTANCE; dayDistance += 1) {
    await pairOutflows((outflow) =>
      inflowsByAmount.take(
        `${outflow.account.currency} ${-outflow.amount}`,
        outflow.row.date,
        dayDistance,
        (inflow) => canPair(outflow, inflow) && (markedRows.has(outflow) || markedRows.has(inflow)),
      ),
    );
  }
  // The amounts of an exchange differ, so both rows must be marked and share their day.
  await pairOutflows((outflow) =>
    markedInflows.take(
      '',
      outflow.row.date,
      0,
      (inflow) =>
        markedRows.has(outflow) &&
        !pairedInflows.has(inflow) &&
        inflow.account.currency !== outflow.account.currency &&
        canPair(outflow, inflow),
    ),
  );

  return rows
    .filter((row) => !pairedInflows.has(row))
    .map((row) => {
      const inflow = inflowByOutflow.get(row);
      return inflow
        ? { ...row, otherAccount: inflow.account, otherAmount: inflow.amount, otherRow: inflow.row }
        : row;
    });
}
