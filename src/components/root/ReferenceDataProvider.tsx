import { useQuery } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useMemo } from 'react';

import { DatabaseErrorScreen } from './DatabaseErrorScreen';
import { useDatabase } from '../../contexts/database';
import { useI18n } from '../../contexts/i18n';
import { type ReferenceData, ReferenceDataContext } from '../../contexts/referenceData';
import { listAccounts } from '../../db/accountQueries';
import { listCategories } from '../../db/categories';
import { getPreferences } from '../../db/preferences';
import { listRateTables } from '../../db/rateTables';
import { RATE_TABLES_QUERY_KEY, REFERENCE_DATA_QUERY_KEY } from '../../hooks/useLedger';
import { getCategoryName } from '../../i18n/categoryName';

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function ReferenceDataProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useI18n();
  const database = useDatabase();
  const recordsQuery = useQuery({
    queryKey: REFERENCE_DATA_QUERY_KEY,
    queryFn: () =>
      database.read(async (session) => ({
        ...(await getPreferences(session)),
        accounts: await listAccounts(session),
        categories: await listCategories(session),
      })),
  });
  const ratesQuery = useQuery({
    queryKey: RATE_TABLES_QUERY_KEY,
    queryFn: () => database.read(listRateTables),
  });
  const records = recordsQuery.data;
  const rateTables = ratesQuery.data;

  const referenceData = useMemo((): ReferenceData | null => {
    if (!records || !rateTables) return null;
    const categories = records.categories.map((category) => ({
      ...category,
      name: getCategoryName(category, t),
    }));
    return {
      ...records,
      activeAccounts: records.accounts.filter(({ status }) => status === 'active'),
      accountById: indexById(records.accounts),
      categories,
      categoryById: indexById(categories),
      rateTables,
    };
  }, [records, rateTables, t]);

  const isLoaded = referenceData !== null;
  useEffect(() => {
    if (isLoaded) hideSplashScreen();
  }, [isLoaded]);

  if (isLoaded)
    return <ReferenceDataContext value={referenceData}>{children}</ReferenceDataContext>;
  const failedQuery = [recordsQuery, ratesQuery].find((query) => query.isError);
  return failedQuery ? <DatabaseErrorScreen onRetry={() => failedQuery.refetch()} /> : null;
}
