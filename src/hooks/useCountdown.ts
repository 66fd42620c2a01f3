import { useEffect, useState } from 'react';

/** Counts from mount, by the clock: timers stop while the user is in their mail app. */
export function useCountdown(durationSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  useEffect(() => {
    const endTime = Date.now() + durationSeconds * 1000;
    const timer = setInterval(() => {
      const seconds = Math.max(Math.round((endTime - Date.now()) / 1000), 0);
      setRemainingSeconds(seconds);
      if (seconds === 0) clearInterval(timer);
    }, 1000);
    return () => clearInterval(timer);
  }, [durationSeconds]);
  return remainingSeconds;
}
