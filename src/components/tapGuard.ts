import { create } from 'zustand';

/** Longer than the gap in a child's double tap, and shorter than it takes to see and aim anew. */
const DOUBLE_TAP_MS = 450;

export interface GuardedTap {
  control: string;
  x: number;
  y: number;
  /** How far from the first touch a second one is taken for its tail. */
  reach: number;
}

/**
 * The last tap, for as long as another could be its tail. `Tappable` sets it, and `TouchLayer`
 * covers the spot meanwhile, whatever screen, dialog or row has come under the finger.
 */
export const useTapGuard = create<{ tap: GuardedTap | null }>(() => ({ tap: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

/** Starts the wait afresh. */
export function holdGuard(): void {
  clearTimeout(timer);
  timer = setTimeout(() => useTapGuard.setState({ tap: null }), DOUBLE_TAP_MS);
}
