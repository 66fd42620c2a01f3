import { useEffect } from 'react';

import { useDatabase } from '../../contexts/database';
import { useToday } from '../../contexts/today';
import { catchUpOccurrences } from '../../db/occurrences';

/** A pull commits once a page; this waits for a pause between commits. */
const PULL_DEBOUNCE_MS = 1000;

/** Creates due occurrences on launch, on a new day and after a pull. */
export function OccurrenceScheduler(): null {
  const database = useDatabase();
  const today = useToday();

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    // A failed write changes nothing, and the next run creates whatever is still due.
    const runCatchUp = (): void => void catchUpOccurrences(database, today).catch(() => undefined);
    runCatchUp();
    // A local write to a rule reconciles its own occurrences.
    const unsubscribe = database.subscribe(({ hasLocalChanges }) => {
      if (hasLocalChanges) return;
      clearTimeout(timeoutId);
      timeoutId = setTimeout(runCatchUp, PULL_DEBOUNCE_MS);
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [database, today]);
  return null;
}
