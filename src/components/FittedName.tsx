import { useWindowDimensions } from 'react-native';
import { textStyles, size, space } from '@/theme/tokens';
import { Txt, useTextScale } from './Txt';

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
  smallest?: number;
  color?: string;
  centred?: boolean;
  role?: 'heading';
}

/** A name as large as it can be without breaking inside a word. */
export function FittedName({
  name,
  room,
  largest,
  smallest = SMALLEST_NAME,
  ...text
}: FittedNameProps) {
  const fontScale = useTextScale();
  const fitting = Math.floor(room / widestWord(name) / fontScale);
  const fontSize = Math.max(smallest / Math.max(1, fontScale), Math.min(largest, fitting));
  return (
    <Txt kind="title" {...text} style={{ fontSize, lineHeight: Math.round(fontSize * 1.25) }}>
      {name}
    </Txt>
  );
}

interface RowNameProps extends Pick<FittedNameProps, 'name' | 'role'> {
  /** The width that the rest of its row takes from the screen's column. */
  beside: number;
  kind: keyof typeof textStyles;
}

/** A `FittedName` for a header or a parent's card, where it may shrink further. */
export function RowName({ beside, kind, ...name }: RowNameProps) {
  const room = Math.min(useWindowDimensions().width, size.column) - 2 * space.lg - beside;
  return (
    <FittedName
      {...name}
      room={room}
      largest={textStyles[kind].fontSize}
      smallest={textStyles.small.fontSize}
    />
  );
}
