import { useMemo } from 'react';

import { useLedgerQuery } from './useLedger';
import { useI18n } from '../contexts/i18n';
import { useReferenceData } from '../contexts/referenceData';
import { useToday } from '../contexts/today';
import { getLearnedCategoryIds } from '../db/suggestions';
import { createPhraseParser } from '../domain/parser';
import type { PhraseParser } from '../domain/parser/types';

/**
 * Returns the parser for the user's language, accounts and categories. Its identity changes with
 * any of them, and once more when the learned categories have loaded.
 */
export function usePhraseParser(): PhraseParser {
  const { locale } = useI18n();
  const today = useToday();
  const { activeAccounts, categories, baseCurrency, defaultAccountId } = useReferenceData();
  const learnedCategoryIds = useLedgerQuery(['learnedCategoryIds'], getLearnedCategoryIds).data;
  return useMemo(
    () =>
      createPhraseParser({
        locale,
        today,
        baseCurrency,
        accounts: activeAccounts,
        defaultAccountId,
        categories: categories.filter(({ status }) => status === 'active'),
        learnedCategoryIds: learnedCategoryIds ?? new Map(),
      }),
    [locale, today, baseCurrency, activeAccounts, defaultAccountId, categories, learnedCategoryIds],
  );
}
