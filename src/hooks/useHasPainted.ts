import { startTransition, useEffect, useState } from 'react';

/** False for a component's first frame, so that what can wait is not in the way of a tap's answer. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setHasPainted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return hasPainted;
}
