import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useReducedMotion } from 'react-native-reanimated';
import { useHasWaited } from '@/hooks/useHasWaited';
import { palettes } from '@/theme/palettes';
import { colour } from '@/theme/tokens';

// More pieces than this are slow on Android.
const PIECES = 100;
const FRAME_MS = 16;
const COLOURS = [colour.white, ...Object.values(palettes).map((theme) => theme.solid)];

export const Confetti = memo(function Confetti() {
  const { width } = useWindowDimensions();
  // The pieces take longer to mount than the rest, and the coins should not wait for them.
  const isDue = useHasWaited(FRAME_MS);
  if (useReducedMotion() || !isDue) return null;
  return (
    <View aria-hidden testID="confetti" style={styles.clip}>
      <ConfettiCannon count={PIECES} colors={COLOURS} origin={{ x: width / 2, y: 0 }} fadeOut />
    </View>
  );
});

const styles = StyleSheet.create({
  // Unclipped, the pieces widen the web page.
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
