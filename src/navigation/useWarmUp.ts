import { useEffect } from 'react';
import Animated from 'react-native-reanimated';
import { Motion } from '@/components/Motion';
import { useAppStore } from '@/hooks/useAppStore';
import { Celebration } from '@/screens/child/Celebration';
import { Checklist } from '@/screens/child/Checklist';
import { ChildPin } from '@/screens/home/ChildPin';

const STEP_MS = 150;

/** Does the slow first steps of a child's visit while Home is being read, one at a time. */
export function useWarmUp(): void {
  const { clock } = useAppStore();
  useEffect(() => {
    // With Metro's inline requires, naming an import runs its module.
    const steps = [
      () => [ChildPin, Checklist, Celebration],
      () => [Animated.View, Motion],
      clock.timeWriter,
    ];
    const timers = steps.map((step, index) => setTimeout(step, (index + 1) * STEP_MS));
    return () => timers.forEach(clearTimeout);
  }, [clock]);
}
