import type { Slot } from '@/types/family';

export const SLOT_LABELS: Record<Slot, string> = { morning: 'Morning', evening: 'Evening' };

/** date-fns patterns. */
export const DATE = {
  long: 'EEEE d MMMM',
  short: 'EEE d MMM',
  withYear: 'EEE d MMM yyyy',
  time: 'h:mm aaa',
  withTime: "EEEE d MMMM 'at' h:mm aaa",
} as const;

export const COINS_WAIT = 'Your coins come once a parent has checked.';
