import { normalizeText } from '../text';
import { findCurrency, parseAmountCell } from './amountCells';
import { type Column, countNonZeroCells, isMostly } from './cells';
import { findHeaderCurrency, findHeaderMeanings } from './headers';
import { BILLING_PATTERN } from './headerVocabulary';
import type { Columns } from './types';

function hasBillingName({ name }: Column): boolean {
  return BILLING_PATTERN.test(normalizeText(name));
}

function hasAmountName({ name }: Column): boolean {
  return findHeaderMeanings(name).some(({ role }) => role === 'amount');
}

/** With several accounts, the currencies are those of the accounts and not of foreign purchases. */
function hasForeignAmounts(fileColumns: Column[], { amount, currency, account }: Columns): boolean {
  const getCells = (index = -1): string[] => fileColumns[index]?.cells ?? [];
  const currencies = [
    ...getCells(currency).map(findCurrency),
    ...getCells(amount).map((cell) => parseAmountCell(cell)?.currency),
  ];
  return new Set(currencies.filter(Boolean)).size > 1 && new Set(getCells(account)).size <= 1;
}

/** Returns the amount and currency that the account was charged, if columns.amount is not that. */
export function findBilledColumns(fileColumns: Column[], columns: Columns): Columns {
  const namedAmount = fileColumns[columns.amount ?? -1];
  if (!namedAmount) return {};
  const amountColumns = fileColumns.filter(
    (column) =>
      hasAmountName(column) && countNonZeroCells(column) * 2 > countNonZeroCells(namedAmount),
  );
  const convertedAmount = hasForeignAmounts(fileColumns, columns)
    ? [namedAmount, ...amountColumns].find(({ name }) => findHeaderCurrency(name))
    : undefined;
  const billedAmount = amountColumns.find(hasBillingName) ?? convertedAmount;
  if (!billedAmount) return {};

  const currencyColumns = fileColumns.filter(({ cells }) => isMostly(cells, findCurrency));
  const billedCurrency = currencyColumns.find(hasBillingName);
  if (billedAmount === namedAmount && !billedCurrency) return {};
  const adjacentCurrency = currencyColumns.find(({ index }) => index === billedAmount.index + 1);
  return { amount: billedAmount.index, currency: (billedCurrency ?? adjacentCurrency)?.index };
}
