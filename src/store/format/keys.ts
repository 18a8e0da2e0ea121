import type { MonthRef } from '@/types/family';

export const ROOT_KEY = 'habits/family';
/** Where the text of a damaged root is kept once the family has gone on from another copy. */
export const ROOT_ASIDE_KEY = `${ROOT_KEY}/damaged`;
/** Holds some room while pages are upgraded. */
export const RESERVE_KEY = 'habits/reserve';

/** In the spare copy only: the last date on which it was known to be up to date. */
export const COPIED_KEY = 'habits/copied';

const PAGE_PREFIX = 'habits/history/';

/** A page has one of several places, so that its next text can be written beside its last. */
export const PLACES = Array.from('abcdefghijklmnopqrstuvwxyz');
export const FIRST_PLACE = 'a';

/** The first place has no suffix, which is where format 1 kept every page. */
export const pageKey = ({ childId, month }: MonthRef, place = FIRST_PLACE): string =>
  `${PAGE_PREFIX}${childId}/${month}${place === FIRST_PLACE ? '' : `/${place}`}`;

/** The child whose history is under this key, or undefined for any other key. */
export const ownerOfKey = (key: string): string | undefined =>
  key.startsWith(PAGE_PREFIX) ? key.slice(PAGE_PREFIX.length).split('/')[0] : undefined;

export function pageOfKey(key: string): { ref: MonthRef; place: string } | undefined {
  const childId = ownerOfKey(key);
  const [, month, place = FIRST_PLACE] = key.slice(PAGE_PREFIX.length).split('/');
  return childId && month ? { ref: { childId, month }, place } : undefined;
}
