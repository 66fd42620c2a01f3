import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { DatabaseErrorScreen } from './DatabaseErrorScreen';
import { DatabaseContext } from '../../contexts/database';
import { useServices } from '../../contexts/services';
import { type Database, openDatabase } from '../../db/database';
import { isCurrency } from '../../domain/currencies';
import { LEDGER_QUERY_KEY } from '../../hooks/useLedger';
import type { Services } from '../../services/types';

async function openDeviceDatabase(services: Services): Promise<Database> {
  const currencyCode = services.getDeviceLocales()[0]?.currencyCode;
  return openDatabase({
    connection: await services.openSqliteConnection(),
    createId: services.createId,
    getNow: () => new Date(),
    regionCurrency: currencyCode && isCurrency(currencyCode) ? currencyCode : 'USD',
  });
}

/** Opens the database, and refreshes every ledger query after each committed write. */
export function DatabaseProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: ['database'],
    queryFn: () => openDeviceDatabase(services),
    structuralSharing: false,
  });
  const database = query.data;

  useEffect(
    () =>
      database?.subscribe(() => queryClient.invalidateQueries({ queryKey: [LEDGER_QUERY_KEY] })),
    [database, queryClient],
  );

  if (database) return <DatabaseContext value={database}>{children}</DatabaseContext>;
  return query.isError ? <DatabaseErrorScreen onRetry={() => query.refetch()} /> : null;
}
