import { z } from 'zod';

import { isCurrency } from './currencies';
import { isLocalDate } from './dates';
import { getMaxAmount, getMaxBalance } from './money';
import {
  ACCOUNT_KINDS,
  CATEGORY_TYPES,
  FREQUENCIES,
  type RecordDataByType,
  type RecordType,
  RULE_STATUSES,
  STATUSES,
  type SyncRecord,
  TRANSACTION_SOURCES,
  TRANSACTION_TYPES,
  type TransactionTemplate,
} from './records';
import { removeUnstorableCharacters, truncateText } from './text';
import { type ValidationCode, ValidationError } from './validationError';
import {
  MAX_ACCOUNT_NAME_LENGTH,
  MAX_CATEGORY_NAME_LENGTH,
  MAX_ICON_NAME_LENGTH,
  MAX_KEYWORD_COUNT,
  MAX_KEYWORD_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHRASE_LENGTH,
  MAX_PLAN_ACCOUNT_COUNT,
} from '../constants/limits';

export const FI_PLAN_BOUNDS = {
  realReturnBasisPoints: { min: -500, max: 2000 },
  withdrawalBasisPoints: { min: 50, max: 2000 },
  stockPercent: { min: 0, max: 100 },
  retirementYearCount: { min: 5, max: 80 },
  retirementAge: { min: 18, max: 100 },
  birthYear: { min: 1900, max: 2199 },
} as const;

/** A record may not know its currency, so this limit is that of a three-decimal currency. */
const WIDEST_CURRENCY = 'KWD';
const MAX_SORT_ORDER = 2 ** 31 - 1;

function describeIssue(code: ValidationCode, field?: string) {
  return { params: { code }, path: field ? [field] : [] };
}

function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(removeUnstorableCharacters)
    .refine((text) => truncateText(text, maxLength) === text, describeIssue('tooLong'));
}

function createNameSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .trim()
    .refine((name) => name !== '', describeIssue('required'));
}

function createIntegerSchema({ min, max }: { min: number; max: number }) {
  return z.int().min(min).max(max);
}

const idSchema = z.guid().lowercase();
const timestampSchema = z.iso.datetime({ precision: 3 });
const dateSchema = z.string().refine(isLocalDate);
const currencySchema = z.string().refine(isCurrency);
const amountSchema = createIntegerSchema({ min: 1, max: getMaxAmount(WIDEST_CURRENCY) });
const balanceSchema = createIntegerSchema({
  min: -getMaxBalance(WIDEST_CURRENCY),
  max: getMaxBalance(WIDEST_CURRENCY),
});

export const accountNameSchema = createNameSchema(MAX_ACCOUNT_NAME_LENGTH);
const categoryNameSchema = createNameSchema(MAX_CATEGORY_NAME_LENGTH);
const keywordSchema = createNameSchema(MAX_KEYWORD_LENGTH);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

const accountSchema = z
  .object({
    name: accountNameSchema,
    kind: z.enum(ACCOUNT_KINDS),
    currency: currencySchema,
    openingBalance: z.int(),
    status: z.enum(STATUSES),
    sortOrder: createIntegerSchema({ min: 0, max: MAX_SORT_ORDER }),
    createdAt: timestampSchema,
  })
  .refine(
    ({ openingBalance, currency }) => Math.abs(openingBalance) <= getMaxBalance(currency),
    describeIssue('tooLarge', 'openingBalance'),
  );

const categorySchema = z
  .object({
    name: categoryNameSchema.nullable(),
    type: z.enum(CATEGORY_TYPES),
    icon: createNameSchema(MAX_ICON_NAME_LENGTH),
    keywords: z.array(keywordSchema).max(MAX_KEYWORD_COUNT),
    isDefault: z.boolean(),
    status: z.enum(STATUSES),
  })
  .refine(({ name, isDefault }) => isDefault || name !== null, describeIssue('required', 'name'));

const templateShape = {
  type: z.enum(TRANSACTION_TYPES),
  amount: amountSchema,
  currency: currencySchema,
  accountId: idSchema,
  toAccountId: idSchema.nullable(),
  toAmount: amountSchema.nullable(),
  categoryId: idSchema.nullable(),
  note: noteSchema,
};

