import { startTransition, useEffect, useState } from 'react';

/**
 * A value that lags one painted frame behind, so that what can wait is not in the way of a tap's
 * answer. React's own deferred values are rendered before that frame.
 */
export function useAfterPaint<Value>(value: Value, first: Value = value): Value {
  const [painted, setPainted] = useState(first);
  useEffect(() => {
    if (painted === value) return;
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(value)));
    return () => cancelAnimationFrame(frame);
  }, [painted, value]);
  return painted;
}

/** False for a component's first frame. */
export const useHasPainted = (): boolean => useAfterPaint(true, false);
