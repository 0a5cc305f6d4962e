import { useWindowDimensions } from 'react-native';

const TABLET_WIDTH = 768;
const LARGE_FONT_SCALE = 1.3;

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    isTablet: width >= TABLET_WIDTH,
    /** How many phone-wide cards fit across. */
    columns: Math.max(1, Math.floor((2 * width) / TABLET_WIDTH)),
    /** What would sit side by side must stack. */
    isLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
