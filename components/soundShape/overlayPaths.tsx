import type { ReactElement } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { colourTokens } from '@/theme';

import { UNITS_PER_PIXEL, type BarLayout } from './barLayout';
import { buildBarPath, buildOutlinePath, buildTipPath, type BarHeights } from './barPaths';
import { useAnimatedHeights } from './useAnimatedHeights';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface OverlayPathProps {
  layout: BarLayout;
  heights: BarHeights;
}

export function NoisePath({ layout, heights, stroke }: OverlayPathProps & { stroke: string }): ReactElement {
  const barHeights = useAnimatedHeights(heights);
  const animatedProps = useAnimatedProps(() => ({ d: buildBarPath(layout, barHeights.get()) }));
  return (
    <AnimatedPath
      testID="sound-shape-noise"
      animatedProps={animatedProps}
      stroke={stroke}
      strokeWidth={layout.barWidth}
      {...ROUND_STROKE}
    />
  );
}

export function ChangePath(props: OverlayPathProps & { baseHeights: BarHeights }): ReactElement {
  const { layout } = props;
  const baseHeights = useAnimatedHeights(props.baseHeights);
  const tipHeights = useAnimatedHeights(props.heights);
  const animatedProps = useAnimatedProps(() => ({
    d: buildTipPath(layout, baseHeights.get(), tipHeights.get()),
  }));
  return (
    <AnimatedPath
      testID="sound-shape-change"
      animatedProps={animatedProps}
      stroke={colourTokens.lift}
      strokeWidth={layout.barWidth}
      {...ROUND_STROKE}
    />
  );
}

/** A dark border keeps the white line visible where it crosses the pale tips. */
export function RoomPath({ layout, heights }: OverlayPathProps): ReactElement {
  const outlineHeights = useAnimatedHeights(heights);
  const animatedProps = useAnimatedProps(() => ({ d: buildOutlinePath(layout, outlineHeights.get()) }));
  return (
    <>
      <AnimatedPath
        animatedProps={animatedProps}
        stroke={colourTokens.canvas}
        strokeOpacity={0.5}
        strokeWidth={5 * UNITS_PER_PIXEL}
        {...ROUND_STROKE}
      />
      <AnimatedPath
        testID="sound-shape-room"
        animatedProps={animatedProps}
        stroke={colourTokens.roomOutline}
        strokeWidth={1.75 * UNITS_PER_PIXEL}
        {...ROUND_STROKE}
      />
    </>
  );
}
