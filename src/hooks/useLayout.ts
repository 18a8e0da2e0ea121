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
    hasTwoColumns: width > height && width >= size.tablet,
  };
}
