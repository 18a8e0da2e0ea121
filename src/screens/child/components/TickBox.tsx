import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Motion } from '@/components/Motion';
import type { Palette } from '@/theme/palettes';
import { colour, radius } from '@/theme/tokens';

interface TickBoxProps {
  isTicked: boolean;
  isRejected: boolean;
  side: number;
  palette: Palette;
}

/** The marks are plain borders, which are drawn sooner than an icon. */
export function TickBox({ isTicked, isRejected, side, palette }: TickBoxProps) {
  // Only a tick made on this visit swells.
  const [wasEmpty, setWasEmpty] = useState(!isTicked);
  if (!isTicked && !wasEmpty) setWasEmpty(true);

  const box = [styles.box, { width: side, height: side }];
  if (!isTicked) return <View style={box}>{isRejected && <View style={styles.dash} />}</View>;

  const filled = [box, { backgroundColor: palette.solid, borderColor: palette.solid }];
  const stroke = side / 9;
  const size = {
    width: side * 0.52,
    height: side * 0.3,
    marginBottom: stroke,
    borderLeftWidth: stroke,
    borderBottomWidth: stroke,
  };
  const tick = <View style={[styles.tick, size, { borderColor: palette.onSolid }]} />;
  return wasEmpty ? (
    <Motion kind="swell" testID="tick-motion" style={filled}>
      {tick}
    </Motion>
  ) : (
    <View style={filled}>{tick}</View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colour.outline,
    borderRadius: radius.sm,
  },
  tick: { transform: [{ rotate: '-45deg' }] },
  dash: { width: '50%', height: 3, backgroundColor: colour.outline },
});
