import type { UseQueryResult } from '@tanstack/react-query';

import { useLedgerQuery } from './useLedger';
import { useReferenceData } from '../contexts/referenceData';
import { useToday } from '../contexts/today';
import { getAccountHistory, getNetWorthHistory } from '../db/history';
import type { HistoryPoint } from '../domain/accountHistory';
import type { HistoryRange } from '../domain/historySpan';
import type { NetWorthHistory } from '../domain/netWorthHistory';

export const DEFAULT_HISTORY_RANGE: HistoryRange = 'oneYear';

export function useNetWorthHistory(range: HistoryRange): UseQueryResult<NetWorthHistory> {
  const today = useToday();
  const { baseCurrency } = useReferenceData();
  return useLedgerQuery(
    ['netWorthHistory', range, today, baseCurrency],
    (session) => getNetWorthHistory(session, range, today, baseCurrency),
    { keepsPreviousData: true },
  );
}

export function useAccountHistory(
  accountId: string,
  range: HistoryRange,
): UseQueryResult<HistoryPoint[]> {
  const today = useToday();
  return useLedgerQuery(
    ['accountHistory', accountId, range, today],
    (session) => getAccountHistory(session, accountId, range, today),
    { keepsPreviousData: true },
  );
}
