import { StyleSheet, View } from 'react-native';
import type { Progress } from '@/rules/days/day';
import type { Slot } from '@/types/family';
import { Check, Moon, Sun, TreePalm } from './icons';
import { slotOffText } from './labels';
import { Meter } from './Meter';
import { Row } from './Row';
import { Txt } from './Txt';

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
      <Meter share={done / total} color={color} height={iconSize * 0.6} />
      <View style={{ width: iconSize }}>
        {done === total && <Check size={iconSize} strokeWidth={3.5} color={color} />}
      </View>
    </Row>
  );
}

/** A half of the day that a break takes off. */
export function SlotOff({
  slot,
  color,
  iconSize = 22,
  hasWords = true,
}: Omit<SlotBarProps, keyof Progress> & { hasWords?: boolean }) {
  const Icon = SLOT_ICONS[slot];
  return (
    <Row gap="sm" wraps>
      <Icon size={iconSize} color={color} />
      <TreePalm size={iconSize} color={color} />
      {hasWords && (
        <Txt kind="heading" color={color}>
          {slotOffText(slot)}
        </Txt>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch' },
});
