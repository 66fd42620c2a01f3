import type { UseQueryResult } from '@tanstack/react-query';

import { type LedgerMutation, useLedgerMutation, useLedgerQuery } from './useLedger';
import { useReferenceData } from '../contexts/referenceData';
import { useToday } from '../contexts/today';
import { saveFiPlan } from '../db/fiPlan';
import { getFiLedger, listOneOffCandidates } from '../db/fiPlanLedger';
import { listRateTables } from '../db/rateTables';
import { type FiLedger, type ResolvedFiPlan, resolveFiPlan } from '../domain/fiPlanFigures';
import { ONE_OFF_CANDIDATE_LIMIT, selectLargestTransactions } from '../domain/fiPlanOneOffs';
import type { FiPlanData, Transaction } from '../domain/records';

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

/** The period's largest transactions, largest first. */
export function useOneOffCandidates({
  period,
  plan,
}: ResolvedFiPlan): UseQueryResult<Transaction[]> {
  return useLedgerQuery(['oneOffCandidates', period, plan.currency], async (session) =>
    selectLargestTransactions(
      await listOneOffCandidates(session, period, ONE_OFF_CANDIDATE_LIMIT),
      plan.currency,
      await listRateTables(session),
    ),
  );
}
