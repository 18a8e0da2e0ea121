import { StyleSheet, View } from 'react-native';
import { radius } from '@/theme/tokens';

interface MeterProps {
  share: number;
  /** A further share, drawn fainter. */
  faintShare?: number;
  color: string;
  height?: number;
}

/** A bar that takes the rest of a row, filled to a share from 0 to 1. */
export function Meter({ share, faintShare = 0, color, height = 14 }: MeterProps) {
  return (
    <View style={[styles.track, { borderColor: color, height }]}>
      <View style={{ flex: share, backgroundColor: color }} />
      {faintShare > 0 && (
        <View style={{ flex: faintShare, backgroundColor: color, opacity: 0.45 }} />
      )}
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
