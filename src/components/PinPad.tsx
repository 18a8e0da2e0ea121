import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { PIN_LENGTH } from '@/rules/inputs';
import type { Failure, Outcome } from '@/rules/refusal';
import { colour, radius, space } from '@/theme/tokens';
import { Keypad } from './Keypad';
import { Motion } from './Motion';
import { Txt } from './Txt';

const ROOM_FOR_EMBLEM = 720;
// Digits that were still on their way would otherwise shift the next try by one.
const REST_MS = 1000;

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
  const [failure, setFailure] = useState<Failure | null>(null);
  const [isWrong, setIsWrong] = useState(false);
  useAnnouncement(failure?.message, failure);

  // The wrong try that started a lock is old news by the time that it ends.
  if (lockMessage && failure) setFailure(null);

  function show(next: string) {
    digits.current = next;
    setFilled(next.length);
  }

  useEffect(() => {
    if (!isWrong) return;
    const timer = setTimeout(() => {
      setIsWrong(false);
      show('');
    }, REST_MS);
    return () => clearTimeout(timer);
  }, [isWrong]);

  async function type(next: string) {
    if (digits.current.length === PIN_LENGTH) return;
    show(next);
    if (next.length < PIN_LENGTH) return;
    const outcome = await onEnter(next);
    setFailure(outcome.ok ? null : outcome);
    if (outcome.ok) show('');
    else setIsWrong(true);
  }

  const fill = isWrong ? colour.danger : color;
  const dots = Array.from({ length: PIN_LENGTH }, (_, index) => (
    <View
      key={index}
      style={[styles.dot, index < filled && { backgroundColor: fill, borderColor: fill }]}
    />
  ));

  return (
    <View style={styles.pad}>
      {height >= ROOM_FOR_EMBLEM && emblem}
      {children}
      <View accessible role="img" aria-label={`${filled} of ${PIN_LENGTH} digits entered`}>
        {isWrong ? (
          <Motion kind="shake" style={styles.dots}>
            {dots}
          </Motion>
        ) : (
          <View style={styles.dots}>{dots}</View>
        )}
      </View>
      <Txt
        kind="largeBold"
        color={colour.danger}
        centred
        role={failure ? 'alert' : undefined}
        style={styles.message}
      >
        {lockMessage ?? failure?.message}
      </Txt>
      <Keypad
        isLocked={lockMessage !== undefined}
        isResting={isWrong}
        isLastDigit={filled === PIN_LENGTH - 1}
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
