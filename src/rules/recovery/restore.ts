import type { Child, Family, Household, Moment } from '@/types/family';
import { findChild } from '@/rules/family/children';
import { PARENT, PIN_IN_USE } from '@/rules/access/pins';
import { fieldRefusal } from '@/rules/input/refusal';

/** What a backup file holds: a family without its PINs. */
export interface Backup {
  saved: Moment;
  household: Pick<Household, 'verseEnabled' | 'requireVerification' | 'createdAt'>;
  /** Each `pinHash` is blank. */
  children: Child[];
}

const hashOnDevice = (current: Family | null, owner: string): string | undefined =>
  owner === PARENT
    ? current?.household.parentPinHash
    : ((current && findChild(current, owner)?.pinHash) ?? undefined);

const ownersOf = (backup: Backup) => [PARENT, ...backup.children.map(({ id }) => id)];

/** Those in the backup who have no PIN on this device. */
export const ownersNeedingPins = (backup: Backup, current: Family | null): string[] =>
  ownersOf(backup).filter((owner) => !hashOnDevice(current, owner));

/** The form field for an owner's new PIN. */
export const pinFieldOf = (owner: string): string => (owner === PARENT ? 'pin' : `pin:${owner}`);

/** `newHashes` has a hash, made with `pinSalt`, for each owner who needs one. */
export function restoreFamily(
  backup: Backup,
  current: Family | null,
  pinSalt: string,
  newHashes: Record<string, string>,
): Family {
  const hashOf = (owner: string) => hashOnDevice(current, owner) ?? newHashes[owner] ?? '';
  const taken = new Set(ownersOf(backup).map((owner) => hashOnDevice(current, owner)));
  for (const owner of ownersNeedingPins(backup, current)) {
    if (taken.has(hashOf(owner))) throw fieldRefusal(pinFieldOf(owner), PIN_IN_USE);
    taken.add(hashOf(owner));
  }
  return {
    household: {
      ...backup.household,
      parentPinHash: hashOf(PARENT),
      pinSalt,
      eraseRequestedAt: null,
      lastBackupAt: backup.saved.instant,
    },
    children: backup.children.map((child) => ({ ...child, pinHash: hashOf(child.id) })),
  };
}
