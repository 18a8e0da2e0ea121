import type { FoundMonth } from '@/rules/recovery/rebuild';
import type { Remains } from '@/rules/recovery/salvage';
import type { Storage } from '@/services/types';
import { FormatError } from '@/store/format/envelope';
import { ownerOfKey, pageKey, pageOfKey, ROOT_KEY } from '@/store/format/keys';
import { decodePage } from '@/store/format/page';
import {
  decodeRoot,
  EMPTY_ROOT,
  liveLabelsOf,
  pagesOf,
  unpackFamily,
  wholesOf,
  type Root,
} from '@/store/format/root';
import { withTotals } from '@/store/format/upgrades';
import type { Family, MonthRef } from '@/types/family';
import { emptyHoldings, outdatedIn, pageId, type HeldPage, type Holdings } from './holdings';

export type Harm = 'unreadable' | 'newer' | 'damaged' | 'missing';

export interface LostPage extends MonthRef {
  harm: Harm;
}

/** `spareUnread`: the main copy has no family, and the spare copy, which may, did not answer. */
type Cause = Harm | 'openElsewhere' | 'spareUnread';

export interface LostPages extends Remains {
  cause: 'lostPages';
  lost: LostPage[];
}

export type Fault = { cause: Cause } | LostPages;

export interface Reading {
  /** Null for a fresh install, or with a fault. */
  family: Family | null;
  fault: Fault | null;
  holdings: Holdings;
}

/** A retry, a restart or an update could still bring it back. */
export const mayYetOpen = (harm: string | undefined): boolean =>
  harm === 'unreadable' || harm === 'newer';

const harmOf = (error: unknown): Harm => (error instanceof FormatError ? error.kind : 'unreadable');

export const failedReading = (cause: Cause, known?: Partial<Holdings>) => ({
  family: null,
  fault: { cause },
  holdings: emptyHoldings(known),
});

function pageReader(storage: Storage, root: Root) {
  const labels = new Map(
    [...liveLabelsOf(root.children), ...root.formerTasks].map((label) => [label[0], label]),
  );
  return async ({ ref, place }: Pick<HeldPage, 'ref' | 'place'>) => {
    const key = pageKey(ref, place);
    const page: HeldPage = {
      ref,
      place,
      key,
      text: null,
      month: null,
      isOutdated: false,
      borrowed: [],
    };
    function borrow(taskId: string) {
      const label = labels.get(taskId);
      if (label) page.borrowed.push(label);
      return label;
    }
    try {
      page.text = root.formerPages[key] ?? (await storage.load(key));
      if (page.text === null) return { page, harm: 'missing' as const };
      return { page: { ...page, ...decodePage(ref, page.text, borrow) } };
    } catch (error) {
      return { page, harm: harmOf(error) };
    }
  };
}

async function readFrom(storage: Storage, rootText: string, keys: readonly string[]) {
  const { root, isOutdated } = decodeRoot(rootText);
  const read = await Promise.all(pagesOf(root).map(pageReader(storage, root)));
  const family = unpackFamily(root);
  const histories = new Map(family?.children.map(({ id, history }) => [id, history]));
  const lost: LostPage[] = [];
  for (const { page, harm } of read) {
    const history = histories.get(page.ref.childId);
    if (harm) lost.push({ ...page.ref, harm });
    else if (history && page.month) history[page.ref.month] = page.month;
  }
  const isUncounted = root.children.some(({ coinsWaiting }) => coinsWaiting === null);
  if (family && isUncounted) family.children = family.children.map(withTotals);

  const pages = new Map(read.map(({ page }) => [pageId(page.ref), page]));
  const isRootStale =
    isOutdated || isUncounted || outdatedIn(pages).length > 0 || root.formerTasks.length > 0;
  const holdings = { isSound: true, rootText, root, isRootStale, family, pages, keys };
  if (!family || lost.length === 0) return { family, fault: null, holdings };

  const fault = { cause: 'lostPages', rest: family, lost, wholes: wholesOf(root) } as const;
  return { family: null, fault, holdings };
}

/** The months that are whole in a storage whose root is lost, and the pages that are not. */
export async function readRootlessPages(storage: Storage, keys: readonly string[]) {
  const read = await Promise.all(
    keys.flatMap((key) => pageOfKey(key) ?? []).map(pageReader(storage, EMPTY_ROOT)),
  );
  return {
    found: read.flatMap(({ page: { ref, month } }): FoundMonth[] =>
      month ? [{ ref, month }] : [],
    ),
    lost: read.flatMap(({ page, harm }): LostPage[] => (harm ? [{ ...page.ref, harm }] : [])),
  };
}

/** Reads everything and writes nothing. It never throws. */
export async function readStorage(storage: Storage): Promise<Reading> {
  const known: Partial<Holdings> = {};
  try {
    const keys = (known.keys = await storage.keys());
    const rootText = (known.rootText = await storage.load(ROOT_KEY));
    if (rootText !== null) return await readFrom(storage, rootText, keys);
    // iOS lists a key whose file has gone.
    if (keys.some((key) => key === ROOT_KEY || ownerOfKey(key))) {
      return failedReading('missing', known);
    }
    return { family: null, fault: null, holdings: emptyHoldings({ ...known, isSound: true }) };
  } catch (error) {
    return failedReading(harmOf(error), known);
  }
}

export const hasFailedRead = ({ fault }: Reading): boolean =>
  fault?.cause === 'lostPages'
    ? fault.lost.some(({ harm }) => harm === 'unreadable')
    : fault?.cause === 'unreadable';
