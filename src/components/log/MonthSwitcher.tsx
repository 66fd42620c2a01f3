import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonthGrid } from './MonthGrid';
import { MIN_DATE } from '../../constants/limits';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import { useToday } from '../../contexts/today';
import { getTransactionMonthRange } from '../../db/transactionQueries';
import { addToMonth, getMonth, getMonthStart, type Month } from '../../domain/dates';
import { useLedgerQuery } from '../../hooks/useLedger';
import { showMonth } from '../../stores/log';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function MonthSwitcher({ month }: { month: Month }): ReactNode {
  const { t, formatDate } = useI18n();
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentMonth = getMonth(useToday());
  const range = useLedgerQuery(['monthRange'], getTransactionMonthRange).data;
  const lastMonth = range && range.lastMonth > currentMonth ? range.lastMonth : currentMonth;
  const monthName = formatDate(getMonthStart(month), 'monthYear');

  return (
    <View style={styles.row}>
      <IconButton
        variant="onGradient"
        icon={ChevronLeft}
        label={t('log.previousMonth')}
        isDisabled={month <= getMonth(MIN_DATE)}
        onPress={() => showMonth(addToMonth(month, -1))}
      />
      <Touchable
        aria-label={`${monthName}, ${t('log.chooseMonth')}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.month}
      >
        <Text
          variant="figure"
          color="onGradient"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.monthName}
        >
          {monthName}
        </Text>
        <ChevronDown size={16} color={colors.onGradient} />
      </Touchable>
      <IconButton
        variant="onGradient"
        icon={ChevronRight}
        label={t('log.nextMonth')}
        isDisabled={month >= lastMonth}
        onPress={() => showMonth(addToMonth(month, 1))}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('log.chooseMonth')}
      >
        <MonthGrid
          month={month}
          currentMonth={currentMonth}
          lastMonth={lastMonth}
          onSelect={(selectedMonth) => {
            setIsSheetOpen(false);
            showMonth(selectedMonth);
          }}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.sm },
  month: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  monthName: { flexShrink: 1 },
});
