import type { Services } from '@/services/types';
import type { Moment } from '@/types/family';
import {
  failedReading,
  hasFailedRead,
  readRootlessPages,
  readStorage,
  type Fault,
  type Reading,
} from './reading';
import { rescuePages, rescueRoot, type Rescue, type SpareReading } from './rescue';

export interface Opening extends Reading {
  /** With a fault: what the spare copy would give, if it can mend it. */
  rescue: Rescue | null;
  /** The spare copy was needed, and did not answer. */
  isSpareUnread: boolean;
}

/** With no root there is no PIN to ask for, and nothing that a retry or an update would mend. */
export const isBeyondRepair = (fault: Fault | null): boolean =>
  fault?.cause === 'damaged' || fault?.cause === 'missing';

const isEmpty = ({ holdings }: Reading) => holdings.rootText === null;

const withoutSpare = (main: Reading): Opening => ({ ...main, rescue: null, isSpareUnread: false });

/** Returns a function that decides what a launch has found. It may be called again to retry. */
export function createOpener(
  { storage, spareStorage, claim }: Services,
  readSpare: () => Promise<SpareReading>,
) {
  let hasFailed = false;

  async function rescueFrom({ fault, holdings }: Reading, spare: SpareReading, now: Moment) {
    if (!fault) return null;
    if (fault.cause !== 'lostPages') {
      return rescueRoot(
        { ...fault, ...(await readRootlessPages(storage, holdings.keys)) },
        spare,
        now,
      );
    }
    const rootless = isBeyondRepair(spare.fault) ? spare.holdings.keys : [];
    return rescuePages(fault, spare, (await readRootlessPages(spareStorage, rootless)).found, now);
  }

  return async (now: Moment, skipsSpare: boolean): Promise<Opening> => {
    const isOurs = await claim().catch(() => null);
    if (!isOurs) {
      return withoutSpare(failedReading(isOurs === null ? 'unreadable' : 'openElsewhere'));
    }

    let main = await readStorage(storage);
    // After a failed read, iOS answers null for values that are still there.
    if (hasFailed && isEmpty(main)) main = failedReading('unreadable');
    // One failure may pass, so the spare is offered only once Retry has failed too.
    const isFirstFailure = !hasFailed && main.fault?.cause === 'unreadable';
    hasFailed ||= hasFailedRead(main);
    if (isFirstFailure || (!main.fault && !isEmpty(main))) return withoutSpare(main);

    const spareReading = await readSpare();
    const isSpareUnread = hasFailedRead(spareReading);
    if (!main.fault || isBeyondRepair(main.fault)) {
      // With no family in the main copy, nothing is started or erased while the spare may have one.
      if (spareReading.fault?.cause === 'newer') main = failedReading('newer');
      else if (spareReading.fault?.cause === 'unreadable') {
        main = skipsSpare ? { ...main, fault: null } : failedReading('spareUnread');
      }
      // Android deletes a database that will not open, which looks just like a fresh install.
      else if (!main.fault && spareReading.holdings.keys.length > 0) {
        main = failedReading('missing', { rootText: null });
      }
    }
    return { ...main, isSpareUnread, rescue: await rescueFrom(main, spareReading, now) };
  };
}
