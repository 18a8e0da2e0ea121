import type { PinAttempt } from '@/rules/access/pins';
import type { Backup } from '@/rules/recovery/restore';
import type { Session } from '@/rules/access/session';
import type { Family, Moment } from '@/types/family';
import type { Fault } from './storage/reading';

/** How a trip to the file picker ended. It outlives the Parent Panel, which Android's picker locks. */
export type PickerResult =
  | { kind: 'saved'; name: string }
  | { kind: 'notSaved' | 'notOpened'; message: string }
  | { kind: 'opened'; backup: Backup };

export interface AppState {
  isLoaded: boolean;
  /** Why the stored data could not be opened. */
  fault: Fault | null;
  /** With a fault: what the spare copy would give. */
  spare: Family | null;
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
}

/** The family whose PINs guard this device, whether or not all of its history has opened. */
export const knownFamily = ({ family, fault }: AppState): Family | null =>
  fault?.cause === 'lostPages' ? fault.rest : family;
