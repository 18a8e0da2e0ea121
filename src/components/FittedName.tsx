import { useWindowDimensions } from 'react-native';
import { Txt } from './Txt';

export const SMALLEST_NAME = 18;

// Inter Bold's widths in ems, rounded up. Neither a phone nor a browser can measure before drawing.
const widthOf = (character: string) => {
  if (/[ijlI'’.]/.test(character)) return 0.3;
  if (/[frt]/.test(character)) return 0.42;
  if (/[mwMW]/.test(character)) return 1;
  if (character > '\u2fff') return 1.1;
  return character === character.toLowerCase() ? 0.64 : 0.77;
};

/** The width in ems of a name's widest word. */
export const widestWord = (name: string): number =>
  Math.max(...name.split(' ').map((word) => Array.from(word, widthOf).reduce((a, b) => a + b, 0)));

interface FittedNameProps {
  name: string;
  /** The width that it has. */
  room: number;
  largest: number;
  color: string;
  centred?: boolean;
  role?: 'heading';
}

/** A name as large as it can be without breaking inside a word. */
export function FittedName({ name, room, largest, ...text }: FittedNameProps) {
  const { fontScale } = useWindowDimensions();
  const fitting = Math.floor(room / widestWord(name) / fontScale);
  const fontSize = Math.max(SMALLEST_NAME / Math.max(1, fontScale), Math.min(largest, fitting));
  return (
    <Txt kind="title" {...text} style={{ fontSize, lineHeight: Math.round(fontSize * 1.25) }}>
      {name}
    </Txt>
  );
}
