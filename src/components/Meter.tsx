import { StyleSheet, View } from 'react-native';
import { radius } from '@/theme/tokens';

/** A bar that takes the rest of a row, filled to a share from 0 to 1. */
export function Meter({
  share,
  color,
  height = 14,
}: {
  share: number;
  color: string;
  height?: number;
}) {
  return (
    <View style={[styles.track, { borderColor: color, height }]}>
      <View style={{ flex: share, backgroundColor: color }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    flexDirection: 'row',
    minWidth: 24,
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radius.full,
  },
});
