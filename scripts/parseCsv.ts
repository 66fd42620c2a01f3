import { readFileSync } from 'node:fs';

import Big from 'big.js';

import { MAX_IMPORT_ROW_COUNT } from '../src/constants/limits';
import { FileRefusedError, type RefusalCode, type RowErrorCode } from '../src/domain/csv/errors';
import { interpretTable, isMappingComplete } from '../src/domain/csv/interpretTable';
import { readTable } from '../src/domain/csv/readTable';
import type { ImportRow, MappingQuestion } from '../src/domain/csv/types';
import { toDecimalString, toMinorUnits } from '../src/domain/money';

const REFUSAL_MESSAGES: Record<RefusalCode, string> = {
  fileTooLarge: 'The file is larger than 50 MB.',
  tooManyRows: `The file has more than ${MAX_IMPORT_ROW_COUNT} rows.`,
  tooManyAccounts: 'The file names too many accounts.',
  noRows: 'The file has no data rows.',
  notText: 'The file is not text. Save it as CSV.',
};

const ROW_ERROR_MESSAGES: Record<RowErrorCode, string> = {
  missingDate: 'The row has no date',
  invalidDate: 'Invalid date',
  missingAmount: 'The row has no amount',
  invalidAmount: 'Invalid amount',
  zeroAmount: 'The amount is zero',
  amountTooLarge: 'The amount is above the limit',
  unknownDirection: 'The direction is neither inflow nor outflow',
  unknownCurrency: 'Unknown currency',
  notCompleted: 'The status is not completed',
  extraCells: 'The row has more cells than the header',
  unclosedQuote: 'An unclosed quote joins this line with the following ones',
};

const QUESTION_MESSAGES: Record<MappingQuestion['topic'], (value: string) => string> = {
  columnMapping: () => 'The header names no date and amount columns. Choose them in the app.',
  dateOrder: (value) => `Ambiguous date order in "${value}". Choose day or month first in the app.`,
  decimalMark: (value) => `Ambiguous decimal mark in "${value}". Choose it in the app.`,
  isSignFlipped: (value) =>
    `"${value}" can be an inflow or an outflow. Choose the sign in the app.`,
};

function formatAmount(amount: string, currency: string | null): string {
  return toDecimalString(toMinorUnits(amount, currency ?? ''), currency ?? '');
}

/** An exchange gives one object in each of its currencies, so that each currency's sum is right. */
function describeRow(row: ImportRow): object[] {
  const { line, date, note, account, otherAccount, otherAmount } = row;
  const flowType = Big(row.amount).lt(0) ? 'expense' : 'income';
  const description = {
    line,
    date,
    amount: formatAmount(row.amount, account.currency),
    note,
    type: row.type === 'transaction' ? (otherAccount ? 'transfer' : flowType) : row.type,
    currency: account.currency,
    account: account.name || null,
    category: row.category || null,
    toAccount: otherAccount?.name || undefined,
  };
  if (!otherAmount || !otherAccount?.currency || otherAccount.currency === account.currency) {
    return [description];
  }
  const { currency, name } = otherAccount;
  const amount = formatAmount(otherAmount, currency);
  return [
    description,
    { ...description, amount, currency, account: name || null, toAccount: undefined },
  ];
}

async function describeFile(bytes: Uint8Array): Promise<object> {
  try {
    const { mapping, questions, rows, errors } = await interpretTable(await readTable(bytes));
    const describeQuestion = ({ topic, line, value }: MappingQuestion): object => ({
      line,
      message: QUESTION_MESSAGES[topic](value),
    });
    const isWarning = ({ topic }: MappingQuestion): boolean =>
      topic === 'isSignFlipped' || (topic === 'columnMapping' && isMappingComplete(mapping));
    const descriptions = rows.flatMap(describeRow);
    return {
      transactions: mapping.content === 'transactions' ? descriptions : [],
      valuations: mapping.content === 'valuations' ? descriptions : [],
      errors: [
        ...questions.filter((question) => !isWarning(question)).map(describeQuestion),
        ...errors.map(({ line, code, value }) => ({
          line,
          message: `${ROW_ERROR_MESSAGES[code]}: "${value}".`,
        })),
      ],
      warnings: questions.filter(isWarning).map(describeQuestion),
    };
  } catch (error) {
    if (!(error instanceof FileRefusedError)) throw error;
    return { transactions: [], errors: [{ line: 1, message: REFUSAL_MESSAGES[error.code] }] };
  }
}

async function printFileDescription(): Promise<void> {
  const [filePath] = process.argv.slice(2);
  if (!filePath) throw new Error('Usage: npm run -s parse:csv -- FILE');
  console.log(JSON.stringify(await describeFile(readFileSync(filePath))));
}

printFileDescription().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
