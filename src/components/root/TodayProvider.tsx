import { type ReactNode, useEffect, useState } from 'react';

import { TodayContext } from '../../contexts/today';
import { toLocalDate } from '../../domain/dates';
import { useForeground } from '../../hooks/useForeground';

/** Catches midnight, and a change of time zone, while the app stays open. */
const REFRESH_INTERVAL_MS = 60_000;

export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
  const [today, setToday] = useState(() => toLocalDate(new Date()));
  useForeground(() => setToday(toLocalDate(new Date())));
  useEffect(() => {
    const intervalId = setInterval(() => setToday(toLocalDate(new Date())), REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return <TodayContext value={today}>{children}</TodayContext>;
}
