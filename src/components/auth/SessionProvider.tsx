import { type ReactNode, useEffect, useState } from 'react';

import { useDatabase } from '../../contexts/database';
import { useServices } from '../../contexts/services';
import { SessionManagerContext } from '../../contexts/sessionManager';
import { useForeground } from '../../hooks/useForeground';
import { useSession } from '../../stores/session';
import { useSettings } from '../../stores/settings';
import { useSyncStatus } from '../../stores/syncStatus';
import { createSessionManager } from '../../sync/sessionManager';

/** Restores the session, and runs sync while the user is signed in and has it switched on. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const { api, network, tokenStore } = useServices();
  const database = useDatabase();
  const isSyncEnabled = useSettings((settings) => settings.isSyncEnabled);
  const [isRestored, setIsRestored] = useState(false);
  const [manager] = useState(() =>
    createSessionManager({
      database,
      api,
      tokenStore,
      onSessionChange: (state) => useSession.setState(state, true),
      onSyncStatusChange: (status) => useSyncStatus.setState(status, true),
    }),
  );

  useEffect(() => {
    // An unreadable keychain leaves the session expired, which must not keep the user from their data.
    const finishRestoring = () => setIsRestored(true);
    manager.restoreSession().then(finishRestoring, finishRestoring);
  }, [manager]);
  useEffect(() => {
    manager.setSyncEnabled(isSyncEnabled);
    return () => manager.setSyncEnabled(false);
  }, [manager, isSyncEnabled]);
  useEffect(() => network.subscribeToReconnect(manager.reconnect), [network, manager]);
  useForeground(manager.reconnect);

  if (!isRestored) return null;
  return <SessionManagerContext value={manager}>{children}</SessionManagerContext>;
}
