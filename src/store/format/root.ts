import * as v from 'valibot';
import { wholeOf, type Whole } from '@/rules/recovery/salvage';
import type { Child, Family, MonthRef } from '@/types/family';
import { FORMAT, parseJson, parseStored, seal, unseal } from './envelope';
import {
  childFields,
  count,
  date,
  id,
  instant,
  labelOfRow,
  labelRow,
  packTasks,
  settingsFields,
  unpackTasks,
} from './fields';
import { ROOT_KEY } from './keys';
import { packPlaces, unpackPlaces, type MonthPlace } from './places';
import { upgradesFrom } from './upgrades';

const childSchema = v.object({
  ...childFields,
  pinHash: id,
  /** Null until this and `justFinishedOn`, which format 1 lacked, are counted from every page. */
  coinsWaiting: v.nullable(count),
  /** Read only if a month is lost, so that the loss cannot lower it. */
  best: count,
  /** Likewise, the rest of a `Whole`: ledger mark, run began. Earlier formats had none. */
  traces: v.optional(v.tuple([count, v.nullable(date)])),
  /** The pages that must exist. Without this list a lost page would read as missed days. */
  places: v.record(v.string(), v.pipe(v.string(), v.regex(/^[a-z.]{12}$/))),
});

const rootSchema = v.object({
  /** Null marks an erase that is committed but not yet finished. */
  household: v.nullable(
    v.object({
      ...settingsFields,
      parentPinHash: id,
      pinSalt: id,
      eraseRequestedAt: v.nullable(instant),
      lastBackupAt: v.nullable(instant),
      backupPutOffAt: v.nullable(instant),
      isSpareUnread: v.boolean(),
    }),
  ),
  children: v.array(childSchema),
  /** The keys of damaged values that the family went on without. */
  setAside: v.array(v.string()),
  /** What format 1's pages need besides the live tasks. Both are empty once all are upgraded. */
  formerTasks: v.array(labelRow),
  formerPages: v.record(v.string(), v.string()),
});

export type Root = v.InferOutput<typeof rootSchema>;

export const EMPTY_ROOT: Root = {
  household: null,
  children: [],
  setAside: [],
  formerTasks: [],
  formerPages: {},
};

/** Throws for a root that could not be read back, which would otherwise reach both copies. */
export const encodeRoot = (root: Root): string =>
  seal(ROOT_KEY, JSON.stringify(parseStored(rootSchema, root)));

export function decodeRoot(text: string) {
  const { format, data } = unseal(ROOT_KEY, text);
  const json = upgradesFrom(format).reduce((older, { root }) => root(older), parseJson(data));
  return { root: parseStored(rootSchema, json), isOutdated: format < FORMAT };
}

export function packChild(child: Child, places: MonthPlace[]): Root['children'][number] {
  const { history: _history, tasks, ...fields } = child;
  const { best, ledgerMark, runBegan } = wholeOf(child);

  return {
    ...fields,
    tasks: packTasks(tasks),
    best,
    traces: [ledgerMark, runBegan],
    places: packPlaces(places),
  };
}

/** The family without any history. */
export const unpackFamily = ({ household, children }: Root): Family | null =>
  household && {
    household,
    children: children.map(
      ({ best: _best, traces: _traces, places: _places, tasks, ...fields }) => ({
        ...fields,
        tasks: unpackTasks(tasks),
        coinsWaiting: fields.coinsWaiting ?? 0,
        history: {},
      }),
    ),
  };

export const wholesOf = ({ children }: Root): Record<string, Whole> =>
  Object.fromEntries(
    children.map(({ id, best, traces }) => [
      id,
      { best, ledgerMark: traces?.[0], runBegan: traces?.[1] },
    ]),
  );

export const liveLabelsOf = (children: Root['children']) =>
  children.flatMap(({ tasks }) => tasks.map(labelOfRow));

export const pagesOf = ({ children }: Root): { ref: MonthRef; place: string }[] =>
  children.flatMap((child) =>
    unpackPlaces(child.places).map(([month, place]) => ({
      ref: { childId: child.id, month },
      place,
    })),
  );
