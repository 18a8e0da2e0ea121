import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '@/theme/tokens';

export interface TappableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, is large enough for a thumb and shows a press. */
export function Tappable({ role = 'button', style, ...props }: TappableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.control, minWidth: size.control, userSelect: 'none' },
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
});
