import { findChild } from '@/rules/family/children';
import {
  FIRST_PLACE,
  ownerOfKey,
  pageKey,
  PLACES,
  RESERVE_KEY,
  ROOT_ASIDE_KEY,
} from '@/store/format/keys';
import { encodePage } from '@/store/format/page';
import type { MonthPlace } from '@/store/format/places';
import { liveLabelsOf, packChild, type Root } from '@/store/format/root';
import { formerTasksOf, isFormerAside } from '@/store/format/upgrades';
import type { Child, Family, Month, MonthRef } from '@/types/family';
import { outdatedIn, pageId, type HeldPage, type Holdings } from './holdings';

// Works out what a commit must write and what it leaves behind. Nothing here touches storage.

export interface PageChange {
  ref: MonthRef;
  month: Month;
  text: string;
  held: HeldPage | undefined;
}

const heldChild = ({ family }: Holdings, childId: string) =>
  family?.children.find(({ id }) => id === childId);

/** The pages whose text differs, so restoring a recent backup rewrites little and needs no room. */
export function changedPages(holdings: Holdings, family: Family | null): PageChange[] {
  return (family?.children ?? []).flatMap(({ id: childId, history }) => {
    const earlier = heldChild(holdings, childId)?.history ?? {};
    if (history === earlier) return [];
    return Object.entries(history).flatMap(([key, month]) => {
      if (month === earlier[key]) return [];
      const ref = { childId, month: key };
      const held = holdings.pages.get(pageId(ref));
      const text = encodePage(ref, month);
      return held?.month && encodePage(ref, held.month) === text ? [] : { ref, month, text, held };
    });
  });
}

const differsOnlyInHistory = (a: Child, b: Child | undefined) =>
  a === b ||
  (Object.keys(a) as (keyof Child)[]).every((name) => name === 'history' || a[name] === b?.[name]);

/** Whether saving this one page where it is commits the whole change. */
export function isOnePageChange(holdings: Holdings, family: Family, change: PageChange): boolean {
  const before = holdings.family;
  return (
    !holdings.isRootStale &&
    Boolean(change.held?.month && !change.held.isOutdated) &&
    before?.household === family.household &&
    before.children.length === family.children.length &&
    family.children.every((child, index) => differsOnlyInHistory(child, before.children[index]))
  );
}

/** A place that the stored root does not depend on. One that did not open may depend on any. */
export function freePlace({ isSound, root, keys }: Holdings, { ref, held }: PageChange): string {
  const taken = isSound ? root.setAside : keys;
  const isFree = (place: string) => place !== held?.place && !taken.includes(pageKey(ref, place));
  return PLACES.find(isFree) ?? FIRST_PLACE;
}

/** The pages that the family will have, given those that have just been written. */
export function pagesAfter(holdings: Holdings, family: Family | null, written: HeldPage[]) {
  const histories = new Map(family?.children.map(({ id, history }) => [id, history]));
  const pages = new Map(holdings.pages);
  for (const [id, { ref }] of pages) if (!histories.get(ref.childId)?.[ref.month]) pages.delete(id);
  for (const page of written) pages.set(pageId(page.ref), page);
  return pages;
}

/** The keys of the pages that a commit has replaced or dropped. */
export function keysGivenUp(before: Holdings['pages'], after: Holdings['pages']): string[] {
  const keys: string[] = [];
  for (const [id, page] of before) if (after.get(id) !== page) keys.push(page.key);
  return keys;
}

const isOwnedBy = (family: Family | null, key: string) =>
  family?.children.some(({ id }) => id === ownerOfKey(key)) ?? false;

export const keepsEveryChild = (earlier: Root, family: Family | null): boolean =>
  family !== null && earlier.children.every(({ id }) => findChild(family, id));

export function rootAfter(earlier: Root, family: Family | null, pages: Holdings['pages']): Root {
  const outdated = outdatedIn(pages);
  const places: Record<string, MonthPlace[]> = {};
  for (const { ref, place } of pages.values()) {
    (places[ref.childId] ??= []).push([ref.month, place]);
  }
  const children = family?.children.map((child) => packChild(child, places[child.id] ?? [])) ?? [];
  const awaitsSpare = (key: string) =>
    family?.household.isSpareUnread && !earlier.children.some(({ id }) => id === ownerOfKey(key));
  return {
    household: family?.household ?? null,
    children,
    // A damaged root names every child, so it goes when any of them does.
    setAside: earlier.setAside.filter((key) =>
      key === ROOT_ASIDE_KEY
        ? keepsEveryChild(earlier, family)
        : isOwnedBy(family, key) || awaitsSpare(key),
    ),
    formerTasks: formerTasksOf(
      outdated.flatMap((page) => page.borrowed),
      liveLabelsOf(children),
    ),
    formerPages: Object.fromEntries(
      Object.entries(earlier.formerPages).filter(([key]) =>
        outdated.some((page) => page.key === key),
      ),
    ),
  };
}

/** Of these keys, the ones that nothing needs. */
export function leftovers({ root, family, pages }: Holdings, keys: readonly string[]): string[] {
  const needed = new Set(root.setAside);
  for (const { key } of pages.values()) needed.add(key);
  const isAside = (key: string) => isFormerAside(key) && isOwnedBy(family, key);
  const isOurs = (key: string) =>
    key === ROOT_ASIDE_KEY || key === RESERVE_KEY || ownerOfKey(key) !== undefined;
  return keys.filter((key) => isOurs(key) && !needed.has(key) && !isAside(key));
}
