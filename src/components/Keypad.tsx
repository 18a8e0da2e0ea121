import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colour, radius, raised, size, space } from '@/theme/tokens';
import { Delete } from './icons';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';

const LINES = ['123', '456', '789'];

interface KeypadProps {
  isLocked: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** Fills the empty place beside the 0. */
  corner?: ReactNode;
}

function Key(props: TappableProps) {
  return (
    <Tappable {...props} style={[styles.place, styles.key, props.disabled && styles.locked]} />
  );
}

export function Keypad({ isLocked, onDigit, onDelete, corner }: KeypadProps) {
  const digitKey = (digit: string) => (
    <Key key={digit} disabled={isLocked} onPress={() => onDigit(digit)}>
      <Txt kind="title">{digit}</Txt>
    </Key>
  );
  return (
    <View style={styles.keypad}>
      {LINES.map((line) => (
        <View key={line} style={styles.line}>
          {Array.from(line, digitKey)}
        </View>
      ))}
      <View style={styles.line}>
        <View style={styles.place}>{corner}</View>
        {digitKey('0')}
        <Key aria-label="Delete" disabled={isLocked} onPress={onDelete}>
          <Delete size={28} color={colour.ink} />
        </Key>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: space.sm, width: '100%', maxWidth: 360, alignSelf: 'center' },
  line: { flexDirection: 'row', gap: space.sm },
  place: { flex: 1, minHeight: size.childControl, alignItems: 'center', justifyContent: 'center' },
  key: { ...raised, borderRadius: radius.lg },
  locked: { opacity: 0.4 },
});
