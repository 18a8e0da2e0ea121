import type { PinAttempt } from '@/rules/access/pins';
import { NOBODY, type Session } from '@/rules/access/session';
import type { Backup } from '@/rules/recovery/restore';
import type { Family, Moment } from '@/types/family';
import type { Opening } from './storage/opening';
import type { Fault } from './storage/reading';
import type { SpareHealth } from './storage/spareCopy';

/** How a trip to the file picker ended. It outlives the Parent Panel, which Android's picker locks. */
export type PickerResult =
  | { kind: 'saved'; name: string }
  | { kind: 'notSaved' | 'notOpened'; message: string }
  | { kind: 'opened'; backup: Backup }
  | { kind: 'restored' };

export interface AppState extends SpareHealth, Pick<Opening, 'rescue' | 'isSpareUnread'> {
  isLoaded: boolean;
  /** Why the stored data could not be opened. */
  fault: Fault | null;
  /** Retry has been tried since the launch. */
  hasRetried: boolean;
  /** Null until onboarding is finished, and with a fault. */
  family: Family | null;
  session: Session;
  isInBackground: boolean;
  now: Moment;
  /** Counts the looks for a new minute, date or zone. Unlike `now`, other actions leave it alone. */
  refreshes: number;
  /** By PIN owner. Held in memory only. */
  attempts: Record<string, PinAttempt>;
  pickerResult: PickerResult | null;
  /** Years of history take seconds. */
  fileWork: 'saving' | 'opening' | 'restoring' | null;
  /** The family as it was when a backup was saved without the PIN. */
  savedAfterWait: Family | null;
}

export const NO_FAMILY = { family: null, session: NOBODY, attempts: {}, earlierFamily: null };

/** The family whose PINs guard this device, whether or not all of its history has opened. */
export const knownFamily = ({ family, fault }: AppState): Family | null =>
  fault?.cause === 'lostPages' ? fault.rest : family;

/** Erasing without the PIN waits for a backup of the very data that it would erase. */
export const isSavedAfterWait = (state: AppState): boolean =>
  state.savedAfterWait !== null && state.savedAfterWait === knownFamily(state);

/** The spare copy did not answer, which may pass, so nothing but Retry is on offer yet. */
export const mustRetry = ({ isSpareUnread, hasRetried }: AppState): boolean =>
  isSpareUnread && !hasRetried;
