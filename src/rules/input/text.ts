// Hermes has no Intl.Segmenter, and code points would split flags and family emoji.
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Far past every field's limit. Joining accents is quadratic, so longer text is not worked on. */
export const MOST_TYPED_UNITS = 4000;

// Control codes, and the marks that turn the text after them around.
const CONTROLS = /[\0-\x08\x0e-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]/g;
// Braille's blank is the one character that draws nothing and is in none of these classes.
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\p{Cf}\u0300-\u036f\u2800]/u;
const EMOJI = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20e3/u;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\u202b\u202e\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Trims, joins accents to their letters and makes one space of each run of white space. */
export function tidyText(text: string): string {
  const spaced = text.replace(CONTROLS, '').replace(/\s+/g, ' ').trim();
  if (spaced.length >= MOST_TYPED_UNITS) return spaced.slice(0, MOST_TYPED_UNITS);
  return VISIBLE.test(spaced) ? spaced.normalize('NFC') : '';
}

/**
 * For typed text inside one of our sentences. Hebrew or Arabic keeps its own direction, and the
 * leading mark keeps the sentence left to right, which a browser would not do for isolates alone.
 */
export const isolate = (typed: string): string =>
  RIGHT_TO_LEFT.test(typed) ? `\u200e\u2068${typed}\u2069` : typed;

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

export const isOneEmoji = (text: string): boolean => visibleLength(text) === 1 && EMOJI.test(text);

// Upper case first, so that "ß" matches "SS". Keyboards differ in their apostrophes and dashes.
export const foldName = (name: string) =>
  tidyText(name)
    .toUpperCase()
    .toLowerCase()
    .replace(/[‘’ʼ`´]/g, "'")
    .replace(/[‐-―]/g, '-');

/** Whether two names read the same. */
export const isSameName = (a: string, b: string): boolean => foldName(a) === foldName(b);

const lettersOf = (name: string) =>
  Array.from(splitGraphemes(foldName(name).normalize('NFD')))
    .filter((character) => !EMOJI.test(character) && VISIBLE.test(character))
    .join('')
    .replace(/['".,\-\u0300-\u036f\u200c\u200d]/g, '');

/** Whether `typed` is this name, less the emoji, accents and punctuation that are hard to type. */
export function spellsName(typed: string, name: string): boolean {
  const letters = lettersOf(name);
  return letters === '' ? isSameName(typed, name) : letters === lettersOf(typed);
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

export const plural = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
