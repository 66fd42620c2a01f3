import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { PlanProps } from './types';
import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import { updateTransaction } from '../../db/transactions';
import { type Transaction, TRANSACTION_TYPES } from '../../domain/records';
import { useOneOffCandidates } from '../../hooks/useFiPlan';
import { useLedgerMutation } from '../../hooks/useLedger';
import { FieldRow, SwitchRow } from '../ui/FieldRow';
import { QueryState } from '../ui/QueryState';
import { ACCOUNT_KIND_APPEARANCE, getCategoryColor } from '../ui/recordAppearance';
import { SectionHeader } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { SheetRows } from '../ui/SheetRows';
import { Text } from '../ui/Text';

function OneOffSwitch({ transaction }: { transaction: Transaction }): ReactNode {
  const { t, formatDate, formatMoney } = useI18n();
  const category = useReferenceData().categoryById.get(transaction.categoryId ?? '');
  const { id, type, note, amount, currency, date } = transaction;
  const saveIsOneOff = useLedgerMutation((session, isOneOff: boolean) =>
    updateTransaction(session, id, { isOneOff }),
  );
  const appearance = category
    ? { icon: category.icon, color: getCategoryColor(category) }
    : ACCOUNT_KIND_APPEARANCE.loan;
  return (
    <SwitchRow
      {...appearance}
      title={note || (category?.name ?? t(`common.transactionTypes.${type}`))}
      subtitle={`${formatMoney(amount, currency)} · ${formatDate(date, 'medium')}`}
      isOn={transaction.isOneOff}
      onChange={(isOn) => saveIsOneOff.mutate(isOn)}
    />
  );
}

function OneOffList({ resolvedPlan }: PlanProps): ReactNode {
  const { t } = useI18n();
  const query = useOneOffCandidates(resolvedPlan);
  const candidates = query.data;
  if (!candidates) return <QueryState query={query} />;
  if (candidates.length === 0) return <Text>{t('independence.oneOffs.empty')}</Text>;

  return TRANSACTION_TYPES.map((type) => {
    const transactions = candidates.filter((transaction) => transaction.type === type);
    if (transactions.length === 0) return null;
    return (
      <View key={type}>
        <SectionHeader title={t(`independence.oneOffs.${type}`)} />
        <SheetRows>
          {transactions.map((transaction) => (
            <OneOffSwitch key={transaction.id} transaction={transaction} />
          ))}
        </SheetRows>
      </View>
    );
  });
}

/** Offers the period's largest transactions, each to be left out with one tap. */
export function OneOffsRow({ resolvedPlan }: PlanProps): ReactNode {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('independence.oneOffs.title');
  const { firstMonth, lastMonth } = resolvedPlan.period;
  if (firstMonth > lastMonth) return null;

  return (
    <>
      <FieldRow icon={CalendarX} color="lime" title={title} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title} height="85%">
        <Text color="secondaryText">{t('independence.oneOffs.hint')}</Text>
        <OneOffList resolvedPlan={resolvedPlan} />
      </Sheet>
    </>
  );
}
