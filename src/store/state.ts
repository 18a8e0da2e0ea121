import type { PinAttempt } from '@/rules/pins';
import type { FieldErrors } from '@/rules/refusal';
import type { Session } from '@/rules/session';
import type { Family, Moment } from '@/types/family';
import type { Fault } from './reading';

export interface AppState {
  isLoaded: boolean;
  /** Why the stored data could not be opened. */
  fault: Fault | null;
  /** Null until onboarding is finished. */
  family: Family | null;
  session: Session;
  /** When the app went to the background, if it is there. */
  awaySinceMs: number | null;
  now: Moment;
  /** By PIN owner. Held in memory only. */
  attempts: Record<string, PinAttempt>;
}

export interface Failure {
  ok: false;
  message: string;
  fields: FieldErrors;
}

/** Every action answers with one of these, and never throws. */
export type Outcome<Value = unknown> = { ok: true; value: Value } | Failure;

export const problemOf = (outcome: Outcome): string | undefined =>
  outcome.ok ? undefined : outcome.message;

export const SAVE_ERROR = "Couldn't save — please try again";
