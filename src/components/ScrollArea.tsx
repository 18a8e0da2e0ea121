import {
  createContext,
  useCallback,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/theme/tokens';

/** Scrolls a view to the top of the area that holds it. */
export const RevealContext = createContext<(view: View | null) => void>(() => {});

interface ScrollAreaProps {
  children: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
  ref?: Ref<ScrollView | null> | undefined;
}

export function ScrollArea({ children, contentStyle, ref }: ScrollAreaProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.current, []);

  const reveal = useCallback((view: View | null) => {
    if (!content.current) return;
    view?.measureLayout(content.current, (_x, y) => {
      scroller.current?.scrollTo({ y: Math.max(0, y - space.sm) });
    });
  }, []);

  return (
    <ScrollView
      ref={scroller}
      // Lets a keyboard scroll a page on which nothing else takes focus, such as a finished list.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
    >
      <View ref={content} collapsable={false} style={[styles.grow, contentStyle]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
