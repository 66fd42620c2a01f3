import { and, type Column, isNull, or, type SQL, sql } from 'drizzle-orm';
import { v5 as createNameBasedUuid } from 'uuid';

import { listAccounts } from './accountQueries';
import { defineMetadataEntry } from './metadata';
import { isAmongIds, selectRecords, toSyncRecord } from './records';
import { RECORD_TABLES } from './recordTables';
import { insertRecordsIfAbsent, type RecordInput, reviseRecords } from './recordWrites';
import type { WriteSession } from './session';
import type { Currency } from '../domain/currencies';
import type { PullPage } from '../services/api/types';

// One phone can change an unused account's currency while another adds to it. Such a record moves
// to a copy of the account in the record's own currency, so that $15 never becomes ¥1,500.

const TEMPLATE_RECORD_TYPES = ['recurringRule', 'transaction'] as const;
type TemplateRecordType = (typeof TEMPLATE_RECORD_TYPES)[number];

/** Every phone derives the same id for an account's copy. */
const ACCOUNT_COPY_NAMESPACE = 'e3be7106-acc0-4000-8000-000000000001';

/** Set until a pull's last page, since a later page can hold the account that a record agrees with. */
const isCheckPostponed = defineMetadataEntry<true>('isCurrencyCheckPostponed');

/** A transfer with no toAmount states its currency for both of its accounts. */
function buildConflictCondition(recordType: TemplateRecordType): SQL | undefined {
  const { accountId, toAccountId, toAmount, currency, deletedAt } = RECORD_TABLES[recordType];
  const hasOtherCurrency = (idColumn: Column): SQL => sql`${currency} <> (
    select accounts.currency from accounts
    where accounts.id = ${idColumn} and accounts.deleted_at is null)`;
  return and(
    isNull(deletedAt),
    or(hasOtherCurrency(accountId), and(isNull(toAmount), hasOtherCurrency(toAccountId))),
  );
}

/** Checks the records with the given ids, or all of them. */
async function moveConflictingRecords(
  session: WriteSession,
  recordType: TemplateRecordType,
  ids: string[] | undefined,
): Promise<void> {
  const condition = and(
    ids && isAmongIds(RECORD_TABLES[recordType].id, ids),
    buildConflictCondition(recordType),
  );
  const records = await selectRecords(session, recordType, sql`where ${condition}`);
  if (records.length === 0) return;

  const accounts = await listAccounts(session);
  const copyById = new Map<string, RecordInput>();
  function resolveAccountId(accountId: string, currency: Currency): string {
    const account = accounts.find(({ id }) => id === accountId);
    if (!account || account.currency === currency) return accountId;
    const id = createNameBasedUuid(`${accountId}/${currency}`, ACCOUNT_COPY_NAMESPACE);
    copyById.set(id, toSyncRecord('account', { ...account, id, currency, openingBalance: 0 }));
    return id;
  }

  const movedRecords = records
    .map((record) => {
      const { accountId, toAccountId, toAmount, currency } = record;
      const isDestinationStated = toAccountId !== null && toAmount === null;
      return {
        ...record,
        accountId: resolveAccountId(accountId, currency),
        toAccountId: isDestinationStated ? resolveAccountId(toAccountId, currency) : toAccountId,
      };
    })
    // A transfer between an account and its own copy would become invalid, and fail every pull.
    .filter(({ accountId, toAccountId }) => accountId !== toAccountId);
  await insertRecordsIfAbsent(session, [...copyById.values()]);
  await reviseRecords(
    session,
    movedRecords.map((record) => toSyncRecord(recordType, record)),
  );
}

/** Call it after storing each page of a pull. */
export async function resolveCurrencyConflicts(
  session: WriteSession,
  { records, hasMore }: PullPage,
): Promise<void> {
  if (hasMore) return isCheckPostponed.set(session, true);
  const wasPostponed = await isCheckPostponed.get(session);
  if (wasPostponed) await isCheckPostponed.set(session, null);

  const shouldCheckAll = wasPostponed || records.some(({ recordType }) => recordType === 'account');
  const ids = shouldCheckAll ? undefined : records.map(({ id }) => id);
  for (const recordType of TEMPLATE_RECORD_TYPES) {
    await moveConflictingRecords(session, recordType, ids);
  }
}
