import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

/** Words that stay in view. Past this share of the window they scroll, so large text hides nothing. */
export function Pinned({ share, children }: { share: number; children: ReactNode }) {
  const { height } = useWindowDimensions();
  return (
    <ScrollView tabIndex={0} persistentScrollbar style={{ flexGrow: 0, maxHeight: share * height }}>
      {children}
    </ScrollView>
  );
}
