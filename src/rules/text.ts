// Hermes has no Intl.Segmenter, and code points would split flags and family emoji.
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

const ONLY_INVISIBLE = /^(?:[\s\u00ad\u200b-\u200f\u2060\u3164]|\ufe0f)*$/;

/** Trims, joins accents to their letters and makes one space of each run of white space. */
export function tidyText(text: string): string {
  return ONLY_INVISIBLE.test(text) ? '' : text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

// Room for the longest emoji. Marks piled on one letter beyond that count as further characters.
const MOST_UNITS_PER_CHARACTER = 16;

/** The length as a person would count it. */
export const visibleLength = (text: string): number =>
  Math.max(countGraphemes(text), Math.ceil(text.length / MOST_UNITS_PER_CHARACTER));

export function initialOf(name: string): string {
  const [first = ''] = splitGraphemes(name);
  const capital = first.toUpperCase();
  // "ß" has a two-letter capital.
  return capital.length === first.length ? capital : first;
}

/** Ignores case and stray spaces. Upper case first, so that "ß" matches "SS". */
export function isSameName(a: string, b: string): boolean {
  const fold = (name: string) => tidyText(name).toUpperCase().toLowerCase();
  return fold(a) === fold(b);
}

// The zeros of number pads in other scripts: Arabic, Persian, Devanagari, Bengali, Thai, full width.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10];

export function toAsciiDigits(text: string): string {
  return Array.from(text, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((start) => code >= start && code <= start + 9);
    return zero === undefined ? character : String(code - zero);
  }).join('');
}

export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
