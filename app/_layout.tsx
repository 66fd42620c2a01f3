import type { ReactNode } from 'react';

import { AppLockGate } from '../src/components/app-lock/AppLockGate';
import { SessionProvider } from '../src/components/auth/SessionProvider';
import { DiagnosticsProvider } from '../src/components/diagnostics/DiagnosticsProvider';
import { OccurrenceScheduler } from '../src/components/recurring/OccurrenceScheduler';
import { AppProviders } from '../src/components/root/AppProviders';
import { DatabaseProvider } from '../src/components/root/DatabaseProvider';
import { OverlayHost } from '../src/components/root/OverlayHost';
import { RatesRefresher } from '../src/components/root/RatesRefresher';
import { ReferenceDataProvider } from '../src/components/root/ReferenceDataProvider';
import { RootStack } from '../src/components/root/RootStack';

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <DatabaseProvider>
        <SessionProvider>
          <DiagnosticsProvider>
            <ReferenceDataProvider>
              <RatesRefresher />
              <OccurrenceScheduler />
              <AppLockGate>
                <OverlayHost>
                  <RootStack />
                </OverlayHost>
              </AppLockGate>
            </ReferenceDataProvider>
          </DiagnosticsProvider>
        </SessionProvider>
      </DatabaseProvider>
    </AppProviders>
  );
}
