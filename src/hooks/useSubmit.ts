import { useCallback, useRef, useState } from 'react';
import type { Failure, Outcome } from '@/store/state';
import { DOUBLE_TAP_MS } from './useHasSettled';

/** Runs one action at a time and keeps its failure. A double tap runs it once. */
export function useSubmit() {
  const [failure, setFailure] = useState<Failure | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  const submit = useCallback(
    async <Value>(action: () => Promise<Outcome<Value>>, onDone?: (value: Value) => void) => {
      if (isRunning.current) return;
      isRunning.current = true;
      setIsBusy(true);
      const outcome = await action();
      setFailure(outcome.ok ? null : outcome);
      if (outcome.ok) {
        onDone?.(outcome.value);
        await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
      }
      isRunning.current = false;
      setIsBusy(false);
    },
    [],
  );

  return { submit, isBusy, failure };
}
