import { fieldRefusal } from '@/rules/input/refusal';
import type { Family } from '@/types/family';

/** The owner of the parent PIN. A child's PIN is owned by the child's id. */
export const PARENT = 'parent';

const TRIES = 5;
const LOCK_MS = 30_000;
// A sibling's guesses at breakfast must not lock the keypad at bedtime.
const LAPSE_MS = 3 * 60_000;

export const PIN_IN_USE = 'PIN already in use';

export interface PinAttempt {
  failures: number;
  failedAt: number;
  lockedUntil: number;
}

export const NO_ATTEMPTS: PinAttempt = { failures: 0, failedAt: 0, lockedUntil: 0 };

export function afterWrongPin(attempt: PinAttempt, nowMs: number): PinAttempt {
  const hasLapsed = Math.abs(nowMs - attempt.failedAt) >= LAPSE_MS;
  const failures = (hasLapsed ? 0 : attempt.failures) + 1;
  return failures < TRIES
    ? { failures, failedAt: nowMs, lockedUntil: 0 }
    : { failures: 0, failedAt: nowMs, lockedUntil: nowMs + LOCK_MS };
}

export function lockSecondsLeft(attempt: PinAttempt, nowMs: number): number {
  const left = attempt.lockedUntil - nowMs;
  // More than a whole lock means that the clock was set back, which must not lock a family out.
  return left > 0 && left <= LOCK_MS ? Math.ceil(left / 1000) : 0;
}

/** `owner` is whose PIN this is to become. */
export function assertPinFree(family: Family, pinHash: string, owner: string, field = 'pin'): void {
  const parent = { id: PARENT, pinHash: family.household.parentPinHash };
  if ([parent, ...family.children].some((one) => one.id !== owner && one.pinHash === pinHash)) {
    throw fieldRefusal(field, PIN_IN_USE);
  }
}
