import { create } from 'zustand';

import { getMonth, type Month, toLocalDate } from '../domain/dates';

/** The month that the Log shows. null follows today's month, also when that changes. */
export const useLogMonth = create<{ month: Month | null }>(() => ({ month: null }));

export function showMonth(month: Month): void {
  const isCurrentMonth = month === getMonth(toLocalDate(new Date()));
  useLogMonth.setState({ month: isCurrentMonth ? null : month });
}
