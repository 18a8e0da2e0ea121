import { useEffect } from 'react';
import { startMotion } from '@/components/Motion';
import { useHasPainted } from '@/hooks/useAfterPaint';
import { useAppStore } from '@/hooks/useAppStore';
import { Celebration } from '@/screens/child/Celebration';
import { Checklist } from '@/screens/child/Checklist';
import { ChildPin } from '@/screens/home/ChildPin';

const STEP_MS = 150;

/** Does the slow first steps of a child's visit while Home is being read, one at a time. */
export function WarmUp(): null {
  const { clock } = useAppStore();
  const hasPainted = useHasPainted();
  useEffect(() => {
    if (!hasPainted) return;
    // With Metro's inline requires, naming an import runs its module.
    const steps = [() => [ChildPin, Checklist, Celebration], () => startMotion(), clock.timeWriter];
    const timers = steps.map((step, index) => setTimeout(step, (index + 1) * STEP_MS));
    return () => timers.forEach(clearTimeout);
  }, [clock, hasPainted]);
  return null;
}
