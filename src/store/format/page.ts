import { DAY_STATES, type Month, type MonthRef } from '@/types/family';
import { FORMAT, FormatError, parseJson, parseStored, seal, unseal } from './envelope';
import type { LabelFinder } from './fields';
import { packRows, rowsSchema, unpackRows } from './rows';
import { upgradesFrom } from './upgrades';

// A page's data is `[marks, lastSerial, rows]`. Each mark is a date's position in DAY_STATES, or a dot.
const HEAD = /^\["([\d.]{31})",(\d+),/;

const nameOf = ({ childId, month }: MonthRef) => `${childId}/${month}`;

// The spare copy is written from the same text as the main one.
const texts = new WeakMap<Month, string>();

export function encodePage(ref: MonthRef, month: Month): string {
  const known = texts.get(month);
  if (known) return known;
  const marks = month.states.map((state) => (state ? DAY_STATES.indexOf(state) : '.')).join('');
  const text = seal(nameOf(ref), JSON.stringify([marks, month.lastSerial, packRows(month)]));
  texts.set(month, text);
  return text;
}

/** Reads the summary, and leaves the rows until they are asked for. The checksum vouches for them. */
export function decodePage(ref: MonthRef, text: string, labelOf: LabelFinder) {
  const { format, data: stored } = unseal(nameOf(ref), text);
  const data = upgradesFrom(format).reduce(
    (older, upgrade) => upgrade.page(older, ref, labelOf),
    stored,
  );
  const [head, marks, lastSerial] = HEAD.exec(data) ?? [];
  if (!head || !marks) throw new FormatError('damaged');

  let records: ReturnType<typeof unpackRows> | undefined;
  const rows = () => parseStored(rowsSchema, parseJson(data.slice(head.length, -1)));
  const unpacked = () => (records ??= unpackRows(rows(), ref.month));
  const month: Month = {
    states: Array.from(marks, (mark) => DAY_STATES[Number(mark)] ?? null),
    lastSerial: Number(lastSerial),
    days: () => unpacked().days,
    entries: () => unpacked().entries,
  };
  texts.set(month, format === FORMAT ? text.trimEnd() : seal(nameOf(ref), data));
  return { month, isOutdated: format < FORMAT };
}
