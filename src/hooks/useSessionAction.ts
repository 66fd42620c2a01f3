import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { LEDGER_QUERY_KEY } from './useLedger';

interface SessionAction<Input> {
  startAction(input: Input): void;
  isPending: boolean;
}

/** Runs an action that may erase the database. A call is ignored while the previous one is pending. */
export function useSessionAction<Input = void>(
  action: (input: Input) => Promise<void>,
  onError: (error: unknown) => void,
): SessionAction<Input> {
  const queryClient = useQueryClient();
  const isRunning = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: action,
    onError,
    onSettled() {
      isRunning.current = false;
      // A screen that opens later would show its cached rows until its refetch ends.
      queryClient.removeQueries({ queryKey: [LEDGER_QUERY_KEY], type: 'inactive' });
    },
  });

  function startAction(input: Input): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(input);
  }
  return { startAction, isPending };
}
