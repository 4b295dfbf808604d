import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Returns whether the system font scale is so large that side-by-side text must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
