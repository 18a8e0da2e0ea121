import { useCallback, useEffect, useRef, useState } from 'react';
import type { Failure, Outcome } from '../store/state';

const DOUBLE_TAP_MS = 400;

/** False for a moment after mounting, so that the end of a double tap cannot act on what opened. */
export function useHasSettled(ms = DOUBLE_TAP_MS): boolean {
  const [hasSettled, setHasSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasSettled(true), ms);
    return () => clearTimeout(timer);
  }, [ms]);
  return hasSettled;
}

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
