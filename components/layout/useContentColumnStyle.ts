import { useWindowDimensions, type ViewStyle } from 'react-native';

import { MAX_CONTENT_WIDTH, space } from '@/theme';

const NARROW_WINDOW_WIDTH = 360;

/** Returns the style of the centred content column, whose margins are narrower on a small phone. */
export function useContentColumnStyle(): ViewStyle {
  const { width } = useWindowDimensions();
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: width <= NARROW_WINDOW_WIDTH ? space.x4 : space.x6,
  };
}
