import { useCallback, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePinEntry } from '@/hooks/usePinEntry';
import { PIN_LENGTH } from '@/rules/input/inputs';
import type { Outcome } from '@/rules/input/refusal';
import { colour, radius, space } from '@/theme/tokens';
import { Keypad } from './Keypad';
import { Motion } from './Motion';
import type { Guard } from './tapGuard';
import { Txt } from './Txt';

const ROOM_FOR = { emblem: 720, heading: 600 };

interface PinPadProps {
  onEnter: (pin: string) => Promise<Outcome>;
  /** Shown above the dots where the screen is tall enough. */
  emblem: ReactNode;
  prompt: string;
  hint?: string;
  /** The same PIN is asked for again straight afterwards. */
  isRepeated?: boolean;
  color?: string;
  /** The keys are off while there is one. */
  lockMessage?: string | undefined;
  corner?: ReactNode;
}

export function PinPad(props: PinPadProps) {
  const {
    onEnter,
    emblem,
    prompt,
    hint,
    isRepeated,
    color = colour.accent,
    lockMessage,
    corner,
  } = props;
  const window = useWindowDimensions();
  const height = window.height / window.fontScale;
  const hasHeading = height >= ROOM_FOR.heading;
  const { typed, filled, failure, isWrong, addDigit, removeDigit } = usePinEntry(
    onEnter,
    !!lockMessage,
  );

  const message = lockMessage ?? failure?.message;
  // Only the last digit can have a tail. If the repeat begins with that digit, it is no tail.
  const guardOf = useCallback(
    (digit: string): Guard => {
      if (typed().length < PIN_LENGTH - 1) return 'nothing';
      if (!isRepeated) return 'spot';
      return typed().startsWith(digit) ? 'nothing' : 'control';
    },
    [typed, isRepeated],
  );
  const fill = isWrong ? colour.danger : color;
  const dots = Array.from({ length: PIN_LENGTH }, (_, index) => (
    <View
      key={index}
      style={[styles.dot, index < filled && { backgroundColor: fill, borderColor: fill }]}
    />
  ));

  const hintLine = hint && (
    <Txt kind="large" color={colour.softInk} centred>
      {hint}
    </Txt>
  );
  const messageLine = (
    <Txt
      kind="largeBold"
      color={message ? colour.danger : colour.ink}
      centred
      role={failure ? 'alert' : undefined}
      style={styles.message}
    >
      {message ?? (!hasHeading && prompt)}
    </Txt>
  );
  return (
    <View style={[styles.pad, !hasHeading && styles.tight]}>
      {height >= ROOM_FOR.emblem && emblem}
      {hasHeading ? (
        <>
          <Txt kind="title" role="heading" centred>
            {prompt}
          </Txt>
          {hintLine}
        </>
      ) : (
        messageLine
      )}
      <View accessible role="img" aria-label={`${filled} of ${PIN_LENGTH} digits entered`}>
        {isWrong ? (
          <Motion kind="shake" style={styles.dots}>
            {dots}
          </Motion>
        ) : (
          <View style={styles.dots}>{dots}</View>
        )}
      </View>
      {hasHeading && messageLine}
      <Keypad
        isLocked={lockMessage !== undefined}
        isResting={isWrong}
        guardOf={guardOf}
        onDigit={addDigit}
        onDelete={removeDigit}
        corner={corner}
      />
      {!hasHeading && hintLine}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  tight: { gap: space.xs },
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
