import pLimit from 'p-limit';
import { isRealDate } from '@/rules/calendar/dates';
import { findChild } from '@/rules/family/children';
import type { Services } from '@/services/types';
import { COPIED_KEY, ownerOfKey } from '@/store/format/keys';
import type { DateKey, Family, Household } from '@/types/family';
import { failedReading, hasFailedRead, mayYetOpen, type Reading, readStorage } from './reading';
import type { SpareReading } from './rescue';
import { Writer } from './Writer';

// Long enough for a run of ticks to be copied as one, and for a screen to settle first.
const DELAY_MS = 1500;
// A launch waits for the spare only when the main copy has no family, and never for long.
const PATIENCE_MS = 10_000;

export interface SpareHealth {
  isSpareFailing: boolean;
  /** Found in a spare copy that would not open when this family was set up. It is left as it is. */
  earlierFamily: SpareReading | null;
}

const holdsAnother = ({ holdings }: Reading, { isSpareUnread, pinSalt }: Household) =>
  isSpareUnread && (holdings.root.household?.pinSalt ?? pinSalt) !== pinSalt;

/** This household was set up past the spare, and its PIN gives no right to what may be in there. */
export const mayHoldAnother = (spare: Reading, household: Household): boolean =>
  holdsAnother(spare, household) || (household.isSpareUnread && mayYetOpen(spare.fault?.cause));

/** A second storage in the same format, which follows the main one from a queue of its own. */
export function createSpareCopy(
  { spareStorage: storage, clock }: Services,
  report: (health: Partial<SpareHealth>) => void,
  /** A spare that was unread at set-up has opened, and holds no other family. */
  onFoundFree: () => void,
) {
  const queue = pLimit(1);
  const writer = new Writer(storage);
  /** Undefined until the main copy has opened. Until then the spare may be all that there is. */
  let wanted: { family: Family | null; today: DateKey } | undefined;
  /** Null whenever the storage may hold something other than the writer believes. */
  let reading: SpareReading | null = null;
  /** Everyone whom the spare may hold. */
  let childIds = new Set<string>();
  let isDue = false;
  let startedMs = 0;

  async function read(): Promise<SpareReading> {
    let found = await readStorage(storage);
    if (found.fault?.cause === 'lostPages' && hasFailedRead(found)) {
      found = await readStorage(storage);
    }
    const stamp = await storage.load(COPIED_KEY).catch(() => null);
    return { ...found, copiedOn: stamp && isRealDate(stamp) ? stamp : null };
  }

  async function clear() {
    reading = null;
    await storage.clear();
    childIds = new Set();
  }

  async function write(family: Family, today: DateKey, known: SpareReading): Promise<boolean> {
    await writer.commit(family);
    if (!(await writer.tidy())) return false;
    childIds = new Set(family.children.map(({ id }) => id));
    if (known.copiedOn !== today) await storage.save(COPIED_KEY, today);
    known.copiedOn = today;
    return true;
  }

  async function copy(family: Family, today: DateKey): Promise<boolean> {
    // A system that empties the folder tells nobody.
    if (!reading || !(await writer.isRootInPlace().catch(() => false))) {
      reading = await read();
      writer.startFrom(reading);
      const { root, keys } = reading.holdings;
      for (const id of [...root.children.map((child) => child.id), ...keys.map(ownerOfKey)]) {
        if (id) childIds.add(id);
      }
    }
    if (mayHoldAnother(reading, family.household)) return false;
    if (family.household.isSpareUnread) onFoundFree();

    if (await write(family, today, reading).catch(() => false)) return true;
    if (Array.from(childIds).every((id) => findChild(family, id))) return false;
    // The root names a deleted child too, so where it cannot be rewritten the whole copy goes.
    await clear();
    return copy(family, today);
  }

  /** Brings the spare up to date now. False if it failed, which the next call tries to mend. */
  function catchUp(): Promise<boolean> {
    return queue(async () => {
      isDue = false;
      if (!wanted) return false;
      startedMs = clock.nowMs();
      const work = wanted.family ? copy(wanted.family, wanted.today) : clear().then(() => true);
      const isDone = await work.catch(() => false);
      const household = wanted?.family?.household;
      const earlierFamily =
        reading && household && holdsAnother(reading, household) ? reading : null;
      if (!isDone) reading = null;
      report({ earlierFamily, isSpareFailing: !isDone && !earlierFamily });
      return isDone;
    });
  }

  return {
    catchUp,

    follow(family: Family | null, today: DateKey): void {
      wanted = { family, today };
      for (const { id } of family?.children ?? []) childIds.add(id);
      const isStuck = queue.activeCount > 0 && clock.nowMs() - startedMs > PATIENCE_MS;
      if (isStuck) report({ isSpareFailing: true });
      if (!isDue) clock.later(catchUp, DELAY_MS);
      isDue = true;
    },

    stopFollowing(): void {
      wanted = undefined;
    },

    read: (): Promise<SpareReading> =>
      new Promise((resolve) => {
        void queue(read).then(resolve);
        clock.later(() => resolve({ ...failedReading('unreadable'), copiedOn: null }), PATIENCE_MS);
      }),
  };
}
