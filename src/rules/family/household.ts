import { assertPinFree, PARENT } from '@/rules/access/pins';
import { fieldRefusal } from '@/rules/input/refusal';
import type { Family, Household, Moment } from '@/types/family';

export function newFamily(
  settings: Pick<Household, 'parentPinHash' | 'pinSalt' | 'verseEnabled' | 'isSpareUnread'>,
  now: Moment,
): Family {
  return {
    household: {
      ...settings,
      requireVerification: false,
      eraseRequestedAt: null,
      lastBackupAt: null,
      backupPutOffAt: null,
      createdAt: now.instant,
    },
    children: [],
  };
}

export const patchHousehold = (family: Family, patch: Partial<Household>): Family => ({
  ...family,
  household: { ...family.household, ...patch },
});

/** From now on the spare copy is this family's, to write over and to erase. */
export const claimSpare = (family: Family): Family =>
  patchHousehold(family, { isSpareUnread: false });

export function changeParentPin(family: Family, parentPinHash: string): Family {
  if (parentPinHash === family.household.parentPinHash) {
    throw fieldRefusal('pin', 'That is the same as the current PIN');
  }
  assertPinFree(family, parentPinHash, PARENT);
  return patchHousehold(family, { parentPinHash });
}
