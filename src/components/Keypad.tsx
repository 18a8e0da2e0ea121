import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colour, radius, raised, size, space } from '@/theme/tokens';
import { Delete } from './icons';
import type { Guard } from './tapGuard';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

const LINES = ['123', '456', '789'];

interface KeypadProps {
  isLocked: boolean;
  /** The keys are off for a moment, and look the same so that nothing flickers. */
  isResting: boolean;
  guardOf: (digit: string) => Guard;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** Fills the empty place beside the 0. */
  corner?: ReactNode;
}

export const Keypad = memo(function Keypad(props: KeypadProps) {
  const { isLocked, isResting, guardOf, onDigit, onDelete, corner } = props;
  const key = {
    disabled: isLocked || isResting,
    style: [styles.place, styles.key, isLocked && styles.locked],
  };
  const digitKey = (digit: string) => (
    <Tappable key={digit} {...key} guards={() => guardOf(digit)} onPress={() => onDigit(digit)}>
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
        <Tappable aria-label="Delete" {...key} guards="nothing" onPress={onDelete}>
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
