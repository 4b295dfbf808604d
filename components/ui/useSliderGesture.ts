import { useRef } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { SLIDER_THUMB_SIZE } from '@/theme';

/** A drag starts after this horizontal distance, unless the finger has first moved FAIL_OFFSET_Y vertically. */
const ACTIVE_OFFSET_X = 4;
const FAIL_OFFSET_Y = 10;

interface SliderGestureOptions {
  /** Prefix of the gestures' test ids. */
  name: string;
  trackWidth: number;
  /** The thumb's position, from 0 to 1. */
  fraction: number;
  isTapEnabled: boolean;
  /** `fraction` is not clamped. */
  onChange: (fraction: number) => void;
}

/**
 * Returns the touch handling of a slider. A drag may start anywhere and moves the thumb by the finger's
 * displacement, so the value never jumps; a vertical drag is left to the enclosing scroll view.
 */
export function useSliderGesture({
  name,
  trackWidth,
  fraction,
  isTapEnabled,
  onChange,
}: SliderGestureOptions): ComposedGesture {
  const startFraction = useRef(fraction);

  /* eslint-disable react-hooks/refs -- The builder stores these callbacks; it does not call them in render. */
  const pan = Gesture.Pan()
    .withTestId(`${name} pan`)
    .enabled(trackWidth > 0)
    .runOnJS(true)
    .activeOffsetX([-ACTIVE_OFFSET_X, ACTIVE_OFFSET_X])
    .failOffsetY([-FAIL_OFFSET_Y, FAIL_OFFSET_Y])
    .onBegin(() => {
      startFraction.current = fraction;
    })
    .onUpdate(({ translationX }) => onChange(startFraction.current + translationX / trackWidth));
  /* eslint-enable react-hooks/refs */

  const tap = Gesture.Tap()
    .withTestId(`${name} tap`)
    .enabled(isTapEnabled && trackWidth > 0)
    .runOnJS(true)
    .maxDistance(FAIL_OFFSET_Y)
    .onStart(({ x }) => onChange((x - SLIDER_THUMB_SIZE / 2) / trackWidth));

  return Gesture.Race(pan, tap);
}
