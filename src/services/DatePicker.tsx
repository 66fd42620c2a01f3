import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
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

/** On Android, mounting it opens the system's dialog. On iOS it is an inline calendar. */
export function NativeDatePicker(props: DatePickerProps): ReactNode {
  const [pendingDate, setPendingDate] = useState(props.date);
  const pickerProps = {
    value: toDate(pendingDate),
    minimumDate: toDate(props.minDate),
    maximumDate: toDate(props.maxDate),
  };
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        onValueChange={(_, date) => props.onChange(toLocalDate(date))}
        onDismiss={props.onDismiss}
      />
    );
  }
  // The calendar also reports a change while its month and year wheels turn, hence the button.
  return (
    <>
      <DateTimePicker
        {...pickerProps}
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
