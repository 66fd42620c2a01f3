import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountDetail } from '../../src/components/accounts/AccountDetail';
import { NotFoundScreen, QueryStateScreen } from '../../src/components/ui/QueryState';
import { useNetWorth } from '../../src/hooks/useNetWorth';

export default function AccountScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isFocused = useIsFocused();
  const query = useNetWorth();
  if (!query.data) return <QueryStateScreen query={query} />;
  const balance = query.data.accounts.find(({ account }) => account.id === id);
  if (balance) return <AccountDetail {...balance} />;
  // After the user deletes the account here, the screen slides away without a "not found" flash.
  return isFocused ? <NotFoundScreen /> : null;
}
