import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { usePagedLedgerQuery } from './useLedger';
import type { TransactionFilter } from '../db/transactionFilter';
import { listTransactions } from '../db/transactionQueries';
import type { Transaction } from '../domain/records';

const PAGE_SIZE = 100;

export function useTransactions(filter: TransactionFilter): UseInfiniteQueryResult<Transaction[]> {
  return usePagedLedgerQuery(['transactions', filter], (session, cursor) =>
    listTransactions(session, filter, { limit: PAGE_SIZE, cursor }),
  );
}
