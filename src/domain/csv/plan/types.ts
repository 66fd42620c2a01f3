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
  TransactionTemplate,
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
  /** A deleted account that takes the other side of a transfer whose real account is unknown. */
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
  /** The row of otherAccount, when pairTransfers found one. */
  otherRow?: ImportRow;
}

/** A marked row pairs with a marked or an uncategorized one. */
export type TransferHint = 'marked' | 'uncategorized' | 'none';

/** The fields that change when a transaction becomes a transfer. */
export type TransferFields = Omit<TransactionTemplate, 'note'>;

export interface AccountAmount {
  accountId: string;
  currency: Currency;
  /** Inflow is positive. */
  amount: MinorUnits;
}

/** What a planned transaction adds to one account, the placeholder excepted. */
export interface PlannedSide extends AccountAmount {
  date: LocalDate;
  /** The id that the side's row has as a transaction. Unset if the file has no row for the side. */
  rowId?: string;
  /** The ledger has a transaction with rowId. */
  isStored?: boolean;
}

/** One side of a transaction that the ledger already has. */
export interface ExistingPosting extends AccountAmount {
  transactionId: string;
  /** Empty unless the transaction is a transfer. */
  counterpartAccountId: string;
  /** Empty on a transfer. */
  categoryId: string;
  date: LocalDate;
  source: TransactionSource;
  note: string;
}

/** A transaction of the ledger that lacks addedSide, and becomes the transfer in place. */
export interface Completion {
  transactionId: string;
  addedSide: PlannedSide;
}

export interface PlannedRecord {
  id: string;
  line: number;
  /** The ledger has this record from an earlier import. */
  isStored: boolean;
}

export interface PlannedTransaction extends PlannedRecord, Omit<TransactionData, 'createdAt'> {
  /** A transaction of the ledger that is probably the same payment. */
  match?: ExistingPosting;
  completion?: Completion;
  sides: [PlannedSide] | [PlannedSide, PlannedSide];
  transferHint: TransferHint;
}

export type CompletedTransfer = PlannedTransaction & { completion: Completion };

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
  /** The valuations that keep today's balances from being replaced by older imported ones. */
  keptValuations: PlannedValuation[];
  isNewestFirst: boolean;
  /** The opening balance that the file states or implies, by account id. */
  openingBalances: Map<string, MinorUnits>;
  errors: RowError[];
  shortenedRowCount: number;
}
