import { create } from 'zustand';

/** Longer than the gap in a child's double tap, and shorter than it takes to see and aim anew. */
const DOUBLE_TAP_MS = 450;
/** Someone who is still tapping after this long means it. */
const LONGEST_MS = 3000;

/**
 * What a tap keeps a second one from. `spot` is whatever comes under the finger. `control` is only
 * the control itself, for one that stays where it is, so that a swipe from there still scrolls.
 */
export type Guard = 'spot' | 'control' | 'nothing';

interface GuardedTap {
  control: string;
  guard: Guard;
  x: number;
  y: number;
  /** How far from the first touch a second one is taken for its tail. */
  reach: number;
}

/** The last tap, for as long as another could be its tail. */
export const useTapGuard = create<{ tap: GuardedTap | null }>(() => ({ tap: null }));

const timers: Partial<Record<'gap' | 'limit', ReturnType<typeof setTimeout>>> = {};

function releaseAfter(timer: keyof typeof timers, ms: number) {
  const { tap } = useTapGuard.getState();
  clearTimeout(timers[timer]);
  timers[timer] = setTimeout(() => {
    if (useTapGuard.getState().tap === tap) useTapGuard.setState({ tap: null });
  }, ms);
}

export function startGuard(): void {
  releaseAfter('gap', DOUBLE_TAP_MS);
  releaseAfter('limit', LONGEST_MS);
}

/** A touch on the guarded spot starts the wait afresh, up to the limit. */
export function prolongGuard(x: number, y: number): void {
  const { tap } = useTapGuard.getState();
  if (tap && Math.max(Math.abs(x - tap.x), Math.abs(y - tap.y)) <= tap.reach) {
    releaseAfter('gap', DOUBLE_TAP_MS);
  }
}
