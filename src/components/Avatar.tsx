import { StyleSheet, View } from 'react-native';
import { initialOf } from '@/rules/input/text';
import { palettes } from '@/theme/palettes';
import { colour, radius } from '@/theme/tokens';
import type { Child } from '@/types/family';
import { Txt } from './Txt';

interface AvatarProps {
  child: Pick<Child, 'name' | 'colour'>;
  diameter?: number;
  /** It stands on the child's own colour. */
  isOnSolid?: boolean;
}

export function Avatar({ child, diameter = 56, isOnSolid }: AvatarProps) {
  const palette = palettes[child.colour];
  const backgroundColor = isOnSolid ? colour.card : palette.solid;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}
    >
      <Txt
        kind="title"
        allowFontScaling={false}
        color={isOnSolid ? palette.deep : palette.onSolid}
        style={{ fontSize: diameter * 0.46, lineHeight: diameter * 0.62 }}
      >
        {initialOf(child.name)}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
