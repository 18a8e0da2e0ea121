import { StyleSheet, View } from 'react-native';
import { initialOf } from '@/rules/text';
import { palettes } from '@/theme/palettes';
import { colour, radius, raised } from '@/theme/tokens';
import type { Child } from '@/types/family';
import type { LucideIcon } from './icons';
import { Txt } from './Txt';

interface AvatarProps {
  child: Child;
  diameter?: number;
  /** It stands on the child's own colour. */
  onTheme?: boolean;
}

export function Avatar({ child, diameter = 56, onTheme }: AvatarProps) {
  const theme = palettes[child.theme];
  const backgroundColor = onTheme ? colour.card : theme.solid;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}
    >
      <Txt
        kind="title"
        allowFontScaling={false}
        color={onTheme ? theme.deep : theme.onSolid}
        style={{ fontSize: diameter * 0.46, lineHeight: diameter * 0.62 }}
      >
        {initialOf(child.name)}
      </Txt>
    </View>
  );
}

/** The round icon at the top of a page. */
export function Emblem({ icon: Icon }: { icon: LucideIcon }) {
  return (
    <View style={[styles.circle, styles.emblem]}>
      <Icon size={36} color={colour.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  emblem: { ...raised, width: 80, height: 80, alignSelf: 'center' },
});
