import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useActions } from '@/hooks/useAppStore';
import { prolongGuard, startGuard, useTapGuard } from './tapGuard';

/** Unseen, so nothing dims or flickers. */
function Shield() {
  const tap = useTapGuard((state) => state.tap);
  // The wait starts once the tap's result is drawn, however long a slow device takes over that.
  useEffect(() => {
    if (tap) startGuard();
  }, [tap]);
  if (tap?.guard !== 'spot') return null;
  const { x, y, reach } = tap;
  return (
    <View style={styles.clip}>
      <View
        aria-hidden
        collapsable={false}
        testID="tap-shield"
        onStartShouldSetResponder={() => true}
        style={{ left: x - reach, top: y - reach, width: 2 * reach, height: 2 * reach }}
      />
    </View>
  );
}

/** Fills a window: the app's own, or a dialog's. Notes every touch, and stops a double tap's tail. */
export function TouchLayer({ children }: { children: ReactNode }) {
  const { noteTouch } = useActions();
  function noteAndPassOn({ nativeEvent }: GestureResponderEvent) {
    noteTouch();
    prolongGuard(nativeEvent.pageX, nativeEvent.pageY);
    return false;
  }
  return (
    <View style={styles.layer} onStartShouldSetResponderCapture={noteAndPassOn}>
      {children}
      <Shield />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  // Unclipped, a shield at the edge would widen the web page.
  clip: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
    userSelect: 'none',
  },
});
