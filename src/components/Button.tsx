import { StyleSheet } from 'react-native';
import { colour, radius, raised, size, space, tones } from '@/theme/tokens';
import type { LucideIcon } from './icons';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';

const LOOKS = {
  primary: { text: colour.white, ground: colour.accent },
  secondary: tones.accent,
  confirming: { text: colour.white, ground: colour.good },
  destructive: { text: colour.white, ground: colour.danger },
  warning: tones.danger,
  plain: { text: colour.ink, ground: colour.card },
};

export interface ButtonProps extends TappableProps {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
  /** For a row of buttons inside a card. */
  isCompact?: boolean;
}

export function Button(button: ButtonProps) {
  const { label, look = 'primary', icon: Icon, isCompact, style, ...props } = button;
  const { text, ground } = LOOKS[look];
  return (
    <Tappable
      {...props}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: ground }, style]}
    >
      {Icon && <Icon size={20} color={text} />}
      <Txt kind={isCompact ? 'bold' : 'largeBold'} color={text} centred>
        {label}
      </Txt>
    </Tappable>
  );
}

interface RoundButtonProps extends TappableProps {
  label: string;
  icon: LucideIcon;
}

export function RoundButton({ label, icon: Icon, style, ...props }: RoundButtonProps) {
  return (
    <Tappable {...props} aria-label={label} style={[styles.round, style]}>
      <Icon size={24} color={props.disabled ? colour.hairline : colour.ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  compact: { flexGrow: 1, minHeight: size.control, paddingHorizontal: space.md },
  round: {
    ...raised,
    width: size.control,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
