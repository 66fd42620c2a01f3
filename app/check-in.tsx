import { type ReactNode, useState } from 'react';

import { CheckInRow } from '../src/components/accounts/CheckInRow';
import { NoAccountsState } from '../src/components/accounts/NoAccountsState';
import { Button } from '../src/components/ui/Button';
import { Card } from '../src/components/ui/Card';
import { navigateBack } from '../src/components/ui/navigateBack';
import { ProgressBar } from '../src/components/ui/ProgressBar';
import { QueryStateScreen } from '../src/components/ui/QueryState';
import { Screen, ScreenFooter, ScreenScrollView } from '../src/components/ui/Screen';
import { ScreenHeader } from '../src/components/ui/ScreenHeader';
import { SummaryCard } from '../src/components/ui/SummaryCard';
import { Text } from '../src/components/ui/Text';
import { SPACING } from '../src/constants/theme';
import { useI18n } from '../src/contexts/i18n';
import { useToday } from '../src/contexts/today';
import { createValuation } from '../src/db/valuations';
import type { MinorUnits } from '../src/domain/money';
import type { AccountBalance } from '../src/domain/netWorth';
import { useDiscardConfirmation } from '../src/hooks/useDiscardConfirmation';
import { useLedgerMutation } from '../src/hooks/useLedger';
import { useNetWorth } from '../src/hooks/useNetWorth';
import { playSuccessHaptic } from '../src/services/haptics';
import { showToast } from '../src/stores/toast';

function compareStalestFirst(left: AccountBalance, right: AccountBalance): number {
  return (left.latestValuation?.date ?? '').localeCompare(right.latestValuation?.date ?? '');
}

export default function CheckInScreen(): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  const query = useNetWorth();
  const [checkedValues, setCheckedValues] = useState<Record<string, MinorUnits | undefined>>({});
  const valuations = Object.entries(checkedValues).flatMap(([accountId, value]) =>
    value === undefined ? [] : [{ accountId, value, date: today }],
  );
  const allowLeaving = useDiscardConfirmation(valuations.length > 0);
  const saving = useLedgerMutation(async (session) => {
    for (const valuation of valuations) await createValuation(session, valuation);
  });

  function saveCheckIn(): void {
    saving.mutate(undefined, () => {
      playSuccessHaptic();
      showToast({ message: t('accounts.checkIn.saved', { count: valuations.length }) });
      allowLeaving();
      navigateBack();
    });
  }

  if (!query.data) return <QueryStateScreen query={query} />;
  const balances = query.data.accounts
    .filter(({ account }) => account.status === 'active')
    .sort(compareStalestFirst);
  const progress = t('accounts.checkIn.progress', {
    checked: valuations.length,
    total: balances.length,
  });
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        overline={t('accounts.checkIn.overline')}
        title={t('accounts.checkIn.title')}
      />
      {balances.length === 0 ? (
        <NoAccountsState />
      ) : (
        <>
          <ScreenScrollView>
            <SummaryCard style={{ gap: SPACING.sm }}>
              <Text variant="heading" color="onGradient">
                {progress}
              </Text>
              <ProgressBar
                variant="onGradient"
                label={progress}
                fraction={valuations.length / balances.length}
              />
              <Text variant="caption" color="onGradient">
                {t('accounts.checkIn.hint')}
              </Text>
            </SummaryCard>
            <Card>
              {balances.map((item) => (
                <CheckInRow
                  key={item.account.id}
                  {...item}
                  checkedValue={checkedValues[item.account.id]}
                  onChange={(value) =>
                    setCheckedValues((current) => ({ ...current, [item.account.id]: value }))
                  }
                />
              ))}
            </Card>
          </ScreenScrollView>
          <ScreenFooter>
            <Button
              label={t('common.save')}
              isDisabled={valuations.length === 0}
              isLoading={saving.isPending}
              onPress={saveCheckIn}
            />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}
