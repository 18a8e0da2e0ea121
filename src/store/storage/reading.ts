import { datesWhere, isClosed } from '@/rules/days/history';
import { countCoinsWaiting } from '@/rules/days/review';
import type { Remains } from '@/rules/recovery/salvage';
import type { Storage } from '@/services/types';
import { FormatError } from '@/store/format/envelope';
import { ownerOfKey, pageKey, ROOT_KEY } from '@/store/format/keys';
import { decodePage } from '@/store/format/page';
import { decodeRoot, liveLabelsOf, pagesOf, unpackFamily, type Root } from '@/store/format/root';
import type { Child, Family, MonthRef } from '@/types/family';
import { emptyHoldings, hasOutdated, pageId, type HeldPage, type Holdings } from './holdings';

export type Harm = 'unreadable' | 'newer' | 'damaged' | 'missing';

export interface LostPage extends MonthRef {
  harm: Harm;
}

export type Fault =
  | { cause: Harm | 'openElsewhere' }
  | (Omit<Remains, 'lost'> & { cause: 'lostPages'; lost: LostPage[] });

export interface Reading {
  /** Null for a fresh install, or with a fault. */
  family: Family | null;
  fault: Fault | null;
  holdings: Holdings;
}

const harmOf = (error: unknown): Harm => (error instanceof FormatError ? error.kind : 'unreadable');

export const failedReading = (cause: Harm | 'openElsewhere', known?: Partial<Holdings>) => ({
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
    const page: HeldPage = { ref, place, text: null, month: null, isOutdated: false, borrowed: [] };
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

/** Format 1 did not keep these beside the history. */
const withTotals = (child: Child): Child => ({
  ...child,
  coinsWaiting: countCoinsWaiting(child),
  lastFinishedOn: datesWhere(child, isClosed).at(-1) ?? null,
});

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
    isOutdated || isUncounted || hasOutdated(pages) || root.formerTasks.length > 0;
  const holdings = { isSound: true, rootText, root, isRootStale, family, pages, keys };
  if (!family || lost.length === 0) return { family, fault: null, holdings };
  const bests = Object.fromEntries(root.children.map(({ id, best }) => [id, best]));
  const fault = { cause: 'lostPages', rest: family, lost, bests } as const;
  return { family: null, fault, holdings };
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
