import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Button, Platform } from 'react-native';

import { type LocalDate, toDate, toLocalDate } from '../domain/dates';

export interface DatePickerProps {
  date: LocalDate;
  minDate: LocalDate;
  maxDate: LocalDate;
  locale: string;
  accentColor: string;
  confirmLabel: string;
  onChange(date: LocalDate): void;
  onDismiss(): void;
}

function getRange({ minDate, maxDate }: DatePickerProps): { minimumDate: Date; maximumDate: Date } {
  return { minimumDate: toDate(minDate), maximumDate: toDate(maxDate) };
}

/** Opens the dialog once: the library's component resets the selection on every render. */
function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getRange(props),
      value: toDate(props.date),
      onValueChange: (_, date) => props.onChange(toLocalDate(date)),
      onDismiss: props.onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** The calendar also reports a change while its month and year wheels turn, hence the button. */
function IosDatePicker(props: DatePickerProps): ReactNode {
  const [pendingDate, setPendingDate] = useState(props.date);
  return (
    <>
      <DateTimePicker
        {...getRange(props)}
        value={toDate(pendingDate)}
        display="inline"
        locale={props.locale}
        accentColor={props.accentColor}
        onValueChange={(_, date) => setPendingDate(toLocalDate(date))}
      />
      <Button
        title={props.confirmLabel}
        color={props.accentColor}
        onPress={() => props.onChange(pendingDate)}
      />
    </>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
