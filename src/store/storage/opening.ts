import { continueWithout, fillFrom } from '@/rules/recovery/salvage';
import type { Services } from '@/services/types';
import type { Family, Moment } from '@/types/family';
import { failedReading, readStorage, type Fault, type Reading } from './reading';

export interface Opening extends Reading {
  /** With a fault: the family that the spare copy would give, if it has one. */
  spare: Family | null;
}

/** With no root there is no PIN to ask for, and nothing that a retry or an update would mend. */
export const isBeyondRepair = (fault: Fault | null): boolean =>
  fault?.cause === 'damaged' || fault?.cause === 'missing';

const isEmpty = ({ holdings }: Reading) => holdings.rootText === null;

const hasFailedRead = ({ fault }: Reading) =>
  fault?.cause === 'lostPages'
    ? fault.lost.some(({ harm }) => harm === 'unreadable')
    : fault?.cause === 'unreadable';

function familyFromSpare(fault: Fault, spare: Reading, now: Moment): Family | null {
  const remains = spare.fault?.cause === 'lostPages' ? spare.fault : null;
  if (fault.cause !== 'lostPages')
    return spare.family ?? (remains && continueWithout(remains, now));
  // Only the lost months are taken, since all else in the main copy is as new or newer.
  const source = spare.family ?? remains?.rest;
  return source ? fillFrom(fault, source, now) : null;
}

/** Returns a function that decides what a launch has found. It may be called again to retry. */
export function createOpener({ storage, claim }: Services, readSpare: () => Promise<Reading>) {
  let hasFailed = false;

  return async (now: Moment): Promise<Opening> => {
    const isOurs = await claim().catch(() => null);
    if (!isOurs) {
      return { ...failedReading(isOurs === null ? 'unreadable' : 'openElsewhere'), spare: null };
    }
    let main = await readStorage(storage);
    // After a failed read, iOS answers null for values that are still there.
    if (hasFailed && isEmpty(main)) main = failedReading('unreadable');
    // One failure may pass, so the spare is offered only once Retry has failed too.
    const isFirstFailure = !hasFailed && main.fault?.cause === 'unreadable';
    hasFailed ||= hasFailedRead(main);
    if (isFirstFailure || (!main.fault && !isEmpty(main))) return { ...main, spare: null };

    const spare = await readSpare();
    // Android deletes a database that will not open, which looks just like a fresh install.
    if (!main.fault && spare.holdings.keys.length > 0) {
      main = failedReading('missing', { rootText: null });
    }
    return { ...main, spare: main.fault && familyFromSpare(main.fault, spare, now) };
  };
}
