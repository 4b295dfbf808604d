import type { ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props of a view whose value a screen reader changes with its up and down gestures. */
export function getAdjustableProps(onIncrement: () => void, onDecrement: () => void): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === 'increment') onIncrement();
      if (nativeEvent.actionName === 'decrement') onDecrement();
    },
  };
}
