import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewTransactionEditor } from '../src/components/editor/NewTransactionEditor';
import { NoAccountScreen } from '../src/components/editor/NoAccountScreen';
import { StoredTransactionEditor } from '../src/components/editor/StoredTransactionEditor';
import { useI18n } from '../src/contexts/i18n';
import { useReferenceData } from '../src/contexts/referenceData';

/** Edits the transaction `id`, or creates one, optionally of `type` in `accountId`. */
export default function TransactionScreen(): ReactNode {
  const { t } = useI18n();
  const { accountById, defaultAccountId } = useReferenceData();
  const { id, type, accountId } = useLocalSearchParams<{
    id?: string;
    type?: string;
    accountId?: string;
  }>();
  if (id) return <StoredTransactionEditor key={id} id={id} />;

  const account = accountById.get(accountId ?? defaultAccountId ?? '');
  if (!account) return <NoAccountScreen title={t('editor.newTitle')} />;
  return <NewTransactionEditor account={account} type={type === 'transfer' ? type : 'expense'} />;
}
