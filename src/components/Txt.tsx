import { StyleSheet, Text, type TextProps } from 'react-native';
import { colour, textStyles } from '@/theme/tokens';

interface TxtProps extends TextProps {
  kind?: keyof typeof textStyles;
  color?: string;
  centred?: boolean;
}

export function Txt({ kind = 'body', color = colour.ink, centred, style, ...props }: TxtProps) {
  return (
    <Text
      {...props}
      style={[styles.text, kinds[kind], { color }, centred && styles.centred, style]}
    />
  );
}

const kinds = StyleSheet.create(textStyles);

const styles = StyleSheet.create({
  // Long words wrap inside their row or card instead of pushing past it.
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
