import { useId, type Ref } from 'react';
import {
  StyleSheet,
  TouchableOpacity,
  View,
  type GestureResponderEvent,
  type TouchableOpacityProps,
} from 'react-native';
import { useActions } from '@/hooks/useAppStore';
import { size } from '@/theme/tokens';
import { useTapGuard, type Guard } from './tapGuard';

// A button can change the whole screen. A choice changes only itself, and its neighbours are next.
const REACH = { button: 56, choice: 24 };

export interface TappableProps extends TouchableOpacityProps {
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  onPress?: () => unknown;
  guards?: Guard | (() => Guard);
  ref?: Ref<View>;
}

/**
 * The base of every control: it has a role, is large enough for a thumb, shows a press and takes
 * a double tap as one.
 */
export function Tappable({
  role = 'button',
  style,
  guards = 'spot',
  onPress,
  ...props
}: TappableProps) {
  const control = useId();
  const { noteTouch } = useActions();
  const isGuarded = useTapGuard(({ tap }) => tap?.control === control);

  function press(event?: GestureResponderEvent) {
    noteTouch();
    // A busy phone hands over the second touch before the shield is drawn.
    if (useTapGuard.getState().tap?.control === control) return;
    const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
    const guard = typeof guards === 'string' ? guards : guards();
    // A keyboard or a screen reader presses at no place, and has no double tap.
    if (guard !== 'nothing' && (x || y)) {
      const reach = role === 'button' ? REACH.button : REACH.choice;
      useTapGuard.setState({ tap: { control, guard, x, y, reach } });
    }
    onPress?.();
  }

  return (
    // Unlike a Pressable, it fades on a phone with no redraw, and redraws for no hover or focus.
    <TouchableOpacity
      {...props}
      accessibilityRole={role}
      activeOpacity={0.6}
      onPress={press}
      style={[styles.target, style, isGuarded && styles.guarded]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.control, minWidth: size.control, userSelect: 'none' },

  guarded: { pointerEvents: 'none' },
});
