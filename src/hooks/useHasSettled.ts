import { useEffect, useState } from 'react';

export const DOUBLE_TAP_MS = 400;

/**
 * False for a moment whenever a component appears or is uncovered, so that the end of a double
 * tap cannot act on it.
 */
export function useHasSettled({ isCovered = false, ms = DOUBLE_TAP_MS } = {}): boolean {
  const [hasSettled, setHasSettled] = useState(false);
  if (isCovered && hasSettled) setHasSettled(false);
  useEffect(() => {
    if (isCovered) return;
    const timer = setTimeout(() => setHasSettled(true), ms);
    return () => clearTimeout(timer);
  }, [isCovered, ms]);
  return hasSettled;
}
