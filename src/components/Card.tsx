import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, raised, space } from '@/theme/tokens';

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: { ...raised, gap: space.md, padding: space.lg, borderRadius: radius.lg },
});
