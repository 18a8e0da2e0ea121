import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colour, size, space } from '@/theme/tokens';
import { Problem } from './Notice';
import { Pinned } from './Pinned';
import { ScrollArea } from './ScrollArea';
import type { ScrollWatch } from './scrollWatch';
import { CappedText } from './Txt';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  /** What the footer's button will do. */
  outlook?: ReactNode;
  problem?: string | undefined;
  wide?: boolean;
  /** The content is a list that scrolls by itself. */
  hasOwnScroll?: boolean;
  scrollRef?: Ref<ScrollView | null>;
  watch?: ScrollWatch;
  /** Floats over the foot of the content. */
  cue?: ReactNode;
}

export function Screen(props: ScreenProps) {
  const { children, header, footer, outlook, problem, wide, hasOwnScroll, scrollRef, watch, cue } =
    props;
  const column = [screenStyles.column, wide && styles.wide];
  return (
    // Android draws edge to edge, so it needs the padding as much as iOS does.
    <KeyboardAvoidingView behavior="padding" style={styles.canvas}>
      <SafeAreaView style={styles.canvas}>
        {header && <View style={[column, styles.bar]}>{header}</View>}
        {hasOwnScroll ? (
          children
        ) : (
          <ScrollArea ref={scrollRef} watch={watch} contentStyle={[column, screenStyles.content]}>
            {children}
          </ScrollArea>
        )}
        {cue && (
          <View>
            <View style={styles.cue}>
              <CappedText>{cue}</CappedText>
            </View>
          </View>
        )}
        {(footer || problem) && (
          <View style={[column, styles.bar]}>
            {(problem || outlook) && (
              <Pinned share={problem ? 0.35 : 0.2}>
                {problem ? (
                  <CappedText>
                    <Problem message={problem} />
                  </CappedText>
                ) : (
                  outlook
                )}
              </Pinned>
            )}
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
  cue: { position: 'absolute', right: space.xs, bottom: space.xs },
  bar: { gap: space.sm, paddingVertical: space.md },
});
