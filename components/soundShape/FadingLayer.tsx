import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { BarLayout } from './barLayout';

const FADE_DURATION_MS = 700;

interface FadingLayerProps {
  layout: BarLayout;
  opacity: number;
  children: ReactNode;
}

/** An SVG canvas whose opacity is animated on the view around it, which needs no redraw. */
export function FadingLayer({ layout, opacity, children }: FadingLayerProps): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(opacity, { duration: FADE_DURATION_MS }),
  }));
  return (
    <Animated.View aria-hidden style={[styles.layer, fadeStyle]}>
      <Svg {...layout.canvas}>{children}</Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
