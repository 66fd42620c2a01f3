import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';

import { OneOffRow } from './OneOffRow';
import { TransactionForm } from './TransactionForm';
import { useI18n } from '../../contexts/i18n';
import { getTransaction } from '../../db/transactionQueries';
import { deleteTransaction, restoreTransaction, updateTransaction } from '../../db/transactions';
import type { Transaction } from '../../domain/records';
import type { TransactionFormOutput } from '../../domain/transactionForm';
import { useLedgerMutation } from '../../hooks/useLedger';
import { useLedgerSnapshot } from '../../hooks/useLedgerSnapshot';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { NotFoundScreen, QueryStateScreen } from '../ui/QueryState';
import { Text } from '../ui/Text';

function LoadedEditor({ transaction }: { transaction: Transaction }): ReactNode {
  const { t, formatMoney } = useI18n();
  const { id, originalAmount, originalCurrency } = transaction;
  const [isOneOff, setIsOneOff] = useState(transaction.isOneOff);
  const update = useLedgerMutation((session, output: TransactionFormOutput) =>
    updateTransaction(session, id, { ...output, isOneOff }),
  );
  const deletion = useUndoableDelete(
    deleteTransaction,
    restoreTransaction,
    t('editor.entryDeleted'),
  );

  return (
    <TransactionForm
      title={t('editor.editTitle')}
      initial={transaction}
      hasOtherChanges={isOneOff !== transaction.isOneOff}
      isSubmitting={update.isPending}
      onSubmit={update.mutate}
      renderHeaderButton={(closeEditor) => (
        <IconButton
          icon={Trash}
          color="error"
          label={t('editor.deleteEntry')}
          onPress={() => deletion.mutate(id, closeEditor)}
        />
      )}
      renderOtherFields={() => (
        <>
          <Card>
            <OneOffRow isOn={isOneOff} onChange={setIsOneOff} />
          </Card>
          {originalAmount !== null && originalCurrency !== null && (
            <Text variant="caption" color="secondaryText" align="center">
              {t('editor.originalAmount', {
                amount: formatMoney(originalAmount, originalCurrency),
              })}
            </Text>
          )}
        </>
      )}
    />
  );
}

export function StoredTransactionEditor({ id }: { id: string }): ReactNode {
  const query = useLedgerSnapshot((session) => getTransaction(session, id));
  if (query.data === undefined) return <QueryStateScreen query={query} />;
  return query.data ? <LoadedEditor transaction={query.data} /> : <NotFoundScreen />;
}
