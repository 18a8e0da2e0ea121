import type { Family, Household, Instant, Moment } from '@/types/family';
import { patchHousehold } from '@/rules/family/household';
import { Refusal } from '@/rules/input/refusal';

// These are lengths of real time, not calendar days, so midnight cannot shorten the wait.
const HOUR_MS = 3_600_000;
const ERASE_WAIT_MS = 72 * HOUR_MS;
const ERASE_LAPSE_MS = 168 * HOUR_MS;

export interface EraseWait {
  isOver: boolean;
  endsAt: Instant;
  lapsesAt: Instant;
}

/** The wait that "Forgot PIN?" started, or null if there is none or it has lapsed. */
export function eraseWaitOf({ eraseRequestedAt }: Household, now: Moment): EraseWait | null {
  if (eraseRequestedAt === null) return null;
  const requestedMs = Date.parse(eraseRequestedAt);
  const waitedMs = Date.parse(now.instant) - requestedMs;
  if (waitedMs < 0 || waitedMs >= ERASE_LAPSE_MS) return null;
  return {
    isOver: waitedMs >= ERASE_WAIT_MS,
    endsAt: new Date(requestedMs + ERASE_WAIT_MS).toISOString(),
    lapsesAt: new Date(requestedMs + ERASE_LAPSE_MS).toISOString(),
  };
}

export const requestErase = (family: Family, now: Moment): Family =>
  eraseWaitOf(family.household, now)
    ? family
    : patchHousehold(family, { eraseRequestedAt: now.instant });

export const cancelErase = (family: Family): Family =>
  family.household.eraseRequestedAt === null
    ? family
    : patchHousehold(family, { eraseRequestedAt: null });

export function assertWaitIsOver({ household }: Family, now: Moment): void {
  if (!eraseWaitOf(household, now)?.isOver) {
    throw new Refusal('Without the PIN, this needs a three-day wait first');
  }
}
