import { useEffect, useState } from 'react';

/** Counts down from mount by the system clock, since timers pause in the background. */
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
