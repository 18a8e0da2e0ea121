import pLimit from 'p-limit';
import type { Services } from '@/services/types';
import type { Family } from '@/types/family';
import { failedReading, readStorage, type Reading } from './reading';
import { Writer } from './Writer';

// Long enough for a run of ticks to be copied as one, and for a screen to settle first.
const DELAY_MS = 1500;
// A launch waits for the spare only when the main copy has no family, and never for long.
const PATIENCE_MS = 10_000;

/** A second storage in the same format, which follows the main one from a queue of its own. */
export function createSpareCopy({ spare: storage, clock }: Services) {
  const queue = pLimit(1);
  const writer = new Writer(storage);
  /** Undefined until the main copy has opened. Until then the spare may be all that there is. */
  let wanted: Family | null | undefined;
  let isRead = false;
  let isDue = false;

  async function copy(family: Family | null): Promise<boolean> {
    if (!family) {
      isRead = false;
      await storage.clear();
      return true;
    }
    // A system that empties the folder tells nobody.
    if (!isRead || !(await writer.isRootInPlace())) writer.startFrom(await readStorage(storage));
    isRead = true;
    await writer.commit(family);
    return writer.tidy();
  }

  /** Brings the spare up to date now. False if it failed, which the next call tries to mend. */
  const catchUp = (): Promise<boolean> =>
    queue(async () => {
      isDue = false;
      const isDone = wanted !== undefined && (await copy(wanted).catch(() => false));
      isRead &&= isDone;
      return isDone;
    });

  return {
    catchUp,

    follow(family: Family | null): void {
      wanted = family;
      if (!isDue) clock.later(catchUp, DELAY_MS);
      isDue = true;
    },

    read: (): Promise<Reading> =>
      new Promise((resolve) => {
        void queue(() => readStorage(storage)).then(resolve);
        clock.later(() => resolve(failedReading('unreadable')), PATIENCE_MS);
      }),
  };
}
