import type { Storage } from '@/services/types';
import {
  ownerOfKey,
  pageKey,
  PLACES,
  RESERVE_KEY,
  ROOT_ASIDE_KEY,
  ROOT_KEY,
} from '@/store/format/keys';
import { encodePage } from '@/store/format/page';
import { EMPTY_ROOT, encodeRoot, type Root } from '@/store/format/root';
import { isFull, isLargerThan } from '@/store/saving';
import type { Family, Household } from '@/types/family';
import { emptyHoldings, outdatedIn, pageId, type HeldPage, type Holdings } from './holdings';
import {
  changedPages,
  freePlace,
  isOnePageChange,
  keepsEveryChild,
  keysGivenUp,
  leftovers,
  pagesAfter,
  rootAfter,
  type PageChange,
} from './plan';
import type { Reading } from './reading';

// iOS keeps values of up to 1,024 characters in one shared file, and can lose a value that
// shrinks into it. JSON ignores the padding.
const LEAST_CHARACTERS = 1025;
// Android saves a larger value and can then never read it.
const MOST_BYTES = 1_000_000;

// Upgraded pages are larger, and must not take the room that the day's ticks need.
const RESERVE_CHARACTERS = 250_000;

const isTooLarge = (text: string) => isLargerThan(MOST_BYTES, text);

/** Takes one storage from family to family, all or nothing. docs/storage.md has the protocol. */
export class Writer {
  private held = emptyHoldings();
  /** A save that reports failure may still have landed. This is what its key must hold. */
  private doubt: { key: string; text: string | null } | null = null;
  /** Keys to remove, or `unknown` if storage must be searched for them. */
  private litter: string[] | 'unknown' = [];

  constructor(private storage: Storage) {}

  startFrom({ holdings, fault }: Reading): void {
    this.held = holdings;
    this.doubt = null;
    this.litter = fault ? [] : leftovers(holdings, holdings.keys);
  }

  /** An erase is committed, and its root is still there to say so. */
  get isErasing(): boolean {
    return this.held.isSound && !this.held.family && this.held.rootText !== null;
  }

  async isRootInPlace(): Promise<boolean> {
    return (await this.storage.load(ROOT_KEY))?.trimEnd() === this.held.rootText?.trimEnd();
  }

  async commit(family: Family | null): Promise<void> {
    await this.settleDoubt();
    const changes = changedPages(this.held, family);
    const [only] = changes;
    if (family && only?.held && changes.length === 1 && isOnePageChange(this.held, family, only)) {
      await this.rewrite(only.held, only.text);
      only.held.month = only.month;
      this.held.family = family;
      return;
    }

    const before = this.held;
    const earlierLitter = this.litter;
    this.litter = 'unknown';
    // Pages with no root would read as a family whose root is lost. But an empty root reads as an
    // erase, which would take an unread spare copy with it.
    const isFirst = changes.length > 0 && before.isSound && !before.rootText;
    if (isFirst && !family?.household.isSpareUnread) await this.saveRoot(EMPTY_ROOT);
    const written: HeldPage[] = [];
    for (const change of changes) written.push(await this.putBeside(before, change));
    const pages = pagesAfter(before, family, written);
    await this.saveRoot(rootAfter(before.root, family, pages));
    this.held = {
      ...this.held,
      isSound: true,
      isRootStale: before.isRootStale && outdatedIn(pages).length > 0,
      family,
      pages,
    };

    if (earlierLitter !== 'unknown' && before.isSound && keepsEveryChild(before.root, family)) {
      const keys = [...earlierLitter, ...keysGivenUp(before.pages, pages)];
      this.litter = leftovers(this.held, keys);
    }
  }

  /** Changes the household alone, so a family with lost pages keeps its claim to them. */
  async amend(household: Household): Promise<void> {
    await this.settleDoubt();
    const { root, family } = this.held;
    await this.saveRoot({ ...root, household });
    this.held.family = family && { ...family, household };
  }

