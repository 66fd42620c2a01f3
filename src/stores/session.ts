import { create } from 'zustand';

import type { SessionState } from '../sync/sessionManager';

/** Written by SessionProvider, before the first screen renders. It never holds the token. */
export const useSession = create<SessionState>(() => ({ status: 'guest', email: null }));
