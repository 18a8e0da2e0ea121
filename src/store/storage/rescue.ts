import { laterOf, onTheWall } from '@/rules/calendar/dates';
import { datesWhere } from '@/rules/days/history';
import { findChild } from '@/rules/family/children';
import { rebuildFamily, type FoundMonth } from '@/rules/recovery/rebuild';
import { resume } from '@/rules/recovery/restore';
import { fillFrom } from '@/rules/recovery/salvage';
import type { DateKey, Family, Moment, MonthRef } from '@/types/family';
import { pageId } from './holdings';
import { mayYetOpen, type LostPage, type LostPages, type Reading } from './reading';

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
  return lastDays.reduce(laterOf, stamp ?? onTheWall(household.createdAt, utcOffset).date);
}

const remainsOf = ({ family, fault }: Reading) =>
  fault?.cause === 'lostPages'
    ? fault
    : family && { rest: family, lost: [] as LostPage[], wholes: {} };

const isAmong = (refs: MonthRef[], ref: MonthRef) =>
  refs.some((other) => pageId(other) === pageId(ref));

/** Only the lost months are taken, since all else in the main copy is as new or newer. */
export function rescuePages(fault: LostPages, spare: SpareReading, now: Moment): Rescue | null {
  const source = remainsOf(spare);
  if (!source) return null;
  const { lost } = fault;
  const lacking = lost.filter(
    ({ childId, month }) => !findChild(source.rest, childId)?.history[month],
  );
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
  main: { found: FoundMonth[]; mayHoldMore: boolean },
  spare: SpareReading,
  now: Moment,
): Rescue | null {
  const source = remainsOf(spare);
  if (!source) return null;
  const foundRefs = main.found.map(({ ref }) => ref);
  const lacking = source.lost.filter((page) => !isAmong(foundRefs, page));
  const copiedOn = dateOfCopy(source.rest, spare.copiedOn, now);
  return {
    family: resume(rebuildFamily(source, main.found, now), copiedOn, now),
    madeOn: now.today,
    copiedOn,
    lacking,
    dropsChild: foundRefs.some(({ childId }) => !findChild(source.rest, childId)),
    dropsUnread: main.mayHoldMore || lacking.some(({ harm }) => mayYetOpen(harm)),
  };
}
