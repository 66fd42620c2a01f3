import type { ReactNode } from 'react';

import { TextField } from '../../src/components/ui/TextField';
import { isLocalDate } from '../../src/domain/dates';
import type { DatePickerProps } from '../../src/services/DatePicker';

/** Picks a date as soon as a valid one is typed. */
export function FakeDatePicker({ date, minDate, maxDate, onChange }: DatePickerProps): ReactNode {
  return (
    <TextField
      label="YYYY-MM-DD"
      placeholder={date}
      onChangeText={(text) => {
        if (isLocalDate(text) && text >= minDate && text <= maxDate) onChange(text);
      }}
    />
  );
}
