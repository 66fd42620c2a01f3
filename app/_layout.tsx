import type { ReactNode } from 'react';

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
        <ReferenceDataProvider>
          <RatesRefresher />
          <OverlayHost>
            <RootStack />
          </OverlayHost>
        </ReferenceDataProvider>
      </DatabaseProvider>
    </AppProviders>
  );
}
