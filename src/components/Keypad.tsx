import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colour, radius, raised, size, space } from '@/theme/tokens';
import { Delete } from './icons';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

const LINES = ['123', '456', '789'];

interface KeypadProps {
  isLocked: boolean;
  /** The keys are off for a moment, and look the same so that nothing flickers. */
  isResting: boolean;
  /** The next digit ends the entry, so a second tap on it would land on something else. */
  isLastDigit: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** Fills the empty place beside the 0. */
  corner?: ReactNode;
}

export const Keypad = memo(function Keypad(props: KeypadProps) {
  const { isLocked, isResting, isLastDigit, onDigit, onDelete, corner } = props;
  const key = {
    disabled: isLocked || isResting,
    style: [styles.place, styles.key, isLocked && styles.locked],
  };
  const digitKey = (digit: string) => (
    <Tappable key={digit} {...key} repeats={!isLastDigit} onPress={() => onDigit(digit)}>
      <Txt kind="title">{digit}</Txt>
    </Tappable>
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
        <Tappable aria-label="Delete" {...key} repeats onPress={onDelete}>
          <Delete size={28} color={colour.ink} />
        </Tappable>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: { gap: space.sm, width: '100%', maxWidth: 360, alignSelf: 'center' },
  line: { flexDirection: 'row', gap: space.sm },
  place: { flex: 1, minHeight: size.childControl, alignItems: 'center', justifyContent: 'center' },
  key: { ...raised, borderRadius: radius.lg },
  locked: { opacity: 0.4 },
});
