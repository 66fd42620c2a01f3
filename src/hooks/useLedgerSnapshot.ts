import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useDatabase } from '../contexts/database';
import type { Session } from '../db/session';

/**
 * Reads once, when the component mounts. An editor starts from this, since a cached record could be
 * outdated and a live one could be deleted during the edit.
 */
export function useLedgerSnapshot<Data>(
  read: (session: Session) => Promise<Data>,
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['snapshot', useId()],
    queryFn: () => database.read(read),
    gcTime: 0,
  });
}
