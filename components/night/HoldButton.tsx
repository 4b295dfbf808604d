import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { ThemedIcon, type IconName } from '@/components/ui/ThemedIcon';
import { ThemedPressable } from '@/components/ui/ThemedPressable';
import { colourTokens } from '@/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const HOLD_DURATION_MS = 900;
const SIZE = 92;
const PROGRESS_WIDTH = 4;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - PROGRESS_WIDTH) / 2, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** The ring tells the user how long to hold, so it also fills with reduced motion on. */
const HOLD_TIMING = { duration: HOLD_DURATION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

interface HoldButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onActivate: () => void;
}

/** Ignores a tap, which a sleeper can make by accident. A screen reader activates it without a hold. */
export function HoldButton({ icon, accessibilityLabel, onActivate }: HoldButtonProps): ReactElement {
  const progress = useSharedValue(0);
  const ringProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()) }));

  function completeHold(): void {
    playSelectionHaptic();
    onActivate();
  }

  return (
    <View>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colourTokens.nightBorder} strokeWidth={1} />
          <AnimatedCircle
            {...RING}
            animatedProps={ringProps}
            stroke={colourTokens.nightText}
            strokeWidth={PROGRESS_WIDTH}
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <ThemedPressable
        accessibilityLabel={accessibilityLabel}
        delayLongPress={HOLD_DURATION_MS}
        onPressIn={() => progress.set(withTiming(1, HOLD_TIMING))}
        onPressOut={() => progress.set(withTiming(0))}
        onLongPress={completeHold}
        // TalkBack's double tap performs `activate`; in React Native 0.86, VoiceOver's calls `onAccessibilityTap`.
        accessibilityActions={[{ name: 'activate', label: accessibilityLabel }]}
        onAccessibilityAction={onActivate}
        onAccessibilityTap={onActivate}
        style={styles.button}
      >
        <ThemedIcon name={icon} size={26} colour="nightText" />
      </ThemedPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at 3 o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
