import type { ReactElement } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, MIN_TARGET_SIZE, PRESSED_OPACITY } from '@/theme';

import { playSelectionHaptic } from './haptics';

export interface ThemedPressableProps extends Omit<PressableProps, 'style'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a 48 dp target with a pressed state, a haptic and an accessible name. */
export function ThemedPressable({ onPress, style, ...pressableProps }: ThemedPressableProps): ReactElement {
  function handlePress(event: GestureResponderEvent): void {
    playSelectionHaptic();
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
