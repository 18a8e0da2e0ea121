import * as v from 'valibot';
import type { MonthKey } from '@/types/family';

export const FORMAT = 1;

const PREFIX = 'habits/';
export const ROOT_KEY = `${PREFIX}family`;
const PAGE_PREFIX = `${PREFIX}history/`;

export const pageKey = (childId: string, month: MonthKey): string =>
  `${PAGE_PREFIX}${childId}/${month}`;

/** Where the text of a damaged page is kept once a parent has chosen to go on without it. */
export const asideKey = (childId: string, month: MonthKey): string =>
  `${pageKey(childId, month)}/damaged`;

/** The child whose history is under this key, or undefined for any other key. */
export const ownerOfKey = (key: string): string | undefined =>
  key.startsWith(PAGE_PREFIX) ? key.slice(PAGE_PREFIX.length).split('/')[0] : undefined;

export class FormatError extends Error {
  constructor(readonly kind: 'damaged' | 'newer') {
    super(`A stored value is ${kind}`);
  }
}

export const count = v.pipe(v.number(), v.integer(), v.minValue(0));

const versioned = v.object({ format: v.number() });

export function parseStored<Schema extends v.GenericSchema>(
  schema: Schema,
  text: string,
): v.InferOutput<Schema> {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new FormatError('damaged');
  }
  const result = v.safeParse(schema, json);
  if (result.success) return result.output;
  throw new FormatError(v.is(versioned, json) && json.format > FORMAT ? 'newer' : 'damaged');
}
