import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useDiagnostics } from '../../contexts/diagnostics';
import type { ScreenName } from '../../services/api/types';

/** By the path's first segment, so that no record id is reported. */
const SCREEN_NAMES: Record<string, ScreenName> = {
  '': 'log',
  welcome: 'welcome',
  onboarding: 'onboarding',
  'sign-in': 'signIn',
  search: 'search',
  transaction: 'transactionEditor',
  accounts: 'accounts',
  account: 'accountDetail',
  'account-editor': 'accountEditor',
  'net-worth': 'netWorth',
  'check-in': 'checkIn',
  independence: 'independence',
  settings: 'settings',
  categories: 'categories',
  import: 'import',
  backup: 'backup',
  recurring: 'recurring',
  privacy: 'privacy',
};

export function ScreenTracker(): null {
  const { trackEvent } = useDiagnostics();
  const segment = usePathname().split('/')[1] ?? '';
  const name = Object.hasOwn(SCREEN_NAMES, segment) ? SCREEN_NAMES[segment] : undefined;
  useEffect(() => {
    if (name) trackEvent({ kind: 'screen', name });
  }, [name, trackEvent]);
  return null;
}
