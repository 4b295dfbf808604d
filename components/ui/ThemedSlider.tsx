import { Slider, SliderFilledTrack, SliderThumb, SliderTrack } from '@gluestack-ui/themed';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { type ColourToken, colourTokens, MIN_TARGET_SIZE, SLIDER_THUMB_SIZE } from '@/theme';
import { clamp } from '@/utils/clamp';

import { getAdjustableProps } from './adjustableProps';
import { useSliderGesture } from './useSliderGesture';

interface ThemedSliderProps {
  accessibilityLabel: string;
  /** What a screen reader says for `value`. */
  valueText: string;
  /** From 0 to `maxValue`. */
  value: number;
  maxValue: number;
  /** Called with an integer, only when it differs from the rounded `value`. */
  onChange: (value: number) => void;
  /** The screen reader's increment and decrement actions. */
  onIncrement: () => void;
  onDecrement: () => void;
  /** Whether a tap on the track moves the thumb there. */
  isTapEnabled: boolean;
  /** The colours at the start and at the end of the filled track. */
  fillColours?: readonly [ColourToken, ColourToken];
  style?: StyleProp<ViewStyle>;
}

const TRACK_HEIGHT = 6;

/**
 * gluestack 1.1.73 draws the slider but does not get its input: on native it has no accessibility role, value
 * or actions, only its thumb drags, and it captures vertical drags too.
 */
export function ThemedSlider({
  accessibilityLabel,
  valueText,
  value,
  maxValue,
  onChange,
  onIncrement,
  onDecrement,
  isTapEnabled,
  fillColours = ['filledTrack', 'filledTrack'],
  style,
}: ThemedSliderProps): ReactElement {
  const [trackWidth, setTrackWidth] = useState(0);
  const roundedValue = Math.round(value);

  function handleFractionChange(fraction: number): void {
    const nextValue = Math.round(clamp(fraction, 0, 1) * maxValue);
    if (nextValue !== roundedValue) onChange(nextValue);
  }

  const gesture = useSliderGesture({
    name: accessibilityLabel,
    trackWidth,
    fraction: value / maxValue,
    isTapEnabled,
    onChange: handleFractionChange,
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...getAdjustableProps(onIncrement, onDecrement)}
        accessibilityLabel={accessibilityLabel}
        aria-valuemin={0}
        aria-valuemax={maxValue}
        aria-valuenow={roundedValue}
        aria-valuetext={valueText}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - SLIDER_THUMB_SIZE)}
        style={[styles.target, style]}
      >
        <View aria-hidden style={styles.graphic}>
          {/* The two caps extend the track under the thumb's end positions. */}
          <View style={[styles.cap, styles.startCap, { backgroundColor: colourTokens[fillColours[0]] }]} />
          <View style={[styles.cap, styles.endCap]} />
          <Slider value={roundedValue} minValue={0} maxValue={maxValue} sliderTrackHeight={TRACK_HEIGHT}>
            <SliderTrack>
              <SliderFilledTrack>
                <LinearGradient
                  colors={[colourTokens[fillColours[0]], colourTokens[fillColours[1]]]}
                  start={{ x: 0, y: 0 }}
                  end={{ x: 1, y: 0 }}
                  style={StyleSheet.absoluteFill}
                />
              </SliderFilledTrack>
            </SliderTrack>
            <SliderThumb style={styles.thumb} />
          </Slider>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  graphic: { justifyContent: 'center', paddingHorizontal: SLIDER_THUMB_SIZE / 2, pointerEvents: 'none' },
  cap: {
    position: 'absolute',
    width: SLIDER_THUMB_SIZE,
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
  },
  startCap: { left: 0 },
  endCap: { right: 0, backgroundColor: colourTokens.track },
  thumb: { boxShadow: `0 2px 6px ${colourTokens.shadow}` },
});
