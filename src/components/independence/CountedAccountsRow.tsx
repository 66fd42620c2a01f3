import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useState } from 'react';

import type { PlanProps } from './types';
import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import { createAccountChanges } from '../../domain/fiPlanFigures';
import { useSaveFiPlan } from '../../hooks/useFiPlan';
import { Button } from '../ui/Button';
import { FieldRow, SwitchRow } from '../ui/FieldRow';
import { ACCOUNT_KIND_APPEARANCE } from '../ui/recordAppearance';
import { Sheet } from '../ui/Sheet';
import { SheetRows } from '../ui/SheetRows';
import { Text } from '../ui/Text';

function AccountSwitches({ resolvedPlan, onSaved }: PlanProps & { onSaved(): void }): ReactNode {
  const { t } = useI18n();
  const { accounts } = useReferenceData();
  const savePlan = useSaveFiPlan();
  const [accountIds, setAccountIds] = useState(() =>
    resolvedPlan.countedAccounts.map(({ id }) => id),
  );
  const setIsCounted = (accountId: string, isCounted: boolean): void =>
    setAccountIds((ids) =>
      isCounted ? [...ids, accountId] : ids.filter((id) => id !== accountId),
    );

  return (
    <>
      <Text color="secondaryText">{t('independence.accounts.hint')}</Text>
      <SheetRows>
        {accounts.map(({ id, name, kind }) => (
          <SwitchRow
            key={id}
            {...ACCOUNT_KIND_APPEARANCE[kind]}
            title={name}
            subtitle={t(`common.accountKinds.${kind}`)}
            isOn={accountIds.includes(id)}
            onChange={(isOn) => setIsCounted(id, isOn)}
          />
        ))}
      </SheetRows>
      <Button
        label={t('common.save')}
        isLoading={savePlan.isPending}
        onPress={() => savePlan.mutate(createAccountChanges(accounts, accountIds), onSaved)}
      />
    </>
  );
}

export function CountedAccountsRow({ resolvedPlan }: PlanProps): ReactNode {
  const { t, formatNumber } = useI18n();
  const { accounts } = useReferenceData();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const title = t('independence.accounts.title');
  const { plan, countedAccounts } = resolvedPlan;
  if (accounts.length === 0) return null;

  return (
    <>
      <FieldRow
        icon={Wallet}
        title={title}
        value={formatNumber(plan.balanceOverride === null ? countedAccounts.length : 0)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={title}>
        <AccountSwitches resolvedPlan={resolvedPlan} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
