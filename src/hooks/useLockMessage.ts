import { useSyncExternalStore } from 'react';
import { plural } from '@/rules/input/text';
import { useAnnouncement } from './useAnnouncement';
import { useActions, useAppState } from './useAppStore';

function everyQuarterSecond(onChange: () => void) {
  const timer = setInterval(onChange, 250);
  return () => clearInterval(timer);
}

/** The countdown while this PIN's keypad is locked, and undefined otherwise. */
export function useLockMessage(owner: string): string | undefined {
  const { lockSecondsLeft } = useActions();
  // Renders at once when a lock starts, without waiting for the timer.
  useAppState((state) => state.attempts[owner]?.lockedUntil ?? 0);
  const seconds = useSyncExternalStore(everyQuarterSecond, () => lockSecondsLeft(owner));
  // Once, and not at every second of the countdown.
  useAnnouncement(seconds > 0 ? 'Too many tries. Wait half a minute' : undefined);
  return seconds > 0 ? `Too many tries. Wait ${plural(seconds, 'second')}` : undefined;
}
