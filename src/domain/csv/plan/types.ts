import type { Currency } from '../../currencies';
import type { LocalDate } from '../../dates';
import type { MinorUnits } from '../../money';
import type { PhraseParser } from '../../parser/types';
import type {
  Account,
  AccountData,
  Category,
  CategoryType,
  TransactionData,
  TransactionSource,
} from '../../records';
import type { RowError } from '../errors';
import type { ImportRow } from '../types';

export type NewAccount = Pick<AccountData, 'name' | 'kind' | 'currency'>;

/** Where the user sends the rows of one of the file's accounts. */
export type AccountChoice = { accountId: string } | Partial<NewAccount>;

export interface PlanContext {
  /** Deleted accounts included, since their ids are taken. */
  accounts: readonly Account[];
  categories: readonly Category[];
  /** Every name of a category: the user's own, or a default's in each language. */
  listCategoryNames(category: Category): string[];
  categorizeNote: PhraseParser['categorizeNote'];
  baseCurrency: Currency;
  likelyCurrency?: Currency;
  /** Names the account that is created for a file with no account column. */
  defaultAccountName: string;
  /** The file lists purchases as positive amounts, as card statements do. */
  isCardStatement: boolean;
  /** By the key of a file's account. */
  accountChoices: Readonly<Record<string, AccountChoice>>;
  /** By the same key, the account that took the rows of the last file with this header. */
  previousAccountIds: Readonly<Record<string, string>>;
}

export interface PlannedAccount extends NewAccount {
  id: string;
  /** null when the import creates the account. */
  existing: Account | null;
  /** Stands in for the other side of an exported transfer, whose account had been deleted. */
  isPlaceholder?: boolean;
}

export interface AccountAssignment {
  key: string;
  /** The name and currency that the file gives the account. */
  fileName: string;
  fileCurrency: Currency | null;
  account: PlannedAccount;
}

export interface PlannedCategory {
  id: string;
  name: string;
  type: CategoryType;
}

/** A row with its accounts resolved and its amounts in minor units. */
export interface ResolvedRow {
  row: ImportRow;
  account: PlannedAccount;
  amount: MinorUnits;
  otherAccount?: PlannedAccount;
  otherAmount?: MinorUnits;
}

/** One side of a transaction that the ledger already has. */
export interface ExistingPosting {
  transactionId: string;
  accountId: string;
  /** Empty unless the transaction is a transfer. */
  counterpartAccountId: string;
  date: LocalDate;
  amount: MinorUnits;
  source: TransactionSource;
  note: string;
}

export interface PlannedRecord {
  id: string;
  line: number;
  /** The ledger has a record with this id. */
  isStored: boolean;
}

export interface PlannedTransaction extends PlannedRecord, Omit<TransactionData, 'createdAt'> {
  /** A transaction of the ledger that is probably the same payment. */
  match?: ExistingPosting;
}

export interface PlannedValuation extends PlannedRecord {
  accountId: string;
  date: LocalDate;
  value: MinorUnits;
  currency: Currency;
}

export interface ImportPlan {
  assignments: AccountAssignment[];
  accountById: Map<string, PlannedAccount>;
  categories: PlannedCategory[];
  /** In the order of the file, as are valuations. */
  transactions: PlannedTransaction[];
  valuations: PlannedValuation[];
  isNewestFirst: boolean;
  /** The opening balance that the file states or implies, by account id. */
  openingBalances: Map<string, MinorUnits>;
  errors: RowError[];
  shortenedRowCount: number;
}
