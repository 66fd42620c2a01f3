import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_DATE } from '../../constants/limits';
import { RADIUS, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import { addToMonth, getMonthStart, getYear, type Month } from '../../domain/dates';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface MonthGridProps {
  month: Month;
  currentMonth: Month;
  lastMonth: Month;
  onSelect(month: Month): void;
}

export function MonthGrid({ month, currentMonth, lastMonth, onSelect }: MonthGridProps): ReactNode {
  const { t, formatDate } = useI18n();
  const { colors } = useTheme();
  const [year, setYear] = useState(getYear(month));
  const months = Array.from({ length: 12 }, (_, index) => addToMonth(`${year}-01`, index));
  return (
    <>
      <View style={styles.yearRow}>
        <IconButton
          icon={ChevronLeft}
          label={t('log.previousYear')}
          isDisabled={year <= getYear(MIN_DATE)}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="subheading" accessibilityLiveRegion="polite">
          {year}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('log.nextYear')}
          isDisabled={year >= getYear(lastMonth)}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View role="radiogroup" aria-label={t('log.chooseMonth')} style={styles.grid}>
        {months.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-label={formatDate(getMonthStart(option), 'monthYear')}
            aria-checked={option === month}
            disabled={option > lastMonth}
            onPress={() => onSelect(option)}
            style={[
              styles.cell,
              { backgroundColor: option === month ? colors.primary : colors.surfaceVariant },
              option > lastMonth && styles.disabled,
            ]}
          >
            <Text variant="row" color={option === month ? 'onPrimary' : 'text'}>
              {formatDate(getMonthStart(option), 'shortMonth')}
            </Text>
          </Touchable>
        ))}
      </View>
      <Button
        variant="secondary"
        label={t('log.thisMonth')}
        onPress={() => onSelect(currentMonth)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: 0.35 },
});
