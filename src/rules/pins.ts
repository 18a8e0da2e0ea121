import type { Family } from '@/types/family';
import { fieldRefusal } from './refusal';

/** The owner of the parent PIN. A child's PIN is owned by the child's id. */
export const PARENT = 'parent';

const TRIES = 5;
const LOCK_MS = 30_000;

export interface PinAttempt {
  failures: number;
  lockedUntil: number;
}

export const NO_ATTEMPTS: PinAttempt = { failures: 0, lockedUntil: 0 };

export function afterWrongPin(attempt: PinAttempt, nowMs: number): PinAttempt {
  const failures = attempt.failures + 1;
  return failures < TRIES
    ? { failures, lockedUntil: 0 }
    : { failures: 0, lockedUntil: nowMs + LOCK_MS };
}

export function lockSecondsLeft(attempt: PinAttempt, nowMs: number): number {
  const left = attempt.lockedUntil - nowMs;
  // More than a whole lock means that the clock was set back, which must not lock a family out.
  return left > 0 && left <= LOCK_MS ? Math.ceil(left / 1000) : 0;
}

/** `owner` is whose PIN this is to become. */
export function assertPinFree(family: Family, pinHash: string, owner: string): void {
  const parent = { id: PARENT, pinHash: family.household.parentPinHash };
  if ([parent, ...family.children].some((one) => one.id !== owner && one.pinHash === pinHash)) {
    throw fieldRefusal('pin', 'PIN already in use');
  }
}
