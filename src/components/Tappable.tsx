import { useId } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useActions } from '@/hooks/useAppStore';
import { size } from '@/theme/tokens';
import { useTapGuard } from './tapGuard';

// A button can change the whole screen. A choice changes only itself, and its neighbours are next.
const REACH = { button: 56, choice: 24 };

export interface TappableProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  /** Quick taps on it are all meant, as on a digit key. */
  repeats?: boolean;
}

/**
 * The base of every control: it has a role, is large enough for a thumb, shows a press and takes
 * a double tap as one.
 */
export function Tappable({ role = 'button', style, repeats, onPress, ...props }: TappableProps) {
  const control = useId();
  const { noteTouch } = useActions();
  const isGuarded = useTapGuard(({ tap }) => tap?.control === control);

  function press(event?: GestureResponderEvent) {
    noteTouch();
    // A busy phone hands over the second touch before the shield is drawn.
    if (useTapGuard.getState().tap?.control === control) return;
    const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
    // A keyboard or a screen reader presses at no place, and has no double tap.
    if (!repeats && (x || y)) {
      const reach = role === 'button' ? REACH.button : REACH.choice;
      useTapGuard.setState({ tap: { control, x, y, reach } });
    }
    onPress?.();
  }

  return (
    <Pressable
      {...props}
      role={role}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isGuarded && styles.guarded,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.control, minWidth: size.control, userSelect: 'none' },
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  guarded: { pointerEvents: 'none' },
});
