import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { LEDGER_QUERY_KEY, useLedgerQuery } from './useLedger';
import { countUnreadableRecords } from '../db/pulledRecords';
import { countChangesInState } from '../db/syncStates';
import { useSyncStatus } from '../stores/syncStatus';

export const SYNC_QUERY_KEY = 'sync';

interface SyncCounts {
  waitingCount: number;
  rejectedCount: number;
  unreadableCount: number;
}

const NO_COUNTS: SyncCounts = { waitingCount: 0, rejectedCount: 0, unreadableCount: 0 };

export function useSyncCounts(): SyncCounts {
  const queryClient = useQueryClient();
  const phase = useSyncStatus((status) => status.phase);
  // A push changes these counts without notifying the database's subscribers.
  useEffect(() => {
    if (phase === 'syncing') return;
    void queryClient.invalidateQueries({ queryKey: [LEDGER_QUERY_KEY, SYNC_QUERY_KEY] });
  }, [phase, queryClient]);

  const query = useLedgerQuery([SYNC_QUERY_KEY, 'counts'], async (session) => ({
    waitingCount: await countChangesInState(session, 'dirty'),
    rejectedCount: await countChangesInState(session, 'rejected'),
    unreadableCount: await countUnreadableRecords(session),
  }));
  return query.data ?? NO_COUNTS;
}
