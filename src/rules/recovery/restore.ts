import { assertPinFree, PARENT } from '@/rules/access/pins';
import { withDaysOff } from '@/rules/breaks/breaks';
import { shiftDate } from '@/rules/calendar/dates';
import { clipRanges, FOREVER, onlyOn, withoutRange } from '@/rules/calendar/ranges';
import { awaitVisit } from '@/rules/days/asking';
import { datesWhere, isClosed } from '@/rules/days/history';
import { findChild, updateChild, type ChildRule } from '@/rules/family/children';
import type { Child, DateKey, DateRange, Family, Household, Moment } from '@/types/family';

/** What a backup file holds: a family without its PINs. */
export interface Backup {
  saved: Pick<Moment, 'today' | 'instant'>;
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

/** `newHashes` has a hash, made with the device's salt, for each owner who needs one. */
export function restoreFamily(
  backup: Backup,
  current: Family | null,
  device: Pick<Household, 'pinSalt' | 'isSpareUnread'>,
  newHashes: Record<string, string>,
): Family {
  const hashOf = (owner: string) => hashOnDevice(current, owner) ?? newHashes[owner] ?? '';
  const family = {
    household: {
      ...backup.household,
      parentPinHash: hashOf(PARENT),
      ...device,
      eraseRequestedAt: null,
      backupPutOffAt: null,
      lastBackupAt: backup.saved.instant,
    },
    children: backup.children.map((child) => ({ ...child, pinHash: hashOf(child.id) })),
  };
  // From the last, so that of two equal PINs the later field is the one at fault.
  for (const owner of ownersNeedingPins(backup, current).reverse()) {
    assertPinFree(family, hashOf(owner), owner, pinFieldOf(owner));
  }
  return family;
}

/** The past dates of which a copy saved on this date knows nothing. */
export function datesSince(child: Child, savedOn: DateKey, today: DateKey): DateRange[] {
  const since = clipRanges([{ from: savedOn, to: shiftDate(today, -1) }], {
    from: child.addedOn,
    to: FOREVER,
  });
  return datesWhere(child, isClosed, shiftDate(savedOn, -1))
    .map(onlyOn)
    .reduce(withoutRange, since);
}

/** Goes on from an older copy. Nobody knows what happened since, so none of it costs a streak. */
export function resume(family: Family, savedOn: DateKey, now: Moment): Family {
  if (savedOn >= now.today) return family;
  const excuse: ChildRule = (child, context) =>
    awaitVisit(datesSince(child, savedOn, now.today).reduce(withDaysOff, child), context);
  return family.children.reduce((next, { id }) => updateChild(next, id, excuse, now), family);
}
