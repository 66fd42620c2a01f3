import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useForeground } from './useForeground';
import { RATE_TABLES_QUERY_KEY, useLedgerQuery } from './useLedger';
import { useDatabase } from '../contexts/database';
import { useReferenceData } from '../contexts/referenceData';
import { useServices } from '../contexts/services';
import { useToday } from '../contexts/today';
import { getRateStatus, type RateStatus } from '../db/rateStatus';
import { toLocalDate } from '../domain/dates';
import { refreshRates } from '../sync/refreshRates';

export function useRateStatus(): UseQueryResult<RateStatus> {
  return useLedgerQuery(['rateStatus'], getRateStatus);
}

/**
 * Returns a function that fetches today's rates unless that has succeeded already. It resolves to
 * whether they are now in the reference data, and never rejects. Call it only when a second
 * currency is in use, as when a phrase names one: a single-currency guest must make no request.
 */
export function useRequestRates(): () => Promise<boolean> {
  const { api } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    // Calls that overlap share one run of the query function.
    const isRefreshed = await queryClient.fetchQuery({
      queryKey: ['ratesRefresh'],
      staleTime: 0,
      queryFn: () =>
        refreshRates(database, api, toLocalDate(new Date())).then(
          () => true,
          () => false,
        ),
    });
    await queryClient.invalidateQueries({ queryKey: RATE_TABLES_QUERY_KEY });
    return isRefreshed;
  }, [api, database, queryClient]);
}

/** Keeps the rates current while a second currency is in use. Mount it once. */
export function useAutomaticRatesRefresh(): void {
  const { network } = useServices();
  const queryClient = useQueryClient();
  const today = useToday();
  const loadedTableCount = useReferenceData().rateTables.length;
  const status = useRateStatus().data;
  const requestRates = useRequestRates();
  const hasSecondCurrency = status?.hasSecondCurrency ?? false;

  useEffect(() => {
    if (!hasSecondCurrency) return;
    void requestRates();
    return network.subscribeToReconnect(requestRates);
  }, [hasSecondCurrency, today, network, requestRates]);
  useForeground(() => {
    if (hasSecondCurrency) void requestRates();
  });

  // Erasing the data deletes the tables, and a write does not invalidate their query.
  const storedTableCount = status?.tableCount ?? loadedTableCount;
  useEffect(() => {
    if (storedTableCount === loadedTableCount) return;
    void queryClient.invalidateQueries({ queryKey: RATE_TABLES_QUERY_KEY });
  }, [storedTableCount, loadedTableCount, queryClient]);
}
