import { useEffect } from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { BarHeights } from './barPaths';

/** Longer than the 250 ms between analysis frames, so that a late frame does not halt the motion. */
const TRANSITION_DURATION_MS = 400;

/** 30 redraws a second at any display rate: react-native-svg rasterises the whole canvas on the CPU each time. */
const TRANSITION_STEP_COUNT = 12;

/** Under half a pixel on the tallest chart. */
const MIN_VISIBLE_CHANGE = 0.001;

/**
 * Returns heights that move to `targetHeights` on the UI thread, and are not written while at rest. With the
 * system's reduced motion setting on, `withTiming` finishes at once.
 */
export function useAnimatedHeights(targetHeights: BarHeights): DerivedValue<BarHeights> {
  const transition = useSharedValue({ from: targetHeights, to: targetHeights, firstStep: 0 });
  const elapsedSteps = useSharedValue(0);
  const step = useDerivedValue(() => Math.floor(elapsedSteps.get()));
  const heights = useDerivedValue<BarHeights>(() => {
    const { from, to, firstStep } = transition.get();
    const fraction = (step.get() - firstStep) / TRANSITION_STEP_COUNT;
    return to.map((height, index) => from[index] + (height - from[index]) * fraction);
  });

  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      const { to } = transition.get();
      if (targetHeights.every((height, index) => Math.abs(height - to[index]) < MIN_VISIBLE_CHANGE)) return;
      const firstStep = step.get();
      transition.set({ from: heights.get(), to: targetHeights, firstStep });
      elapsedSteps.set(
        withTiming(firstStep + TRANSITION_STEP_COUNT, {
          duration: TRANSITION_DURATION_MS,
          easing: Easing.linear,
        }),
      );
    });
  }, [elapsedSteps, transition, heights, step, targetHeights]);

  return heights;
}
