import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { ScreenTracker } from './ScreenTracker';
import { DiagnosticsContext } from '../../contexts/diagnostics';
import { useServices } from '../../contexts/services';
import { useSession } from '../../stores/session';
import { useSettings } from '../../stores/settings';
import { createDiagnostics, type Diagnostics } from '../../sync/diagnostics';

const CRASH_REPORT_TIMEOUT_MS = 1000;

/** Returns the function that restores the previous handler. */
function reportUncaughtErrors({ reportCrash }: Diagnostics): () => void {
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    // The previous handler ends the process after a fatal error, so the report goes first.
    const timeout = new Promise((resolve) => setTimeout(resolve, CRASH_REPORT_TIMEOUT_MS));
    void Promise.race([reportCrash(error), timeout]).then(() => previousHandler(error, isFatal));
  });
  return () => ErrorUtils.setGlobalHandler(previousHandler);
}

/** Reports screens and crashes for a signed-in user who has not opted out, and catches render errors. */
export function DiagnosticsProvider({ children }: { children: ReactNode }): ReactNode {
  const { api } = useServices();
  const [diagnostics] = useState(() => createDiagnostics(api));
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  const isEnabled = useSettings((settings) => settings.isDiagnosticsEnabled) && isSignedIn;

  // A layout effect runs before the effects of children, which track the first screen.
  useLayoutEffect(() => {
    diagnostics.setEnabled(isEnabled);
    return () => diagnostics.setEnabled(false);
  }, [diagnostics, isEnabled]);
  useEffect(() => {
    if (!isEnabled) return;
    const restoreHandler = reportUncaughtErrors(diagnostics);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') void diagnostics.flushEvents();
    });
    return () => {
      restoreHandler();
      subscription.remove();
    };
  }, [diagnostics, isEnabled]);

  return (
    <DiagnosticsContext value={diagnostics}>
      <ScreenTracker />
      <ErrorBoundary onError={diagnostics.reportCrash}>{children}</ErrorBoundary>
    </DiagnosticsContext>
  );
}
