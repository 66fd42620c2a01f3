import { createRequiredContext } from './createRequiredContext';
import type { SessionManager } from '../sync/sessionManager';

export const [SessionManagerContext, useSessionManager] =
  createRequiredContext<SessionManager>('SessionManagerContext');
