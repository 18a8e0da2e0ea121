import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colour, size, space } from '@/theme/tokens';
import { Problem } from './Notice';
import { ScrollArea } from './ScrollArea';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  problem?: string | undefined;
  wide?: boolean;
  /** The content is a list that scrolls by itself. */
  hasOwnScroll?: boolean;
  scrollRef?: Ref<ScrollView | null>;
}

export function Screen(props: ScreenProps) {
  const { children, header, footer, problem, wide, hasOwnScroll, scrollRef } = props;
  const column = [screenStyles.column, wide && styles.wide];
  return (
    // Android draws edge to edge, so it needs the padding as much as iOS does.
    <KeyboardAvoidingView behavior="padding" style={styles.canvas}>
      <SafeAreaView style={styles.canvas}>
        {header && <View style={[column, styles.bar]}>{header}</View>}
        {hasOwnScroll ? (
          children
        ) : (
          <ScrollArea ref={scrollRef} contentStyle={[column, screenStyles.content]}>
            {children}
          </ScrollArea>
        )}
        {(footer || problem) && (
          <View style={[column, styles.bar]}>
            <Problem message={problem} />
            {footer}
          </View>
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

export const screenStyles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  content: { gap: space.lg, paddingTop: space.sm, paddingBottom: space.lg },
});

const styles = StyleSheet.create({
  canvas: { flex: 1, backgroundColor: colour.canvas },
  wide: { maxWidth: size.wideColumn },
  bar: { gap: space.sm, paddingVertical: space.md },
});
