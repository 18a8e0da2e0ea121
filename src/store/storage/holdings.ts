import type { LabelRow } from '@/store/format/fields';
import { pageKey } from '@/store/format/keys';
import { EMPTY_ROOT, type Root } from '@/store/format/root';
import type { Family, Month, MonthRef } from '@/types/family';

export interface HeldPage {
  ref: MonthRef;
  place: string;
  key: string;
  /** Null if it is missing or could not be read. */
  text: string | null;
  /** Null if it is lost. */
  month: Month | null;
  /** It is stored in an earlier format. */
  isOutdated: boolean;
  /** The tasks that its stored text names by id alone, which the root must keep for it. */
  borrowed: LabelRow[];
}

/** What one storage is known to hold. */
export interface Holdings {
  /** False where the root is damaged, missing or unread. Nothing is then taken for a leftover. */
  isSound: boolean;
  /** Null if there is none, and undefined if it could not be read. */
  rootText: string | null | undefined;
  root: Root;
  /** The root is in an earlier format, or still depends on pages that are. */
  isRootStale: boolean;
  family: Family | null;
  /** By `pageId`. */
  pages: Map<string, HeldPage>;
  /** As they were at the reading. */
  keys: readonly string[];
}

export const pageId = (ref: MonthRef): string => pageKey(ref);

export const outdatedIn = (pages: Holdings['pages']): HeldPage[] =>
  Array.from(pages.values()).filter((page) => page.isOutdated);

export const emptyHoldings = (known: Partial<Holdings> = {}): Holdings => ({
  isSound: false,
  rootText: undefined,
  root: EMPTY_ROOT,
  isRootStale: false,
  family: null,
  pages: new Map(),
  keys: [],
  ...known,
});