  /** Keeps what could not be opened from being written over or removed by the next commit. */
  async setAsideDamage(): Promise<void> {
    const { isSound, rootText, root, pages, keys } = this.held;
    const lost = Array.from(pages.values()).filter((page) => !page.month);
    const kept = lost.map(({ key }) => key).filter((key) => keys.includes(key));
    if (!isSound && rootText) {
      try {
        await this.save(ROOT_ASIDE_KEY, rootText);
        kept.push(ROOT_ASIDE_KEY);
      } catch (error) {
        // Having no room for the damaged text must not keep a family from its good copy.
        if (!isFull(error) && !isTooLarge(rootText)) throw error;
      }
    }
    this.held.root = { ...root, setAside: Array.from(new Set([...root.setAside, ...kept])) };
  }

  /** Pages with no root are the newest history of whatever family an unread spare copy holds. */
  setAsideRootlessPages(): void {
    const { isSound, root, keys } = this.held;
    if (!isSound) this.held.root = { ...root, setAside: keys.filter(ownerOfKey) };
  }

  /** Removes the family but not what is set aside, and leaves no root to say that it was erased. */
  async withdraw(): Promise<void> {
    await this.settleDoubt();
    const { pages, root } = this.held;
    await this.storage.remove(ROOT_KEY);
    this.held = emptyHoldings({ isSound: true, rootText: null });
    this.litter = Array.from(pages.values(), ({ key }) => key).filter(
      (key) => !root.setAside.includes(key),
    );
  }

  /** Stores each outdated page in the present format where it is, and then the root. */
  async upgrade(): Promise<void> {
    if (!this.held.isRootStale) return;
    await this.settleDoubt();
    this.litter = 'unknown';
    await this.save(RESERVE_KEY, ' '.repeat(RESERVE_CHARACTERS));
    for (const page of this.held.pages.values()) {
      if (!page.isOutdated || !page.month) continue;
      const text = encodePage(page.ref, page.month);
      // No doubt arises: the old text and the new one read the same.
      await this.save(page.key, text);
      this.held.pages.set(pageId(page.ref), { ...page, text, isOutdated: false, borrowed: [] });
    }
    await this.commit(this.held.family);
  }

  /** Removes what commits have left behind. False if that must be tried again. */
  async tidy(): Promise<boolean> {
    try {
      await this.settleDoubt();
      if (!this.held.isSound) return true;
      const { litter } = this;
      const keys = litter === 'unknown' ? leftovers(this.held, await this.storage.keys()) : litter;
      for (const key of keys) await this.storage.remove(key);
      this.litter = [];
      return true;
    } catch {
      return false;
    }
  }

  async clear(): Promise<void> {
    await this.storage.clear();
    this.held = emptyHoldings({ isSound: true, rootText: null });
  }

  private async save(key: string, text: string) {
    if (isTooLarge(text)) throw new Error(`${key} is too large`);
    await this.storage.save(key, text.padEnd(LEAST_CHARACTERS));
  }

  /** Stores a page where no root looks for one, so that only the next root makes it count. */
  private async putBeside(before: Holdings, change: PageChange): Promise<HeldPage> {
    const { ref, month, text } = change;
    const page = { ref, month, text, isOutdated: false, borrowed: [] };
    // Pages outlive a damaged root, and there may be no room to hold them all twice.
    for (const place of before.isSound ? [] : PLACES) {
      const key = pageKey(ref, place);
      const found = before.keys.includes(key) && (await this.storage.load(key).catch(() => null));
      if (found && found.trimEnd() === text) return { ...page, place, key };
    }
    const place = freePlace(before, change);
    const key = pageKey(ref, place);
    await this.save(key, text);
    return { ...page, place, key };
  }

  private async replace(key: string, text: string, earlier: string | null | undefined) {
    if (earlier !== undefined) this.doubt = { key, text: earlier };
    await this.save(key, text);
    this.doubt = null;
  }

  private async rewrite(page: HeldPage, text: string) {
    await this.replace(page.key, text, page.text);
    page.text = text;
  }

  private async saveRoot(root: Root) {
    const rootText = encodeRoot(root);
    const earlier = this.held.rootText;
    if (rootText !== earlier?.trimEnd()) await this.replace(ROOT_KEY, rootText, earlier);
    this.held = { ...this.held, root, rootText };
  }

  /** Reads before it writes, because a full storage that refused a save may refuse this one. */
  private async settleDoubt() {
    if (!this.doubt) return;
    const { key, text } = this.doubt;
    const found = await this.storage.load(key);
    if (found?.trimEnd() !== text?.trimEnd()) {
      await (text === null ? this.storage.remove(key) : this.save(key, text));
    }
    this.doubt = null;
  }
}
