import { StyleSheet, View } from 'react-native';
import { colour } from '@/theme/tokens';
import { Txt } from './Txt';

interface TaskIconProps {
  icon: string;
  side?: number;
  ground?: string;
}

/** On a strong ground, because a pale emoji such as the tooth vanishes on white or a tint. */
export function TaskIcon({ icon, side = 36, ground = colour.slate }: TaskIconProps) {
  const frame = { width: side, height: side, borderRadius: side * 0.3, backgroundColor: ground };
  return (
    <View aria-hidden style={[styles.frame, frame]}>
      <Txt
        kind="emoji"
        allowFontScaling={false}
        style={{ fontSize: side * 0.62, lineHeight: side * 0.82 }}
      >
        {icon}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
