import {
  createContext,
  useCallback,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { space } from '@/theme/tokens';
import type { ScrollWatch } from './scrollWatch';

/** Scrolls a view to the top of the area that holds it. */
export const RevealContext = createContext<(view: View | null) => void>(() => {});

interface ScrollAreaProps {
  children: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
  ref?: Ref<ScrollView | null> | undefined;
  watch?: ScrollWatch | undefined;
}

export function ScrollArea({ children, contentStyle, ref, watch }: ScrollAreaProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.current, []);

  const reveal = useCallback((view: View | null) => {
    if (!content.current) return;
    view?.measureLayout(content.current, (_x, y) => {
      scroller.current?.scrollTo({ y: Math.max(0, y - space.sm) });
    });
  }, []);

  const watching: ScrollViewProps | undefined = watch && {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => watch.sight.setState({ offset: nativeEvent.contentOffset.y }),
    onContentSizeChange: () => watch.noteLayout(scroller.current, content.current),
    onLayout({ nativeEvent }) {
      // A browser lays out a screen that another covers at no size.
      if (nativeEvent.layout.height === 0) return;
      watch.sight.setState({ height: nativeEvent.layout.height });
      void watch.noteLayout(scroller.current, content.current);
    },
  };

  return (
    <ScrollView
      {...watching}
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
