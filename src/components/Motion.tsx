import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const shift = (translateX: number) => ({ transform: [{ translateX }] });
const scale = (to: number) => ({ transform: [{ scale: to }] });

const MOTIONS = {
  shake: {
    animationName: { '20%': shift(12), '40%': shift(-12), '60%': shift(8), '80%': shift(-8) },
    animationDuration: 300,
  },
  swell: { animationName: { '40%': scale(1.25) }, animationDuration: 220 },
  pop: {
    animationName: { from: scale(0.5), '60%': scale(1.2), to: scale(1) },
    animationDuration: 250,
  },
};

/** Moves once, as it appears. Reduced motion stills it. */
export function Motion({ kind, style, ...props }: ViewProps & { kind: keyof typeof MOTIONS }) {
  const isStill = useReducedMotion();
  return <Animated.View {...props} style={[style, !isStill && MOTIONS[kind]]} />;
}
