import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { usePagedLedgerQuery } from './useLedger';
import type { TransactionFilter } from '../db/transactionFilter';
import { listTransactionSummaries } from '../db/transactionQueries';
import type { TransactionSummary } from '../domain/records';

const PAGE_SIZE = 100;

export function useTransactions(
  filter: TransactionFilter,
): UseInfiniteQueryResult<TransactionSummary[]> {
  return usePagedLedgerQuery(['transactions', filter], (session, cursor) =>
    listTransactionSummaries(session, filter, { limit: PAGE_SIZE, cursor }),
  );
}
