import type { Currency } from './currencies';
import type { LocalDate, Timestamp } from './dates';
import type { MinorUnits } from './money';

export const ACCOUNT_KINDS = [
  'cash',
  'bank',
  'investment',
  'otherAsset',
  'credit',
  'loan',
  'otherLiability',
] as const;
export const STATUSES = ['active', 'archived'] as const;
export const CATEGORY_TYPES = ['expense', 'income'] as const;
export const TRANSACTION_TYPES = ['expense', 'income', 'transfer'] as const;
export const TRANSACTION_SOURCES = [
  'manual',
  'assistantText',
  'assistantVoice',
  'import',
  'recurring',
] as const;
export const FREQUENCIES = ['weekly', 'monthly', 'yearly'] as const;
export const RULE_STATUSES = ['active', 'paused'] as const;

export type AccountKind = (typeof ACCOUNT_KINDS)[number];
export type Status = (typeof STATUSES)[number];
export type CategoryType = (typeof CATEGORY_TYPES)[number];
export type TransactionType = (typeof TRANSACTION_TYPES)[number];
export type TransactionSource = (typeof TRANSACTION_SOURCES)[number];
export type Frequency = (typeof FREQUENCIES)[number];
export type RuleStatus = (typeof RULE_STATUSES)[number];

/** A ledger has one record of each of these types, under the same id on every phone. */
export const PREFERENCES_ID = 'e3be7106-51e6-4000-8000-000000000001';
export const FI_PLAN_ID = 'e3be7106-51e6-4000-8000-000000000002';

export interface RecordMetadata {
  id: string;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
}

export interface AccountData {
  name: string;
  kind: AccountKind;
  currency: Currency;
  /** Signed: debt is negative. */
  openingBalance: MinorUnits;
  status: Status;
  sortOrder: number;
  createdAt: Timestamp;
}

export interface CategoryData {
  /** null shows a default category under its translated name. */
  name: string | null;
  type: CategoryType;
  icon: string;
  /** The user's own keywords, which beat the built-in vocabulary. */
  keywords: string[];
  isDefault: boolean;
  status: Status;
}

/** The fields that a transaction and a recurring rule share. */
export interface TransactionTemplate {
  type: TransactionType;
  /** Above zero, in the currency of accountId. */
  amount: MinorUnits;
  currency: Currency;
  accountId: string;
  /** Set on transfers only. */
  toAccountId: string | null;
  /** In the currency of toAccountId. null means equal to amount. */
  toAmount: MinorUnits | null;
  /** null on transfers. */
  categoryId: string | null;
  note: string;
}

export interface TransactionData extends TransactionTemplate {
  date: LocalDate;
  source: TransactionSource;
  rawPhrase: string | null;
  /** The amount as spoken, when the phrase named another currency than the account's. */
  originalAmount: MinorUnits | null;
  originalCurrency: Currency | null;
  /** Excludes the transaction from the FI plan's yearly figures. */
  isOneOff: boolean;
  recurringRuleId: string | null;
  createdAt: Timestamp;
}

export interface ValuationData {
  accountId: string;
  /** Signed: debt is negative. */
  value: MinorUnits;
  date: LocalDate;
  createdAt: Timestamp;
}

export interface PreferencesData {
  baseCurrency: Currency;
  defaultAccountId: string | null;
}

export interface FiPlanData {
  /** The currency of the four overrides. A null override uses the figure from the ledger. */
  currency: Currency;
  annualSpendingOverride: MinorUnits | null;
  annualSavingOverride: MinorUnits | null;
  annualLoanPaymentOverride: MinorUnits | null;
  balanceOverride: MinorUnits | null;
  willPayOffLoans: boolean;
  realReturnBasisPoints: number;
  withdrawalBasisPoints: number;
  /** null counts every investment account. */
  accountIds: string[] | null;
  birthYear: number | null;
  retirementAge: number;
  stockPercent: number;
  retirementYearCount: number;
}

export interface RecurringRuleData extends TransactionTemplate {
  frequency: Frequency;
  /** The first scheduled date, which anchors the weekday or the day of the month. */
  startDate: LocalDate;
  /** No occurrence is created for a date before this one. Resuming or editing moves it forward. */
  activeFromDate: LocalDate;
  endDate: LocalDate | null;
  status: RuleStatus;
  createdAt: Timestamp;
}

export interface RecordDataByType {
  account: AccountData;
  category: CategoryData;
  transaction: TransactionData;
  valuation: ValuationData;
  preferences: PreferencesData;
  fiPlan: FiPlanData;
  recurringRule: RecurringRuleData;
}

export type RecordType = keyof RecordDataByType;

/** A record as it travels in sync and in a backup file. */
export type SyncRecord = {
  [Type in RecordType]: RecordMetadata & { recordType: Type; data: RecordDataByType[Type] };
}[RecordType];

export type Account = RecordMetadata & AccountData;
export type Category = RecordMetadata & CategoryData;
export type Transaction = RecordMetadata & TransactionData;
/** What a row of a list shows. */
export type TransactionSummary = TransactionTemplate & Pick<Transaction, 'id' | 'date'>;
export type Valuation = RecordMetadata & ValuationData;
export type RecurringRule = RecordMetadata & RecurringRuleData;

export function isLiabilityKind(kind: AccountKind): boolean {
  return kind === 'credit' || kind === 'loan' || kind === 'otherLiability';
}