function checkTemplate({ value, issues }: z.core.ParsePayload<TransactionTemplate>): void {
  const addIssue = (code: ValidationCode, field: keyof TransactionTemplate) =>
    issues.push({ code: 'custom', input: value, ...describeIssue(code, field) });

  if (value.amount > getMaxAmount(value.currency)) addIssue('tooLarge', 'amount');
  if (value.type === 'transfer') {
    if (value.toAccountId === null) addIssue('required', 'toAccountId');
    if (value.toAccountId === value.accountId) addIssue('sameAccount', 'toAccountId');
    if (value.categoryId !== null) addIssue('invalid', 'categoryId');
  } else {
    if (value.toAccountId !== null) addIssue('invalid', 'toAccountId');
    if (value.toAmount !== null) addIssue('invalid', 'toAmount');
  }
}

const transactionSchema = z
  .object({
    ...templateShape,
    date: dateSchema,
    source: z.enum(TRANSACTION_SOURCES),
    rawPhrase: createTextSchema(MAX_PHRASE_LENGTH).nullable(),
    originalAmount: amountSchema.nullable(),
    originalCurrency: currencySchema.nullable(),
    isOneOff: z.boolean(),
    recurringRuleId: idSchema.nullable(),
    createdAt: timestampSchema,
  })
  .check(checkTemplate)
  .refine(
    (data) => (data.originalAmount === null) === (data.originalCurrency === null),
    describeIssue('invalid', 'originalAmount'),
  );

const valuationSchema = z.object({
  accountId: idSchema,
  value: balanceSchema,
  date: dateSchema,
  createdAt: timestampSchema,
});

const preferencesSchema = z.object({
  baseCurrency: currencySchema,
  defaultAccountId: idSchema.nullable(),
});

const fiPlanSchema = z.object({
  currency: currencySchema,
  annualSpendingOverride: balanceSchema.nonnegative().nullable(),
  annualSavingOverride: balanceSchema.nullable(),
  annualLoanPaymentOverride: balanceSchema.nonnegative().nullable(),
  balanceOverride: balanceSchema.nullable(),
  willPayOffLoans: z.boolean(),
  realReturnBasisPoints: createIntegerSchema(FI_PLAN_BOUNDS.realReturnBasisPoints),
  withdrawalBasisPoints: createIntegerSchema(FI_PLAN_BOUNDS.withdrawalBasisPoints),
  accountIds: z.array(idSchema).max(MAX_PLAN_ACCOUNT_COUNT).nullable(),
  birthYear: createIntegerSchema(FI_PLAN_BOUNDS.birthYear).nullable(),
  retirementAge: createIntegerSchema(FI_PLAN_BOUNDS.retirementAge),
  stockPercent: createIntegerSchema(FI_PLAN_BOUNDS.stockPercent),
  retirementYearCount: createIntegerSchema(FI_PLAN_BOUNDS.retirementYearCount),
});

const recurringRuleSchema = z
  .object({
    ...templateShape,
    frequency: z.enum(FREQUENCIES),
    startDate: dateSchema,
    activeFromDate: dateSchema,
    endDate: dateSchema.nullable(),
    status: z.enum(RULE_STATUSES),
    createdAt: timestampSchema,
  })
  .check(checkTemplate);

export const RECORD_DATA_SCHEMAS = {
  account: accountSchema,
  category: categorySchema,
  transaction: transactionSchema,
  valuation: valuationSchema,
  preferences: preferencesSchema,
  fiPlan: fiPlanSchema,
  recurringRule: recurringRuleSchema,
} satisfies { [Type in RecordType]: z.ZodType<RecordDataByType[Type]> };

function createRecordSchema<Type extends RecordType>(recordType: Type) {
  return z.object({
    recordType: z.literal(recordType),
    id: idSchema,
    updatedAt: timestampSchema,
    deletedAt: timestampSchema.nullable(),
    data: RECORD_DATA_SCHEMAS[recordType],
  });
}

export const syncRecordSchema: z.ZodType<SyncRecord> = z.discriminatedUnion('recordType', [
  createRecordSchema('account'),
  createRecordSchema('category'),
  createRecordSchema('transaction'),
  createRecordSchema('valuation'),
  createRecordSchema('preferences'),
  createRecordSchema('fiPlan'),
  createRecordSchema('recurringRule'),
]);

export const rateTableSchema = z.object({
  date: dateSchema,
  rates: z.record(z.string(), z.number().positive()),
});

function getValidationCode(issue: z.core.$ZodIssue | undefined): ValidationCode {
  if (issue?.code === 'custom') return issue.params?.code ?? 'invalid';
  if (issue?.code === 'too_small') return 'tooSmall';
  if (issue?.code === 'too_big') return 'tooLarge';
  return 'invalid';
}

/** Returns the parsed value, or throws a ValidationError for its first invalid field. */
export function parseOrThrow<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.filter((segment) => typeof segment === 'string').pop();
  throw new ValidationError(getValidationCode(issue), field ?? 'value');
}
