import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colour, radius } from '@/theme/tokens';
import { ChevronDown } from './icons';
import { Tappable } from './Tappable';

// Less than this out of view is only the space under a line.
const SLACK = 4;

/** Words that stay in view. Past this share of the window they scroll, and an arrow says so. */
export function Pinned({ share, children }: { share: number; children: ReactNode }) {
  const maxHeight = share * useWindowDimensions().height;
  const scroller = useRef<ScrollView>(null);
  const sight = useRef({ offset: 0, contentHeight: 0 });
  const [hasMore, setHasMore] = useState(false);

  function note(change: Partial<typeof sight.current>) {
    const { offset, contentHeight } = Object.assign(sight.current, change);
    setHasMore(contentHeight - offset - maxHeight > SLACK);
  }

  const readOn = () => scroller.current?.scrollTo({ y: sight.current.offset + 0.7 * maxHeight });

  return (
    <View>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        persistentScrollbar
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => note({ offset: nativeEvent.contentOffset.y })}
        onContentSizeChange={(_width, contentHeight) => note({ contentHeight })}
        style={{ flexGrow: 0, maxHeight }}
      >
        {children}
      </ScrollView>
      {hasMore && (
        <Tappable aria-label="Read on" onPress={readOn} style={styles.corner}>
          <View style={styles.arrow}>
            <ChevronDown size={20} color={colour.white} />
          </View>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: -8,
    bottom: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
  arrow: { borderRadius: radius.full, backgroundColor: colour.accent },
});
