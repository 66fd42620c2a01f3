import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { describeCounts } from './describeCounts';
import { useI18n } from '../../contexts/i18n';
import { useToday } from '../../contexts/today';
import { getAccountBalances } from '../../db/balances';
import type { ImportSummary } from '../../db/csvImport';
import { useImportUndo } from '../../hooks/useImportCommit';
import { useLedgerQuery } from '../../hooks/useLedger';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { ACCOUNT_KIND_APPEARANCE } from '../ui/recordAppearance';
import { ScreenFooter, ScreenScrollView } from '../ui/Screen';
import { navigateBack } from '../ui/ScreenHeader';
import { Section } from '../ui/Section';

interface ImportDoneProps {
  summary: ImportSummary;
  onPickFile(): void;
  onUndone(): void;
}

export function ImportDone({ summary, onPickFile, onUndone }: ImportDoneProps): ReactNode {
  const { t, formatMoney } = useI18n();
  const today = useToday();
  const allBalances = useLedgerQuery(['accountBalances', today], (session) =>
    getAccountBalances(session, today),
  ).data;
  const balances =
    allBalances?.filter(({ account }) => summary.accountIds.includes(account.id)) ?? [];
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
            {balances.map(({ account, balance }) => (
              <ListRow
                key={account.id}
                leading={<IconBadge {...ACCOUNT_KIND_APPEARANCE[account.kind]} shape="square" />}
                title={account.name}
                subtitle={t(`common.accountKinds.${account.kind}`)}
                value={formatMoney(balance, account.currency)}
                hasChevron
                onPress={() => router.push(`/account/${account.id}`)}
              />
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
