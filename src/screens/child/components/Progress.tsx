import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { progressText } from '@/components/labels';
import { Row } from '@/components/Row';
import { Txt } from '@/components/Txt';
import { colour, radius } from '@/theme/tokens';

interface ProgressProps {
  done: number;
  total: number;
  color: string;
}

export function Progress({ done, total, color }: ProgressProps) {
  const text = progressText({ done, total });
  const isStill = useReducedMotion();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={text}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
    >
      <View style={styles.track}>
        <Animated.View
          style={{
            height: '100%',
            width: `${(100 * done) / total}%`,
            borderRadius: radius.full,
            backgroundColor: color,
            transitionProperty: 'width',
            transitionDuration: isStill ? 0 : 300,
          }}
        />
      </View>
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
