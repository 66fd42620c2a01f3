import type { UseQueryResult } from '@tanstack/react-query';

import { type LedgerMutation, useLedgerMutation, useLedgerQuery } from './useLedger';
import { useReferenceData } from '../contexts/referenceData';
import { useToday } from '../contexts/today';
import { saveFiPlan } from '../db/fiPlan';
import { getFiLedger } from '../db/fiPlanLedger';
import { type FiLedger, type ResolvedFiPlan, resolveFiPlan } from '../domain/fiPlanFigures';
import type { FiPlanData } from '../domain/records';

interface FiPlanResult {
  query: UseQueryResult<FiLedger>;
  /** undefined until query has data. */
  resolvedPlan: ResolvedFiPlan | undefined;
}

export function useFiPlan(): FiPlanResult {
  const today = useToday();
  const { baseCurrency, rateTables } = useReferenceData();
  const query = useLedgerQuery(['fiPlan', today], (session) => getFiLedger(session, today), {
    keepsPreviousData: true,
  });
  return { query, resolvedPlan: query.data && resolveFiPlan(query.data, baseCurrency, rateTables) };
}

export function useSaveFiPlan(): LedgerMutation<Partial<FiPlanData>, void> {
  return useLedgerMutation(saveFiPlan);
}
