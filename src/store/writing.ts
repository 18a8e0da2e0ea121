import { historyOf } from '@/rules/history';
import type { Services } from '@/services/types';
import type { Family, MonthRef } from '@/types/family';
import { encodePage } from './format/page';
import { encodeRoot } from './format/root';
import { asideKey, pageKey, ROOT_KEY } from './format/stored';
import { strayKeys, type LostPage, type Reading } from './reading';

// iOS keeps values of up to 1,024 characters in one shared file, and can lose a value that
// shrinks into it. JSON ignores the padding.
const LEAST_CHARACTERS = 1025;
// Android saves a larger value and can then never read it.
const MOST_BYTES = 1_000_000;

function changedPages(before: Family | null, after: Family | null): MonthRef[] {
  return Object.entries(after?.histories ?? {}).flatMap(([childId, history]) => {
    const earlier = before?.histories[childId];
    if (history === earlier) return [];
    const months = Object.keys(history).filter((month) => history[month] !== earlier?.[month]);
    return months.map((month) => ({ childId, month }));
  });
}

/** The text of each of these pages that the family has, by key. */
function encodePages(family: Family | null, pages: MonthRef[]): Record<string, string> {
  const texts: Record<string, string> = {};
  for (const { childId, month } of pages) {
    const page = family?.histories[childId]?.[month];
    if (page) texts[pageKey(childId, month)] ??= encodePage(childId, month, page);
  }
  return texts;
}

const isSameRoot = (before: Family, after: Family, pages: MonthRef[]): boolean =>
  before.household === after.household &&
  before.children === after.children &&
  before.tasks === after.tasks &&
  pages.every(({ childId, month }) => month in historyOf(before, childId));

/** Commits each change with a single save. docs/architecture.md describes the protocol. */
export function createWriter({ storage, secrets }: Pick<Services, 'storage' | 'secrets'>) {
  /** What storage holds. Undefined until that is known, and nothing is tidied until then. */
  let committed: Family | null | undefined;
  /** Pages whose own key may not hold the committed text. */
  let owed: MonthRef[] = [];
  let isUntidy = false;

  async function save(key: string, text: string) {
    if (new TextEncoder().encode(text).length > MOST_BYTES) throw new Error(`${key} is too large`);
    await storage.save(key, text.padEnd(LEAST_CHARACTERS));
  }

  async function finishCommit(family: Family | null) {
    for (const key of strayKeys(await storage.keys(), family)) await storage.remove(key);
    if (!family) {
      await secrets.clear();
      await storage.clear();
      return;
    }
    for (const [key, text] of Object.entries(encodePages(family, owed))) await save(key, text);
    await save(ROOT_KEY, encodeRoot(family, {}));
  }

  return {
    startFrom(reading: Reading): void {
      committed = reading.fault ? undefined : reading.family;
      owed = reading.owed;
      isUntidy = reading.isUntidy;
    },

    async commit(before: Family | null, after: Family | null): Promise<void> {
      const pages = changedPages(before, after);
      const isOnePage =
        !isUntidy && pages.length === 1 && before && after && isSameRoot(before, after, pages);
      // Set first, because a save that reports failure may still have landed.
      owed = [...owed, ...pages];
      isUntidy = true;
      const texts = encodePages(after, owed);
      if (isOnePage) {
        for (const [key, text] of Object.entries(texts)) await save(key, text);
        owed = [];
        isUntidy = false;
      } else {
        await save(ROOT_KEY, encodeRoot(after, texts));
      }
      committed = after;
    },

    /** Moves owed pages to their keys and removes what was deleted. */
    async tidy(): Promise<void> {
      if (!isUntidy || committed === undefined) return;
      try {
        await finishCommit(committed);
        owed = [];
        isUntidy = false;
      } catch {
        // The commit stands in the root. The next action or launch tries this again.
      }
    },

    async setAside(lost: LostPage[]): Promise<void> {
      for (const { childId, month, text } of lost) {
        if (text !== null) await save(asideKey(childId, month), text);
      }
    },
  };
}
