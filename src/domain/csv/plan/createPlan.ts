import { findOpeningBalances } from './openingBalances';
import { pairTransfers } from './pairTransfers';
import { createTransactionPlanner, createValuationPlanner } from './planRecords';
import { createAccountResolver, createPlaceholderAccount } from './resolveAccounts';
import { createCategoryResolver } from './resolveCategories';
import type {
  ImportPlan,
  PlanContext,
  PlannedTransaction,
  PlannedValuation,
  ResolvedRow,
} from './types';
import { MAX_ACCOUNT_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../../constants/limits';
import { createSubtaskControl, forEachInTimeSlices, type TaskControl } from '../../chunks';
import { getMaxAmount, toMinorUnits } from '../../money';
import { truncateText } from '../../text';
import type { ImportRow, Reading } from '../types';

function hasLongText({ note, account }: ImportRow): boolean {
  return (
    truncateText(note, MAX_NOTE_LENGTH) !== note ||
    truncateText(account.name, MAX_ACCOUNT_NAME_LENGTH) !== account.name
  );
}

/** Turns rows into the records that they describe. It does not yet look at what is stored. */
export async function createPlan(
  { rows, errors: readErrors }: Pick<Reading, 'rows' | 'errors'>,
  context: PlanContext,
  control: TaskControl = {},
): Promise<ImportPlan> {
  const { assignments, resolveAccount } = createAccountResolver(rows, context);
  const errors = [...readErrors];
  const resolvedRows: ResolvedRow[] = [];
  let shortenedRowCount = 0;
  await forEachInTimeSlices(rows, createSubtaskControl(control, 0, 0.2), (row) => {
    const account = resolveAccount(row.account);
    const amount = toMinorUnits(row.amount, account.currency);
    const otherAccount = row.otherAccount && resolveAccount(row.otherAccount);
    const otherAmount =
      otherAccount && row.otherAmount
        ? toMinorUnits(row.otherAmount, otherAccount.currency)
        : undefined;
    const isTooLarge =
      Math.abs(amount) > getMaxAmount(account.currency) ||
      (otherAmount ?? 0) > getMaxAmount(otherAccount?.currency ?? '');
    if (row.type === 'transaction' && (amount === 0 || isTooLarge)) {
      errors.push({
        line: row.line,
        code: isTooLarge ? 'amountTooLarge' : 'zeroAmount',
        value: row.amount,
      });
      return;
    }
    if (hasLongText(row)) shortenedRowCount += 1;
    resolvedRows.push({ row, account, amount, otherAccount, otherAmount });
  });

  const categories = createCategoryResolver(context);
  const accountNames = new Set(assignments.map(({ fileName }) => fileName));
  const transactionRows = await pairTransfers(
    resolvedRows.filter(({ row }) => row.type === 'transaction'),
    accountNames,
    { signal: control.signal },
  );
  const recordControl = createSubtaskControl(control, 0.2, 1);
  const transactions: PlannedTransaction[] = [];
  const planTransaction = createTransactionPlanner(categories, accountNames);
  await forEachInTimeSlices(transactionRows, recordControl, (row) =>
    transactions.push(planTransaction(row)),
  );

  const valuationRows = resolvedRows.filter(({ row }) => row.type === 'valuation');
  const valuations: PlannedValuation[] = [];
  const planValuation = createValuationPlanner(valuationRows);
  await forEachInTimeSlices(valuationRows, recordControl, (row) =>
    valuations.push(planValuation(row)),
  );

  const accounts = assignments.flatMap(({ account }) => [
    account,
    createPlaceholderAccount(account.currency),
  ]);
  const [firstRow, lastRow] = [rows[0], rows.at(-1)];
  return {
    assignments,
    accountById: new Map(accounts.map((account) => [account.id, account])),
    categories: categories.newCategories,
    transactions,
    valuations,
    keptValuations: [],
    isNewestFirst:
      firstRow?.exported !== undefined || (firstRow?.date ?? '') > (lastRow?.date ?? ''),
    openingBalances: findOpeningBalances(resolvedRows),
    errors: errors.sort((first, second) => first.line - second.line),
    shortenedRowCount,
  };
}
