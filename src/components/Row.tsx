import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme/tokens';

interface RowProps extends ViewProps {
  gap?: keyof typeof space;
  wraps?: boolean;
}

export function Row({ gap = 'md', wraps, style, ...props }: RowProps) {
  return (
    <View {...props} style={[styles.row, { gap: space[gap] }, wraps && styles.wraps, style]} />
  );
}

/** Takes the rest of a row's width. */
export function Fill({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wraps: { flexWrap: 'wrap' },
  fill: { flex: 1, gap: space.xs },
});
