import { StyleSheet, View } from 'react-native';
import { colour, radius, raised } from '@/theme/tokens';
import type { LucideIcon } from './icons';

/** The round icon at the top of a page. */
export function Emblem({ icon: Icon }: { icon: LucideIcon }) {
  return (
    <View style={styles.emblem}>
      <Icon size={36} color={colour.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {
    ...raised,
    width: 80,
    height: 80,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
