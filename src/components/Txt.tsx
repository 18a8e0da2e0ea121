import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, type TextProps } from 'react-native';
import { colour, textStyles } from '@/theme/tokens';

/** How far a device's text size may enlarge words that cannot scroll away or wrap. */
export const MOST_GROWTH = 1.5;

const GrowthContext = createContext<number | undefined>(undefined);

/** For what is pinned around the tasks, or is shown for too short a time to scroll. */
export function CappedText({ children }: { children: ReactNode }) {
  return <GrowthContext value={MOST_GROWTH}>{children}</GrowthContext>;
}

/** By how much the text at this place is enlarged. */
export const useTextScale = (): number =>
  Math.min(useWindowDimensions().fontScale, use(GrowthContext) ?? Infinity);

interface TxtProps extends TextProps {
  kind?: keyof typeof textStyles;
  color?: string;
  centred?: boolean;
}

export function Txt({ kind = 'body', color = colour.ink, centred, style, ...props }: TxtProps) {
  return (
    <Text
      maxFontSizeMultiplier={use(GrowthContext)}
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
