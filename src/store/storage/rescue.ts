import { laterOf, onTheWall } from '@/rules/calendar/dates';
import { datesWhere } from '@/rules/days/history';
import { findChild } from '@/rules/family/children';
import { rebuildFamily, withOnlyMonths, type FoundMonth } from '@/rules/recovery/rebuild';
import { resume } from '@/rules/recovery/restore';
import { fillFrom } from '@/rules/recovery/salvage';
import type { DateKey, Family, Moment, MonthRef } from '@/types/family';
import { pageId } from './holdings';
import { mayYetOpen, type Fault, type LostPage, type LostPages, type Reading } from './reading';

/** What taking the spare copy would give, and what it would cost. */
export interface Rescue {
  family: Family;
  madeOn: DateKey;
  /** The last date on which the spare copy was known to be up to date. */
  copiedOn: DateKey;
  /** Months that neither copy gave. */
  lacking: LostPage[];
  /** The main copy has the history of a child whom the spare copy does not know. */
  dropsChild: boolean;
  /** It replaces something that could not be opened now, but may yet be. */
  dropsUnread: boolean;
}

export const needsPin = ({ dropsChild, dropsUnread }: Rescue): boolean => dropsChild || dropsUnread;

export interface SpareReading extends Reading {
  copiedOn: DateKey | null;
}

/** A copy is at least as new as its last day, which is all that one from format 2 can tell. */
function dateOfCopy(
  { household, children }: Family,
  stamp: DateKey | null,
  { today, utcOffset }: Moment,
) {
  const lastDays = children.flatMap(
    (child) => datesWhere(child, Boolean).findLast((date) => date <= today) ?? [],
  );
  // A stamp from a clock that was ahead would leave no day to excuse.
  const known = stamp && stamp <= today ? stamp : onTheWall(household.createdAt, utcOffset).date;
  return lastDays.reduce(laterOf, known);
}

const remainsOf = ({ family, fault }: Reading) =>
  fault?.cause === 'lostPages'
    ? fault
    : family && { rest: family, lost: [] as LostPage[], wholes: {} };

const hasMonth = (family: Family, { childId, month }: MonthRef) =>
  findChild(family, childId)?.history[month] !== undefined;

const isAmong = (refs: MonthRef[], ref: MonthRef) =>
  refs.some((other) => pageId(other) === pageId(ref));

/**
 * Only the lost months are taken, since all else in the main copy is as new or newer. `rootless` are
 * the months of a spare copy that has lost its own root.
 */
export function rescuePages(
  fault: LostPages,
  spare: SpareReading,
  rootless: FoundMonth[],
  now: Moment,
): Rescue | null {
  const source = remainsOf(spare) ?? { rest: withOnlyMonths(fault.rest, rootless), lost: [] };
  const { lost } = fault;
  const lacking = lost.filter((page) => !hasMonth(source.rest, page));
  if (lacking.length === lost.length) return null;
  const unread = [...lost, ...source.lost.filter((page) => isAmong(lacking, page))];
  return {
    family: fillFrom(fault, source.rest, now),
    madeOn: now.today,
    copiedOn: dateOfCopy(source.rest, spare.copiedOn, now),
    lacking,
    dropsChild: false,
    dropsUnread: unread.some(({ harm }) => mayYetOpen(harm)),
  };
}

/** The spare copy's root, with whatever the main copy still has of the history. */
export function rescueRoot(
  main: { cause: Fault['cause']; found: FoundMonth[]; lost: LostPage[] },
  spare: SpareReading,
  now: Moment,
): Rescue | null {
  const source = remainsOf(spare);
  if (!source) return null;
  const foundRefs = main.found.map(({ ref }) => ref);
  const isKnown = ({ childId }: MonthRef) => findChild(source.rest, childId) !== undefined;
  const newer = main.lost.filter(
    (page) => isKnown(page) && !hasMonth(source.rest, page) && !isAmong(source.lost, page),
  );
  const lacking = [...source.lost, ...newer].filter((page) => !isAmong(foundRefs, page));
  const copiedOn = dateOfCopy(source.rest, spare.copiedOn, now);
  return {
    family: resume(rebuildFamily(source, main.found, now), copiedOn, now),
    madeOn: now.today,
    copiedOn,
    lacking,
    dropsChild: !foundRefs.every(isKnown),
    dropsUnread:
      mayYetOpen(main.cause) || [...main.lost, ...lacking].some(({ harm }) => mayYetOpen(harm)),
  };
}
