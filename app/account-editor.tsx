import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountForm } from '../src/components/accounts/AccountForm';
import { NotFoundScreen, QueryStateScreen } from '../src/components/ui/QueryState';
import { useReferenceData } from '../src/contexts/referenceData';
import { useToday } from '../src/contexts/today';
import { hasAccountRecords } from '../src/db/accountQueries';
import { getAccountBalances } from '../src/db/balances';
import { createAccountFormValues } from '../src/domain/accountForm';
import { useLedgerSnapshot } from '../src/hooks/useLedgerSnapshot';

function StoredAccountEditor({ id }: { id: string }): ReactNode {
  const today = useToday();
  const query = useLedgerSnapshot(async (session) => ({
    balance: (await getAccountBalances(session, today)).find(({ account }) => account.id === id),
    isLocked: await hasAccountRecords(session, id),
  }));
  if (!query.data) return <QueryStateScreen query={query} />;
  const { balance, isLocked } = query.data;
  if (!balance) return <NotFoundScreen />;
  return (
    <AccountForm accountId={id} initial={createAccountFormValues(balance)} isLocked={isLocked} />
  );
}

/** Edits the account `id`, or creates one. */
export default function AccountEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { baseCurrency } = useReferenceData();
  if (id) return <StoredAccountEditor key={id} id={id} />;
  return (
    <AccountForm
      accountId={null}
      initial={{
        name: '',
        kind: 'bank',
        currency: baseCurrency,
        openingBalance: 0,
        marketValue: null,
      }}
      isLocked={false}
    />
  );
}
