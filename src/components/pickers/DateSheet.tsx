import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MAX_DATE, MIN_DATE } from '../../constants/limits';
import { useI18n } from '../../contexts/i18n';
import { useServices } from '../../contexts/services';
import { useTheme } from '../../contexts/theme';
import { useToday } from '../../contexts/today';
import { type LocalDate, shiftDays } from '../../domain/dates';
import { Button } from '../ui/Button';
import { OptionList } from '../ui/OptionSheet';
import { Sheet, type SheetProps } from '../ui/Sheet';

interface DateOptionsProps {
  date: LocalDate;
  onSelect(date: LocalDate): void;
  maxDate?: LocalDate;
}

function DateOptions({ date, onSelect, maxDate = MAX_DATE }: DateOptionsProps): ReactNode {
  const { t, formatDate, locale } = useI18n();
  const { colors } = useTheme();
  const { DatePicker } = useServices();
  const today = useToday();
  const [isPickerShown, setIsPickerShown] = useState(false);
  const shortcuts = [
    { value: today, label: t('common.today'), icon: CalendarCheck },
    { value: shiftDays(today, -1), label: t('common.yesterday'), icon: Calendar },
  ].filter(({ value }) => value <= maxDate);

  return (
    <>
      <OptionList
        title={t('common.fields.date')}
        options={shortcuts.map((option) => ({
          ...option,
          color: 'blue',
          detail: formatDate(option.value, 'short'),
        }))}
        value={date}
        onSelect={onSelect}
      />
      {isPickerShown ? (
        <View>
          <DatePicker
            date={date}
            minDate={MIN_DATE}
            maxDate={maxDate}
            locale={locale}
            accentColor={colors.primary}
            confirmLabel={t('common.done')}
            onChange={onSelect}
            onDismiss={() => setIsPickerShown(false)}
          />
        </View>
      ) : (
        <Button
          variant="secondary"
          icon={CalendarDays}
          label={t('common.pickDate')}
          onPress={() => setIsPickerShown(true)}
        />
      )}
    </>
  );
}

type DateSheetProps = DateOptionsProps &
  Pick<SheetProps, 'isOpen' | 'onClose'> & { title?: string };

/** Today and Yesterday shortcuts, and the phone's own date picker. */
export function DateSheet({
  isOpen,
  onClose,
  title,
  onSelect,
  ...props
}: DateSheetProps): ReactNode {
  const { t } = useI18n();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title ?? t('common.fields.date')}>
      <DateOptions
        {...props}
        onSelect={(date) => {
          onClose();
          onSelect(date);
        }}
      />
    </Sheet>
  );
}
