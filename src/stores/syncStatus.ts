import { create } from 'zustand';

import type { SyncStatus } from '../sync/engine';

export const useSyncStatus = create<SyncStatus>(() => ({ phase: 'stopped' }));
