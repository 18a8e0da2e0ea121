import { str as crc32 } from 'crc-32';
import * as v from 'valibot';

export const FORMAT = 3;

export class FormatError extends Error {
  constructor(readonly kind: 'damaged' | 'newer') {
    super(`A stored value is ${kind}`);
  }
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new FormatError('damaged');
  }
}

export function parseStored<Schema extends v.GenericSchema>(schema: Schema, json: unknown) {
  const result = v.safeParse(schema, json);
  if (!result.success) throw new FormatError('damaged');
  return result.output;
}

// The name is summed too, so a value that is whole but under another's key does not pass.
const checksumOf = (name: string, format: number, data: string) =>
  crc32(data, crc32(`${format}/${name}`));

/** Wraps JSON text with its format and checksum. */
export const seal = (name: string, data: string): string =>
  `{"format":${FORMAT},"checksum":${checksumOf(name, FORMAT, data)},"data":${data}}`;

const HEAD = /^\{"format":(\d+),(?:"checksum":(-?\d+),"data":)?/;

/** Checks a value without parsing it. Format 1 had no envelope, so its data is its whole text. */
export function unseal(name: string, text: string): { format: number; data: string } {
  const [head = '', version, checksum] = HEAD.exec(text) ?? [];
  const format = Number(version);
  if (format > FORMAT) throw new FormatError('newer');
  if (format === 1 && !checksum) return { format, data: text };
  const rest = text.slice(head.length).trimEnd();
  const data = rest.slice(0, -1);
  if (!rest.endsWith('}') || checksum !== String(checksumOf(name, format, data))) {
    throw new FormatError('damaged');
  }
  return { format, data };
}

/** Of parsed values in a schema's order, so it holds however another program lays a file out. */
export const checksumOfBackup = (contents: unknown): number =>
  crc32(JSON.stringify(contents).normalize('NFC'));
