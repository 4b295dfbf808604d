import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { colourTokens, radii, space } from '@/theme';

/** Distances are in dp. */
const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 120;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.08;
const SLIDE_ANIMATION = { duration: 180 };

interface SwipeToDeleteProps {
  /** Called once the row has slid out. It must unmount the row. */
  onDelete: () => void;
  gestureTestId: string;
  children: ReactNode;
}

/** Deletes on a swipe to the left. Vertical drags go to the list, and rightward ones to the back gesture. */
export function SwipeToDelete({ onDelete, gestureTestId, children }: SwipeToDeleteProps): ReactElement {
  const { width: windowWidth } = useWindowDimensions();
  const distance = useSharedValue(0);

  const panGesture = Gesture.Pan()
    .withTestId(gestureTestId)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const wasPastThreshold = distance.get() >= DELETE_DISTANCE;
      const isPastThreshold = -translationX >= DELETE_DISTANCE;
      if (isPastThreshold !== wasPastThreshold) scheduleOnRN(playSelectionHaptic);
      distance.set(Math.max(0, -translationX));
    })
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      const projectedDistance = -(translationX + velocityX * FLICK_PROJECTION_SECONDS);
      if (isSuccessful && projectedDistance >= DELETE_DISTANCE) {
        distance.set(
          withTiming(windowWidth, SLIDE_ANIMATION, (isFinished) => isFinished && scheduleOnRN(onDelete)),
        );
      } else {
        distance.set(withTiming(0, SLIDE_ANIMATION));
      }
    });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));
  // The row is translucent, so the indicator fills only the space that the row has left.
  const indicatorStyle = useAnimatedStyle(() => ({
    width: Math.max(0, distance.get() - space.x2),
    opacity: interpolate(distance.get(), [space.x4, DELETE_DISTANCE], [0, 1], 'clamp'),
  }));

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={[styles.indicator, indicatorStyle]}>
          <ThemedIcon name="trash-outline" size={24} colour="text" />
        </Animated.View>
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.medium,
    backgroundColor: colourTokens.dangerSurface,
  },
});
