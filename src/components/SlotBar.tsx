import { StyleSheet, View } from 'react-native';
import type { Progress } from '@/rules/days/day';
import { radius, space } from '@/theme/tokens';
import type { Slot } from '@/types/family';
import { Check, Moon, Sun } from './icons';
import { Row } from './Row';

export const SLOT_ICONS = { morning: Sun, evening: Moon };

interface SlotBarProps extends Progress {
  slot: Slot;
  color: string;
  iconSize?: number;
}

/** A sun or a moon with a bar that fills, and a tick once it is full. It needs no reading. */
export function SlotBar({ slot, done, total, color, iconSize = 22 }: SlotBarProps) {
  const Icon = SLOT_ICONS[slot];
  return (
    <Row gap="xs" style={styles.row}>
      <Icon size={iconSize} color={color} />
      <View style={[styles.track, { borderColor: color, height: iconSize * 0.6 }]}>
        <View style={{ flex: done / total, backgroundColor: color }} />
      </View>
      <View style={{ width: iconSize }}>
        {done === total && <Check size={iconSize} strokeWidth={3.5} color={color} />}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch' },
  track: {
    flex: 1,
    flexDirection: 'row',
    marginLeft: space.xs,
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radius.full,
  },
});
