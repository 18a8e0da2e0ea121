import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { progressText } from '@/components/labels';
import { Row } from '@/components/Row';
import { Txt } from '@/components/Txt';
import { colour, radius } from '@/theme/tokens';

const Bar = memo(function Bar({ share, color }: { share: number; color: string }) {
  const isStill = useReducedMotion();
  return (
    <Animated.View
      style={{
        height: '100%',
        borderRadius: radius.full,
        backgroundColor: color,
        // A slide needs no layout, as a change of width would in every frame.
        transform: [{ translateX: `${100 * (share - 1)}%` }],
        transitionProperty: 'transform',
        transitionDuration: isStill ? 0 : 300,
      }}
    />
  );
});

interface ProgressProps {
  done: number;
  total: number;
  color: string;
}

export function Progress({ done, total, color }: ProgressProps) {
  const text = progressText({ done, total });
  // The bar follows a moment behind, so that neither the list nor a tick waits for it.
  const share = useAfterPaint<number | null>(done / total, null);
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={text}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
    >
      <View style={styles.track}>{share !== null && <Bar share={share} color={color} />}</View>
      <Txt kind="largeBold">{text}</Txt>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    minWidth: 80,
    height: 18,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colour.hairline,
  },
});
