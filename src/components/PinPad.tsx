import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { PIN_LENGTH } from '@/rules/inputs';
import type { Outcome } from '@/store/state';
import { colour, radius, space } from '@/theme/tokens';
import { Keypad } from './Keypad';
import { useAnnouncement } from './Notice';
import { Txt } from './Txt';

const SHAKE = [12, -12, 8, -8, 0];
const ROOM_FOR_EMBLEM = 720;

interface PinPadProps {
  onEnter: (pin: string) => Promise<Outcome>;
  /** Shown above the dots where the screen is tall enough. */
  emblem: ReactNode;
  children?: ReactNode;
  color?: string;
  /** The keys are off while there is one. */
  lockMessage?: string | undefined;
  corner?: ReactNode;
}

export function PinPad(props: PinPadProps) {
  const { onEnter, emblem, children, color = colour.accent, lockMessage, corner } = props;
  const { height } = useWindowDimensions();
  // A ref, because quick fingers can land two digits between renders.
  const digits = useRef('');
  const [filled, setFilled] = useState(0);
  const [error, setError] = useState<string>();
  const offset = useSharedValue(0);
  const shaking = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useAnnouncement(error);

  // The wrong try that started a lock is old news by the time that it ends.
  if (lockMessage && error) setError(undefined);

  async function type(next: string) {
    const isWhole = next.length === PIN_LENGTH;
    digits.current = isWhole ? '' : next;
    setFilled(next.length);
    setError(undefined);
    if (!isWhole) return;
    const outcome = await onEnter(next);
    setFilled(digits.current.length);
    if (outcome.ok) return;
    setError(outcome.message);
    offset.set(withSequence(...SHAKE.map((x) => withTiming(x, { duration: 60 }))));
  }

  return (
    <View style={styles.pad}>
      {height >= ROOM_FOR_EMBLEM && emblem}
      {children}
      <Animated.View
        accessible
        role="img"
        aria-label={`${filled} of ${PIN_LENGTH} digits entered`}
        style={[styles.dots, shaking]}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.dot, index < filled && { backgroundColor: color, borderColor: color }]}
          />
        ))}
      </Animated.View>
      <Txt
        kind="largeBold"
        color={colour.danger}
        centred
        role={error ? 'alert' : undefined}
        style={styles.message}
      >
        {lockMessage ?? error}
      </Txt>
      <Keypad
        isLocked={lockMessage !== undefined}
        onDigit={(digit) => type(digits.current + digit)}
        onDelete={() => type(digits.current.slice(0, -1))}
        corner={corner}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  dots: { flexDirection: 'row', gap: space.lg, marginTop: space.xs },
  dot: {
    width: 20,
    height: 20,
    borderWidth: 2,
    borderColor: colour.outline,
    borderRadius: radius.full,
  },
  message: { minHeight: 24 },
});
