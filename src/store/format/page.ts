import { str as crc32 } from 'crc-32';
import * as v from 'valibot';
import type { Month, MonthKey } from '@/types/family';
import { packRows, unpackRows } from './rows';
import { count, FORMAT, FormatError, parseStored } from './stored';

const pageSchema = v.object({
  format: v.literal(FORMAT),
  marks: v.string(),
  lastSerial: count,
  rows: v.string(),
  checksum: v.number(),
});

type Contents = Pick<v.InferOutput<typeof pageSchema>, 'marks' | 'lastSerial' | 'rows'>;

// The checksum proves at launch that the rows are as they were written, without unpacking them.
const checksumOf = (childId: string, month: MonthKey, page: Contents): number =>
  crc32(page.rows, crc32(`${childId}/${month}/${page.marks}/${page.lastSerial}`));

export function encodePage(childId: string, key: MonthKey, month: Month): string {
  const page = { marks: month.marks, lastSerial: month.lastSerial, rows: packRows(month) };
  return JSON.stringify({ format: FORMAT, ...page, checksum: checksumOf(childId, key, page) });
}

export function decodePage(childId: string, key: MonthKey, text: string): Month {
  const page = parseStored(pageSchema, text);
  if (page.checksum !== checksumOf(childId, key, page)) throw new FormatError('damaged');
  let records: ReturnType<typeof unpackRows> | undefined;
  const unpacked = () => (records ??= unpackRows(page.rows, childId, key));
  return {
    marks: page.marks,
    lastSerial: page.lastSerial,
    days: () => unpacked().days,
    entries: () => unpacked().entries,
  };
}
