import { useCallback, useState } from 'react';
import type { Failure, Outcome } from '@/rules/input/refusal';
import type { Family } from '@/types/family';
import { useAppState, useAppStore } from './useAppStore';

/** Keeps an action's failure until the next outcome, or until any save succeeds. */
export function useFailure() {
  const { state } = useAppStore();
  const [last, setLast] = useState<{ failure: Failure; family: Family | null } | null>(null);
  const failure = useAppState(({ family }) => (last?.family === family ? last.failure : null));
  const report = useCallback(
    (outcome: Outcome | null) =>
      setLast(
        !outcome || outcome.ok ? null : { failure: outcome, family: state.getState().family },
      ),
    [state],
  );
  return { failure, report };
}
