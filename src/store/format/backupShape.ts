// Twenty children's lists and objects for 25 years, and their values up to the size limit.
const MOST_PARTS = 600_000;
const MOST_VALUES = 6_000_000;
const MOST_DEPTH = 10;

const codeOf = (character: string) => character.charCodeAt(0);
const [QUOTE, BACKSLASH, COMMA, COLON, OBJECT, LIST, OBJECT_END, LIST_END] = Array.from(
  '"\\,:{[}]',
  codeOf,
);

/** Parsing can take 50 times a file's size in memory. One pass over the bytes rules such files out. */
export function isShapedLikeBackup(bytes: Uint8Array): boolean {
  let [depth, parts, values] = [0, 0, 0];
  let isInText = false;
  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes[index];
    if (byte === QUOTE) isInText = !isInText;
    else if (isInText) index += byte === BACKSLASH ? 1 : 0;
    else if (byte === COMMA) values++;
    else if (byte === COLON) parts++;
    else if (byte === OBJECT_END || byte === LIST_END) depth--;
    else if (byte === OBJECT || byte === LIST) {
      parts++;
      if (++depth > MOST_DEPTH) return false;
    }
  }
  return parts <= MOST_PARTS && values <= MOST_VALUES;
}
