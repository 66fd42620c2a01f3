import type { UseQueryResult } from '@tanstack/react-query';

import { useLedgerQuery } from './useLedger';
import { useReferenceData } from '../contexts/referenceData';
import { useToday } from '../contexts/today';
import { getAccountBalances } from '../db/balances';
import { getLatestRateTable } from '../db/rateTables';
import { calculateNetWorth, type NetWorth } from '../domain/netWorth';

/** Today's balances, converted to the base currency at the latest rate table. */
export function useNetWorth(): UseQueryResult<NetWorth> {
  const today = useToday();
  const { baseCurrency } = useReferenceData();
  return useLedgerQuery(['netWorth', today, baseCurrency], async (session) =>
    calculateNetWorth(
      await getAccountBalances(session, today),
      baseCurrency,
      await getLatestRateTable(session),
    ),
  );
}
