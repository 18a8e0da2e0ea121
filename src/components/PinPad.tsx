import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePinEntry } from '@/hooks/usePinEntry';
import { PIN_LENGTH } from '@/rules/input/inputs';
import type { Outcome } from '@/rules/input/refusal';
import { colour, radius, space } from '@/theme/tokens';
import { Keypad } from './Keypad';
import { Motion } from './Motion';
import { Txt } from './Txt';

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
  const { filled, failure, isWrong, addDigit, removeDigit } = usePinEntry(onEnter, !!lockMessage);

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
        isLastDigit={filled >= PIN_LENGTH - 1}
        onDigit={addDigit}
        onDelete={removeDigit}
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
