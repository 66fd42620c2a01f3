import type { UseQueryResult } from '@tanstack/react-query';

import { useLedgerQuery } from './useLedger';
import { MAX_DATE } from '../constants/limits';
import { useReferenceData } from '../contexts/referenceData';
import { useToday } from '../contexts/today';
import { listRecurringRules } from '../db/recurringRules';
import { createRuleOverview, type RuleOverview } from '../domain/recurrence';

/** Every rule with its state, the soonest due first. */
export function useRecurringRules(): UseQueryResult<RuleOverview[]> {
  const today = useToday();
  const activeAccountIds = useReferenceData().activeAccounts.map(({ id }) => id);
  return useLedgerQuery(
    ['recurringRules', today, activeAccountIds],
    async (session) =>
      (await listRecurringRules(session))
        .map((rule) => createRuleOverview(rule, activeAccountIds, today))
        .sort((left, right) =>
          (left.nextDate ?? MAX_DATE).localeCompare(right.nextDate ?? MAX_DATE),
        ),
    { keepsPreviousData: true },
  );
}
