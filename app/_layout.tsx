import type { ReactNode } from 'react';

import { SessionProvider } from '../src/components/auth/SessionProvider';
import { DiagnosticsProvider } from '../src/components/diagnostics/DiagnosticsProvider';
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
              <OverlayHost>
                <RootStack />
              </OverlayHost>
            </ReferenceDataProvider>
          </DiagnosticsProvider>
        </SessionProvider>
      </DatabaseProvider>
    </AppProviders>
  );
}
