import Circle from 'lucide-react-native/icons/circle';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccountIcon } from './AccountIcon';
import { describeBalance } from './balanceText';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import type { MinorUnits } from '../../domain/money';
import { type AccountBalance, applyKindSign } from '../../domain/netWorth';
import { useFormatDay } from '../../hooks/useFormatDay';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { AmountSheet } from '../pickers/AmountSheet';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';

interface CheckInRowProps extends AccountBalance {
  /** The signed balance that the user confirmed or entered; undefined while unchecked. */
  checkedValue: MinorUnits | undefined;
  onChange(value: MinorUnits | undefined): void;
}

export function CheckInRow({
  account,
  balance,
  latestValuation,
  checkedValue,
  onChange,
}: CheckInRowProps): ReactNode {
  const i18n = useI18n();
  const { t, formatMoney } = i18n;
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const formatDay = useFormatDay();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { kind, currency, name } = account;
  const isChecked = checkedValue !== undefined;
  const shownValue = checkedValue ?? balance;
  const { value, qualifier } = describeBalance(i18n, shownValue, currency, kind);
  const change = applyKindSign(shownValue - balance, kind);
  const CheckIcon = isChecked ? CircleCheckBig : Circle;

  return (
    <View style={styles.row}>
      <View style={styles.account}>
        <ListRow
          leading={!isNarrow && <AccountIcon kind={kind} />}
          title={name}
          subtitle={
            latestValuation
              ? t('accounts.checkIn.lastChecked', { date: formatDay(latestValuation.date) })
              : t('accounts.checkIn.neverChecked')
          }
          value={value}
          valueCaption={
            change === 0
              ? (qualifier ?? undefined)
              : formatMoney(change, currency, { isSigned: true })
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <Touchable
        role="checkbox"
        aria-label={t('accounts.checkIn.confirm', { name })}
        aria-checked={isChecked}
        onPress={() => onChange(isChecked ? undefined : balance)}
        style={styles.checkbox}
      >
        <CheckIcon size={24} color={isChecked ? colors.income : colors.secondaryText} />
      </Touchable>
      <AmountSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={name}
        amount={applyKindSign(shownValue, kind)}
        currency={currency}
        range="balance"
        onSubmit={(amount) => onChange(applyKindSign(amount, kind))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  account: { flex: 1, marginRight: -SPACING.md },
  checkbox: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
