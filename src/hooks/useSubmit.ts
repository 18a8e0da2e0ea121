import { useCallback, useRef } from 'react';
import type { Outcome } from '@/rules/input/refusal';
import { useFailure } from './useFailure';

/** Runs one action at a time and keeps its failure. */
export function useSubmit() {
  const { failure, report } = useFailure();
  const isRunning = useRef(false);

  const submit = useCallback(
    async <Value>(action: () => Promise<Outcome<Value>>, onDone?: (value: Value) => void) => {
      if (isRunning.current) return;
      isRunning.current = true;
      const outcome = await action();
      isRunning.current = false;
      report(outcome);
      if (outcome.ok) onDone?.(outcome.value);
    },
    [report],
  );

  return { submit, failure };
}
