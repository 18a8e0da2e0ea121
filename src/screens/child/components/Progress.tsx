import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { progressText } from '@/components/labels';
import { Txt } from '@/components/Txt';
import { colour, radius, space } from '@/theme/tokens';

function Bar({ share, color }: { share: number; color: string }) {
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
}

interface ProgressProps {
  done: number;
  total: number;
  color: string;
}

export function Progress({ done, total, color }: ProgressProps) {
  const text = progressText({ done, total });

  return (
    <View
      style={styles.progress}
      accessible
      role="progressbar"
      aria-label={text}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
    >
      <Txt kind="largeBold">{text}</Txt>
      <View style={styles.track}>
        <Bar share={done / total} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, gap: space.xs },
  track: {
    height: 16,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colour.hairline,
  },
});
