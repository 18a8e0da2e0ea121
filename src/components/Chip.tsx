import { StyleSheet } from 'react-native';
import type { Palette } from '@/theme/palettes';
import { colour, radius, space } from '@/theme/tokens';
import { Check } from './icons';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';

const ACCENT = { deep: colour.accent, tint: colour.accentTint };

interface ChipProps extends TappableProps {
  label: string;
  isOn: boolean;
  /** A child's colour, in place of the accent. */
  palette?: Palette;
}

export function Chip({ label, isOn, palette, style, ...props }: ChipProps) {
  const { deep, tint } = palette ?? ACCENT;
  const look = isOn && { borderColor: deep, backgroundColor: tint };
  return (
    <Tappable {...props} aria-checked={isOn} style={[styles.chip, look, style]}>
      {isOn && <Check size={16} strokeWidth={3} color={deep} />}
      <Txt
        kind="bold"
        color={isOn || palette ? deep : colour.softInk}
        style={!isOn && styles.spaced}
      >
        {label}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderWidth: 2,
    borderColor: colour.hairline,
    borderRadius: radius.sm,
    backgroundColor: colour.card,
  },
  // The tick's room, so that chips keep their places when one is tapped.
  spaced: { paddingHorizontal: 10 },
});
