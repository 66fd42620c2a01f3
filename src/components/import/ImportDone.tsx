import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { describeCounts } from './describeCounts';
import { useI18n } from '../../contexts/i18n';
import type { ImportSummary } from '../../db/csvImport';
import type { AccountBalance } from '../../domain/netWorth';
import { useImportUndo } from '../../hooks/useImportUndo';
import { useNetWorth } from '../../hooks/useNetWorth';
import { AccountIcon } from '../accounts/AccountIcon';
import { describeBalance } from '../accounts/balanceText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { navigateBack } from '../ui/navigateBack';
import { ScreenFooter, ScreenScrollView } from '../ui/Screen';
import { Section } from '../ui/Section';

interface ImportDoneProps {
  summary: ImportSummary;
  onPickFile(): void;
  onUndone(): void;
}

function BalanceRow({ account, balance }: AccountBalance): ReactNode {
  const i18n = useI18n();
  const { value, qualifier } = describeBalance(i18n, balance, account.currency, account.kind);
  return (
    <ListRow
      leading={<AccountIcon kind={account.kind} />}
      title={account.name}
      subtitle={i18n.t(`common.accountKinds.${account.kind}`)}
      value={value}
      valueCaption={qualifier ?? undefined}
      hasChevron
      onPress={() => router.push(`/account/${account.id}`)}
    />
  );
}

export function ImportDone({ summary, onPickFile, onUndone }: ImportDoneProps): ReactNode {
  const { t } = useI18n();
  const allBalances = useNetWorth().data?.accounts ?? [];
  const balances = allBalances.filter(({ account }) => summary.accountIds.includes(account.id));
  const { requestUndo, isPending } = useImportUndo(summary, onUndone);
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          icon={Check}
          color="income"
          title={t('csv.done.title')}
          message={describeCounts(summary, t)}
        >
          <Button
            variant="link"
            icon={Undo2}
            label={t('csv.undo.action')}
            isLoading={isPending}
            onPress={requestUndo}
          />
        </EmptyState>
        {balances.length > 0 && (
          <Section title={t('csv.done.balances')}>
            {balances.map((balance) => (
              <BalanceRow key={balance.account.id} {...balance} />
            ))}
          </Section>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button variant="secondary" label={t('csv.done.another')} onPress={onPickFile} />
        <Button label={t('common.done')} onPress={navigateBack} />
      </ScreenFooter>
    </>
  );
}
