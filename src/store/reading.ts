import { findChild } from '@/rules/lookup';
import type { Storage } from '@/services/types';
import type { Family, History, MonthRef } from '@/types/family';
import { decodePage } from './format/page';
import { decodeRoot, type Root } from './format/root';
import { FormatError, ownerOfKey, pageKey, ROOT_KEY } from './format/stored';

export interface LostPage extends MonthRef {
  /** Null if the page is missing. */
  text: string | null;
}

export type Fault =
  | { cause: 'openElsewhere' | 'unreadable' | 'newer' | 'damaged' | 'missing' }
  | { cause: 'lostPages'; lost: LostPage[]; rest: Family };

/** Without the root there is no PIN to ask for, and nothing that a retry or an update would mend. */
export const isBeyondRepair = (fault: Fault | null): boolean =>
  fault?.cause === 'damaged' || fault?.cause === 'missing';

export interface Reading {
  /** Null for a fresh install, or with a fault. */
  family: Family | null;
  fault: Fault | null;
  owed: MonthRef[];
  /** An earlier run stopped after a commit and before its tidying. */
  isUntidy: boolean;
}

const failedReading = (fault: Fault): Reading => ({
  family: null,
  fault,
  owed: [],
  isUntidy: false,
});

/** Keys that hold the history of a child who is not in the family. */
export const strayKeys = (keys: readonly string[], family: Family | null): string[] =>
  keys.filter((key) => {
    const owner = ownerOfKey(key);
    return owner !== undefined && !(family && findChild(family, owner));
  });

async function readHistories(storage: Storage, { family, pages, owed }: Root) {
  const texts = await Promise.all(
    pages.map(({ childId, month }) => {
      const key = pageKey(childId, month);
      return owed[key] ?? storage.load(key);
    }),
  );
  const histories: Record<string, History> = {};
  const lost: LostPage[] = [];
  for (const child of family?.children ?? []) histories[child.id] = {};
  pages.forEach(({ childId, month }, index) => {
    const text = texts[index] ?? null;
    try {
      if (text === null) throw new FormatError('damaged');
      (histories[childId] ??= {})[month] = decodePage(childId, month, text);
    } catch (error) {
      if (!(error instanceof FormatError) || error.kind === 'newer') throw error;
      lost.push({ childId, month, text });
    }
  });
  return { histories, lost };
}

async function readAll(storage: Storage): Promise<Reading> {
  if (!(await storage.claim())) return failedReading({ cause: 'openElsewhere' });
  const [text, keys] = await Promise.all([storage.load(ROOT_KEY), storage.keys()]);
  if (text === null) {
    // iOS lists a key whose file has gone.
    const hasRemains = keys.includes(ROOT_KEY) || strayKeys(keys, null).length > 0;
    if (hasRemains) return failedReading({ cause: 'missing' });
    return { family: null, fault: null, owed: [], isUntidy: false };
  }

  const root = decodeRoot(text);
  const { histories, lost } = await readHistories(storage, root);
  const family = root.family && { ...root.family, histories };
  const owed = root.pages.filter(({ childId, month }) => pageKey(childId, month) in root.owed);
  if (family && lost.length > 0) {
    return { ...failedReading({ cause: 'lostPages', lost, rest: family }), owed };
  }
  const isUntidy = !family || owed.length > 0 || strayKeys(keys, family).length > 0;
  return { family, fault: null, owed, isUntidy };
}

const foundNothing = ({ family, fault }: Reading): boolean =>
  fault?.cause === 'lostPages'
    ? fault.lost.some((page) => page.text === null)
    : !family && (!fault || fault.cause === 'missing');

/** Returns a function that reads everything and writes nothing. It may be called again to retry. */
export function createReader(storage: Storage): () => Promise<Reading> {
  let hasFailed = false;
  return async () => {
    try {
      const reading = await readAll(storage);
      // After a failed read, iOS answers null for values that are still there.
      return hasFailed && foundNothing(reading) ? failedReading({ cause: 'unreadable' }) : reading;
    } catch (error) {
      if (error instanceof FormatError) return failedReading({ cause: error.kind });
      hasFailed = true;
      return failedReading({ cause: 'unreadable' });
    }
  };
}
