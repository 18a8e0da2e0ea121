import { useWindowDimensions } from 'react-native';
import { size } from '@/theme/tokens';

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    isTablet: Math.min(width, height) >= size.tablet,
    /** There is room for little besides the tasks. */
    isShort: height / fontScale < size.short,
    /** A long message and the tallest task barely fit together. */
    isLow: height / fontScale < size.low,
    hasTwoColumns: width > height && width >= size.tablet,
  };
}
